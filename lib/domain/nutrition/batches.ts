import type { BatchRecipe } from '@/types/records';
import type { LocalDate } from '../common/dates';
import type { Range } from '../common/numbers';
import { describeMeal, type MeasuredFood } from './food';
import { type Macros, mapMacros } from './macros';
import { type FoodSuggestion, suggestRepeat } from './suggestions';

export const PORTION_COUNT_RANGE: Range = { min: 1, max: 100 };
export const MAX_INGREDIENT_COUNT = 100;
/** The Nutrition tab considers this many batches. Batch cooking lists the older ones. */
export const RECENT_BATCH_COUNT = 8;

export type Ingredient = BatchRecipe['ingredients'][number];

export interface Batch {
  recipe: BatchRecipe;
  portionsLeft: number;
  lastPortionDate: LocalDate | null;
}

export function getBatchMacros({ totalKcal, proteinG, carbG, fatG }: BatchRecipe): Macros {
  return { kcal: totalKcal, proteinG, carbG, fatG };
}

export function measurePortion(recipe: BatchRecipe): MeasuredFood {
  const totals = getBatchMacros(recipe);
  return describeMeal(
    recipe.name,
    mapMacros((field) => totals[field] / recipe.portionCount),
  );
}

/** A batch stays on the day of its last portion, so that its row does not move under a tap. */
export function isBatchCurrent(batch: Batch, localDate: LocalDate): boolean {
  return batch.portionsLeft > 0 || batch.lastPortionDate === localDate;
}

/** Lists the first batch of each name. `batches` is ordered newest first. */
export function listLatestRecipes(batches: readonly Batch[]): BatchRecipe[] {
  const recipeByName = new Map<string, BatchRecipe>();
  for (const { recipe } of batches) {
    if (!recipeByName.has(recipe.name)) recipeByName.set(recipe.name, recipe);
  }
  return [...recipeByName.values()];
}

export function toIngredient(measured: MeasuredFood): Ingredient {
  return {
    ...mapMacros((field) => measured[field]),
    name: measured.name,
    quantityG: measured.quantityG,
  };
}

/** Returns a stored ingredient as a food whose quantity can be changed. */
export function suggestIngredient(ingredient: Ingredient): FoodSuggestion {
  return suggestRepeat(
    { ...describeMeal(ingredient.name, ingredient), quantityG: ingredient.quantityG },
    null,
  );
}
