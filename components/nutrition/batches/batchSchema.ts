import * as z from 'zod';
import { createNameSchema } from '@/components/ui/fields/fieldSchemas';
import { getText } from '@/i18n/getText';
import { toInstant } from '@/lib/domain/common/dates';
import { isWithinLimits } from '@/lib/domain/nutrition/amounts';
import { getBatchMacros, type Ingredient } from '@/lib/domain/nutrition/batches';
import { type Macros, sumMacros } from '@/lib/domain/nutrition/macros';
import type { BatchRecipe } from '@/types/records';
import { createMacrosSchema, type MacroInput, toMacroInput } from '../forms/macroSchemas';

const DEFAULT_PORTION_COUNT = 5;

export const BATCH_MODES = ['ingredients', 'totals'] as const;

export interface BatchInput extends Pick<BatchRecipe, 'name' | 'portionCount' | 'ingredients'> {
  cookedAt: Date;
  mode: (typeof BATCH_MODES)[number];
  macros: MacroInput;
}

export function toBatchInput(recipe: BatchRecipe | null, nowMs: number): BatchInput {
  return {
    name: recipe?.name ?? '',
    portionCount: recipe?.portionCount ?? DEFAULT_PORTION_COUNT,
    cookedAt: new Date(recipe?.cookedAt ?? nowMs),
    mode: recipe?.ingredients.length === 0 ? 'totals' : 'ingredients',
    ingredients: recipe?.ingredients ?? [],
    macros: toMacroInput(recipe && getBatchMacros(recipe)),
  };
}

/** Returns the macros of the whole batch, or null while the form gives none. */
export function getInputTotals({
  mode,
  ingredients,
  macros,
}: Pick<BatchInput, 'mode' | 'ingredients' | 'macros'>): Macros | null {
  if (mode === 'totals') return createMacrosSchema(null).safeParse(macros).data ?? null;
  return ingredients.length > 0 ? sumMacros(ingredients) : null;
}

/** Validates only the fields of the chosen mode. */
export function createBatchSchema(
  original: BatchRecipe | null,
): z.ZodType<Omit<BatchRecipe, 'id'>, BatchInput> {
  const base = z.object({
    name: createNameSchema(),
    portionCount: z.number(),
    cookedAt: z.date(),
    ingredients: z.array(z.custom<Ingredient>()),
    macros: z.custom<MacroInput>(),
  });
  return z
    .discriminatedUnion('mode', [
      base.extend({
        mode: z.literal('ingredients'),
        ingredients: base.shape.ingredients
          .min(1, getText('nutrition.batches.ingredientsRequired'))
          .refine((items) => isWithinLimits(sumMacros(items)), getText('nutrition.entry.tooLarge')),
      }),
      base.extend({
        mode: z.literal('totals'),
        macros: createMacrosSchema(original && getBatchMacros(original)),
      }),
    ])
    .transform((input) => {
      const ingredients = input.mode === 'totals' ? [] : input.ingredients;
      const { kcal, ...grams } = input.mode === 'totals' ? input.macros : sumMacros(ingredients);
      const { name, portionCount, cookedAt } = input;
      return {
        ...grams,
        totalKcal: kcal,
        name,
        portionCount,
        ingredients,
        cookedAt: toInstant(cookedAt),
      };
    });
}
