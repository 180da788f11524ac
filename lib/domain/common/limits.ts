export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_SESSION_SEC = 24 * 60 * 60;
