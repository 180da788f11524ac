import type { CoreFakes } from '../core/coreFakes';
import { createFakeLocation, type FakeLocation } from './location.fake';

export interface RoadworkFakes {
  location: FakeLocation;
}

export function createRoadworkFakes(core: CoreFakes): RoadworkFakes {
  return { location: createFakeLocation(core) };
}
