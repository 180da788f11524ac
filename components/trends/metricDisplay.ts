import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ColorName } from '@/constants/colors';
import { SESSION_TYPE_STYLES } from '@/constants/sessionTypes';
import { formatDate, formatInteger } from '@/i18n/format';
import { getText } from '@/i18n/getText';
import { countDaysBetween, getWeekStart, type LocalDate } from '@/lib/domain/common/dates';
import { METERS_PER_UNIT } from '@/lib/domain/common/distance';
import { formatClock } from '@/lib/domain/common/duration';
import type { TrendMetric } from '@/lib/domain/trends/trendMetrics';
import type { DistanceUnit } from '@/types/records';

const MAX_AGE_WITHOUT_YEAR_DAYS = 300;

export const METRIC_STYLES: Record<TrendMetric, { icon: LucideIcon; color: ColorName }> = {
  load: { icon: Flame, color: 'accentText' },
  rounds: { icon: Bell, color: 'amber' },
  sparring: SESSION_TYPE_STYLES.sparring,
  distance: SESSION_TYPE_STYLES.roadwork,
  pace: { icon: Gauge, color: 'green' },
  recovery: { icon: HeartPulse, color: 'sky' },
  readiness: { icon: BatteryCharging, color: 'violet' },
};

export interface MetricFormat {
  unit?: string;
  /** Converts a stored value to the display unit, which `formatValue` takes. */
  factor: number;
  formatValue: (value: number) => string;
}

export function getMetricFormat(metric: TrendMetric, distanceUnit: DistanceUnit): MetricFormat {
  const metersPerUnit = METERS_PER_UNIT[distanceUnit];
  if (metric === 'distance')
    return {
      unit: distanceUnit,
      factor: 1 / metersPerUnit,
      formatValue: (value) => String(Number(value.toFixed(1))),
    };
  if (metric === 'pace')
    return { unit: `/${distanceUnit}`, factor: metersPerUnit, formatValue: formatClock };
  return {
    unit: metric === 'recovery' ? getText('common.units.bpm') : undefined,
    factor: 1,
    formatValue: formatInteger,
  };
}

export function formatWeek(weekStart: LocalDate, today: LocalDate): string {
  if (weekStart === getWeekStart(today)) return getText('history.trends.thisWeek');
  return formatDate(
    weekStart,
    countDaysBetween(weekStart, today) > MAX_AGE_WITHOUT_YEAR_DAYS ? 'withYear' : 'dayMonth',
  );
}
