import type { StoreApi } from 'zustand/vanilla';
import type { BookingReminder, ReminderPermission, ReminderScheduler } from '@/types/services/gym';
import { createPersistentControls } from '../core/controls';
import type { FakeStorage } from '../core/coreFakes';

interface ReminderControls {
  permission: ReminderPermission;
  reminders: BookingReminder[];
}

export interface FakeReminderScheduler extends ReminderScheduler {
  controls: StoreApi<ReminderControls>;
}

export function createFakeReminderScheduler(storage: FakeStorage): FakeReminderScheduler {
  const controls = createPersistentControls<ReminderControls>('reminders', storage, {
    permission: 'undetermined',
    reminders: [],
  });
  return {
    controls,
    getPermission: async () => controls.getState().permission,
    async requestPermission() {
      if (controls.getState().permission === 'undetermined')
        controls.setState({ permission: 'granted' });
    },
    replaceReminders: async (reminders) => controls.setState({ reminders }),
  };
}
