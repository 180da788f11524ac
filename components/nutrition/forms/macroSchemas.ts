import * as z from 'zod';
import { allowBlank, createParsedSchema } from '@/components/ui/fields/fieldSchemas';
import { getText } from '@/i18n/getText';
import type { Range } from '@/lib/domain/common/numbers';
import {
  formatAmount,
  isWithinLimits,
  KCAL_RANGE,
  MACRO_RANGE_G,
  parseAmount,
} from '@/lib/domain/nutrition/amounts';
import { calculateKcal, type Macros, mapMacros } from '@/lib/domain/nutrition/macros';

export type MacroInput = Record<keyof Macros, string>;

export function createAmountSchema(range: Range): z.ZodType<number, string> {
  return createParsedSchema(parseAmount, range, getText('common.validation.range', { ...range }));
}

export function createWaterSchema(rangeMl: Range): z.ZodType<number, string> {
  return createAmountSchema(rangeMl).transform((ml) => Math.round(ml));
}

/** Null gives blank fields. */
export function toMacroInput(macros: Macros | null): MacroInput {
  return mapMacros((field) =>
    macros ? formatAmount(macros[field], field === 'kcal' ? 0 : 1) : '',
  );
}

/**
 * A blank macro is 0, and blank calories are calculated from the macros.
 * A field that still shows the value of `original` keeps it exactly.
 */
export function createMacrosSchema(original: Macros | null): z.ZodType<Macros, MacroInput> {
  const initial = toMacroInput(original);
  return z
    .object(
      mapMacros((field) =>
        allowBlank(createAmountSchema(field === 'kcal' ? KCAL_RANGE : MACRO_RANGE_G)),
      ),
    )
    .refine((values) => Object.values(values).some((value) => value !== null), {
      path: ['kcal'],
      message: getText('nutrition.entry.macrosRequired'),
    })
    .transform((values) => {
      const macros = mapMacros((field) =>
        original && values[field] === Number(initial[field])
          ? original[field]
          : (values[field] ?? 0),
      );
      return values.kcal === null ? { ...macros, kcal: calculateKcal(macros) } : macros;
    })
    .refine(isWithinLimits, { path: ['kcal'], message: getText('nutrition.entry.tooLarge') });
}
