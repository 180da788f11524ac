import { getTableName, type Table } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { logError } from '@/lib/logError';
import type { SqlConnection, Unsubscribe } from '@/types/services/core';

export type QueryBuilder = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/** One SQLite connection. Callbacks run one at a time, so a callback must not await another. */
export interface Database {
  read<T>(callback: (db: QueryBuilder) => Promise<T>): Promise<T>;
  /** Runs `callback` in a transaction. */
  write<T>(callback: (db: QueryBuilder) => Promise<T>): Promise<T>;
  /** Calls `listener` after each commit, with a predicate for the tables that it wrote. */
  subscribeToCommits(listener: (wasWritten: (table: Table) => boolean) => void): Unsubscribe;
  close(): Promise<void>;
}

// Drizzle starts every write statement with one of these forms.
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

export function createDatabase(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<Parameters<Database['subscribeToCommits']>[0]>();
  const writtenTableNames = new Set<string>();

  const db = drizzle(
    async (sql, params, method) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (tableName) writtenTableNames.add(tableName);
      const rows = await connection.executeQuery(sql, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined, // The driver reads `casing` only from its third argument.
    { casing: 'snake_case' },
  );

  return {
    read: (callback) => enqueueTask(() => callback(db)),
    write: (callback) =>
      enqueueTask(async () => {
        writtenTableNames.clear();
        const result = await runTransaction(connection, () => callback(db));
        listeners.forEach((listener) =>
          listener((table) => writtenTableNames.has(getTableName(table))),
        );
        return result;
      }),
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}

export async function runTransaction<T>(
  connection: SqlConnection,
  callback: () => Promise<T>,
): Promise<T> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after a full disk, and this ROLLBACK then fails.
    await connection.executeScript('ROLLBACK').catch(logError);
    throw error;
  }
}
