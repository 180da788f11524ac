import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordType } from '@/types/records';

/**
 * The version and sync state of every record. A record's own table holds live rows only,
 * so a version without a row there is a tombstone. The pending versions are the push queue.
 */
export const recordVersions = sqliteTable(
  'record_versions',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    updatedAt: integer().notNull(),
    syncState: text({ enum: ['synced', 'pending', 'rejected'] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('record_versions_by_state').on(table.syncState),
  ],
);

/** Values that stay on this device. */
export const localValues = sqliteTable('local_values', {
  name: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
