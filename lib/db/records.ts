import { sql } from 'drizzle-orm';
import type { RecordChange, RecordOf, RecordType } from '@/types/records';
import type { Clock } from '@/types/services/core';
import type { Database, QueryBuilder } from './database';
import { findRecord, replaceRows } from './recordTables';
import { recordVersions } from './schema/sync';

// Keeps a multi-row statement under SQLite's limit of 32,766 parameters.
const WRITE_BATCH_SIZE = 500;

/** The types whose record has the id of its owner and is deleted with it. */
const DEPENDENT_TYPES: Partial<Record<RecordType, RecordType[]>> = {
  session: ['heart_rate_series', 'route'],
};

/** Writes synced records. Each call is one transaction. */
export interface RecordRepository {
  saveRecord<T extends RecordType>(type: T, record: RecordOf<T>): Promise<void>;
  /** Changes some fields. Does nothing when the record no longer exists. */
  updateRecord<T extends RecordType>(
    type: T,
    id: string,
    fields: Partial<RecordOf<T>>,
  ): Promise<void>;
  /** Returns the changes that undo the delete. */
  deleteRecord(type: RecordType, id: string): Promise<RecordChange[]>;
  applyChanges(changes: RecordChange[]): Promise<void>;
}

export function createChange<T extends RecordType>(type: T, record: RecordOf<T>): RecordChange {
  return { type, id: record.id, record } as RecordChange<T> as RecordChange;
}

/** Writes `changes` inside the caller's transaction and queues them for the next push. */
export async function writeChanges(
  db: QueryBuilder,
  changes: RecordChange[],
  nowMs: number,
): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += WRITE_BATCH_SIZE) {
    const batch = changes.slice(offset, offset + WRITE_BATCH_SIZE);
    await replaceRows(db, batch);
    await db
      .insert(recordVersions)
      .values(
        batch.map(({ type, id }) => ({
          type,
          id,
          updatedAt: nowMs,
          syncState: 'pending' as const,
        })),
      )
      .onConflictDoUpdate({
        target: [recordVersions.type, recordVersions.id],
        // The increment keeps an edit newer than its predecessor when the clock is behind.
        set: {
          updatedAt: sql`max(excluded.updated_at, ${recordVersions.updatedAt} + 1)`,
          syncState: 'pending',
        },
      });
  }
}

export function createRecordRepository(database: Database, clock: Clock): RecordRepository {
  const applyChanges = (changes: RecordChange[]): Promise<void> =>
    database.write((db) => writeChanges(db, changes, clock.now()));

  return {
    applyChanges,
    saveRecord: (type, record) => applyChanges([createChange(type, record)]),
    updateRecord: (type, id, fields) =>
      database.write(async (db) => {
        const record = await findRecord(db, type, id);
        if (record)
          await writeChanges(db, [createChange(type, { ...record, ...fields })], clock.now());
      }),
    deleteRecord: (type, id) =>
      database.write(async (db) => {
        const undoChanges: RecordChange[] = [];
        for (const deletedType of [type, ...(DEPENDENT_TYPES[type] ?? [])]) {
          const record = await findRecord(db, deletedType, id);
          if (record) undoChanges.push(createChange(deletedType, record));
        }
        await writeChanges(
          db,
          undoChanges.map((change) => ({ ...change, record: null })),
          clock.now(),
        );
        return undoChanges;
      }),
  };
}
