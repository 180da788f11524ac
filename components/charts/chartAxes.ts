import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { countDaysBetween, type LocalDate } from '@/lib/domain/common/dates';
import { isInRange, type Range } from '@/lib/domain/common/numbers';
import { toEpochDay } from '@/lib/domain/weight/weightTrend';
import { LB_PER_STONE } from '@/lib/domain/common/weight';
import type { WeightUnit } from '@/types/records';

/** The part of the axis where a third label clears the two at its ends. */
const MIDDLE_RANGE: Range = { min: 0.24, max: 0.76 };
const MAX_DAYS_WITHOUT_YEAR = 300;
// The padding keeps a bar or a dot at either end inside the chart.
const MIN_PADDING_DAYS = 0.5;
const PADDING_RATIO = 0.02;

/** Labels both ends of the axis, and `today` where it fits. */
export function createDateAxis(
  startDate: LocalDate,
  endDate: LocalDate,
  today: LocalDate,
): { xRange: Range; xTicks: { value: number; label: string }[] } {
  const spanDays = countDaysBetween(startDate, endDate);
  const paddingDays = Math.max(MIN_PADDING_DAYS, spanDays * PADDING_RATIO);
  const xRange = {
    min: toEpochDay(startDate) - paddingDays,
    max: toEpochDay(endDate) + paddingDays,
  };
  const style = spanDays > MAX_DAYS_WITHOUT_YEAR ? 'withYear' : 'dayMonth';
  const getLabel = (date: LocalDate): string =>
    date === today ? getText('common.today') : formatDate(date, style);

  const xTicks = [
    { value: xRange.min, label: getLabel(startDate) },
    { value: xRange.max, label: getLabel(endDate) },
  ];
  if (isInRange(countDaysBetween(startDate, today) / spanDays, MIDDLE_RANGE))
    xTicks.push({ value: toEpochDay(today), label: getLabel(today) });
  return { xRange, xTicks };
}

/** `value` is in kg or lb. Stone is written as boxers write it: 147 lb is "10-7". */
export function formatWeightTick(value: number, weightUnit: WeightUnit): string {
  if (weightUnit !== 'st') return String(value);
  return `${Math.floor(value / LB_PER_STONE)}-${Number((value % LB_PER_STONE).toFixed(1))}`;
}
