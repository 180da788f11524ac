import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFoodSource } from '@/lib/adapters/nutrition/foodSource';
import type { FoodSource } from '@/types/services/nutrition';

export const FOOD_TABLES = ['bundled', 'empty', 'failing'] as const;
type FoodTable = (typeof FOOD_TABLES)[number];

export interface FakeFoodSource extends FoodSource {
  controls: StoreApi<{ table: FoodTable }>;
}

export function createFakeFoodSource(): FakeFoodSource {
  const controls = createStore<{ table: FoodTable }>(() => ({ table: 'bundled' }));
  const sources: Record<FoodTable, FoodSource> = {
    bundled: createFoodSource(),
    empty: createFoodSource(() => []),
    failing: createFoodSource(() => {
      throw new Error('simulated food table failure');
    }),
  };
  return {
    controls,
    find: (queryOrBarcode) => sources[controls.getState().table].find(queryOrBarcode),
    findById: (id) => sources[controls.getState().table].findById(id),
  };
}
