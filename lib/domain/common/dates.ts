import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

/** A calendar date as YYYY-MM-DD, without a time zone. */
export type LocalDate = string;

/** Returns the date of `instant` in the device's current time zone. */
export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function toInstant(instant: Date | number): string {
  return new Date(instant).toISOString();
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(localDate), dayCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getAgeYears(dob: LocalDate, today: LocalDate): number {
  return differenceInYears(parseISO(today), parseISO(dob));
}

/**
 * Returns a record's date after an edit of its instant. The date moves only by the days that
 * the edit moved, so that an edit in another time zone leaves the record on its day.
 */
export function getEditedLocalDate(
  original: { instant: string; localDate: LocalDate },
  editedInstant: Date,
): LocalDate {
  return addLocalDays(
    original.localDate,
    differenceInCalendarDays(editedInstant, original.instant),
  );
}

/** Returns the Monday of the week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(localDate)));
}

/** Lists the Monday-to-Sunday weeks that overlap the month of `localDate`. */
export function listMonthWeeks(localDate: LocalDate): LocalDate[][] {
  const date = parseISO(localDate);
  const mondays = eachWeekOfInterval(
    { start: startOfMonth(date), end: endOfMonth(date) },
    { weekStartsOn: 1 },
  );
  return mondays.map((monday) =>
    Array.from({ length: 7 }, (_, index) => toLocalDate(addDays(monday, index))),
  );
}

export function getDayPeriod(instantMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(instantMs).getHours();
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}
