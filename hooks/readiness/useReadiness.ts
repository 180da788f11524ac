import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getText } from '@/i18n/getText';
import type { DateRange } from '@/lib/db/history/timeline';
import {
  listReadinessDays,
  updateScores,
  writeReadinessChanges,
  writeReadinessEntries,
} from '@/lib/db/readiness/readinessDays';
import { readinessDays } from '@/lib/db/schema/camp';
import { addLocalDays, type LocalDate } from '@/lib/domain/common/dates';
import type { ReadinessEntry } from '@/lib/domain/readiness/readinessDay';
import { BASELINE_DAYS } from '@/lib/domain/readiness/score';
import { logError } from '@/lib/logError';
import type { Readiness } from '@/types/records';

import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useToday } from '../runtime/useClock';
import { useUserRuntime } from '../runtime/useRuntime';
import { useShowToast } from '../ui/useShowToast';

/** Lists oldest first. */
export function useReadinessDays(range?: DateRange): UseQueryResult<Readiness[]> {
  return useDatabaseQuery({
    queryKey: ['readinessDays', range],
    tables: [readinessDays],
    read: (db) => listReadinessDays(db, range),
  });
}

/** Returns a function that saves `entry`. A different `originalDate` is deleted, which moves the day. */
export function useSaveReadiness(): (
  entry: ReadinessEntry,
  originalDate?: LocalDate,
) => Promise<void> {
  const { database, services } = useUserRuntime();

  return (entry, originalDate = entry.localDate) =>
    database.write(async (db) => {
      const nowMs = services.clock.now();
      if (originalDate !== entry.localDate)
        await writeReadinessChanges(
          db,
          [{ type: 'readiness', id: originalDate, record: null }],
          nowMs,
        );
      await writeReadinessEntries(db, [entry], nowMs);
    });
}

/** Unlike useDeleteRecord, the delete and its Undo both update the later scores. */
export function useDeleteReadiness(): (day: Readiness) => Promise<void> {
  const { database, services } = useUserRuntime();
  const showToast = useShowToast();
  const replaceDay = (id: string, record: Readiness | null): Promise<void> =>
    database.write((db) =>
      writeReadinessChanges(db, [{ type: 'readiness', id, record }], services.clock.now()),
    );

  return async (day) => {
    await replaceDay(day.id, null);
    showToast({
      message: getText('camp.checkIn.deleted'),
      action: { label: getText('common.undo'), onPress: () => replaceDay(day.id, day) },
    });
  };
}

/** Two offline devices can each edit a day of one baseline, so recent scores are checked after a sync. */
export function useScoreUpdateAfterSync(): void {
  const { database, services, syncStore } = useUserRuntime();
  const today = useToday();

  useEffect(
    () =>
      syncStore.subscribe((status, previous) => {
        if (status.lastSyncedAtMs === previous.lastSyncedAtMs) return;
        const range = { startDate: addLocalDays(today, -BASELINE_DAYS), endDate: today };
        database.write((db) => updateScores(db, range, services.clock.now())).catch(logError);
      }),
    [database, services, syncStore, today],
  );
}
