import type { RoadworkServices } from '@/types/services/roadwork';
import { location } from './location';

export function createRoadworkServices(): RoadworkServices {
  return { location };
}
