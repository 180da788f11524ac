import { logError } from '@/lib/logError';
import type { Database, QueryBuilder } from '../database';

type Write = (db: QueryBuilder) => Promise<void>;

/** Returns a function that queues a write at once. Writes that arrive while the database is busy share one transaction. */
export function createWriteBatcher(database: Database): (write: Write) => void {
  let openBatch: Write[] | null = null;

  async function commitBatch(batch: Write[]): Promise<void> {
    openBatch = batch;
    try {
      await database.write(async (db) => {
        openBatch = null;
        for (const write of batch) await write(db);
      });
    } finally {
      // The transaction can fail before its callback runs.
      if (openBatch === batch) openBatch = null;
    }
  }

  return (write) => {
    if (openBatch) openBatch.push(write);
    else commitBatch([write]).catch(logError);
  };
}
