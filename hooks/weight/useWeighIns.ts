import type { UseQueryResult } from '@tanstack/react-query';

import type { DateRange } from '@/lib/db/history/timeline';
import { weighIns } from '@/lib/db/schema/camp';
import { findLatestWeighIn, listWeighIns } from '@/lib/db/weight/weighIns';
import type { WeighIn } from '@/types/records';

import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** Lists oldest first. */
export function useWeighIns(range?: DateRange): UseQueryResult<WeighIn[]> {
  return useDatabaseQuery({
    queryKey: ['weighIns', range],
    tables: [weighIns],
    read: (db) => listWeighIns(db, range),
  });
}

export function useLatestWeighIn(): UseQueryResult<WeighIn | null> {
  return useDatabaseQuery({
    queryKey: ['latestWeighIn'],
    tables: [weighIns],
    read: findLatestWeighIn,
  });
}
