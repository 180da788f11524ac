import type { CampServices } from '@/types/services/camp';

import { createHealthStore } from './healthStore';

export function createCampServices(): CampServices {
  return { healthStore: createHealthStore() };
}
