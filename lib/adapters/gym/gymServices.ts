import { Share } from 'react-native';
import type { GymServices } from '@/types/services/gym';
import { createReminderScheduler } from './reminderScheduler';

export function createGymServices(): GymServices {
  return {
    reminderScheduler: createReminderScheduler(),
    textSharing: {
      async shareText(message) {
        await Share.share({ message });
      },
    },
  };
}
