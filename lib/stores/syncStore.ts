import { createStore, type StoreApi } from 'zustand/vanilla';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';
import { LAST_SYNCED_AT } from '@/lib/db/syncQueue';
import { sumBy } from '@/lib/domain/common/numbers';
import type { RejectedWrite, SyncChannel } from '@/lib/sync/channel';
import { type ChannelStatus, createChannelStore } from './channelStore';
import type { UserContext } from './userContext';

export interface SyncStatus extends ChannelStatus {
  /** When the user's own records last synced completely. Null until they have on this device. */
  lastSyncedAtMs: number | null;
  listRejectedWrites(): Promise<RejectedWrite[]>;
  retryRejectedWrites(): Promise<void>;
}

/** Combines the status of both channels. Each has its own retry loop, so neither delays the other. */
export async function createSyncStore(
  context: UserContext,
  recordChannel: SyncChannel,
  gymChannel: SyncChannel,
): Promise<StoreApi<SyncStatus>> {
  const { database, services } = context;
  const channels = [{ ...recordChannel, exchangeData: exchangeRecords }, gymChannel];
  const lastSyncedAtMs = await database.read((db) => readLocalValue(db, LAST_SYNCED_AT));
  const channelStores = await Promise.all(
    channels.map((channel) => createChannelStore(context, channel)),
  );
  const listStatuses = (): ChannelStatus[] => channelStores.map(({ getState }) => getState());
  const store = createStore<SyncStatus>((_set, get) => ({
    ...combineStatuses(listStatuses()),
    lastSyncedAtMs,
    async requestSync() {
      await Promise.all(listStatuses().map((status) => status.requestSync()));
    },
    listRejectedWrites: () =>
      database.read(async (db) =>
        (await Promise.all(channels.map((channel) => channel.listRejectedWrites(db)))).flat(),
      ),
    async retryRejectedWrites() {
      await database.write((db) =>
        Promise.all(channels.map((channel) => channel.requeueRejectedWrites(db))),
      );
      await get().requestSync();
    },
  }));

  async function exchangeRecords(): Promise<void> {
    await recordChannel.exchangeData();
    const syncedAtMs = services.clock.now();
    await database.write((db) => writeLocalValue(db, LAST_SYNCED_AT, syncedAtMs));
    store.setState({ lastSyncedAtMs: syncedAtMs });
  }

  for (const channelStore of channelStores)
    channelStore.subscribe(() => store.setState(combineStatuses(listStatuses())));
  return store;
}

function combineStatuses(statuses: ChannelStatus[]): Omit<ChannelStatus, 'requestSync'> {
  return {
    pendingCount: sumBy(statuses, (status) => status.pendingCount),
    rejectedCount: sumBy(statuses, (status) => status.rejectedCount),
    isSyncing: statuses.some((status) => status.isSyncing),
    failure: statuses.find((status) => status.failure)?.failure ?? null,
  };
}
