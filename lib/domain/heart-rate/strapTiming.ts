/** After this long without a reading, the display blanks and a gap starts. */
export const READING_TIMEOUT_SEC = 5;

/** The time from the start of one connection attempt to the start of the next. */
export const RECONNECT_INTERVAL_MS = 5000;

/** After this long without a reading, the strap counts as taken off. */
export const STRAP_IDLE_TIMEOUT_MS = 10 * 60_000;
