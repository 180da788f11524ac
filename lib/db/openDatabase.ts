import type { DatabaseFiles, SqlConnection } from '@/types/services/core';
import { createDatabase, type Database, runTransaction } from './database';
import bundledMigrations from './migrations/migrations';
import { SYNC_CURSOR } from './syncQueue';

export function getDatabaseFileName(userId: string): string {
  return `user-${userId}.db`;
}

export async function openDatabase(files: DatabaseFiles, userId: string): Promise<Database> {
  const connection = await files.openDatabase(getDatabaseFileName(userId));
  try {
    await migrateDatabase(connection, Object.values(bundledMigrations.migrations));
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}

/** Applies the scripts after `user_version`, each in its own transaction. */
export async function migrateDatabase(connection: SqlConnection, scripts: string[]): Promise<void> {
  const version = Number((await connection.executeQuery('PRAGMA user_version', []))[0]?.[0]);
  if (version > scripts.length)
    throw new Error(`user_version must be at most ${scripts.length}, got ${version}`);
  for (let index = version; index < scripts.length; index++) {
    // A migration can add a synced type or field, so the next pull starts from the beginning.
    await runTransaction(connection, () =>
      connection.executeScript(`${scripts[index]};
        DELETE FROM local_values WHERE name = '${SYNC_CURSOR.name}';
        PRAGMA user_version = ${index + 1}`),
    );
  }
}
