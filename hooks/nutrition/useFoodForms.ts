import type { LocalDate } from '@/lib/domain/common/dates';
import type { EntryOrigin } from '@/lib/domain/nutrition/entries';
import { describeMeal, measureFood } from '@/lib/domain/nutrition/food';
import { ZERO_MACROS } from '@/lib/domain/nutrition/macros';
import type { FoodSuggestion } from '@/lib/domain/nutrition/suggestions';
import type { NutritionParamList } from '@/types/navigation/nutrition';
import { useBuildEntry } from './useFoodEntries';

interface FoodForms {
  getAmountParams(
    suggestion: FoodSuggestion,
    origin?: EntryOrigin,
  ): NutritionParamList['FoodAmount'];
  getManualParams(fields: { name?: string; barcode?: string }): NutritionParamList['ManualFood'];
}

/** Builds the route parameters of the forms that log a new entry on `localDate`. */
export function useFoodForms(localDate: LocalDate): FoodForms {
  const buildEntry = useBuildEntry(localDate);
  return {
    getAmountParams: ({ food, quantity }, origin) => ({
      food,
      draft: buildEntry(measureFood(food, quantity), origin),
    }),
    getManualParams: ({ name = '', barcode }) => ({
      barcode,
      draft: buildEntry(describeMeal(name, ZERO_MACROS), {
        source: barcode ? 'barcode' : 'manual',
      }),
    }),
  };
}
