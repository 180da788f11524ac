import { getDayPeriod, type LocalDate, toLocalDate } from '../common/dates';
import { isInRange, sumBy } from '../common/numbers';
import { type HrvMetric, MEASUREMENT_RANGES, type ReadinessEntry } from './readinessDay';

const MINUTE_MS = 60_000;
/** A longer time awake ends a sleep period. */
const MAX_AWAKE_MS = 120 * MINUTE_MS;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface TimedValue {
  timeMs: number;
  value: number;
}

/** The samples of every source, in any order. Intervals can overlap. */
export interface HealthSamples {
  asleepIntervals: TimeInterval[];
  restingHrSamples: TimedValue[];
  hrvSamples: TimedValue[];
}

interface SleepPeriod extends TimeInterval {
  asleepMs: number;
}

interface DatedValue {
  localDate: LocalDate;
  value: number;
}

/** Returns one entry for each date that has a usable sample. */
export function summarizeHealthSamples(
  samples: HealthSamples,
  hrvMetric: HrvMetric,
): ReadinessEntry[] {
  const periods = mergeSleepIntervals(samples.asleepIntervals);
  const sleep = periods.map(({ endMs, asleepMs }) => ({
    localDate: toLocalDate(endMs),
    value: asleepMs / MINUTE_MS,
  }));
  const restingHr = samples.restingHrSamples
    .filter(({ value }) => isInRange(value, MEASUREMENT_RANGES.restingHr))
    .map(({ timeMs, value }) => ({ localDate: toLocalDate(timeMs), value }));
  const hrv = samples.hrvSamples
    .filter(({ value }) => isInRange(value, MEASUREMENT_RANGES.hrvMs))
    .flatMap((sample) => assignHrvDate(sample, periods) ?? []);

  const dates = new Set([...sleep, ...restingHr, ...hrv].map(({ localDate }) => localDate));
  return [...dates].sort().map((localDate) => ({
    localDate,
    source: 'health',
    sleepMin: reduceValues(sleep, localDate, (sum) =>
      Math.min(Math.round(sum), MEASUREMENT_RANGES.sleepMin.max),
    ),
    restingHr: reduceValues(restingHr, localDate, (sum, count) => Math.round(sum / count)),
    hrvMs: reduceValues(hrv, localDate, (sum, count) => sum / count),
    hrvMetric,
  }));
}

/** Joins intervals into nights and naps, and counts overlapping time once. */
function mergeSleepIntervals(intervals: readonly TimeInterval[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  for (const { startMs, endMs } of [...intervals].sort((a, b) => a.startMs - b.startMs)) {
    const period = periods.at(-1);
    if (!period || startMs - period.endMs > MAX_AWAKE_MS) {
      periods.push({ startMs, endMs, asleepMs: endMs - startMs });
    } else if (endMs > period.endMs) {
      period.asleepMs += endMs - Math.max(startMs, period.endMs);
      period.endMs = endMs;
    }
  }
  return periods;
}

/** Returns null for a sample taken awake after noon, because training lowers it. */
function assignHrvDate({ timeMs, value }: TimedValue, periods: SleepPeriod[]): DatedValue | null {
  const period = periods.find(({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs);
  if (!period && getDayPeriod(timeMs) !== 'morning') return null;
  return { localDate: toLocalDate(period?.endMs ?? timeMs), value };
}

function reduceValues(
  values: DatedValue[],
  localDate: LocalDate,
  getResult: (sum: number, count: number) => number,
): number | undefined {
  const matches = values.filter((value) => value.localDate === localDate);
  const sum = sumBy(matches, ({ value }) => value);
  return matches.length === 0 ? undefined : getResult(sum, matches.length);
}
