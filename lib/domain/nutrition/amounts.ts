import { parseDecimal, type Range } from '../common/numbers';
import { MACRO_NAMES, type Macros } from './macros';

export const KCAL_RANGE: Range = { min: 0, max: 100_000 };
export const MACRO_RANGE_G: Range = { min: 0, max: 10_000 };
export const QUANTITY_RANGE_G: Range = { min: 0.1, max: 10_000 };
export const SERVING_COUNT_RANGE: Range = { min: 0.01, max: 100 };
export const WATER_RANGE_ML: Range = { min: 10, max: 10_000 };
export const GLASS_ML = 250;

const UNIT_PATTERN = /\s*(k?cals?|g|ml)$/i;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+)\/([1-9]\d*)$/;

/** Parses "1.5", "1,5", "1 1/2", "2,500" or "40 g". Returns null for other text. */
export function parseAmount(text: string): number | null {
  const number = text.trim().replace(UNIT_PATTERN, '');
  if (THOUSANDS_PATTERN.test(number)) return Number(number.replace(/[, ]/g, ''));
  const fraction = FRACTION_PATTERN.exec(number);
  if (!fraction) return parseDecimal(number);
  const [, whole = 0, numerator, denominator] = fraction;
  return Number(whole) + Number(numerator) / Number(denominator);
}

/** Rounds to at most `decimalCount` decimals, without trailing zeros. */
export function formatAmount(value: number, decimalCount: number = 2): string {
  return String(Number(value.toFixed(decimalCount)));
}

/** Checks values that were calculated from valid input, and that the server must accept. */
export function isWithinLimits(food: Macros & { quantityG?: number | null }): boolean {
  return (
    food.kcal <= KCAL_RANGE.max &&
    (food.quantityG ?? 0) <= QUANTITY_RANGE_G.max &&
    MACRO_NAMES.every((name) => food[name] <= MACRO_RANGE_G.max)
  );
}
