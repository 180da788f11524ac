import type { NutritionServices } from '@/types/services/nutrition';

export function createNutritionServices(): NutritionServices {
  return {};
}
