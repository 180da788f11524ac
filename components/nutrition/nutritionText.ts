import { formatInteger, joinDetails } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { formatAmount } from '@/lib/domain/nutrition/amounts';
import type { MeasuredFood } from '@/lib/domain/nutrition/food';

export function formatKcal(kcal: number): string {
  return `${formatInteger(kcal)} ${getText('nutrition.units.kcal')}`;
}

export function formatGrams(grams: number): string {
  const value = grams < 10 ? formatAmount(grams, 1) : formatInteger(grams);
  return `${value} ${getText('nutrition.units.gram')}`;
}

export function formatLitres(ml: number): string {
  return formatAmount(ml / 1000);
}

export function formatWaterTarget(targetMl: number): string {
  return getText('nutrition.water.ofTarget', { target: formatLitres(targetMl) });
}

/** Returns "1 bowl · 240 g", "2 × egg · 100 g", "150 g", or "" for a food without a quantity. */
export function formatFoodQuantity({
  servingLabel,
  servingCount,
  quantityG,
}: MeasuredFood): string {
  return joinDetails(
    servingLabel && formatServings(servingCount ?? 1, servingLabel),
    quantityG !== null && formatGrams(quantityG),
  );
}

function formatServings(count: number, label: string): string {
  if (count !== 1) return `${formatAmount(count)} × ${label}`;
  // A drink's label is its volume.
  return /^\d/.test(label) ? label : `1 ${label}`;
}
