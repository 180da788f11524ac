import { useQuery } from '@tanstack/react-query';
import { listSamples } from '@/lib/db/heart-rate/samples';
import { buildSeries } from '@/lib/domain/heart-rate/series';
import type { RouteHeartRate } from '@/lib/domain/roadwork/routeHeartRate';
import { useFeatureAccess } from '../account/useAccount';
import { useProfile } from '../account/useProfile';
import { useUserRuntime } from '../runtime/useRuntime';

/** Within the map's zone smoothing, so that the newest part of the route has a colour. */
const REFETCH_INTERVAL_MS = 10_000;

/** Returns null without samples, and without access to live zones. */
export function useLiveRouteHeartRate(sessionId: string): RouteHeartRate | null {
  const { database } = useUserRuntime();
  const { maxHr } = useProfile();
  const { data } = useQuery({
    queryKey: ['liveRouteHeartRate', sessionId, maxHr],
    enabled: useFeatureAccess('live_zones') === 'allowed',
    refetchInterval: REFETCH_INTERVAL_MS,
    async queryFn() {
      const samples = await database.read((db) => listSamples(db, sessionId));
      const latest = samples.at(-1);
      return latest ? { series: buildSeries(samples, latest.offsetSec + 1), maxHr } : null;
    },
  });
  return data ?? null;
}
