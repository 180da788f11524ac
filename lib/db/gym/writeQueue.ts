import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { GymWrite, GymWritePayloads, Unsent } from '@/types/gym';
import type { QueryBuilder } from '../database';
import { gymWrites } from '../schema/gym';

export type QueuedWrite = GymWrite & Required<Unsent> & { id: string; updatedAt: number };

/** Queues `write` in place of an unsent write with the same id. */
export async function enqueueWrite(
  db: QueryBuilder,
  write: GymWrite,
  updatedAt: number,
): Promise<void> {
  const { payload } = write;
  await db
    .insert(gymWrites)
    .values({ ...write, id: payload.id, updatedAt, syncState: 'pending' })
    .onConflictDoUpdate({
      target: [gymWrites.type, gymWrites.id],
      set: {
        payload,
        syncState: 'pending',
        updatedAt: sql`max(excluded.updated_at, ${gymWrites.updatedAt} + 1)`,
      },
    });
}

/** Lists writes in the order in which they were first queued. */
export function listWrites(
  db: QueryBuilder,
  syncState: QueuedWrite['syncState'],
): Promise<QueuedWrite[]> {
  return selectWrites(db, eq(gymWrites.syncState, syncState));
}

/** Lists the unsent payloads of `type` for one gym, oldest first. */
export async function listUnsent<Type extends GymWrite['type']>(
  db: QueryBuilder,
  type: Type,
  gymId: string,
): Promise<GymWritePayloads[Type][]> {
  const writes = await selectWrites(db, and(eq(gymWrites.type, type), eq(gymWrites.gymId, gymId)));
  return writes.map(({ payload, syncState }) => ({
    ...(payload as GymWritePayloads[Type]),
    syncState,
  }));
}

/** Does nothing when `write` was edited after it was read. */
export async function deleteWrite(db: QueryBuilder, write: QueuedWrite): Promise<void> {
  await db.delete(gymWrites).where(buildVersionCondition(write));
}

/** Does nothing when `write` was edited after it was read. */
export async function rejectWrite(db: QueryBuilder, write: QueuedWrite): Promise<void> {
  await db.update(gymWrites).set({ syncState: 'rejected' }).where(buildVersionCondition(write));
}

/** Reverts `deleteWrite`. */
export async function restoreWrite(db: QueryBuilder, write: QueuedWrite): Promise<void> {
  await db.insert(gymWrites).values(write).onConflictDoNothing();
}

export function countWrites(
  db: QueryBuilder,
  syncState: QueuedWrite['syncState'],
): Promise<number> {
  return db.$count(gymWrites, eq(gymWrites.syncState, syncState));
}

export async function requeueRejectedWrites(db: QueryBuilder): Promise<void> {
  await db.update(gymWrites).set({ syncState: 'pending' });
}

async function selectWrites(db: QueryBuilder, condition?: SQL): Promise<QueuedWrite[]> {
  return (await db
    .select()
    .from(gymWrites)
    .where(condition)
    .orderBy(sql`rowid`)) as QueuedWrite[];
}

function buildVersionCondition({ type, id, updatedAt }: QueuedWrite): SQL | undefined {
  return and(eq(gymWrites.type, type), eq(gymWrites.id, id), eq(gymWrites.updatedAt, updatedAt));
}
