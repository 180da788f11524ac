import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '@/types/services/core';

export const databaseFiles: DatabaseFiles = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName);
    await database.execAsync('PRAGMA journal_mode = WAL');
    return {
      executeScript: (sql) => database.execAsync(sql),
      async executeQuery(sql, params) {
        const statement = await database.prepareAsync(sql);
        try {
          const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
