import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/lib/api/client';
import { openDatabase } from '@/lib/db/openDatabase';
import { createRecordRepository } from '@/lib/db/records';
import { logError } from '@/lib/logError';
import { createRecordChannel } from '@/lib/sync/recordChannel';
import type { Services } from '@/types/services/services';
import { createGymRuntime, type GymRuntime } from './gym/gymRuntime';
import { createRoadworkRuntime, type RoadworkRuntime } from './roadwork/roadworkRuntime';
import { createSyncStore, type SyncStatus } from './syncStore';
import { createTimerRuntime, type TimerRuntime } from './timer/timerRuntime';
import type { ActivityStatus, UserContext } from './userContext';

/** The signed-in user's database and stores. They live outside React, so they run with no screen. */
export type UserRuntime = UserContext &
  TimerRuntime &
  RoadworkRuntime &
  GymRuntime & {
    syncStore: StoreApi<SyncStatus>;
    close: () => Promise<void>;
  };

export async function openUserRuntime(
  userId: string,
  services: Services,
  api: Api,
): Promise<UserRuntime> {
  const database = await openDatabase(services.databaseFiles, userId);
  const cleanups: (() => unknown)[] = [database.close];
  const context: UserContext = {
    userId,
    services,
    api,
    database,
    records: createRecordRepository(database, services.clock),
    activityStore: createStore<ActivityStatus>(() => ({ activity: null })),
    addCleanup: (cleanup) => cleanups.unshift(cleanup),
  };

  async function closeRuntime(): Promise<void> {
    for (const cleanup of cleanups.splice(0)) await Promise.resolve().then(cleanup).catch(logError);
  }

  try {
    const timer = await createTimerRuntime(context);
    const roadwork = await createRoadworkRuntime({ ...context, ...timer });
    const gym = await createGymRuntime(context);
    const syncStore = await createSyncStore(
      context,
      createRecordChannel(database, api),
      gym.gymChannel,
    );
    return { ...context, ...timer, ...roadwork, ...gym, syncStore, close: closeRuntime };
  } catch (error) {
    await closeRuntime();
    throw error;
  }
}
