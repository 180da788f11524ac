import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LockScreen, LockScreenContent } from '@/types/services/timer';

interface LockScreenControls {
  content: LockScreenContent | null;
  hasStrapNotice: boolean;
  areNotificationsDenied: boolean;
}

export interface FakeLockScreen extends LockScreen {
  controls: StoreApi<LockScreenControls>;
}

export function createFakeLockScreen(): FakeLockScreen {
  const controls = createStore<LockScreenControls>(() => ({
    content: null,
    hasStrapNotice: false,
    areNotificationsDenied: false,
  }));
  return {
    controls,
    requestPermission: async () => undefined,
    showActivity: async (content) => controls.setState({ content }),
    hideActivity: async () => controls.setState({ content: null }),
    setStrapNotice: async (notice) => controls.setState({ hasStrapNotice: notice !== null }),
    listRestrictions: async () =>
      controls.getState().areNotificationsDenied ? ['notifications'] : [],
    openRestrictionSettings: async (restriction) =>
      console.info(`A phone would open its settings for ${restriction}.`),
  };
}
