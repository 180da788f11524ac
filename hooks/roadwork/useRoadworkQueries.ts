import type { UseQueryResult } from '@tanstack/react-query';
import { findRecord } from '@/lib/db/recordTables';
import {
  getRoadworkTotals,
  listIntervalPlans,
  listRecentRoadwork,
  type RoadworkTotals,
} from '@/lib/db/roadwork/roadworkQueries';
import { intervalPlans, routes } from '@/lib/db/schema/roadwork';
import { sessions } from '@/lib/db/schema/sessions';
import { addLocalDays } from '@/lib/domain/common/dates';
import { METERS_PER_UNIT } from '@/lib/domain/common/distance';
import type { RoadworkMode } from '@/lib/domain/roadwork/pointFilter';
import { decodeRoute } from '@/lib/domain/roadwork/routeRecord';
import { type RouteSummary, summarizeRoute } from '@/lib/domain/roadwork/summarizeRoute';
import type { IntervalPlan, Session } from '@/types/records';
import { useProfile } from '../account/useProfile';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useToday } from '../runtime/useClock';

export function useIntervalPlans(): UseQueryResult<IntervalPlan[]> {
  return useDatabaseQuery({
    queryKey: ['intervalPlans'],
    tables: [intervalPlans],
    read: listIntervalPlans,
  });
}

export function useRoadworkOverview(): UseQueryResult<{
  weekTotals: RoadworkTotals;
  recentSessions: Session[];
}> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['roadworkOverview', today],
    tables: [sessions],
    read: async (db) => ({
      weekTotals: await getRoadworkTotals(db, {
        startDate: addLocalDays(today, -6),
        endDate: today,
      }),
      recentSessions: await listRecentRoadwork(db),
    }),
  });
}

/** The data is null for a session without a route. */
export function useRouteSummary(
  sessionId: string,
  mode: RoadworkMode,
): UseQueryResult<RouteSummary | null> {
  const { distanceUnit } = useProfile();
  return useDatabaseQuery({
    queryKey: ['routeSummary', sessionId, mode, distanceUnit],
    tables: [routes],
    async read(db) {
      const route = await findRecord(db, 'route', sessionId);
      return route && summarizeRoute(decodeRoute(route), mode, METERS_PER_UNIT[distanceUnit]);
    },
  });
}
