import { count, desc, eq, max } from 'drizzle-orm';
import type { Batch } from '@/lib/domain/nutrition/batches';
import type { QueryBuilder } from '../database';
import { batchRecipes, foodEntries } from '../schema/nutrition';

/** Lists every batch, newest first. */
export async function listBatches(db: QueryBuilder): Promise<Batch[]> {
  const rows = await db
    .select({
      recipe: batchRecipes,
      entryCount: count(foodEntries.portionOfId),
      lastPortionDate: max(foodEntries.localDate),
    })
    .from(batchRecipes)
    .leftJoin(foodEntries, eq(foodEntries.portionOfId, batchRecipes.id))
    .groupBy(batchRecipes.id)
    .orderBy(desc(batchRecipes.cookedAt));
  // Two offline devices can each log the last portion.
  return rows.map(({ recipe, entryCount, lastPortionDate }) => ({
    recipe,
    portionsLeft: Math.max(0, recipe.portionCount - entryCount),
    lastPortionDate,
  }));
}
