import type { LocationFix } from '@/types/services/roadwork';
import { type LocalDate, toLocalDate } from '../../common/dates';
import { MAX_SESSION_SEC } from '../../common/limits';
import { sumBy } from '../../common/numbers';
import type { IntervalSetup } from '../intervalPlan';
import type { RoadworkMode, RoutePoint } from '../pointFilter';

/** A fix dated further ahead would make every later fix look out of order. */
const MAX_CLOCK_SKEW_MS = 60_000;

export interface RecordingSetup {
  mode: RoadworkMode;
  /** Records time only, as on a treadmill. */
  isIndoor: boolean;
  intervalSetup: IntervalSetup | null;
}

/** The time between two manual pauses, in seconds since the start. `endSec` is null while it runs. */
export interface ActiveSpan {
  startSec: number;
  endSec: number | null;
}

/** The stored state of roadwork in progress. The index of a span is that of its route segment. */
export interface Recording extends RecordingSetup {
  sessionId: string;
  startMs: number;
  localDate: LocalDate;
  spans: ActiveSpan[];
  /** The offset at which each completed interval step ended. */
  stepEndOffsetsSec: number[];
  /** The current pause began when the app was killed. */
  isInterrupted: boolean;
}

export function createRecording(
  sessionId: string,
  setup: RecordingSetup,
  nowMs: number,
): Recording {
  return {
    ...setup,
    sessionId,
    startMs: nowMs,
    localDate: toLocalDate(nowMs),
    spans: [{ startSec: 0, endSec: null }],
    stepEndOffsetsSec: [],
    isInterrupted: false,
  };
}

/** Returns the seconds since the start, pauses included, up to MAX_SESSION_SEC. */
export function getOffsetSec({ startMs }: Recording, instantMs: number): number {
  return Math.min(MAX_SESSION_SEC, (instantMs - startMs) / 1000);
}

/** Moves the start back with a device clock that was set back, so that offsets continue from `minOffsetSec`. Otherwise returns `recording` itself. */
export function alignRecordingWithClock(
  recording: Recording,
  minOffsetSec: number,
  nowMs: number,
): Recording {
  const startMs = nowMs - Math.round(minOffsetSec * 1000);
  return startMs < recording.startMs ? { ...recording, startMs } : recording;
}

export function isRecordingPaused({ spans }: Recording): boolean {
  return spans.at(-1)?.endSec !== null;
}

export function pauseRecording(recording: Recording, offsetSec: number): Recording {
  const spans = recording.spans.map(({ startSec, endSec }) => ({
    startSec,
    endSec: endSec ?? Math.max(startSec, offsetSec),
  }));
  return { ...recording, spans };
}

export function resumeRecording(recording: Recording, offsetSec: number): Recording {
  if (!isRecordingPaused(recording)) return recording;
  // Spans stay in order when the clock was set back.
  const startSec = Math.max(offsetSec, recording.spans.at(-1)?.endSec ?? 0);
  return {
    ...recording,
    spans: [...recording.spans, { startSec, endSec: null }],
    isInterrupted: false,
  };
}

/** Returns the time between two offsets that is outside every manual pause. */
export function getActiveSec({ spans }: Recording, fromSec: number, toSec: number): number {
  return sumBy(spans, ({ startSec, endSec }) =>
    Math.max(0, Math.min(toSec, endSec ?? toSec) - Math.max(fromSec, startSec)),
  );
}

/** Returns -1 before the start and during a manual pause. */
export function findSpanIndex({ spans }: Recording, offsetSec: number): number {
  return spans.findLastIndex(
    ({ startSec, endSec }) => offsetSec >= startSec && offsetSec <= (endSec ?? offsetSec),
  );
}

/** Rounds to about 0.1 m and 0.1 s, which bounds the size of a route record. */
export function toRoutePoints(
  recording: Recording,
  fixes: LocationFix[],
  nowMs: number,
): RoutePoint[] {
  return fixes
    .filter(({ measuredAtMs }) => measuredAtMs <= nowMs + MAX_CLOCK_SKEW_MS)
    .map(({ lat, lon, measuredAtMs, accuracyM }) => ({
      lat: Number(lat.toFixed(6)),
      lon: Number(lon.toFixed(6)),
      offsetSec: Number(getOffsetSec(recording, measuredAtMs).toFixed(1)),
      accuracyM: accuracyM === null ? null : Math.ceil(accuracyM),
    }));
}
