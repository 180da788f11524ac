import type { UseQueryResult } from '@tanstack/react-query';

import { listCamps, readCampRecords } from '@/lib/db/camp/camps';
import { camps, readinessDays, weighIns } from '@/lib/db/schema/camp';
import { sessions } from '@/lib/db/schema/sessions';
import { findLatestWeighIn } from '@/lib/db/weight/weighIns';
import { buildCampSeries, type CampSeries } from '@/lib/domain/camp/comparison';
import type { Camp, WeighIn } from '@/types/records';

import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useToday } from '../runtime/useClock';

export interface CampOverview {
  /** The latest fight is first. */
  camps: Camp[];
  latestWeighIn: WeighIn | null;
}

export function useCampOverview(): UseQueryResult<CampOverview> {
  return useDatabaseQuery({
    queryKey: ['campOverview'],
    tables: [camps, weighIns],
    read: async (db) => ({
      camps: await listCamps(db),
      latestWeighIn: await findLatestWeighIn(db),
    }),
  });
}

export function useCampComparison(
  camp: Camp,
  earlierCamp: Camp,
): UseQueryResult<{ current: CampSeries; earlier: CampSeries }> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['campComparison', camp, earlierCamp, today],
    tables: [weighIns, sessions, readinessDays],
    read: async (db) => ({
      current: buildCampSeries(camp, await readCampRecords(db, camp), today),
      earlier: buildCampSeries(earlierCamp, await readCampRecords(db, earlierCamp), today),
    }),
    keepsPreviousData: true,
  });
}
