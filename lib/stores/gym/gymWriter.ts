import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '@/lib/api/errors';
import { enqueueWrite } from '@/lib/db/gym/writeQueue';
import { toInstant } from '@/lib/domain/common/dates';
import type { Booking, GymWrite, Member, Note, Thread } from '@/types/gym';
import type { UserContext } from '../userContext';
import type { GymStatus } from './gymStore';

/** Stores writes on this device, from where the sync loop sends them. Each call is one transaction. */
export interface GymWriter {
  saveBookings(bookings: Booking[]): Promise<void>;
  saveNote(
    note: Pick<Note, 'id' | 'fighterId' | 'text' | 'writtenAt'> & Partial<Note>,
  ): Promise<void>;
  sendMessage(thread: Thread, text: string): Promise<void>;
  markThreadRead(thread: Pick<Thread, 'id' | 'gymId'>, seq: number): Promise<void>;
}

export function createGymWriter(
  { userId, database, services: { clock, createId } }: UserContext,
  gymStore: StoreApi<GymStatus>,
): GymWriter {
  let lastUpdatedAt = 0;

  /** Keeps an edit, and then its Undo, newer than what it replaces when the clock is behind. */
  function allocateUpdatedAt({ payload }: GymWrite): number {
    const previousUpdatedAt = 'updatedAt' in payload ? payload.updatedAt : 0;
    lastUpdatedAt = Math.max(clock.now(), previousUpdatedAt + 1, lastUpdatedAt + 1);
    return lastUpdatedAt;
  }

  function getMembership(): Member {
    const membership = gymStore.getState().overview?.current?.membership;
    if (!membership) throw new ApiError(403, 'gym_access_denied', 'user has no active membership');
    return membership;
  }

  function enqueueWrites(...writes: GymWrite[]): Promise<void> {
    return database.write(async (db) => {
      for (const write of writes) await enqueueWrite(db, write, allocateUpdatedAt(write));
    });
  }

  return {
    async saveBookings(bookings) {
      const { gymId } = getMembership();
      await enqueueWrites(
        ...bookings.map((payload) => ({ type: 'booking' as const, gymId, payload })),
      );
    },
    async saveNote(note) {
      const { gymId, name } = getMembership();
      const payload = { authorId: userId, authorName: name, updatedAt: 0, deleted: false, ...note };
      await enqueueWrites({ type: 'note', gymId, payload });
    },
    async sendMessage({ id: threadId, gymId }, text) {
      const sender = { senderId: userId, senderName: getMembership().name };
      // The server assigns seq and replaces sentAt.
      const delivery = { seq: 0, sentAt: toInstant(clock.now()), readAt: null };
      const payload = { id: createId(), threadId, text, ...sender, ...delivery };
      await enqueueWrites({ type: 'message', gymId, payload });
    },
    markThreadRead: ({ id, gymId }, seq) =>
      enqueueWrites({ type: 'read_position', gymId, payload: { id, seq } }),
  };
}
