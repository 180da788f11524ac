import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { countDaysBetween, type LocalDate } from '@/lib/domain/common/dates';
import { isInRange, type Range } from '@/lib/domain/common/numbers';
import { toEpochDay } from '@/lib/domain/weight/weightTrend';

/** The part of the axis where a third label clears the two at its ends. */
const MIDDLE_RANGE: Range = { min: 0.24, max: 0.76 };
const MAX_DAYS_WITHOUT_YEAR = 300;

/** Labels both ends of a date axis, and `today` where it fits. */
export function listDateTicks(
  startDate: LocalDate,
  endDate: LocalDate,
  today: LocalDate,
): { value: number; label: string }[] {
  const spanDays = countDaysBetween(startDate, endDate);
  const dates = new Set([startDate, endDate]);
  if (isInRange(countDaysBetween(startDate, today) / spanDays, MIDDLE_RANGE)) dates.add(today);
  const style = spanDays > MAX_DAYS_WITHOUT_YEAR ? 'withYear' : 'dayMonth';
  return [...dates].map((date) => ({
    value: toEpochDay(date),
    label: date === today ? getText('common.today') : formatDate(date, style),
  }));
}
