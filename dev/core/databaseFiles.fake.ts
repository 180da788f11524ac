import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DatabaseFiles } from '@/types/services/core';

export interface FakeDatabaseFiles extends DatabaseFiles {
  controls: StoreApi<{ isDiskFull: boolean }>;
}

/** Wraps a real SQLite so that commits can be made to fail. */
export function createFakeDatabaseFiles(files: DatabaseFiles): FakeDatabaseFiles {
  const controls = createStore(() => ({ isDiskFull: false }));
  return {
    ...files,
    controls,
    async openDatabase(fileName) {
      const connection = await files.openDatabase(fileName);
      return {
        ...connection,
        async executeScript(sql) {
          if (sql === 'COMMIT' && controls.getState().isDiskFull)
            throw new Error('simulated SQLITE_FULL');
          await connection.executeScript(sql);
        },
      };
    },
  };
}
