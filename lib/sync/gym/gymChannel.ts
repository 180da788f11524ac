import { countWrites, listWrites, requeueRejectedWrites } from '@/lib/db/gym/writeQueue';
import { gymWrites } from '@/lib/db/schema/gym';
import type { SyncChannel } from '../channel';
import type { GymTaskRunner } from './context';
import { pullOverview } from './pullOverview';
import { pushWrites } from './pushWrites';

/** Sends notes, messages and bookings, then refreshes the cached gym. */
export function createGymChannel(runGymTask: GymTaskRunner): SyncChannel {
  return {
    queueTable: gymWrites,
    async exchangeData() {
      await runGymTask(pushWrites);
      await runGymTask(pullOverview);
    },
    countWrites: async (db) => ({
      pendingCount: await countWrites(db, 'pending'),
      rejectedCount: await countWrites(db, 'rejected'),
    }),
    listRejectedWrites: (db) => listWrites(db, 'rejected'),
    requeueRejectedWrites,
  };
}
