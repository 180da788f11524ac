import type { Api } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import type { Database } from '@/lib/db/database';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { recordVersions } from '@/lib/db/schema/sync';
import { countVersions, listVersions, requeueVersions, SYNC_CURSOR } from '@/lib/db/syncQueue';
import type { SyncChannel } from './channel';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

const MAX_LISTED_REJECTIONS = 50;

/** Syncs the user's own records. docs/sync.md describes the protocol. */
export function createRecordChannel(database: Database, api: Api): SyncChannel {
  async function pushAndPull(): Promise<void> {
    const cursor = await database.read((db) => readLocalValue(db, SYNC_CURSOR));
    if (cursor === null) await pullRecords(database, api);
    await pushRecords(database, api);
    await pullRecords(database, api);
  }

  return {
    queueTable: recordVersions,
    async exchangeData() {
      try {
        await pushAndPull();
      } catch (error) {
        if (!hasErrorCode(error, 'sync_reset')) throw error;
        await database.write(async (db) => {
          await requeueVersions(db, 'synced');
          await writeLocalValue(db, SYNC_CURSOR, null);
        });
        await pushAndPull();
      }
    },
    countWrites: async (db) => ({
      pendingCount: await countVersions(db, 'pending'),
      rejectedCount: await countVersions(db, 'rejected'),
    }),
    listRejectedWrites: (db) => listVersions(db, 'rejected', MAX_LISTED_REJECTIONS),
    requeueRejectedWrites: (db) => requeueVersions(db, 'rejected'),
  };
}
