import type { CampServices } from '@/types/services/camp';
import type { CoreFakes } from '../core/coreFakes';

export type CampFakes = CampServices;

export function createCampFakes(_core: CoreFakes): CampFakes {
  return {};
}
