import type { LocationFix } from '@/types/services/roadwork';
import { type LocalDate, toLocalDate } from '../../common/dates';
import { MAX_SESSION_SEC } from '../../common/limits';
import { sumBy } from '../../common/numbers';
import type { IntervalSetup } from '../intervalPlan';
import type { RoadworkMode, RoutePoint } from '../pointFilter';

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
  };
}

/** Returns the seconds since the start, pauses included, up to MAX_SESSION_SEC. */
export function getOffsetSec({ startMs }: Recording, instantMs: number): number {
  return Math.min(MAX_SESSION_SEC, (instantMs - startMs) / 1000);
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
  return { ...recording, spans: [...recording.spans, { startSec: offsetSec, endSec: null }] };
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
export function toRoutePoint(recording: Recording, fix: LocationFix): RoutePoint {
  return {
    lat: Number(fix.lat.toFixed(6)),
    lon: Number(fix.lon.toFixed(6)),
    offsetSec: Number(getOffsetSec(recording, fix.measuredAtMs).toFixed(1)),
    accuracyM: fix.accuracyM === null ? null : Math.ceil(fix.accuracyM),
  };
}
