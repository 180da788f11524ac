import * as z from 'zod';
import { allowBlank, createNameSchema } from '@/components/ui/fields/fieldSchemas';
import { createChange } from '@/lib/db/records';
import { QUANTITY_RANGE_G } from '@/lib/domain/nutrition/amounts';
import { convertCustomFood, measureFood } from '@/lib/domain/nutrition/food';
import type { Macros } from '@/lib/domain/nutrition/macros';
import type { FoodEntry, RecordChange } from '@/types/records';
import type { Clock } from '@/types/services/core';
import { createTimeSchema } from './entrySchemas';
import {
  createAmountSchema,
  createMacrosSchema,
  type MacroInput,
  toMacroInput,
} from './macroSchemas';

export interface ManualFoodSubject {
  entry: FoodEntry;
  isNew?: boolean;
  /** An unknown barcode, which is saved with the food. */
  barcode?: string;
}

interface ManualFoodInput {
  name: string;
  macros: MacroInput;
  time: Date;
  savesFood: boolean;
  servingG: string;
}

/** Returns null for the zeros of a new draft, so that its fields start blank. */
function getEnteredMacros({ entry, isNew }: ManualFoodSubject): Macros | null {
  return isNew && entry.source !== 'scan' ? null : entry;
}

export function createCustomFoodSchema(original: Macros | null): z.ZodObject<{
  name: z.ZodString;
  macros: z.ZodType<Macros, MacroInput>;
  servingG: z.ZodType<number | null, string>;
}> {
  return z.object({
    name: createNameSchema(),
    macros: createMacrosSchema(original),
    servingG: allowBlank(createAmountSchema(QUANTITY_RANGE_G)),
  });
}

export function toManualFoodInput(subject: ManualFoodSubject): ManualFoodInput {
  const { entry, barcode } = subject;
  return {
    name: entry.name,
    macros: toMacroInput(getEnteredMacros(subject)),
    time: new Date(entry.consumedAt),
    savesFood: barcode !== undefined,
    servingG: '',
  };
}

/** Converts the form to the entry and, with `savesFood`, the custom food `customFoodId`. */
export function createManualFoodSchema(
  subject: ManualFoodSubject,
  customFoodId: string,
  clock: Clock,
): z.ZodType<{ name: string; changes: RecordChange[] }, ManualFoodInput> {
  const { entry: original, barcode = null } = subject;
  return createCustomFoodSchema(getEnteredMacros(subject))
    .extend({ time: createTimeSchema(original, clock), savesFood: z.boolean() })
    .transform(({ name, macros, time, savesFood, servingG }) => {
      // A renamed entry is no longer the food that it was logged from.
      const foodId = name === original.name ? original.foodId : null;
      const entry = { ...original, ...macros, ...time, name, foodId };
      if (!savesFood) return { name, changes: [createChange('food_entry', entry)] };
      const food = { ...macros, id: customFoodId, name, servingG, barcode };
      const serving = measureFood(convertCustomFood(food));
      return {
        name,
        changes: [
          createChange('custom_food', food),
          createChange('food_entry', { ...entry, ...serving }),
        ],
      };
    });
}
