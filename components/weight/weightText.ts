import { formatDate } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { COMPARISON_EPSILON } from '@/lib/domain/camp/makeWeight';
import { formatWeight, KG_PER_LB, type Quantity } from '@/lib/domain/common/weight';
import type { WeighIn, WeightUnit } from '@/types/records';

/** Converts to kg or lb. Those who weigh in stone give differences in pounds. */
export function convertKg(kg: number, weightUnit: WeightUnit): number {
  return weightUnit === 'kg' ? kg : kg / KG_PER_LB;
}

/** Returns a signed change, such as "−0.4". */
export function getChangeQuantity(changeKg: number, weightUnit: WeightUnit): Quantity {
  const unit = getDifferenceUnit(weightUnit);
  const size = Math.abs(convertKg(changeKg, unit)).toFixed(1);
  const sign = changeKg < 0 ? '−' : '+';
  return { value: Number(size) === 0 ? size : sign + size, unit };
}

/** Returns the unsigned distance from a limit. An excess rounds up, so it never shows as 0.0. */
export function getExcessQuantity(excessKg: number, weightUnit: WeightUnit): Quantity {
  const unit = getDifferenceUnit(weightUnit);
  return { value: Math.abs(roundUp(convertKg(excessKg, unit), 1)).toFixed(1), unit };
}

/** Rounds up, so that a rate above a threshold never shows as the threshold. */
export function formatRatePercent(weeklyRate: number): string {
  return String(roundUp(weeklyRate * 100, 2));
}

/** Returns a chart's text for screen readers. `weighIns` is oldest first. */
export function describeWeighIns(weighIns: readonly WeighIn[], weightUnit: WeightUnit): string {
  const [first, latest] = [weighIns[0], weighIns.at(-1)];
  if (!first || !latest) return getText('camp.weight.noneInPeriod');
  return getText('camp.weight.chartSummary', {
    count: weighIns.length,
    first: formatWeight(first.kg, weightUnit),
    firstDate: formatDate(first.localDate),
    latest: formatWeight(latest.kg, weightUnit),
    latestDate: formatDate(latest.localDate),
  });
}

function getDifferenceUnit(weightUnit: WeightUnit): 'kg' | 'lb' {
  return weightUnit === 'kg' ? 'kg' : 'lb';
}

function roundUp(value: number, decimalCount: number): number {
  return Math.ceil((value - COMPARISON_EPSILON) * 10 ** decimalCount) / 10 ** decimalCount;
}
