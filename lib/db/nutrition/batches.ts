import { count, desc, eq, inArray, max } from 'drizzle-orm';
import type { Batch } from '@/lib/domain/nutrition/batches';
import type { QueryBuilder } from '../database';
import { batchRecipes, foodEntries } from '../schema/nutrition';

/** Lists the newest batches first. Without `limit`, lists all of them. */
export async function listBatches(db: QueryBuilder, limit?: number): Promise<Batch[]> {
  const newestIds = db
    .select({ id: batchRecipes.id })
    .from(batchRecipes)
    .orderBy(desc(batchRecipes.cookedAt));
  const rows = await db
    .select({
      recipe: batchRecipes,
      entryCount: count(foodEntries.portionOfId),
      lastPortionDate: max(foodEntries.localDate),
    })
    .from(batchRecipes)
    .leftJoin(foodEntries, eq(foodEntries.portionOfId, batchRecipes.id))
    .where(limit === undefined ? undefined : inArray(batchRecipes.id, newestIds.limit(limit)))
    .groupBy(batchRecipes.id)
    .orderBy(desc(batchRecipes.cookedAt));
  // Two offline devices can each log the last portion.
  return rows.map(({ recipe, entryCount, lastPortionDate }) => ({
    recipe,
    portionsLeft: Math.max(0, recipe.portionCount - entryCount),
    lastPortionDate,
  }));
}
