import { sumBy } from '../../common/numbers';
import { getAverageSpeedMps } from '../pace';
import { MAX_ACCURACY_M } from '../pointFilter';
import type { RouteTracker, TrackerSegment } from '../routeTracker';
import { interpolateTrack, type Track } from '../track';
import { type ActiveSpan, isRecordingPaused, type Recording } from './recording';

export const SIGNAL_TIMEOUT_SEC = 10;

const STRONG_ACCURACY_M = 12;
const SPEED_WINDOW_SEC = 15;
const MIN_SPEED_WINDOW_SEC = 5;

export type GpsSignal = 'searching' | 'weak' | 'fair' | 'strong';

export interface LiveMetrics {
  state: 'recording' | 'auto_paused' | 'paused';
  signal: GpsSignal;
  /** Whole seconds. */
  movingSec: number;
  /** Null until the first usable point. */
  distanceM: number | null;
  averageSpeedMps: number | null;
  currentSpeedMps: number | null;
}

/** `fix` is the latest within SIGNAL_TIMEOUT_SEC. A weak signal is too inaccurate to record. */
export function getGpsSignal(fix: { accuracyM: number | null } | null): GpsSignal {
  if (!fix) return 'searching';
  const accuracyM = fix.accuracyM ?? MAX_ACCURACY_M;
  if (accuracyM > MAX_ACCURACY_M) return 'weak';
  return accuracyM > STRONG_ACCURACY_M ? 'fair' : 'strong';
}

export function getLiveMetrics(
  recording: Recording,
  tracker: RouteTracker,
  offsetSec: number,
): LiveMetrics {
  const { track, segments } = tracker;
  const distanceM = track.at(-1)?.distanceM ?? null;
  const segment = segments[recording.spans.length - 1];
  const latest = segment?.points.at(-1);
  const hasSignal = latest !== undefined && offsetSec - latest.offsetSec <= SIGNAL_TIMEOUT_SEC;
  const unpausedState = hasSignal && segment?.stop ? 'auto_paused' : 'recording';
  const state = isRecordingPaused(recording) ? 'paused' : unpausedState;
  // The average is taken at the latest point, or it would rise and fall between points.
  const measuredSec = getMovingSec(recording, tracker, hasSignal ? latest.offsetSec : offsetSec);
  return {
    state,
    signal: getGpsSignal(hasSignal ? latest : null),
    movingSec: Math.floor(getMovingSec(recording, tracker, offsetSec)),
    distanceM,
    averageSpeedMps: getAverageSpeedMps(distanceM, measuredSec),
    currentSpeedMps: hasSignal && state === 'recording' ? getCurrentSpeedMps(track) : null,
  };
}

function getMovingSec(
  { spans }: Recording,
  { track, segments }: RouteTracker,
  offsetSec: number,
): number {
  const untrackedSec = sumBy([...spans.entries()], ([index, span]) =>
    getUntrackedSec(span, segments[index], offsetSec),
  );
  return (track.at(-1)?.movingSec ?? 0) + untrackedSec;
}

/** Returns the time in `span` before its first point and after its last. It counts as moving, because lost signal is not a stop. */
function getUntrackedSec(
  span: ActiveSpan,
  segment: TrackerSegment | undefined,
  offsetSec: number,
): number {
  const endSec = Math.max(span.startSec, span.endSec ?? offsetSec);
  const leadingSec = (segment?.points[0]?.offsetSec ?? endSec) - span.startSec;
  const trailingSec = Math.max(0, endSec - (segment?.points.at(-1)?.offsetSec ?? endSec));
  return segment?.stop && trailingSec <= SIGNAL_TIMEOUT_SEC ? leadingSec : leadingSec + trailingSec;
}

function getCurrentSpeedMps(track: Track): number | null {
  const end = track.at(-1);
  const start = end && interpolateTrack(track, 'movingSec', end.movingSec - SPEED_WINDOW_SEC);
  if (!end || !start) return null;
  const durationSec = end.movingSec - start.movingSec;
  return durationSec < MIN_SPEED_WINDOW_SEC
    ? null
    : (end.distanceM - start.distanceM) / durationSec;
}
