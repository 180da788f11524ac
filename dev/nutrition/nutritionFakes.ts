import type { NutritionServices } from '@/types/services/nutrition';
import type { CoreFakes } from '../core/coreFakes';

export type NutritionFakes = NutritionServices;

export function createNutritionFakes(_core: CoreFakes): NutritionFakes {
  return {};
}
