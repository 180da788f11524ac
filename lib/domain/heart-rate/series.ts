import { sumBy } from '../common/numbers';
import { READING_TIMEOUT_SEC } from './strapTiming';

/** One entry per second of a session. Null is a gap. */
export type BpmSeries = (number | null)[];

export interface HeartRateSample {
  offsetSec: number;
  bpm: number;
}

export interface HeartRateSummary {
  avgHr: number | null;
  peakHr: number | null;
}

/** `endSec` is exclusive. */
export interface SeriesRange {
  startSec: number;
  endSec: number;
}

/** Expects `samples` in order. A sample lasts until the next, unless that is over READING_TIMEOUT_SEC later. */
export function buildSeries(samples: readonly HeartRateSample[], durationSec: number): BpmSeries {
  const series: BpmSeries = new Array(durationSec).fill(null);
  samples.forEach(({ offsetSec, bpm }, index) => {
    const nextSec = samples[index + 1]?.offsetSec ?? durationSec;
    const endSec = nextSec - offsetSec <= READING_TIMEOUT_SEC ? nextSec : offsetSec + 1;
    if (offsetSec >= 0) series.fill(bpm, offsetSec, endSec);
  });
  return series;
}

/** Both values are null for a series without readings. */
export function summarizeSeries(series: BpmSeries): HeartRateSummary {
  const readings = series.filter((bpm) => bpm !== null);
  if (readings.length === 0) return { avgHr: null, peakHr: null };
  return {
    avgHr: Math.round(sumBy(readings, (bpm) => bpm) / readings.length),
    peakHr: readings.reduce((peak, bpm) => Math.max(peak, bpm)),
  };
}

/** Lists the ranges of at least READING_TIMEOUT_SEC without a reading. */
export function listGaps(series: BpmSeries): SeriesRange[] {
  const gaps: SeriesRange[] = [];
  let startSec = 0;
  for (let second = 0; second <= series.length; second++) {
    if (series[second] === null) continue;
    if (second - startSec >= READING_TIMEOUT_SEC) gaps.push({ startSec, endSec: second });
    startSec = second + 1;
  }
  return gaps;
}
