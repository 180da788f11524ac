import { parseDecimal } from './numbers';

/** Formats seconds as m:ss, or as h:mm:ss from one hour. Rounds before splitting. */
export function formatClock(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor((totalSec % 3600) / 60);
  const seconds = padToTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats seconds as h:mm. */
export function formatHours(durationSec: number): string {
  const totalMin = Math.round(durationSec / 60);
  return `${Math.floor(totalMin / 60)}:${padToTwoDigits(totalMin % 60)}`;
}

/** Formats seconds for a minutes field: "45", or "23:30" when there is a remainder. */
export function formatMinutesInput(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  return durationSec % 60 === 0
    ? String(minutes)
    : `${minutes}:${padToTwoDigits(durationSec % 60)}`;
}

/** Parses "45", "7,5", "45 min" or "23:30" to whole seconds. */
export function parseMinutesInput(text: string): number | null {
  const clock = /^\s*(\d+):([0-5]\d)\s*$/.exec(text);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  const minutes = parseDecimal(text.replace(/min(ute)?s?\s*$/i, ''));
  return minutes === null ? null : Math.round(minutes * 60);
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
