import type { StoreApi } from 'zustand/vanilla';
import { hasErrorCode, logUnexpectedError } from '@/lib/api/errors';
import { createTaskQueue } from '@/lib/createTaskQueue';
import type { SyncChannel } from '@/lib/sync/channel';
import type { GymTask, GymTaskRunner } from '@/lib/sync/gym/context';
import { createGymChannel } from '@/lib/sync/gym/gymChannel';
import { pullOverview } from '@/lib/sync/gym/pullOverview';
import { createRetryLoop } from '@/lib/sync/retryLoop';
import type { UserContext } from '../userContext';
import { createGymStore, type GymStatus } from './gymStore';
import { createGymWriter, type GymWriter } from './gymWriter';
import { startLiveUpdates } from './liveUpdates';
import { createReminderStore, type ReminderStatus } from './reminderStore';

export interface GymRuntime {
  gymChannel: SyncChannel;
  gymStore: StoreApi<GymStatus>;
  gymWriter: GymWriter;
  reminderStore: StoreApi<ReminderStatus>;
  runGymTask: GymTaskRunner;
  /** Resolves after the attempt, whether or not it succeeded. A failure is retried with backoff. */
  refreshGym(): Promise<void>;
}

export async function createGymRuntime(context: UserContext): Promise<GymRuntime> {
  const enqueueTask = createTaskQueue();
  const syncContext = { ...context, clock: context.services.clock };
  const refreshLoop = createRetryLoop(async () => {
    try {
      await enqueueTask(() => pullOverview(syncContext));
      return true;
    } catch (error) {
      logUnexpectedError(error);
      return false;
    }
  });
  context.addCleanup(refreshLoop.stopLoop);

  async function runGymTask(task: GymTask): Promise<void> {
    try {
      await enqueueTask(() => task(syncContext));
    } catch (error) {
      // A refusal means that access has ended, so the refresh purges the cached copy.
      if (hasErrorCode(error, 'gym_access_denied')) await refreshLoop.requestAttempt();
      throw error;
    }
  }

  const gymStore = await createGymStore(context);
  startLiveUpdates(context, gymStore, refreshLoop.requestAttempt);
  return {
    gymChannel: createGymChannel(runGymTask),
    gymStore,
    gymWriter: createGymWriter(context, gymStore),
    reminderStore: createReminderStore(context),
    runGymTask,
    refreshGym: refreshLoop.requestAttempt,
  };
}
