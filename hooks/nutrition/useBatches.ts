import type { UseQueryResult } from '@tanstack/react-query';
import { getText } from '@/i18n/getText';
import { listBatches } from '@/lib/db/nutrition/batches';
import { batchRecipes, foodEntries } from '@/lib/db/schema/nutrition';
import { toInstant } from '@/lib/domain/common/dates';
import type { Batch } from '@/lib/domain/nutrition/batches';
import type { BatchRecipe } from '@/types/records';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useQuickSave } from '../data/useRecords';
import { useServices } from '../runtime/useRuntime';
import { type Action, useAction } from '../ui/useAction';

export function useBatches(limit?: number): UseQueryResult<Batch[]> {
  return useDatabaseQuery({
    queryKey: ['batches', limit],
    tables: [batchRecipes, foodEntries],
    read: (db) => listBatches(db, limit),
  });
}

/** Starts a new batch of a recipe. The earlier batch keeps its entries. */
export function useCookAgain(): Action<[BatchRecipe]> {
  const { clock, createId } = useServices();
  const quickSave = useQuickSave();
  return useAction((recipe) =>
    quickSave(
      'batch_recipe',
      { ...recipe, id: createId(), cookedAt: toInstant(clock.now()) },
      getText('nutrition.batches.started', { count: recipe.portionCount }),
    ),
  );
}
