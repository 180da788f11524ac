import type { Table } from 'drizzle-orm';
import type { QueryBuilder } from '@/lib/db/database';

export interface WriteCounts {
  pendingCount: number;
  rejectedCount: number;
}

/** A write that the server refused. It stays on the device. */
export interface RejectedWrite {
  /** A key of `sync.writeTypes` in i18n/en/common.json. */
  type: string;
  id: string;
  updatedAt: number;
}

/** One kind of data that the retry loop exchanges with the server. */
export interface SyncChannel {
  /** A commit to this table updates the counts, and starts a sync when a write is pending. */
  queueTable: Table;
  /** Sends the pending writes and fetches changes. Throws when it should be retried. */
  exchangeData(): Promise<void>;
  countWrites(db: QueryBuilder): Promise<WriteCounts>;
  listRejectedWrites(db: QueryBuilder): Promise<RejectedWrite[]>;
  requeueRejectedWrites(db: QueryBuilder): Promise<void>;
}
