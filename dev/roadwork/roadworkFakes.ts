import type { RoadworkServices } from '@/types/services/roadwork';
import type { CoreFakes } from '../core/coreFakes';

export type RoadworkFakes = RoadworkServices;

export function createRoadworkFakes(_core: CoreFakes): RoadworkFakes {
  return {};
}
