import type { UseQueryResult } from '@tanstack/react-query';
import { getText } from '@/i18n/getText';
import { listFoodDates, listFoodEntries } from '@/lib/db/nutrition/entries';
import { foodEntries } from '@/lib/db/schema/nutrition';
import type { LocalDate } from '@/lib/domain/common/dates';
import {
  buildFoodEntry,
  type EntryOrigin,
  getConsumptionTime,
} from '@/lib/domain/nutrition/entries';
import type { MeasuredFood } from '@/lib/domain/nutrition/food';
import type { FoodEntry } from '@/types/records';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useQuickSave } from '../data/useRecords';
import { useServices } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';

export function useFoodEntries(localDate: LocalDate): UseQueryResult<FoodEntry[]> {
  return useDatabaseQuery({
    queryKey: ['foodEntries', localDate],
    tables: [foodEntries],
    read: (db) => listFoodEntries(db, localDate),
    keepsPreviousData: true,
  });
}

/** Lists the dates with food in the month of `localDate`. */
export function useFoodDates(localDate: LocalDate): UseQueryResult<LocalDate[]> {
  const month = localDate.slice(0, 7);
  return useDatabaseQuery({
    queryKey: ['foodDates', month],
    tables: [foodEntries],
    read: (db) => listFoodDates(db, `${month}-01`, `${month}-31`),
  });
}

/** Returns a function that builds an unsaved entry on `localDate`, at the current time of day. */
export function useBuildEntry(
  localDate: LocalDate,
): (measured: MeasuredFood, origin?: EntryOrigin) => FoodEntry {
  const { clock, createId } = useServices();
  return (measured, origin) =>
    buildFoodEntry(measured, {
      id: createId(),
      ...getConsumptionTime(localDate, clock.now()),
      ...origin,
    });
}

/** Logs food in one tap, with Undo. */
export function useLogFood(localDate: LocalDate): Action<[MeasuredFood, EntryOrigin?]> {
  const buildEntry = useBuildEntry(localDate);
  const quickSave = useQuickSave();
  return useAction((measured, origin) =>
    quickSave(
      'food_entry',
      buildEntry(measured, origin),
      getText('nutrition.entry.logged', { name: measured.name }),
    ),
  );
}
