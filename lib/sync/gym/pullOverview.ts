import { readBody } from '@/lib/api/client';
import { purgeCache, readCache, writeCache } from '@/lib/db/gym/cache';
import { sortThreads } from '@/lib/domain/gym/messages';
import type { Thread } from '@/types/gym';
import type { GymSyncContext } from './context';
import { pullSquad } from './pullFighters';
import { pullLatestMessages } from './pullMessages';

const PREFETCHED_THREAD_COUNT = 10;

/** Purges what the user may no longer see, then caches the squad and the most recent threads. */
export async function pullOverview(context: GymSyncContext): Promise<void> {
  const { userId, api, database, clock } = context;
  const overview = await readBody(api.GET('/me/gym'));
  await database.write(async (db) => {
    await purgeCache(db, overview);
    await writeCache(db, 'overview', userId, overview, clock.now());
  });
  const { current, threads } = overview;
  if (current && current.membership.role !== 'fighter') await pullSquad(context, current.gym.id);
  for (const thread of sortThreads(threads).slice(0, PREFETCHED_THREAD_COUNT))
    await prefetchThread(context, thread);
}

async function prefetchThread(context: GymSyncContext, thread: Thread): Promise<void> {
  const cached = await context.database.read((db) => readCache(db, 'messages', thread.id));
  if (cached?.messages[0]?.id !== thread.lastMessage?.id) await pullLatestMessages(context, thread);
}
