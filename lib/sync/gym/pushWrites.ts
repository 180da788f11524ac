import { readBody } from '@/lib/api/client';
import { isPermanentRefusal } from '@/lib/api/errors';
import type { QueryBuilder } from '@/lib/db/database';
import { readCache, updateCache, writeCache } from '@/lib/db/gym/cache';
import { deleteWrite, listWrites, type QueuedWrite, rejectWrite } from '@/lib/db/gym/writeQueue';
import { addSentMessage } from '@/lib/domain/gym/messages';
import { replaceById } from '@/lib/domain/gym/lists';
import type { Booking, GymWritePayloads, Message, Note } from '@/types/gym';
import type { GymSyncContext } from './context';

/** Applies an accepted write to the cache, in the transaction that removes it from the queue. */
type CacheUpdate = (db: QueryBuilder) => Promise<void>;

/** Sends the pending writes in order. Each request is idempotent. */
export async function pushWrites(context: GymSyncContext): Promise<void> {
  const { database } = context;
  for (const write of await database.read((db) => listWrites(db, 'pending'))) {
    try {
      const applyToCache = await sendWrite(context, write);
      await database.write(async (db) => {
        await applyToCache(db);
        await deleteWrite(db, write);
      });
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      const settleWrite = write.type === 'read_position' ? deleteWrite : rejectWrite;
      await database.write((db) => settleWrite(db, write));
    }
  }
}

function sendWrite(
  context: GymSyncContext,
  { type, gymId, payload, updatedAt }: QueuedWrite,
): Promise<CacheUpdate> {
  switch (type) {
    case 'booking':
      return sendBooking(context, gymId, { ...payload, updatedAt });
    case 'note':
      return sendNote(context, gymId, { ...payload, updatedAt, syncState: undefined });
    case 'message':
      return sendMessage(context, gymId, payload);
    case 'read_position':
      return sendReadPosition(context, gymId, payload);
  }
}

async function sendBooking(
  { api, userId }: GymSyncContext,
  gymId: string,
  booking: Booking,
): Promise<CacheUpdate> {
  const params = { path: { gymId, bookingId: booking.id } };
  const stored = await readBody(
    api.PUT('/gyms/{gymId}/bookings/{bookingId}', { params, body: booking }),
  );
  return (db) =>
    updateCache(db, 'overview', userId, ({ current, ...overview }) => ({
      ...overview,
      current: current && { ...current, bookings: replaceById(current.bookings, [stored]) },
    }));
}

async function sendNote({ api }: GymSyncContext, gymId: string, note: Note): Promise<CacheUpdate> {
  const params = { path: { gymId, fighterId: note.fighterId, noteId: note.id } };
  await api.PUT('/gyms/{gymId}/fighters/{fighterId}/notes/{noteId}', { params, body: note });
  return (db) => updateCache(db, 'notes', note.fighterId, (notes) => replaceById(notes, [note]));
}

async function sendMessage(
  { api, clock }: GymSyncContext,
  gymId: string,
  { id, threadId, text }: Message,
): Promise<CacheUpdate> {
  const params = { path: { gymId, threadId, messageId: id } };
  const stored = await readBody(
    api.PUT('/gyms/{gymId}/threads/{threadId}/messages/{messageId}', { params, body: { text } }),
  );
  return async (db) => {
    const page = addSentMessage(await readCache(db, 'messages', threadId), stored);
    await writeCache(db, 'messages', threadId, page, clock.now());
  };
}

async function sendReadPosition(
  { api, userId }: GymSyncContext,
  gymId: string,
  { id, seq }: GymWritePayloads['read_position'],
): Promise<CacheUpdate> {
  const params = { path: { gymId, threadId: id } };
  await api.PUT('/gyms/{gymId}/threads/{threadId}/read', { params, body: { seq } });
  return (db) =>
    updateCache(db, 'overview', userId, ({ threads, ...overview }) => ({
      ...overview,
      threads: threads.map((thread) => (thread.id === id ? { ...thread, unreadCount: 0 } : thread)),
    }));
}
