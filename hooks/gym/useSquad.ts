import type { UseQueryResult } from '@tanstack/react-query';
import { readCacheEntry } from '@/lib/db/gym/cache';
import { gymCache } from '@/lib/db/schema/gym';
import { rankSquad, type SquadEntry } from '@/lib/domain/gym/squad';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useToday } from '../runtime/useClock';
import { useGym } from './useGym';

export interface Squad {
  gymId: string;
  entries: SquadEntry[];
  fetchedAtMs: number;
}

/** The data is null until a sync has cached the squad. */
export function useSquad(): UseQueryResult<Squad | null> {
  const gymId = useGym((status) => status.overview?.current?.gym.id);
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['squad', gymId, today],
    tables: [gymCache],
    async read(db) {
      if (gymId === undefined) return null;
      const cached = await readCacheEntry(db, 'squad', gymId);
      return (
        cached && {
          gymId,
          entries: rankSquad(cached.value, today),
          fetchedAtMs: cached.fetchedAtMs,
        }
      );
    },
  });
}
