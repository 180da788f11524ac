import { type Api, readBody } from '@/lib/api/client';
import { readCache, updateCache, writeCache } from '@/lib/db/gym/cache';
import { mergeLatestPage } from '@/lib/domain/gym/messages';
import type { MessagePage, Thread } from '@/types/gym';
import type { GymSyncContext } from './context';

export async function pullLatestMessages(
  { api, database, clock }: GymSyncContext,
  thread: Thread,
): Promise<void> {
  const latest = await fetchPage(api, thread);
  await database.write(async (db) => {
    const page = mergeLatestPage(await readCache(db, 'messages', thread.id), latest);
    await writeCache(db, 'messages', thread.id, page, clock.now());
  });
}

export async function pullOlderMessages(
  { api, database }: GymSyncContext,
  thread: Thread,
): Promise<void> {
  const cached = await database.read((db) => readCache(db, 'messages', thread.id));
  if (!cached?.hasMore) return;
  const older = await fetchPage(api, thread, cached.messages.at(-1)?.seq);
  await database.write((db) =>
    updateCache(db, 'messages', thread.id, ({ messages }) => ({
      messages: [...messages, ...older.messages],
      hasMore: older.hasMore,
    })),
  );
}

function fetchPage(api: Api, { id, gymId }: Thread, beforeSeq?: number): Promise<MessagePage> {
  const params = { path: { gymId, threadId: id }, query: { beforeSeq } };
  return readBody(api.GET('/gyms/{gymId}/threads/{threadId}/messages', { params }));
}
