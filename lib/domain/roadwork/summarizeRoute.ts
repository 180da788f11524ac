import { METERS_PER_UNIT } from '../common/distance';
import type { RoadworkMode, RoutePoint } from './pointFilter';
import { createRouteTracker } from './routeTracker';
import { interpolateTrack, type Track, type TrackVertex } from './track';

/** A shorter remainder is rounding error, not a split. */
const MIN_SPLIT_M = 1;

export interface Split {
  distanceM: number;
  /** Moving time. */
  durationSec: number;
  startOffsetSec: number;
  endOffsetSec: number;
}

export interface RouteSummary {
  distanceM: number;
  movingSec: number;
  splits: Split[];
  track: Track;
}

/** Measures unfiltered points with the tracker that a live recording uses. A manual pause starts a new segment. */
export function summarizeRoute(
  segments: RoutePoint[][],
  mode: RoadworkMode,
  splitLengthM: number = METERS_PER_UNIT.km,
): RouteSummary {
  const { track } = createRouteTracker(mode, segments);
  const { distanceM = 0, movingSec = 0 } = track.at(-1) ?? {};
  const splits: Split[] = [];
  for (let startM = 0; distanceM - startM >= MIN_SPLIT_M; startM += splitLengthM) {
    splits.push(measureSplit(track, startM, Math.min(splitLengthM, distanceM - startM)));
  }
  return { distanceM, movingSec, splits, track };
}

function measureSplit(track: Track, startM: number, distanceM: number): Split {
  const start = interpolateTrack(track, 'distanceM', startM) as TrackVertex;
  const end = interpolateTrack(track, 'distanceM', startM + distanceM) as TrackVertex;
  return {
    distanceM,
    durationSec: end.movingSec - start.movingSec,
    startOffsetSec: start.offsetSec,
    endOffsetSec: end.offsetSec,
  };
}
