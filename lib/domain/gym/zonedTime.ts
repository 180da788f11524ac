export const WEEK_MS = 7 * 24 * 60 * 60_000;

// Constructing a DateTimeFormat is far slower than using one.
const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the instant `weekCount` weeks after `startMs` with the same wall-clock time in `timeZone`. */
export function addWeeksInZone(startMs: number, weekCount: number, timeZone: string): number {
  if (weekCount === 0) return startMs;
  const wallClockMs = startMs + getOffsetMs(startMs, timeZone) + weekCount * WEEK_MS;
  // The second lookup corrects an estimate that falls on the other side of a clock change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getOffsetMs(estimateMs, timeZone);
}

function getOffsetMs(instantMs: number, timeZone: string): number {
  const parts = getFormat(timeZone).formatToParts(instantMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  // Some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour') % 24,
    getPart('minute'),
  );
  return wallClockMs - (instantMs - (instantMs % 60_000));
}

function getFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatByTimeZone.set(timeZone, format);
  return format;
}
