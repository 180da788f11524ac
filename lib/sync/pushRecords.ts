import { type Api, readBody } from '@/lib/api/client';
import { isPermanentRefusal } from '@/lib/api/errors';
import type { Database, QueryBuilder } from '@/lib/db/database';
import { groupByType, listRecordsById } from '@/lib/db/recordTables';
import { listVersions, loadVersions, type RecordVersion, saveVersions } from '@/lib/db/syncQueue';
import type { ApiSchemas, RecordType } from '@/types/records';
import { applyServerRecords, type WireRecord } from './wireRecords';

type PushResult = ApiSchemas['PushResult'];

const MAX_BATCH_RECORDS = 500;
// Far below the server's 8 MB limit, so that a batch completes on a weak signal.
const MAX_BATCH_CHARACTERS = 500_000;
// These are read one at a time, so that a long queue is never in memory as a whole.
const LARGE_TYPES: RecordType[] = ['route', 'heart_rate_series'];

/** Pushes batches until no record is pending. */
export async function pushRecords(database: Database, api: Api): Promise<void> {
  for (;;) {
    const records = await database.read(readPendingBatch);
    if (records.length === 0) return;
    const results = await sendBatch(api, records);
    await database.write((db) => applyResults(db, records, results));
  }
}

async function readPendingBatch(db: QueryBuilder): Promise<WireRecord[]> {
  const batch: WireRecord[] = [];
  let characterCount = 0;
  for (const [type, versions] of groupByType(
    await listVersions(db, 'pending', MAX_BATCH_RECORDS),
  )) {
    const chunks = LARGE_TYPES.includes(type) ? versions.map((version) => [version]) : [versions];
    for (const chunk of chunks) {
      for (const record of await readWireRecords(db, type, chunk)) {
        characterCount += JSON.stringify(record).length;
        if (characterCount > MAX_BATCH_CHARACTERS && batch.length > 0) return batch;
        batch.push(record);
      }
    }
  }
  return batch;
}

async function readWireRecords(
  db: QueryBuilder,
  type: RecordType,
  versions: RecordVersion[],
): Promise<WireRecord[]> {
  const rows = await listRecordsById(
    db,
    type,
    versions.map((version) => version.id),
  );
  const dataById = new Map(rows.map(({ id, ...data }) => [id, data]));
  return versions.map(({ id, updatedAt }) => ({
    type,
    id,
    updatedAt,
    deleted: !dataById.has(id),
    data: dataById.get(id) ?? null,
  }));
}

async function sendBatch(api: Api, records: WireRecord[]): Promise<PushResult[]> {
  try {
    return (await readBody(api.POST('/sync/push', { body: { records } }))).results;
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    return records.map(({ type, id }) => ({ type, id, status: 'forbidden' }));
  }
}

async function applyResults(
  db: QueryBuilder,
  sentRecords: WireRecord[],
  results: PushResult[],
): Promise<void> {
  const findVersion = await loadVersions(db, sentRecords);
  const settledVersions: RecordVersion[] = [];
  const newerRecords: WireRecord[] = [];
  for (const [index, sent] of sentRecords.entries()) {
    const result = results[index];
    if (!result)
      throw new Error(`results must have ${sentRecords.length} items, got ${results.length}`);
    const version = findVersion(sent);
    // A record that was edited during the request stays pending.
    if (version?.updatedAt !== sent.updatedAt) continue;
    if (result.record) {
      newerRecords.push({ ...result.record, type: sent.type });
    } else {
      settledVersions.push({
        ...version,
        syncState: result.status === 'applied' ? 'synced' : 'rejected',
      });
    }
  }
  await saveVersions(db, settledVersions);
  await applyServerRecords(db, newerRecords);
}
