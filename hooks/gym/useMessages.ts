import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { readMessages } from '@/lib/db/gym/views';
import { sumBy } from '@/lib/domain/common/numbers';
import { logError } from '@/lib/logError';
import { pullLatestMessages } from '@/lib/sync/gym/pullMessages';
import type { MessagePage, Thread } from '@/types/gym';
import { useUserRuntime } from '../runtime/useRuntime';
import { type CachedQuery, useCachedQuery } from './useCachedQuery';
import { useGym } from './useGym';

export function useThreads(): Thread[] {
  return useGym((status) => status.overview?.threads) ?? [];
}

export function useUnreadCount(): number {
  return useGym((status) => sumBy(status.overview?.threads ?? [], (thread) => thread.unreadCount));
}

/** Loads the messages of `thread`, and marks them as read while they are on screen. */
export function useMessages(thread: Thread): CachedQuery<MessagePage> {
  const { gymWriter, services } = useUserRuntime();
  const query = useCachedQuery(
    ['messages', thread.id],
    (db) => readMessages(db, thread),
    (context) => pullLatestMessages(context, thread),
  );
  const [isForeground, setIsForeground] = useState(true);
  const shouldMarkRead = useIsFocused() && isForeground && thread.unreadCount > 0;
  const newestSeq = query.data?.messages.find((message) => !message.syncState)?.seq;
  const { id, gymId } = thread;

  useEffect(() => services.appHost.subscribeToVisibility(setIsForeground), [services]);
  useEffect(() => {
    if (shouldMarkRead && newestSeq)
      gymWriter.markThreadRead({ id, gymId }, newestSeq).catch(logError);
  }, [gymWriter, id, gymId, shouldMarkRead, newestSeq]);

  return query;
}
