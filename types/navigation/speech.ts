export type SpeechParamList = Record<never, never>;
