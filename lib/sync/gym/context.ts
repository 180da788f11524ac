import type { Api } from '@/lib/api/client';
import type { Database } from '@/lib/db/database';
import type { Clock } from '@/types/services/core';

export interface GymSyncContext {
  userId: string;
  api: Api;
  database: Database;
  clock: Clock;
}

export type GymTask = (context: GymSyncContext) => Promise<void>;

/** Runs tasks one at a time, so that an older response never overwrites a newer one or a purge. */
export type GymTaskRunner = (task: GymTask) => Promise<void>;
