import type { CampServices } from '@/types/services/camp';

import type { CoreFakes } from '../core/coreFakes';
import { createFakeHealthStore, type FakeHealthStore } from './healthStore.fake';

export interface CampFakes extends CampServices {
  healthStore: FakeHealthStore;
}

export function createCampFakes(_core: CoreFakes): CampFakes {
  return { healthStore: createFakeHealthStore() };
}
