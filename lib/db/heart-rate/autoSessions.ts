import { eq, inArray } from 'drizzle-orm';
import type { AutoSession } from '@/lib/domain/heart-rate/autoSession';
import type { QueryBuilder } from '../database';
import { autoSessions } from '../schema/timer';
import { deleteSamples } from './samples';

/** Lists the oldest first. */
export function listAutoSessions(
  db: QueryBuilder,
  statuses: AutoSession['status'][],
): Promise<AutoSession[]> {
  return db
    .select()
    .from(autoSessions)
    .where(inArray(autoSessions.status, statuses))
    .orderBy(autoSessions.startMs);
}

export async function writeAutoSession(db: QueryBuilder, session: AutoSession): Promise<void> {
  await db
    .insert(autoSessions)
    .values(session)
    .onConflictDoUpdate({ target: autoSessions.id, set: session });
}

export async function deleteAutoSession(db: QueryBuilder, id: string): Promise<void> {
  await deleteSamples(db, id);
  await db.delete(autoSessions).where(eq(autoSessions.id, id));
}
