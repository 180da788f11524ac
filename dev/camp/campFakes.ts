import type { CampServices } from '@/types/services/camp';

import { createFakeHealthStore, type FakeHealthStore } from './healthStore.fake';

export interface CampFakes extends CampServices {
  healthStore: FakeHealthStore;
}

export function createCampFakes(): CampFakes {
  return { healthStore: createFakeHealthStore() };
}
