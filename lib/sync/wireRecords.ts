import type { QueryBuilder } from '@/lib/db/database';
import { replaceRows } from '@/lib/db/recordTables';
import { saveVersions } from '@/lib/db/syncQueue';
import type { ApiSchemas, RecordChange, RecordType } from '@/types/records';

export type WireRecord = ApiSchemas['SyncRecord'] & { type: RecordType };

/** Overwrites local rows with the server's `records` and marks them as synced. */
export async function applyServerRecords(db: QueryBuilder, records: WireRecord[]): Promise<void> {
  await replaceRows(
    db,
    records.map(
      ({ type, id, deleted, data }) =>
        ({ type, id, record: deleted ? null : { ...data, id } }) as RecordChange,
    ),
  );
  await saveVersions(
    db,
    records.map(({ type, id, updatedAt }) => ({ type, id, updatedAt, syncState: 'synced' })),
  );
}
