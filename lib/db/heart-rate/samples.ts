import { eq } from 'drizzle-orm';
import type { HeartRateSample } from '@/lib/domain/heart-rate/series';
import type { QueryBuilder } from '../database';
import { heartRateSamples } from '../schema/timer';

/** A later sample in the same second replaces the earlier one. */
export async function writeSample(
  db: QueryBuilder,
  sessionId: string,
  { offsetSec, bpm }: HeartRateSample,
): Promise<void> {
  await db
    .insert(heartRateSamples)
    .values({ sessionId, offsetSec, bpm })
    .onConflictDoUpdate({
      target: [heartRateSamples.sessionId, heartRateSamples.offsetSec],
      set: { bpm },
    });
}

export function listSamples(db: QueryBuilder, sessionId: string): Promise<HeartRateSample[]> {
  return db
    .select({ offsetSec: heartRateSamples.offsetSec, bpm: heartRateSamples.bpm })
    .from(heartRateSamples)
    .where(eq(heartRateSamples.sessionId, sessionId))
    .orderBy(heartRateSamples.offsetSec);
}

export async function deleteSamples(db: QueryBuilder, sessionId: string): Promise<void> {
  await db.delete(heartRateSamples).where(eq(heartRateSamples.sessionId, sessionId));
}
