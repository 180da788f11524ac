import type { UseQueryResult } from '@tanstack/react-query';
import { BODY_FIGURE_TABLES, readBodyFigures, readDailyTargets } from '@/lib/db/nutrition/targets';
import { nutritionTargets } from '@/lib/db/schema/nutrition';
import type { LocalDate } from '@/lib/domain/common/dates';
import type { BodyFigures, DailyTargets } from '@/lib/domain/nutrition/targets';
import { useProfile } from '../account/useProfile';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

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
