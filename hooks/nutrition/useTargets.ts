import type { UseQueryResult } from '@tanstack/react-query';
import { BODY_FIGURE_TABLES, readBodyFigures, readDailyTargets } from '@/lib/db/nutrition/targets';
import { nutritionTargets } from '@/lib/db/schema/nutrition';
import type { LocalDate } from '@/lib/domain/common/dates';
import { mapMacros } from '@/lib/domain/nutrition/macros';
import type { BodyFigures, DailyTargets } from '@/lib/domain/nutrition/targets';
import { useProfile } from '../account/useProfile';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useUserRuntime } from '../runtime/useRuntime';

export function useBodyFigures(localDate: LocalDate): UseQueryResult<BodyFigures> {
  return useDatabaseQuery({
    queryKey: ['bodyFigures', localDate],
    tables: BODY_FIGURE_TABLES,
    read: (db) => readBodyFigures(db, localDate),
  });
}

export function useDailyTargets(localDate: LocalDate): UseQueryResult<DailyTargets> {
  const profile = useProfile();
  return useDatabaseQuery({
    queryKey: ['dailyTargets', localDate, profile],
    tables: [nutritionTargets, ...BODY_FIGURE_TABLES],
    read: (db) => readDailyTargets(db, profile, localDate),
    keepsPreviousData: true,
  });
}

/** Returns a function that changes the targets from `startDate` on. An omitted field keeps its value. */
export function useSaveTargets(): (
  startDate: LocalDate,
  fields: Partial<DailyTargets>,
) => Promise<void> {
  const { database, records } = useUserRuntime();
  const profile = useProfile();
  return async (startDate, fields) => {
    const current = await database.read((db) => readDailyTargets(db, profile, startDate));
    await records.saveRecord('nutrition_target', {
      id: startDate,
      ...mapMacros((field) => fields[field] ?? current[field]),
      waterMl: fields.waterMl ?? current.waterMl,
    });
  };
}
