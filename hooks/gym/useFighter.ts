import { readNotes } from '@/lib/db/gym/views';
import { type FighterPath, pullNotes } from '@/lib/sync/gym/pullFighters';
import type { Note } from '@/types/gym';
import { type CachedQuery, useCachedQuery } from './useCachedQuery';

export function useNotes(path: FighterPath): CachedQuery<Note[]> {
  return useCachedQuery(
    ['notes', path],
    (db) => readNotes(db, path.gymId, path.fighterId),
    (context) => pullNotes(context, path),
  );
}
