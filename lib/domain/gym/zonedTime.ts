export const WEEK_MS = 7 * 24 * 60 * 60_000;

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};

// On Hermes each Intl call crosses into native code, and every sync expands the same weeks again.
const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();
const offsetMsByKey = new Map<string, number>();

/** Returns the instant `weekCount` weeks after `startMs` with the same wall-clock time in `timeZone`. */
export function addWeeksInZone(startMs: number, weekCount: number, timeZone: string): number {
  if (weekCount === 0) return startMs;
  const wallClockMs = startMs + getOffsetMs(startMs, timeZone) + weekCount * WEEK_MS;
  // The second lookup corrects an estimate that falls on the other side of a clock change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getOffsetMs(estimateMs, timeZone);
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  const format = getOrCreate(formatByTimeZone, timeZone, () => createFormat(timeZone));
  return getOrCreate(
    offsetMsByKey,
    `${timeZone} ${instantMs}`,
    () => parseWallClockMs(format.format(instantMs)) - (instantMs - (instantMs % 60_000)),
  );
}

/** Parses "3/30/2027, 18:30". Hermes on iOS only guesses the part types of `formatToParts`. */
function parseWallClockMs(text: string): number {
  const [month = 1, day, year = 0, hour = 0, minute] = (text.match(/\d+/g) ?? []).map(Number);
  // Some engines write midnight as hour 24, and a phone's 12-hour setting can override `hour12`.
  const hoursPerCycle = /[AP]M/i.test(text) ? 12 : 24;
  const hourOfDay = (hour % hoursPerCycle) + (/PM/i.test(text) ? 12 : 0);
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}

/** Hermes on iOS can reject IANA aliases, such as Asia/Kolkata. The device's zone then applies. */
function createFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS);
  }
}

function getOrCreate<T>(cache: Map<string, T>, key: string, createValue: () => T): T {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}
