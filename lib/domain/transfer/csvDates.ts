import { isExists } from 'date-fns/isExists';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { type LocalDate, toLocalDate } from '../common/dates';
import { ImportError } from './importError';

export type DateOrder = 'dmy' | 'mdy';

const MIN_YEAR = 1950;
// With this reference, date-fns reads a two-digit year as 1950 to 2049.
const REFERENCE_DATE = new Date(2000, 0, 1);
const WEEKDAY_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

/** Parses a date without a time. `order` applies only to an all-numeric date that ends with its year. */
export function parseCsvDate(text: string, order: DateOrder): LocalDate | null {
  const parts = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b( of\b)?/i, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .match(/\d+|[a-z]+/gi);
  if (parts?.length !== 3) return null;
  const [first, second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);
  const isMonthFirst = isName(first) || (order === 'mdy' && !isName(second));
  return isMonthFirst ? buildDate(third, first, second) : buildDate(third, second, first);
}

/** Returns the only order that fits `dateTexts`. Throws when the choice changes a date and they do not settle it. */
export function detectDateOrder(dateTexts: string[]): DateOrder {
  const readings = [...new Set(dateTexts)].map((text) => ({
    text,
    dmy: parseCsvDate(text, 'dmy'),
    mdy: parseCsvDate(text, 'mdy'),
  }));
  const dayFirstOnly = readings.find(({ dmy, mdy }) => dmy && !mdy);
  const monthFirstOnly = readings.find(({ dmy, mdy }) => mdy && !dmy);
  if (dayFirstOnly && !monthFirstOnly) return 'dmy';
  if (monthFirstOnly && !dayFirstOnly) return 'mdy';
  const ambiguous = readings.find(({ dmy, mdy }) => dmy && mdy && dmy !== mdy) ?? monthFirstOnly;
  if (!ambiguous) return 'dmy';
  throw new ImportError(
    'ambiguous_date_order',
    `date order of "${ambiguous.text}" is ambiguous: set options.dateOrder to "dmy" or "mdy"`,
    { example: ambiguous.text },
  );
}

function buildDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const year =
    yearText.length === 2 ? parse(yearText, 'yy', REFERENCE_DATE).getFullYear() : Number(yearText);
  const monthIndex = isName(monthText) ? parseMonthIndex(monthText) : Number(monthText) - 1;
  const day = Number(dayText);
  const isDate = yearText.length <= 4 && year >= MIN_YEAR && isExists(year, monthIndex, day);
  return isDate ? toLocalDate(new Date(year, monthIndex, day)) : null;
}

function parseMonthIndex(name: string): number {
  const month = parse(name.slice(0, 3), 'MMM', REFERENCE_DATE);
  // date-fns also accepts one letter, which does not identify a month.
  return name.length >= 3 && isValid(month) ? month.getMonth() : NaN;
}

function isName(part: string): boolean {
  return /^[a-z]/i.test(part);
}
