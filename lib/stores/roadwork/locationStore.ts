import { createStore, type StoreApi } from 'zustand/vanilla';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { logError } from '@/lib/logError';
import type { LocationAccess } from '@/types/services/roadwork';
import type { UserContext } from '../userContext';

export interface LocationStatus {
  /** Null until the first check. */
  access: LocationAccess | null;
  /** Updates did not start although access is granted. `refreshAccess` tries again. */
  hasStartFailed: boolean;
  refreshAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  /** Updates run while they are needed and access is granted. */
  setUpdatesNeeded(isNeeded: boolean): Promise<void>;
}

export function createLocationStore({
  services: { location, appHost },
  addCleanup,
}: UserContext): StoreApi<LocationStatus> {
  const enqueueTask = createTaskQueue();
  let areUpdatesNeeded = false;
  // Null until this process has started or stopped updates. An earlier process can have left them running.
  let areUpdatesRunning: boolean | null = null;

  const store = createStore<LocationStatus>(() => ({
    access: null,
    hasStartFailed: false,
    refreshAccess,
    async requestAccess() {
      await location.requestAccess();
      await refreshAccess();
    },
    setUpdatesNeeded(isNeeded) {
      areUpdatesNeeded = isNeeded;
      return refreshAccess();
    },
  }));

  function refreshAccess(): Promise<void> {
    return enqueueTask(reconcileUpdates).catch((error: unknown) => {
      logError(error);
      store.setState({ hasStartFailed: areUpdatesNeeded });
    });
  }

  async function reconcileUpdates(): Promise<void> {
    const access = await location.getAccess();
    store.setState({ access });
    const shouldRun = areUpdatesNeeded && access === 'granted';
    if (shouldRun !== areUpdatesRunning)
      await (shouldRun ? location.startUpdates() : location.stopUpdates());
    areUpdatesRunning = shouldRun;
    store.setState({ hasStartFailed: false });
  }

  addCleanup(() => store.getState().setUpdatesNeeded(false));
  addCleanup(
    appHost.subscribeToVisibility((isForeground) => {
      if (!isForeground) return;
      // After a background launch, only a start from the foreground restores Android's foreground service.
      areUpdatesRunning = null;
      void refreshAccess();
    }),
  );
  return store;
}
