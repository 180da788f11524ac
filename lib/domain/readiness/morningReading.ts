import { isInRange, type Range, sumBy } from '../common/numbers';
import type { HeartRateMeasurement } from '../heart-rate/parseHeartRateMeasurement';
import { MEASUREMENT_RANGES } from './readinessDay';

export const MORNING_READING_SEC = 120;

const MIN_PACKET_COUNT = 60;
const MIN_RR_COUNT = 30;
/** Straps send about one packet a second, so a longer gap means that beats were lost. */
const MAX_PACKET_GAP_MS = 2500;
const RR_RANGE_MS: Range = { min: 300, max: 2400 };
/** A larger change between two intervals is a missed or ectopic beat. */
const MAX_RR_CHANGE_RATIO = 0.3;

export interface TimedMeasurement extends HeartRateMeasurement {
  receivedAtMs: number;
}

export type MorningReadingResult =
  | { status: 'measured'; restingHr: number; rmssdMs: number | null }
  | { status: 'weak_signal' | 'not_resting' };

/** Each segment holds consecutive RR intervals in ms. Returns null without a usable pair. */
export function calculateRmssd(segments: readonly number[][]): number | null {
  const differences = segments.flatMap((intervals) =>
    intervals.flatMap((intervalMs, index) => {
      const previousMs = intervals[index - 1];
      return previousMs !== undefined && isNormalPair(previousMs, intervalMs)
        ? intervalMs - previousMs
        : [];
    }),
  );
  if (differences.length === 0) return null;
  return Math.sqrt(sumBy(differences, (difference) => difference ** 2) / differences.length);
}

export function summarizeMorningReading(
  packets: readonly TimedMeasurement[],
): MorningReadingResult {
  if (packets.length < MIN_PACKET_COUNT) return { status: 'weak_signal' };
  const restingHr = Math.round(sumBy(packets, ({ bpm }) => bpm) / packets.length);
  if (!isInRange(restingHr, MEASUREMENT_RANGES.restingHr)) return { status: 'not_resting' };

  const segments = splitAtGaps(packets);
  const rmssdMs = segments.flat().length < MIN_RR_COUNT ? null : calculateRmssd(segments);
  const isPlausible = rmssdMs !== null && isInRange(rmssdMs, MEASUREMENT_RANGES.hrvMs);
  return { status: 'measured', restingHr, rmssdMs: isPlausible ? rmssdMs : null };
}

function isNormalPair(firstMs: number, secondMs: number): boolean {
  return (
    isInRange(firstMs, RR_RANGE_MS) &&
    isInRange(secondMs, RR_RANGE_MS) &&
    Math.abs(secondMs - firstMs) <= Math.min(firstMs, secondMs) * MAX_RR_CHANGE_RATIO
  );
}

function splitAtGaps(packets: readonly TimedMeasurement[]): number[][] {
  const segments: number[][] = [];
  let previousAtMs = -Infinity;
  for (const { receivedAtMs, rrIntervalsMs } of packets) {
    if (receivedAtMs - previousAtMs > MAX_PACKET_GAP_MS) segments.push([]);
    segments.at(-1)?.push(...rrIntervalsMs);
    previousAtMs = receivedAtMs;
  }
  return segments;
}
