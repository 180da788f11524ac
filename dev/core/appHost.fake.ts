import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppHost } from '@/types/services/core';

export interface FakeAppHost extends AppHost {
  controls: StoreApi<{ isPhoneLocked: boolean }>;
  openLink(url: string): void;
}

export function createFakeAppHost(host: AppHost): FakeAppHost {
  const controls = createStore(() => ({ isPhoneLocked: false }));
  const links = createStore(() => ({ url: '' }));
  return {
    ...host,
    controls,
    openLink: (url) => links.setState({ url }),
    openSystemSettings: async () => console.info('A phone would open its Settings app.'),
    subscribeToLinks: (listener) => links.subscribe(({ url }) => listener(url)),
    subscribeToVisibility: (listener) =>
      controls.subscribe(({ isPhoneLocked }) => listener(!isPhoneLocked)),
  };
}
