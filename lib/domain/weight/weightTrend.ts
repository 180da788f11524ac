import type { WeighIn } from '@/types/records';

import type { LocalDate } from '../common/dates';
import { sumBy } from '../common/numbers';

const DAY_MS = 86_400_000;
const MIN_WINDOW_DAYS = 10;
const WINDOWS_PER_SPAN = 12;
const MAX_TREND_POINTS = 90;

export type DatedWeight = Pick<WeighIn, 'localDate' | 'kg'>;

/** `x` is an epoch day and `y` is in kg. */
export interface WeightPoint {
  x: number;
  y: number;
}

/** Returns the days since 1970-01-01, for a chart's x axis. A date-only string parses as UTC. */
export function toEpochDay(localDate: LocalDate): number {
  return Date.parse(localDate) / DAY_MS;
}

/** Returns a copy, oldest first. */
export function sortWeighIns(weighIns: readonly WeighIn[]): WeighIn[] {
  return [...weighIns].sort(
    (a, b) =>
      toEpochDay(a.localDate) - toEpochDay(b.localDate) ||
      Date.parse(a.measuredAt) - Date.parse(b.measuredAt),
  );
}

export function toWeightPoint({ localDate, kg }: DatedWeight): WeightPoint {
  return { x: toEpochDay(localDate), y: kg };
}

/**
 * Smooths `points`, which are sorted by `x`, with a locally weighted linear regression.
 * Unlike a moving average, it does not lag behind a steady cut.
 */
export function calculateWeightTrend(points: readonly WeightPoint[]): WeightPoint[] {
  const days = [...new Set(points.map(({ x }) => x))];
  const spanDays = (days.at(-1) ?? 0) - (days[0] ?? 0);
  const windowDays = Math.max(MIN_WINDOW_DAYS, spanDays / WINDOWS_PER_SPAN);
  const stride = Math.ceil(days.length / MAX_TREND_POINTS);
  return days
    .filter((_, index) => index % stride === 0 || index === days.length - 1)
    .map((day) => ({ x: day, y: estimateKg(points, day, windowDays) }));
}

function estimateKg(points: readonly WeightPoint[], day: number, windowDays: number): number {
  const samples = points
    .filter(({ x }) => Math.abs(x - day) < windowDays)
    .map(({ x, y }) => ({ x: x - day, y, factor: (1 - ((x - day) / windowDays) ** 2) ** 2 }));
  const factorSum = sumBy(samples, ({ factor }) => factor);
  const getMean = (getValue: (sample: WeightPoint) => number): number =>
    sumBy(samples, (sample) => sample.factor * getValue(sample)) / factorSum;

  const meanX = getMean(({ x }) => x);
  const meanY = getMean(({ y }) => y);
  const variance = getMean(({ x }) => (x - meanX) ** 2);
  if (variance === 0) return meanY;
  return meanY - (getMean(({ x, y }) => (x - meanX) * (y - meanY)) / variance) * meanX;
}
