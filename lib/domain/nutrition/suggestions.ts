import type { FoodEntry } from '@/types/records';
import { normalizeBarcode } from './barcode';
import {
  convertMeasuredFood,
  type Food,
  type FoodQuantity,
  getDefaultQuantity,
  getMeasuredQuantity,
  type MeasuredFood,
} from './food';
import { createFoodIndex } from './foodIndex';

const RECENCY_HALF_LIFE_MS = 3 * 24 * 60 * 60 * 1000;

/** A food with the quantity that one tap logs. */
export interface FoodSuggestion {
  food: Food;
  quantity: FoodQuantity;
}

function getFoodKey(foodId: string | null, name: string): string {
  return foodId ?? `name:${name.toLowerCase()}`;
}

export function getSuggestionKey({ food }: FoodSuggestion): string {
  return getFoodKey(food.id, food.name);
}

export function countMatchingEntries(
  suggestion: FoodSuggestion,
  entries: readonly FoodEntry[],
): number {
  const key = getSuggestionKey(suggestion);
  return entries.filter(({ foodId, name }) => getFoodKey(foodId, name) === key).length;
}

export function suggestFood(food: Food): FoodSuggestion {
  return { food, quantity: getDefaultQuantity(food) };
}

/** Suggests the quantity of `entry` again. `currentFood` is null when its food no longer exists. */
export function suggestRepeat(entry: MeasuredFood, currentFood: Food | null): FoodSuggestion {
  const quantity = getMeasuredQuantity(entry);
  const food = currentFood ?? convertMeasuredFood(entry);
  const hasUnit =
    quantity.servingLabel === null
      ? food.basisG !== null
      : food.servings.some(({ label }) => label === quantity.servingLabel);
  return hasUnit ? { food, quantity } : suggestFood(food);
}

/**
 * Returns the latest entry of each food, ordered by a count of its entries in which an entry's
 * weight halves every three days. `entries` is ordered newest first.
 */
export function rankRecentEntries(entries: readonly FoodEntry[], nowMs: number): FoodEntry[] {
  const groups = new Map<string, { latest: FoodEntry; score: number }>();
  for (const entry of entries) {
    const key = getFoodKey(entry.foodId, entry.name);
    const group = groups.get(key) ?? { latest: entry, score: 0 };
    group.score += 0.5 ** ((nowMs - Date.parse(entry.consumedAt)) / RECENCY_HALF_LIFE_MS);
    groups.set(key, group);
  }
  return [...groups.values()]
    .sort((first, second) => second.score - first.score)
    .map(({ latest }) => latest);
}

/** Returns a function that puts the user's own matches for `query` before `sourceFoods`. */
export function createSuggestionSearch(
  recents: readonly FoodSuggestion[],
  customFoods: readonly Food[],
): (query: string, sourceFoods: readonly Food[]) => FoodSuggestion[] {
  const ownIndex = createFoodIndex([...recents.map(({ food }) => food), ...customFoods]);
  return (query, sourceFoods) => {
    const { barcode } = normalizeBarcode(query);
    const ownFoods = barcode
      ? customFoods.filter((food) => food.barcode === barcode)
      : ownIndex.findMatches(query);
    const matches = [...ownFoods, ...sourceFoods].map(suggestFood);
    const matchedKeys = new Set(matches.map(getSuggestionKey));
    return removeDuplicates([
      ...recents.filter((recent) => matchedKeys.has(getSuggestionKey(recent))),
      ...matches,
      ...(ownFoods.length === 0 ? ownIndex.findSimilar(query).map(suggestFood) : []),
    ]);
  };
}

function removeDuplicates(suggestions: FoodSuggestion[]): FoodSuggestion[] {
  const keys = suggestions.map(getSuggestionKey);
  return suggestions.filter(
    (suggestion, index) => keys.indexOf(getSuggestionKey(suggestion)) === index,
  );
}
