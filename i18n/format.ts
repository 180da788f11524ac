import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, type LocalDate } from '@/lib/domain/common/dates';
import { formatClock, formatHours } from '@/lib/domain/common/duration';
import type { Quantity } from '@/lib/domain/common/weight';
import type { RoundSetup } from '@/lib/domain/timer/roundSetup';
import { getText } from './getText';

const DATE_PATTERNS = {
  dayMonth: 'd MMM',
  short: 'EEE d MMM',
  long: 'EEEE d MMMM',
  withYear: 'd MMM yyyy',
  month: 'MMMM yyyy',
  weekday: 'EEEE',
};

const DETAIL_SEPARATOR = ' · ';

const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatDate(
  localDate: LocalDate,
  style: keyof typeof DATE_PATTERNS = 'short',
): string {
  return format(parseISO(localDate), DATE_PATTERNS[style]);
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date, with its year when that differs. */
export function formatRelativeDate(localDate: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, localDate);
  if (dayOffset === 0) return getText('common.today');
  if (dayOffset === -1) return getText('common.yesterday');
  if (dayOffset === 1) return getText('common.tomorrow');
  return formatDate(localDate, localDate.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');
}

export function formatTime(instant: Date | string | number): string {
  return format(instant, 'HH:mm');
}

/** Returns "just now", "12 min ago", "3 h ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) return getText('common.age.now');
  if (minutes < 60) return getText('common.age.minutes', { count: minutes });
  if (minutes < 24 * 60) return getText('common.age.hours', { count: Math.floor(minutes / 60) });
  return getText('common.age.days', { count: Math.floor(minutes / (24 * 60)) });
}

export function getDurationQuantity(durationSec: number): Quantity {
  if (durationSec > 0 && durationSec < 60)
    return { value: String(Math.round(durationSec)), unit: getText('common.units.sec') };
  if (durationSec < 100 * 60)
    return { value: String(Math.round(durationSec / 60)), unit: getText('common.units.min') };
  return { value: formatHours(durationSec), unit: getText('common.units.hour') };
}

export function formatRounds({
  roundCount,
  workSec,
}: Pick<RoundSetup, 'roundCount' | 'workSec'>): string {
  return `${roundCount} × ${formatClock(workSec)}`;
}

/** Joins the details that have a value with a middle dot. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Puts no-break spaces in each joined detail, so that a line does not break inside "4:51 /km". */
export function preventDetailWrapping(text: string): string {
  return joinDetails(
    ...text.split(DETAIL_SEPARATOR).map((detail) => detail.replaceAll(' ', '\u00A0')),
  );
}
