import { useState } from 'react';
import { type CacheEntry, readCacheEntry } from '@/lib/db/gym/cache';
import { readNotes } from '@/lib/db/gym/views';
import { replaceById } from '@/lib/domain/gym/lists';
import {
  fetchSessionsBefore,
  type FighterPath,
  pullFighter,
  pullNotes,
  type SessionPage,
} from '@/lib/sync/gym/pullFighters';
import type { FighterRecords, Note } from '@/types/gym';
import { useUserRuntime } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';
import { type CachedQuery, useCachedQuery } from './useCachedQuery';

export function useFighterRecords(path: FighterPath): CachedQuery<CacheEntry<FighterRecords>> {
  return useCachedQuery(
    ['fighter', path],
    (db) => readCacheEntry(db, 'fighter', path.fighterId),
    (context) => pullFighter(context, path),
  );
}

export function useNotes(path: FighterPath): CachedQuery<Note[]> {
  return useCachedQuery(
    ['notes', path],
    (db) => readNotes(db, path.gymId, path.fighterId),
    (context) => pullNotes(context, path),
  );
}

/** Extends the cached sessions with older pages from the server. */
export function useFighterSessions(
  path: FighterPath,
  records: FighterRecords,
): SessionPage & { paging: Action<[]> } {
  const { api } = useUserRuntime();
  const [loaded, setLoaded] = useState<SessionPage>();
  const sessions = replaceById(loaded?.sessions ?? [], records.sessions);
  const paging = useAction(async () => {
    const oldest = sessions.at(-1);
    if (!oldest) return;
    const page = await fetchSessionsBefore(api, path, oldest);
    setLoaded({ sessions: [...sessions, ...page.sessions], hasMore: page.hasMore });
  });
  return { sessions, hasMore: loaded?.hasMore ?? records.hasMoreSessions, paging };
}
