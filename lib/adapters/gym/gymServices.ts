import type { GymServices } from '@/types/services/gym';

export function createGymServices(): GymServices {
  return {};
}
