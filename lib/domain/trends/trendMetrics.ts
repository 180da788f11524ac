import { sumBy } from '../common/numbers';
import type { TrendWeek, WeekTotals } from './trendWeeks';

export type TrendMetric =
  'load' | 'rounds' | 'sparring' | 'distance' | 'pace' | 'recovery' | 'readiness';

/** A metric with a `divisor` is a ratio of two sums. Any other is a weekly total. Pace is in seconds per metre. */
const METRIC_FIELDS: Record<TrendMetric, { sum: keyof WeekTotals; divisor?: keyof WeekTotals }> = {
  load: { sum: 'load' },
  rounds: { sum: 'roundCount' },
  sparring: { sum: 'sparringRoundCount' },
  distance: { sum: 'distanceM' },
  pace: { sum: 'runSec', divisor: 'runDistanceM' },
  recovery: { sum: 'recoverySumBpm', divisor: 'recoveryCount' },
  readiness: { sum: 'readinessSum', divisor: 'readinessCount' },
};

export function isWeeklyTotal(metric: TrendMetric): boolean {
  return METRIC_FIELDS[metric].divisor === undefined;
}

/** Returns null for a ratio without measurements. */
export function getWeekValue(metric: TrendMetric, week: TrendWeek): number | null {
  return getMean(metric, [week]);
}

/** The last of `weeks` is unfinished, so the average of a weekly total leaves it out. */
export function summarizeMetric(
  metric: TrendMetric,
  weeks: TrendWeek[],
  previousWeeks: TrendWeek[],
): { average: number | null; changePercent: number | null } {
  const average = getMean(metric, isWeeklyTotal(metric) ? weeks.slice(0, -1) : weeks);
  return { average, changePercent: getChangePercent(average, getMean(metric, previousWeeks)) };
}

/** Compares the load of the last finished week with that of the week before it. */
export function getLastWeekLoadChange(weeks: TrendWeek[]): number | null {
  return getChangePercent(weeks.at(-2)?.load ?? null, weeks.at(-3)?.load ?? null);
}

function getMean(metric: TrendMetric, weeks: TrendWeek[]): number | null {
  const { sum, divisor } = METRIC_FIELDS[metric];
  const count = divisor ? sumBy(weeks, (week) => week[divisor]) : weeks.length;
  return count > 0 ? sumBy(weeks, (week) => week[sum]) / count : null;
}

function getChangePercent(value: number | null, baseline: number | null): number | null {
  if (value === null || baseline === null || baseline <= 0) return null;
  return Math.round((value / baseline - 1) * 100);
}
