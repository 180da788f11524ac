import type { UseQueryResult } from '@tanstack/react-query';
import { formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { listWaterEntries } from '@/lib/db/nutrition/entries';
import { waterEntries } from '@/lib/db/schema/nutrition';
import type { LocalDate } from '@/lib/domain/common/dates';
import { sumBy } from '@/lib/domain/common/numbers';
import { getConsumptionTime } from '@/lib/domain/nutrition/entries';
import type { WaterEntry } from '@/types/records';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useQuickSave } from '../data/useRecords';
import { useServices } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';
import { useDailyTargets } from './useTargets';

export interface WaterProgress {
  totalMl: number;
  targetMl: number;
}

export function useWaterEntries(localDate: LocalDate): UseQueryResult<WaterEntry[]> {
  return useDatabaseQuery({
    queryKey: ['waterEntries', localDate],
    tables: [waterEntries],
    read: (db) => listWaterEntries(db, localDate),
    keepsPreviousData: true,
  });
}

/** Returns null until both figures have loaded. */
export function useWaterProgress(localDate: LocalDate): WaterProgress | null {
  const entries = useWaterEntries(localDate).data;
  const targets = useDailyTargets(localDate).data;
  return entries && targets
    ? { totalMl: sumBy(entries, ({ ml }) => ml), targetMl: targets.waterMl }
    : null;
}

/** Logs water in one tap, with Undo. */
export function useLogWater(localDate: LocalDate): Action<[ml: number]> {
  const { clock, createId } = useServices();
  const quickSave = useQuickSave();
  return useAction((ml) =>
    quickSave(
      'water_entry',
      { id: createId(), ml, ...getConsumptionTime(localDate, clock.now()) },
      getText('nutrition.water.logged', { ml: formatInteger(ml) }),
    ),
  );
}
