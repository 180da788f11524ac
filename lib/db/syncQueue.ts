import { and, eq, inArray, sql } from 'drizzle-orm';
import type { RecordType } from '@/types/records';
import type { QueryBuilder } from './database';
import type { LocalKey } from './localValues';
import { groupByType } from './recordTables';
import { recordVersions } from './schema/sync';

export type RecordVersion = typeof recordVersions.$inferSelect;
export type SyncState = RecordVersion['syncState'];

interface RecordKey {
  type: RecordType;
  id: string;
}

export const SYNC_CURSOR: LocalKey<string | null> = { name: 'syncCursor', defaultValue: null };
export const LAST_SYNCED_AT: LocalKey<number | null> = {
  name: 'lastSyncedAtMs',
  defaultValue: null,
};

export function listVersions(
  db: QueryBuilder,
  syncState: SyncState,
  limit: number,
): Promise<RecordVersion[]> {
  return db
    .select()
    .from(recordVersions)
    .where(eq(recordVersions.syncState, syncState))
    .limit(limit);
}

export function countVersions(db: QueryBuilder, syncState: SyncState): Promise<number> {
  return db.$count(recordVersions, eq(recordVersions.syncState, syncState));
}

/** Loads the current versions of `keys` and returns a lookup function. */
export async function loadVersions(
  db: QueryBuilder,
  keys: RecordKey[],
): Promise<(key: RecordKey) => RecordVersion | undefined> {
  const formatKey = ({ type, id }: RecordKey): string => `${type}/${id}`;
  const versionByKey = new Map<string, RecordVersion>();
  for (const [type, group] of groupByType(keys)) {
    const ids = group.map((key) => key.id);
    const versions = await db
      .select()
      .from(recordVersions)
      .where(and(eq(recordVersions.type, type), inArray(recordVersions.id, ids)));
    for (const version of versions) versionByKey.set(formatKey(version), version);
  }
  return (key) => versionByKey.get(formatKey(key));
}

export async function saveVersions(db: QueryBuilder, versions: RecordVersion[]): Promise<void> {
  if (versions.length === 0) return;
  await db
    .insert(recordVersions)
    .values(versions)
    .onConflictDoUpdate({
      target: [recordVersions.type, recordVersions.id],
      set: { updatedAt: sql`excluded.updated_at`, syncState: sql`excluded.sync_state` },
    });
}

/** Queues every record in `syncState` for the next push. */
export async function requeueVersions(db: QueryBuilder, syncState: SyncState): Promise<void> {
  await db
    .update(recordVersions)
    .set({ syncState: 'pending' })
    .where(eq(recordVersions.syncState, syncState));
}
