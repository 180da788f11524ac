import type { HeartRateSeries, Route, Session } from '@/types/records';
import { toInstant } from '../../common/dates';
import { type BpmSeries, buildSeries, type HeartRateSample } from '../../heart-rate/series';
import { addHeartRate } from '../../heart-rate/sessionHeartRate';
import { buildSession } from '../../session/session';
import { type IntervalResult, listIntervalSteps } from '../intervalPlan';
import { getAverageBpm } from '../routeHeartRate';
import { encodeRoute } from '../routeRecord';
import type { RouteTracker } from '../routeTracker';
import { getDistanceAtM, type Track } from '../track';
import { getLiveMetrics } from './liveMetrics';
import { getActiveSec, type Recording } from './recording';

/** A shorter route is GPS drift, as on a treadmill. */
const MIN_ROUTE_M = 20;

export interface RecordingRecords {
  session: Session;
  route: Route | null;
  series: HeartRateSeries | null;
}

/** Builds the records of a paused `recording`. Without a route, all its active time counts and the distance is null. */
export function buildRecordingRecords(
  recording: Recording,
  tracker: RouteTracker,
  { samples, maxHr }: { samples: HeartRateSample[]; maxHr: number | null },
): RecordingRecords {
  const { sessionId: id, mode, startMs, localDate, spans } = recording;
  const endSec = spans.at(-1)?.endSec ?? 0;
  const { distanceM, movingSec } = getLiveMetrics(recording, tracker, endSec);
  const hasRoute = distanceM !== null && distanceM >= MIN_ROUTE_M;
  const bpmBySecond = buildSeries(samples, Math.ceil(endSec));
  const session = buildSession(
    {
      id,
      type: 'roadwork',
      source: hasRoute ? 'gps' : 'timer',
      mode,
      startAt: toInstant(startMs),
      localDate,
      durationSec: Math.max(
        1,
        hasRoute ? movingSec : Math.floor(getActiveSec(recording, 0, endSec)),
      ),
      distanceM: hasRoute ? distanceM : null,
      intervals: listIntervalResults(
        recording,
        hasRoute ? tracker.track : null,
        bpmBySecond,
        endSec,
      ),
    },
    startMs,
  );
  const route = hasRoute
    ? encodeRoute(
        id,
        tracker.segments.map(({ points }) => points),
      )
    : null;
  if (samples.length === 0) return { session, route, series: null };
  return { session: addHeartRate(session, bpmBySecond, maxHr), route, series: { id, bpmBySecond } };
}

/** Includes the step that was in progress at `endSec`. */
function listIntervalResults(
  recording: Recording,
  track: Track | null,
  series: BpmSeries,
  endSec: number,
): IntervalResult[] | null {
  const { intervalSetup, stepEndOffsetsSec } = recording;
  if (!intervalSetup) return null;
  return listIntervalSteps(intervalSetup)
    .slice(0, stepEndOffsetsSec.length + 1)
    .map(({ kind }, index) => {
      const fromSec = stepEndOffsetsSec[index - 1] ?? 0;
      const toSec = stepEndOffsetsSec[index] ?? endSec;
      return {
        kind,
        durationSec: getActiveSec(recording, fromSec, toSec),
        distanceM:
          track && Math.max(0, getDistanceAtM(track, toSec) - getDistanceAtM(track, fromSec)),
        avgHr: getAverageBpm(series, fromSec, toSec),
      };
    });
}
