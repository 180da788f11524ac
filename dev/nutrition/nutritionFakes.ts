import type { NutritionServices } from '@/types/services/nutrition';
import { createFakeCamera, type FakeCamera } from './camera.fake';
import { createFakeFoodSource, type FakeFoodSource } from './foodSource.fake';

export interface NutritionFakes extends NutritionServices {
  camera: FakeCamera;
  foodSource: FakeFoodSource;
}

export function createNutritionFakes(): NutritionFakes {
  return { camera: createFakeCamera(), foodSource: createFakeFoodSource() };
}
