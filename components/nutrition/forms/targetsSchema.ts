import * as z from 'zod';
import { getText } from '@/i18n/getText';
import {
  type DailyTargets,
  type KcalMinimum,
  WATER_TARGET_RANGE_ML,
} from '@/lib/domain/nutrition/targets';
import { formatKcal } from '../nutritionText';
import {
  createMacrosSchema,
  createWaterSchema,
  type MacroInput,
  toMacroInput,
} from './macroSchemas';

interface TargetsInput {
  macros: MacroInput;
  waterMl: string;
}

export function toTargetsInput(targets: DailyTargets): TargetsInput {
  return { macros: toMacroInput(targets), waterMl: String(targets.waterMl) };
}

/** Unchanged calories are accepted under `minimum`, which moves with weight and training. */
export function createTargetsSchema(
  original: DailyTargets,
  minimum: KcalMinimum,
): z.ZodType<DailyTargets, TargetsInput> {
  return z
    .object({
      macros: createMacrosSchema(original).refine(
        ({ kcal }) => kcal >= minimum.kcal || kcal === original.kcal,
        {
          path: ['kcal'],
          message: getText(`nutrition.targets.minimums.${minimum.reason}`, {
            kcal: formatKcal(minimum.kcal),
          }),
        },
      ),
      waterMl: createWaterSchema(WATER_TARGET_RANGE_ML),
    })
    .transform(({ macros, waterMl }) => ({ ...macros, waterMl }));
}
