import { eq } from 'drizzle-orm';
import { convertCustomFood, type Food } from '@/lib/domain/nutrition/food';
import {
  type FoodSuggestion,
  rankRecentEntries,
  suggestRepeat,
} from '@/lib/domain/nutrition/suggestions';
import type { CustomFood } from '@/types/records';
import type { FoodSource } from '@/types/services/nutrition';
import type { QueryBuilder } from '../database';
import { customFoods } from '../schema/nutrition';
import { listRecentFoodEntries } from './entries';

export async function listCustomFoods(db: QueryBuilder): Promise<CustomFood[]> {
  const rows = await db.select().from(customFoods);
  return rows.sort((first, second) => first.name.localeCompare(second.name));
}

/** The user's own food takes precedence over `foodSource`. `barcode` has 13 digits. */
export async function findFoodByBarcode(
  db: QueryBuilder,
  foodSource: FoodSource,
  barcode: string,
): Promise<Food | null> {
  const [customFood] = await db.select().from(customFoods).where(eq(customFoods.barcode, barcode));
  if (customFood) return convertCustomFood(customFood);
  return (await foodSource.find(barcode))[0] ?? null;
}

/** Lists recent and frequent foods with their current figures and their last quantity. */
export async function listRecentFoods(
  db: QueryBuilder,
  foodSource: FoodSource,
  nowMs: number,
): Promise<FoodSuggestion[]> {
  const entries = rankRecentEntries(await listRecentFoodEntries(db), nowMs);
  const ownFoods = (await listCustomFoods(db)).map(convertCustomFood);
  const findFood = async (foodId: string): Promise<Food | null> =>
    ownFoods.find(({ id }) => id === foodId) ?? foodSource.findById(foodId);
  return Promise.all(
    entries.map(async (entry) =>
      suggestRepeat(entry, entry.foodId === null ? null : await findFood(entry.foodId)),
    ),
  );
}
