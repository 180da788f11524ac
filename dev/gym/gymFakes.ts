import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TextSharing } from '@/types/services/gym';
import type { CoreFakes } from '../core/coreFakes';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './reminderScheduler.fake';

export interface GymFakes {
  reminderScheduler: FakeReminderScheduler;
  textSharing: TextSharing & { controls: StoreApi<{ sharedText: string }> };
}

export function createGymFakes({ storage }: CoreFakes): GymFakes {
  const controls = createStore(() => ({ sharedText: '' }));
  return {
    reminderScheduler: createFakeReminderScheduler(storage),
    textSharing: { controls, shareText: async (sharedText) => controls.setState({ sharedText }) },
  };
}
