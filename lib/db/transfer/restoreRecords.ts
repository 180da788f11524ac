import { inArray } from 'drizzle-orm';
import type { BackupRecord } from '@/lib/domain/transfer/backupFormat';
import type { RecordChange } from '@/types/records';
import type { QueryBuilder } from '../database';
import { groupByType, RECORD_TABLES, replaceRows } from '../recordTables';
import { loadVersions, saveVersions } from '../syncQueue';

/**
 * `missing`: the device never had the record. `newer`: the backup has a later edit.
 * `current`: the device has the same or a later edit. `deleted`: the device deleted it later.
 * `other_profile`: it is the profile of another account.
 */
export type RestoreStatus = 'missing' | 'newer' | 'current' | 'deleted' | 'other_profile';

/** A backup's record, with the id and version that it takes if it is restored. */
export type ComparedRecord = BackupRecord & { status: RestoreStatus };

export async function compareRecords(
  db: QueryBuilder,
  userId: string,
  records: BackupRecord[],
): Promise<ComparedRecord[]> {
  const compared: ComparedRecord[] = [];
  for (const [type, group] of groupByType(records)) {
    const table = RECORD_TABLES[type];
    const getLocalId = (record: BackupRecord): string => (type === 'profile' ? userId : record.id);
    const ids = group.map(getLocalId);
    const findVersion = await loadVersions(
      db,
      ids.map((id) => ({ type, id })),
    );
    const liveRows = await db.select({ id: table.id }).from(table).where(inArray(table.id, ids));
    const liveIds = new Set(liveRows.map((row) => row.id));

    for (const record of group) {
      const id = getLocalId(record);
      const localUpdatedAt = findVersion({ type, id })?.updatedAt ?? 0;
      const status =
        id === record.id
          ? getStatus(record.updatedAt > localUpdatedAt, liveIds.has(id))
          : 'other_profile';
      // The backup's own version is kept where it can be, so that a later edit on another device still wins.
      compared.push({
        ...record,
        id,
        status,
        updatedAt: Math.max(record.updatedAt, localUpdatedAt + 1),
      });
    }
  }
  return compared;
}

/** Writes `records` inside the caller's transaction and queues them for the next push. */
export async function writeRestoredRecords(
  db: QueryBuilder,
  records: BackupRecord[],
): Promise<void> {
  await replaceRows(
    db,
    records.map(({ type, id, data }) => ({ type, id, record: { ...data, id } }) as RecordChange),
  );
  await saveVersions(
    db,
    records.map(({ type, id, updatedAt }) => ({ type, id, updatedAt, syncState: 'pending' })),
  );
}

function getStatus(isBackupNewer: boolean, hasLocalRow: boolean): RestoreStatus {
  if (isBackupNewer) return hasLocalRow ? 'newer' : 'missing';
  return hasLocalRow ? 'current' : 'deleted';
}
