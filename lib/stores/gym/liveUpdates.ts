import { createStore, type StoreApi } from 'zustand/vanilla';
import { subscribeToGymEvents } from '@/lib/sync/gym/eventStream';
import type { Unsubscribe } from '@/types/services/core';
import type { UserContext } from '../userContext';
import type { GymStatus } from './gymStore';

/** Keeps the event stream open while the user is in a gym, online and has the app in the foreground. */
export function startLiveUpdates(
  { api, services, addCleanup }: UserContext,
  gymStore: StoreApi<GymStatus>,
  onChange: () => void,
): void {
  const deviceStore = createStore(() => ({ isForeground: true, isConnected: true }));
  let unsubscribe: Unsubscribe | null = null;

  function closeStream(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  function updateStream(): void {
    const { isForeground, isConnected } = deviceStore.getState();
    if (isForeground && isConnected && gymStore.getState().overview?.current)
      unsubscribe ??= subscribeToGymEvents(api, onChange);
    else closeStream();
  }

  addCleanup(closeStream);
  addCleanup(gymStore.subscribe(updateStream));
  addCleanup(deviceStore.subscribe(updateStream));
  addCleanup(
    services.appHost.subscribeToVisibility((isForeground) =>
      deviceStore.setState({ isForeground }),
    ),
  );
  addCleanup(
    services.network.subscribeToConnectivity((isConnected) =>
      deviceStore.setState({ isConnected }),
    ),
  );
  updateStream();
}
