import type { WeightUnit } from '@/types/records';
import { parseDecimal, type Range } from './numbers';

export const WEIGHT_UNITS: readonly WeightUnit[] = ['kg', 'lb', 'st'];
export const KG_PER_LB = 0.45359237;
export const LB_PER_STONE = 14;
export const BODY_WEIGHT_RANGE_KG: Range = { min: 25, max: 250 };

// Absorbs the floating-point error of a unit conversion before rounding down.
const ROUNDING_EPSILON = 1e-6;

/** A value and its unit, for display in different type sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

/** Converts to the display unit at one decimal. A limit uses `rounding: 'down'`. */
export function getWeightQuantity(
  kg: number,
  unit: WeightUnit,
  rounding: 'nearest' | 'down' = 'nearest',
): Quantity {
  const exactTenths = (unit === 'kg' ? kg : kg / KG_PER_LB) * 10;
  const tenths =
    rounding === 'down' ? Math.floor(exactTenths + ROUNDING_EPSILON) : Math.round(exactTenths);
  if (unit !== 'st') return { value: (tenths / 10).toFixed(1), unit };
  const tenthsPerStone = LB_PER_STONE * 10;
  return {
    value: `${Math.floor(tenths / tenthsPerStone)} st ${(tenths % tenthsPerStone) / 10}`,
    unit: 'lb',
  };
}

export function formatQuantity(quantity: Quantity): string {
  return `${quantity.value} ${quantity.unit}`;
}

export function formatWeight(kg: number, unit: WeightUnit): string {
  return formatQuantity(getWeightQuantity(kg, unit));
}

export function formatWeightLimit(kg: number, unit: WeightUnit): string {
  return formatQuantity(getWeightQuantity(kg, unit, 'down'));
}

/**
 * Parses a typed weight to kg, without checking its range. Stone is "10 st 7", "10 7" or "10.5".
 * Text that still shows `originalKg` returns it exactly, so an unchanged form stores no rounding.
 */
export function parseWeightKg(text: string, unit: WeightUnit, originalKg?: number): number | null {
  if (originalKg !== undefined && text.trim() === getWeightQuantity(originalKg, unit).value)
    return originalKg;
  if (unit === 'st') return parseStoneKg(text);
  const amount = parseDecimal(text.replace(new RegExp(`${unit}s?\\s*$`, 'i'), ''));
  if (amount === null) return null;
  return unit === 'kg' ? amount : amount * KG_PER_LB;
}

function parseStoneKg(text: string): number | null {
  const [stoneText = '', poundText = '0', ...extraParts] = text
    .replace(/stone|st|lbs?/gi, ' ')
    .trim()
    .split(/\s+/);
  const stones = parseDecimal(stoneText);
  const pounds = parseDecimal(poundText);
  if (stones === null || pounds === null || pounds >= LB_PER_STONE || extraParts.length > 0)
    return null;
  return (stones * LB_PER_STONE + pounds) * KG_PER_LB;
}
