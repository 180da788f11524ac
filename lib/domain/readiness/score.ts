import type { Readiness } from '@/types/records';

import { addLocalDays } from '../common/dates';
import { clampToRange, type Range, sumBy } from '../common/numbers';
import { toEpochDay } from '../weight/weightTrend';

export const BASELINE_DAYS = 14;
const SLEEP_TARGET_MIN = 480;
export const SCORE_RANGE: Range = { min: 0, max: 100 };
export const MEASUREMENTS = ['sleepMin', 'restingHr', 'hrvMs'] as const;

const MIN_BASELINE_COUNT = 2;
const MIN_COMPONENT_COUNT = 2;
const MIN_GOOD_SCORE = 85;
const MIN_FAIR_SCORE = 70;
const POINTS_PER_BPM = 10;
const POINTS_PER_LOG_HRV = 200;
const SHARES: Record<Measurement, number> = { sleepMin: 40, restingHr: 30, hrvMs: 30 };

export type Measurement = (typeof MEASUREMENTS)[number];
export type ReadinessBand = 'good' | 'fair' | 'low';

export interface ReadinessComponent {
  measurement: Measurement;
  value: number;
  /** The sleep target, or the mean of the baseline. */
  reference: number;
  score: number;
  /** The component's fraction of the total, after reweighting. */
  share: number;
}

export interface ReadinessResult {
  /** Null with fewer than MIN_COMPONENT_COUNT components. */
  score: number | null;
  /** Only the components that have a value and a reference. */
  components: ReadinessComponent[];
  /** The mornings with a heart measurement that a score still needs. */
  missingDayCount: number;
}

interface BaselineValue {
  value: number;
  ageDays: number;
}

const SCORE_FUNCTIONS: Record<Measurement, (value: number, reference: number) => number> = {
  sleepMin: (value, reference) => (value / reference) * 100,
  restingHr: (value, reference) => 100 - POINTS_PER_BPM * (value - reference),
  hrvMs: (value, reference) => 100 + POINTS_PER_LOG_HRV * Math.log(value / reference),
};

export function getReadinessBand(score: number): ReadinessBand {
  if (score >= MIN_GOOD_SCORE) return 'good';
  return score >= MIN_FAIR_SCORE ? 'fair' : 'low';
}

/** Scores `day` against those of `history` that are in the BASELINE_DAYS before it. */
export function calculateReadiness(day: Readiness, history: readonly Readiness[]): ReadinessResult {
  const restingHrBaseline = listBaseline(day, history, 'restingHr');
  const hrvBaseline = listBaseline(day, history, 'hrvMs');
  const meanLogHrv = getBaselineMean(hrvBaseline.map(({ value }) => Math.log(value)));
  const references = {
    sleepMin: SLEEP_TARGET_MIN,
    restingHr: getBaselineMean(restingHrBaseline.map(({ value }) => value)),
    hrvMs: meanLogHrv === null ? null : Math.exp(meanLogHrv),
  };

  const scored = MEASUREMENTS.flatMap((measurement) => {
    const [value, reference] = [day[measurement], references[measurement]];
    if (value === null || reference === null) return [];
    const score = clampToRange(SCORE_FUNCTIONS[measurement](value, reference), SCORE_RANGE);
    return { measurement, value, reference, score, share: SHARES[measurement] };
  });
  const shareSum = sumBy(scored, ({ share }) => share);
  const weightedSum = sumBy(scored, ({ score, share }) => score * share);

  return {
    score: scored.length < MIN_COMPONENT_COUNT ? null : Math.round(weightedSum / shareSum),
    components: scored.map((component) => ({ ...component, share: component.share / shareSum })),
    missingDayCount: Math.min(
      countMissingDays(day.restingHr, restingHrBaseline),
      countMissingDays(day.hrvMs, hrvBaseline),
    ),
  };
}

function listBaseline(
  day: Readiness,
  history: readonly Readiness[],
  measurement: Measurement,
): BaselineValue[] {
  const startDate = addLocalDays(day.localDate, -BASELINE_DAYS);
  const days = history.filter(
    ({ localDate }) => localDate >= startDate && localDate < day.localDate,
  );
  // SDNN and RMSSD have different scales, so a baseline holds only one of them.
  const metric = day.hrvMetric ?? days.find(({ hrvMs }) => hrvMs !== null)?.hrvMetric;
  return days.flatMap(({ [measurement]: value, hrvMetric, localDate }) => {
    if (value === null || (measurement === 'hrvMs' && hrvMetric !== metric)) return [];
    return { value, ageDays: toEpochDay(day.localDate) - toEpochDay(localDate) };
  });
}

function getBaselineMean(values: number[]): number | null {
  return values.length < MIN_BASELINE_COUNT ? null : sumBy(values, Number) / values.length;
}

function countMissingDays(value: number | null, baseline: BaselineValue[]): number {
  const todayCount = value === null ? 1 : 0;
  if (baseline.length >= MIN_BASELINE_COUNT) return todayCount;
  // A value from the first day of the baseline is no longer in it tomorrow.
  const retainedCount = baseline.filter(({ ageDays }) => ageDays < BASELINE_DAYS).length;
  return todayCount + MIN_BASELINE_COUNT - retainedCount;
}
