import type { UseQueryResult } from '@tanstack/react-query';
import { findPreviousSession } from '@/lib/db/heart-rate/previousSession';
import { sessions } from '@/lib/db/schema/sessions';
import type { Session } from '@/types/records';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export function usePreviousSession({
  type,
  localDate,
  startAt,
}: Session): UseQueryResult<Session | null> {
  return useDatabaseQuery({
    queryKey: ['previousSession', type, localDate, startAt],
    tables: [sessions],
    read: (db) => findPreviousSession(db, { type, localDate, startAt }),
  });
}
