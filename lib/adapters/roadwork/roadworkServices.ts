import type { RoadworkServices } from '@/types/services/roadwork';

export function createRoadworkServices(): RoadworkServices {
  return {};
}
