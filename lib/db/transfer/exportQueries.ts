import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { RecordedRoute } from '@/lib/domain/transfer/gpx';
import type { RecordType } from '@/types/records';
import type { QueryBuilder } from '../database';
import { findRecord, RECORD_TABLES } from '../recordTables';
import { recordVersions } from '../schema/sync';
import type { SyncState } from '../syncQueue';

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

const PAGE_SIZE = 500;
// A JSON column can hold a whole route or heart-rate series.
const JSON_PAGE_SIZE = 10;

export type RecordCounts = Record<RecordType, number>;

export interface VersionedRow {
  record: { id: string } & Record<string, unknown>;
  updatedAt: number;
  syncState: SyncState;
}

export function listFieldNames(type: RecordType): string[] {
  return Object.keys(getTableColumns(RECORD_TABLES[type]));
}

export async function countRecords(db: QueryBuilder): Promise<RecordCounts> {
  const counts = {} as RecordCounts;
  for (const type of RECORD_TYPES) counts[type] = await db.$count(RECORD_TABLES[type]);
  return counts;
}

/** Returns the next records whose id is greater than `afterId`, in id order. */
export async function listRecordPage(
  db: QueryBuilder,
  type: RecordType,
  afterId: string,
): Promise<VersionedRow[]> {
  const table = RECORD_TABLES[type];
  const hasJsonColumn = Object.values(getTableColumns(table)).some(
    (column) => column.dataType === 'json',
  );
  const rows = await db
    .select({
      record: table,
      updatedAt: recordVersions.updatedAt,
      syncState: recordVersions.syncState,
    })
    .from(table)
    // A left join fixes the loop order, so that SQLite reads one page and sorts nothing.
    .leftJoin(recordVersions, and(eq(recordVersions.type, type), eq(recordVersions.id, table.id)))
    .where(gt(table.id, afterId))
    .orderBy(table.id)
    .limit(hasJsonColumn ? JSON_PAGE_SIZE : PAGE_SIZE);
  return rows as VersionedRow[];
}

export async function findRecordedRoute(
  db: QueryBuilder,
  sessionId: string,
): Promise<RecordedRoute | null> {
  const session = await findRecord(db, 'session', sessionId);
  const route = await findRecord(db, 'route', sessionId);
  if (!session || !route) return null;
  return { session, route, series: await findRecord(db, 'heart_rate_series', sessionId) };
}

export async function findNextRouteId(
  db: QueryBuilder,
  afterId: string,
): Promise<string | undefined> {
  const table = RECORD_TABLES.route;
  const [row] = await db
    .select({ id: table.id })
    .from(table)
    .where(gt(table.id, afterId))
    .orderBy(table.id)
    .limit(1);
  return row?.id as string | undefined;
}
