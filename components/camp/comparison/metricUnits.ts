import { formatWeightTick } from '@/components/charts/chartAxes';
import { convertKg } from '@/components/weight/weightText';
import { formatInteger } from '@/i18n/format';
import type { ComparisonMetric } from '@/lib/domain/camp/comparison';
import { METERS_PER_UNIT } from '@/lib/domain/common/distance';
import { getWeightQuantity } from '@/lib/domain/common/weight';
import type { Profile } from '@/types/records';

/** Converts a stored `value` to the unit of the chart's axis. */
export function convertValue(metric: ComparisonMetric, value: number, profile: Profile): number {
  if (metric === 'weight') return convertKg(value, profile.weightUnit);
  return metric === 'roadwork' ? value / METERS_PER_UNIT[profile.distanceUnit] : value;
}

export function formatTick(metric: ComparisonMetric, value: number, profile: Profile): string {
  if (metric === 'weight') return formatWeightTick(value, profile.weightUnit);
  return value < 1000 ? String(value) : `${value / 1000}k`;
}

export function formatValue(
  metric: ComparisonMetric,
  value: number | null,
  { weightUnit, distanceUnit }: Profile,
): { value: string | null; unit?: string } {
  if (value === null) return { value };
  if (metric === 'weight') return getWeightQuantity(value, weightUnit);
  if (metric === 'roadwork')
    return { value: (value / METERS_PER_UNIT[distanceUnit]).toFixed(1), unit: distanceUnit };
  return { value: formatInteger(value) };
}
