import type { StoreApi } from 'zustand/vanilla';
import type { Network } from '@/types/services/core';
import { createPersistentControls } from './controls';
import type { FakeStorage } from './coreFakes';

export interface FakeNetwork extends Network {
  controls: StoreApi<{ isOffline: boolean }>;
}

export function createFakeNetwork(fetch: Network['fetch'], storage: FakeStorage): FakeNetwork {
  const controls = createPersistentControls('network', storage, { isOffline: false });
  return {
    controls,
    async fetch(url, init) {
      if (controls.getState().isOffline) throw new TypeError('simulated network failure');
      return fetch(url, init);
    },
    subscribeToConnectivity: (listener) =>
      controls.subscribe(({ isOffline }) => listener(!isOffline)),
  };
}
