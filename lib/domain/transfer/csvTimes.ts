import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { type LocalDate, toInstant, toLocalDate } from '../common/dates';

const DEFAULT_TIME = '07:00';
const TIME_PATTERN =
  /(?:^|T|\s(?:at\s)?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(?:(z|utc|gmt)|(?:utc|gmt)?([+-]\d\d(?::?\d\d)?))?$/i;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_SEC = 24 * 60 * 60;

/** Splits a cell into its date and its time, either of which can be empty. */
export function splitDateTime(cell: string): { dateText: string; timeText: string } {
  const text = expandNumericInstant(cell);
  const timeIndex = TIME_PATTERN.exec(text)?.index ?? text.length;
  return { dateText: text.slice(0, timeIndex), timeText: text.slice(timeIndex) };
}

/**
 * Returns the instant and day of a weigh-in, or null for an invalid time. A time without an offset
 * is in the device's zone. A UTC time does not show the user's day, so it takes the device's.
 */
export function combineDateTime(
  date: LocalDate,
  timeText: string,
): { localDate: LocalDate; measuredAt: string } | null {
  const match = TIME_PATTERN.exec(timeText || DEFAULT_TIME);
  if (!match) return null;
  const [, hourText, minute, second = '00', meridiem, utcName, offset = ''] = match;
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  const time = `${String(hour).padStart(2, '0')}:${minute}:${second}`;
  // Programs write a plain date as midnight UTC.
  if (utcName && time === '00:00:00') return combineDateTime(date, '');
  const instant = parseISO(`${date}T${time}${utcName ? 'Z' : offset}`);
  if (!isValid(instant)) return null;
  return { localDate: utcName ? toLocalDate(instant) : date, measuredAt: toInstant(instant) };
}

/** Rewrites a spreadsheet's serial day number or a Unix time as ISO 8601 text. */
function expandNumericInstant(text: string): string {
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    const dayCount = Number(text.replace(',', '.'));
    const dateTime = toInstant(SPREADSHEET_EPOCH_MS + Math.round(dayCount * DAY_SEC) * 1000);
    return dateTime.replace(/(T00:00:00)?\.000Z$/, '');
  }
  if (/^1\d{9}(\d{3})?$/.test(text))
    return format(Number(text.padEnd(13, '0')), "yyyy-MM-dd'T'HH:mm:ssxxx");
  return text;
}
