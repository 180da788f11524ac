import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, NetworkError } from '@/lib/api/errors';
import { logError } from '@/lib/logError';
import type { SyncChannel, WriteCounts } from '@/lib/sync/channel';
import { createRetryLoop } from '@/lib/sync/retryLoop';
import type { UserContext } from './userContext';

export interface ChannelStatus extends WriteCounts {
  isSyncing: boolean;
  /** Why the last attempt failed, or null. */
  failure: 'offline' | 'server' | 'device' | null;
  /** Resolves after the attempt, whether or not it succeeded. */
  requestSync(): Promise<void>;
}

/** Syncs `channel` after a write to it, on foreground and on reconnect. */
export async function createChannelStore(
  { database, services, addCleanup }: UserContext,
  channel: SyncChannel,
): Promise<StoreApi<ChannelStatus>> {
  const loop = createRetryLoop(attemptSync);
  const initialCounts = await database.read(channel.countWrites);
  let isClosed = false;
  const store = createStore<ChannelStatus>(() => ({
    ...initialCounts,
    isSyncing: false,
    failure: null,
    requestSync: loop.requestAttempt,
  }));

  async function attemptSync(): Promise<boolean> {
    store.setState({ isSyncing: true });
    try {
      await channel.exchangeData();
      store.setState({ isSyncing: false, failure: null });
      return true;
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure === 'device' && !isClosed) logError(error);
      store.setState({ isSyncing: false, failure });
      return false;
    }
  }

  async function handleQueueChange(): Promise<void> {
    const counts = await database.read(channel.countWrites);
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
      if (wasWritten(channel.queueTable)) handleQueueChange().catch(logError);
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

function classifyFailure(error: unknown): ChannelStatus['failure'] {
  if (error instanceof NetworkError) return 'offline';
  return error instanceof ApiError ? 'server' : 'device';
}
