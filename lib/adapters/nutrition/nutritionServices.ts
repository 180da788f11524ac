import type { NutritionServices } from '@/types/services/nutrition';
import { camera } from './camera';
import { createFoodSource } from './foodSource';

export function createNutritionServices(): NutritionServices {
  return { camera, foodSource: createFoodSource() };
}
