import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, NetworkError } from '@/lib/api/errors';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { LAST_SYNCED_AT } from '@/lib/db/syncQueue';
import { sumBy } from '@/lib/domain/common/numbers';
import { logError } from '@/lib/logError';
import type { RejectedWrite, SyncChannel, WriteCounts } from '@/lib/sync/channel';
import { createRetryLoop } from '@/lib/sync/retryLoop';
import type { UserContext } from './userContext';

export interface SyncStatus extends WriteCounts {
  isSyncing: boolean;
  /** Why the last attempt failed, or null. */
  failure: 'offline' | 'server' | 'device' | null;
  /** Null until the first complete sync on this device. */
  lastSyncedAtMs: number | null;
  /** Resolves after the attempt, whether or not it succeeded. */
  requestSync(): Promise<void>;
  listRejectedWrites(): Promise<RejectedWrite[]>;
  retryRejectedWrites(): Promise<void>;
}

/** Syncs `channels` after a write, on foreground and on reconnect. */
export async function createSyncStore(
  { database, services, addCleanup }: UserContext,
  channels: SyncChannel[],
): Promise<StoreApi<SyncStatus>> {
  const loop = createRetryLoop(attemptSync);
  const lastSyncedAtMs = await database.read((db) => readLocalValue(db, LAST_SYNCED_AT));
  const initialCounts = await countWrites();
  let isClosed = false;
  const store = createStore<SyncStatus>(() => ({
    ...initialCounts,
    isSyncing: false,
    failure: null,
    lastSyncedAtMs,
    requestSync: loop.requestAttempt,
    listRejectedWrites: async () =>
      (
        await database.read((db) =>
          Promise.all(channels.map((channel) => channel.listRejectedWrites(db))),
        )
      ).flat(),
    async retryRejectedWrites() {
      await database.write((db) =>
        Promise.all(channels.map((channel) => channel.requeueRejectedWrites(db))),
      );
      await loop.requestAttempt();
    },
  }));

  async function countWrites(): Promise<WriteCounts> {
    const counts = await database.read((db) =>
      Promise.all(channels.map((channel) => channel.countWrites(db))),
    );
    return {
      pendingCount: sumBy(counts, (count) => count.pendingCount),
      rejectedCount: sumBy(counts, (count) => count.rejectedCount),
    };
  }

  async function attemptSync(): Promise<boolean> {
    store.setState({ isSyncing: true });
    try {
      for (const channel of channels) await channel.exchangeData();
      const syncedAtMs = services.clock.now();
      await database.write((db) => writeLocalValue(db, LAST_SYNCED_AT, syncedAtMs));
      store.setState({ isSyncing: false, failure: null, lastSyncedAtMs: syncedAtMs });
      return true;
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'device' && !isClosed) logError(error);
      store.setState({ isSyncing: false, failure });
      return false;
    }
  }

  async function handleQueueChange(): Promise<void> {
    const counts = await countWrites();
    store.setState(counts);
    // After a failure the backoff decides when to try again.
    if (counts.pendingCount > 0 && store.getState().failure === null) await loop.requestAttempt();
  }

  addCleanup(() => {
    isClosed = true;
    loop.stopLoop();
  });
  addCleanup(
    database.subscribeToCommits((wasWritten) => {
      if (channels.some((channel) => wasWritten(channel.queueTable)))
        handleQueueChange().catch(logError);
    }),
  );
  addCleanup(
    services.appHost.subscribeToVisibility((isForeground) => {
      if (isForeground) void loop.requestAttempt();
    }),
  );
  addCleanup(
    services.network.subscribeToConnectivity((isConnected) => {
      if (isConnected) void loop.requestAttempt();
      else store.setState({ failure: 'offline' });
    }),
  );
  return store;
}

function classifyFailure(error: unknown): SyncStatus['failure'] {
  if (error instanceof NetworkError) return 'offline';
  return error instanceof ApiError ? 'server' : 'device';
}
