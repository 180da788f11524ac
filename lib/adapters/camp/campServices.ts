import type { CampServices } from '@/types/services/camp';

export function createCampServices(): CampServices {
  return {};
}
