import { normalizeBarcode } from '@/lib/domain/nutrition/barcode';
import type { Food } from '@/lib/domain/nutrition/food';
import { createFoodIndex, type FoodIndex } from '@/lib/domain/nutrition/foodIndex';
import type { FoodSource } from '@/types/services/nutrition';
import { loadFoodTable } from './foodTable';

const MAX_RESULT_COUNT = 25;

/** `loadFoods` runs at the first lookup, and the index is built at the first text search. */
export function createFoodSource(loadFoods: () => Food[] = loadFoodTable): FoodSource {
  let foods: Food[] | undefined;
  let index: FoodIndex | undefined;
  const getFoods = (): Food[] => (foods ??= loadFoods());
  return {
    async find(queryOrBarcode) {
      const { barcode } = normalizeBarcode(queryOrBarcode);
      if (barcode) return getFoods().filter((food) => food.barcode === barcode);
      index ??= createFoodIndex(getFoods());
      const matches = index.findMatches(queryOrBarcode);
      const results = matches.length > 0 ? matches : index.findSimilar(queryOrBarcode);
      return results.slice(0, MAX_RESULT_COUNT);
    },
    findById: async (id) => getFoods().find((food) => food.id === id) ?? null,
  };
}
