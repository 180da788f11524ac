import { useQuery } from '@tanstack/react-query';
import type { QueryBuilder } from '@/lib/db/database';
import { GYM_VIEW_TABLES } from '@/lib/db/gym/views';
import type { GymTask } from '@/lib/sync/gym/context';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useUserRuntime } from '../runtime/useRuntime';
import { useGym } from './useGym';

export interface CachedQuery<T> {
  /** Undefined while nothing is cached. */
  data: T | undefined;
  /** Why the last read or refresh failed, or null. */
  error: unknown;
  refetch: () => unknown;
}

/** Shows what `read` finds on this device. `pull` refreshes it on mount and after each refresh of the gym. */
export function useCachedQuery<T>(
  queryKey: unknown[],
  read: (db: QueryBuilder) => Promise<T | null>,
  pull: GymTask,
): CachedQuery<T> {
  const { runGymTask } = useUserRuntime();
  const fetchedAtMs = useGym((status) => status.overview?.fetchedAtMs);
  const cache = useDatabaseQuery({ queryKey, tables: GYM_VIEW_TABLES, read });
  const refresh = useQuery({
    queryKey: ['gymRefresh', fetchedAtMs, ...queryKey],
    queryFn: () => runGymTask(pull).then(() => null),
  });
  return {
    data: cache.data ?? undefined,
    error: cache.error ?? refresh.error,
    refetch: refresh.refetch,
  };
}
