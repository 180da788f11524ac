import { listAutoSessions } from '@/lib/db/heart-rate/autoSessions';
import { autoSessions } from '@/lib/db/schema/timer';
import type { AutoSession } from '@/lib/domain/heart-rate/autoSession';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** Returns the session that is being recorded and the drafts, oldest first. */
export function useAutoSessions(): AutoSession[] {
  const query = useDatabaseQuery({
    queryKey: ['autoSessions'],
    tables: [autoSessions],
    read: (db) => listAutoSessions(db, ['recording', 'draft']),
  });
  return query.data ?? [];
}
