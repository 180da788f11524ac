import { type Api, readBody } from '@/lib/api/client';
import type { Database, QueryBuilder } from '@/lib/db/database';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { isRecordType } from '@/lib/db/recordTables';
import { loadVersions, type RecordVersion, saveVersions, SYNC_CURSOR } from '@/lib/db/syncQueue';
import { applyServerRecords, type WireRecord } from './wireRecords';

/** Pulls pages until none is left. Each page commits together with its cursor. */
export async function pullRecords(database: Database, api: Api): Promise<void> {
  for (;;) {
    const since = (await database.read((db) => readLocalValue(db, SYNC_CURSOR))) ?? '';
    const page = await readBody(api.GET('/sync/pull', { params: { query: { since } } }));
    if (page.cursor === since) return;
    // A type from a newer app is pulled again after the migration that adds its table.
    const records = page.records.filter((record): record is WireRecord =>
      isRecordType(record.type),
    );
    await database.write(async (db) => {
      await applyPage(db, records);
      await writeLocalValue(db, SYNC_CURSOR, page.cursor);
    });
    if (!page.hasMore) return;
  }
}

async function applyPage(db: QueryBuilder, records: WireRecord[]): Promise<void> {
  const findVersion = await loadVersions(db, records);
  const newerRecords: WireRecord[] = [];
  const requeuedVersions: RecordVersion[] = [];
  for (const record of records) {
    const version = findVersion(record);
    if (version && version.syncState !== 'synced') continue;
    if (!version || record.updatedAt > version.updatedAt) {
      newerRecords.push(record);
    } else if (record.updatedAt < version.updatedAt) {
      // Only a restored server holds an older version than one that it acknowledged.
      requeuedVersions.push({ ...version, syncState: 'pending' });
    }
  }
  await applyServerRecords(db, newerRecords);
  await saveVersions(db, requeuedVersions);
}
