import { addDays } from 'date-fns/addDays';
import type { FoodEntry } from '@/types/records';
import {
  countDaysBetween,
  getEditedLocalDate,
  type LocalDate,
  toInstant,
  toLocalDate,
} from '../common/dates';
import type { MeasuredFood } from './food';

export type ConsumptionTime = Pick<FoodEntry, 'consumedAt' | 'localDate'>;

/** Returns the current time of day on `localDate`. */
export function getConsumptionTime(localDate: LocalDate, nowMs: number): ConsumptionTime {
  const dayOffset = countDaysBetween(toLocalDate(nowMs), localDate);
  return { localDate, consumedAt: toInstant(addDays(nowMs, dayOffset)) };
}

export function editConsumptionTime(original: ConsumptionTime, consumedAt: Date): ConsumptionTime {
  const { consumedAt: instant, localDate } = original;
  return {
    consumedAt: toInstant(consumedAt),
    localDate: getEditedLocalDate({ instant, localDate }, consumedAt),
  };
}

export type EntryOrigin = Partial<Pick<FoodEntry, 'source' | 'portionOfId'>>;

/** The entry holds a copy of the macros, so a later change to the food leaves it as it was. */
export function buildFoodEntry(
  measured: MeasuredFood,
  fields: { id: string } & ConsumptionTime & EntryOrigin,
): FoodEntry {
  return { ...measured, source: 'manual', portionOfId: null, ...fields };
}
