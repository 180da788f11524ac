import * as z from 'zod';
import { formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/lib/domain/common/limits';
import { isInRange, parseDecimal, type Range } from '@/lib/domain/common/numbers';
import { BODY_WEIGHT_RANGE_KG, formatWeight, parseWeightKg } from '@/lib/domain/common/weight';
import type { WeightUnit } from '@/types/records';

export function createTextSchema(maxLength: number = MAX_TEXT_LENGTH): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, getText('common.validation.tooLong', { max: formatInteger(maxLength) }));
}

export function createNameSchema(): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, getText('common.validation.required'));
}

/** Converts typed text with `parse`, and reports `message` when the result is null or outside `range`. */
export function createParsedSchema(
  parse: (text: string) => number | null,
  range: Range,
  message: string,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== null && isInRange(value, range)) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

export function createDecimalSchema(range: Range): z.ZodType<number, string> {
  return createParsedSchema(parseDecimal, range, getText('common.validation.range', { ...range }));
}

export function createIntegerSchema(range: Range): z.ZodType<number, string> {
  const message = getText('common.validation.wholeRange', { ...range });
  return createParsedSchema(parseDecimal, range, message).refine(Number.isInteger, message);
}

/** Converts a weight typed in `unit` to kg. Unchanged text keeps `originalKg` exactly. */
export function createWeightSchema(
  unit: WeightUnit,
  originalKg?: number,
): z.ZodType<number, string> {
  const { min, max } = BODY_WEIGHT_RANGE_KG;
  const message = getText('common.validation.weight', {
    min: formatWeight(min, unit),
    max: formatWeight(max, unit),
  });
  return createParsedSchema(
    (text) => parseWeightKg(text, unit, originalKg),
    BODY_WEIGHT_RANGE_KG,
    message,
  );
}

/** Converts blank text to null. */
export function allowBlank<T>(schema: z.ZodType<T, string>): z.ZodType<T | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
