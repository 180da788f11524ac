import type { RoutePoint } from '@/lib/domain/roadwork/pointFilter';
import type { QueryBuilder } from '../database';
import { recordingPoints } from '../schema/roadwork';

// Four parameters a row, under SQLite's limit of 32,766.
const INSERT_BATCH_SIZE = 1000;

export async function insertRecordingPoints(db: QueryBuilder, points: RoutePoint[]): Promise<void> {
  for (let offset = 0; offset < points.length; offset += INSERT_BATCH_SIZE) {
    await db
      .insert(recordingPoints)
      .values(points.slice(offset, offset + INSERT_BATCH_SIZE))
      .onConflictDoNothing();
  }
}

export function listRecordingPoints(db: QueryBuilder): Promise<RoutePoint[]> {
  return db.select().from(recordingPoints).orderBy(recordingPoints.offsetSec);
}

export async function deleteRecordingPoints(db: QueryBuilder): Promise<void> {
  await db.delete(recordingPoints);
}
