import { sortThreads } from '@/lib/domain/gym/messages';
import { replaceById } from '@/lib/domain/gym/lists';
import type { GymOverview, MessagePage, Note, Thread } from '@/types/gym';
import type { QueryBuilder } from '../database';
import type { LocalKey } from '../localValues';
import { gymCache, gymWrites } from '../schema/gym';
import { readCache, readCacheEntry } from './cache';
import { listUnsent } from './writeQueue';

/** Each view is the cached server data with this device's unsent writes applied. */
export const GYM_VIEW_TABLES = [gymCache, gymWrites];

export const IS_OWN_TRAINING: LocalKey<boolean> = { name: 'isOwnTraining', defaultValue: false };

export type OverviewView = GymOverview & { fetchedAtMs: number };

export async function readOverview(db: QueryBuilder, userId: string): Promise<OverviewView | null> {
  const entry = await readCacheEntry(db, 'overview', userId);
  if (!entry) return null;
  const overview = { ...entry.value, fetchedAtMs: entry.fetchedAtMs };
  const { current, threads } = overview;
  if (!current) return { ...overview, threads: sortThreads(threads) };
  const bookings = replaceById(current.bookings, await listUnsent(db, 'booking', current.gym.id));
  return {
    ...overview,
    current: { ...current, bookings },
    threads: sortThreads(await applyThreadWrites(db, current.gym.id, threads)),
  };
}

/** Returns notes newest first, or null when none are cached or unsent. */
export async function readNotes(
  db: QueryBuilder,
  gymId: string,
  fighterId: string,
): Promise<Note[] | null> {
  const cached = await readCache(db, 'notes', fighterId);
  const unsent = (await listUnsent(db, 'note', gymId)).filter(
    (note) => note.fighterId === fighterId,
  );
  if (!cached && unsent.length === 0) return null;
  return replaceById(cached ?? [], unsent)
    .filter((note) => !note.deleted)
    .sort((first, second) => Date.parse(second.writtenAt) - Date.parse(first.writtenAt));
}

/** Returns null when the thread has messages and none of them are on this device. */
export async function readMessages(db: QueryBuilder, thread: Thread): Promise<MessagePage | null> {
  const cached = await readCache(db, 'messages', thread.id);
  const unsent = (await listUnsent(db, 'message', thread.gymId)).filter(
    (message) => message.threadId === thread.id,
  );
  if (!cached && unsent.length === 0 && thread.lastMessage) return null;
  return {
    messages: replaceById(cached?.messages ?? [], unsent.reverse()),
    hasMore: cached?.hasMore ?? false,
  };
}

async function applyThreadWrites(
  db: QueryBuilder,
  gymId: string,
  threads: Thread[],
): Promise<Thread[]> {
  const readPositions = await listUnsent(db, 'read_position', gymId);
  const readSeqByThreadId = new Map(readPositions.map(({ id, seq }) => [id, seq]));
  const messages = await listUnsent(db, 'message', gymId);
  const lastMessageByThreadId = new Map(messages.map((message) => [message.threadId, message]));
  return threads.map((thread) => {
    const isRead = (readSeqByThreadId.get(thread.id) ?? 0) >= (thread.lastMessage?.seq ?? 0);
    return {
      ...thread,
      unreadCount: isRead ? 0 : thread.unreadCount,
      lastMessage: lastMessageByThreadId.get(thread.id) ?? thread.lastMessage,
    };
  });
}
