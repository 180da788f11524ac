import type { GymServices } from '@/types/services/gym';
import type { CoreFakes } from '../core/coreFakes';

export type GymFakes = GymServices;

export function createGymFakes(_core: CoreFakes): GymFakes {
  return {};
}
