import type { LocalDate } from '@/lib/domain/common/dates';
import type { Food } from '@/lib/domain/nutrition/food';
import type { FoodEntry } from '../records';

export type NutritionParamList = {
  FoodSearch: { localDate: LocalDate };
  /** Changes the amount of `entryId`, or logs an amount of `food` that starts from `draft`. */
  FoodAmount: { entryId: string } | { draft: FoodEntry; food: Food };
  /** Edits the name and macros of `entryId`, or logs `draft`. A `barcode` is remembered. */
  ManualFood: { entryId: string } | { draft: FoodEntry; barcode?: string };
  CustomFoods: { localDate: LocalDate };
  CustomFoodForm: { foodId: string } | undefined;
  Barcode: { localDate: LocalDate };
  MealScan: { localDate: LocalDate };
  Batches: { localDate: LocalDate };
  BatchForm: { batchId: string } | undefined;
  Water: { localDate: LocalDate };
  WaterForm: { entryId: string };
  NutritionTargets: undefined;
};
