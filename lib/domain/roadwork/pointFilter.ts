import type { Session } from '@/types/records';
import { type Coordinate, getDistanceM } from './geometry';

export type RoadworkMode = NonNullable<Session['mode']>;

export interface RoutePoint extends Coordinate {
  /** Seconds since the session's start, pauses included. */
  offsetSec: number;
  accuracyM: number | null;
}

export const MAX_ACCURACY_M = 30;

const MAX_SPEED_MPS: Record<RoadworkMode, number> = { run: 12, walk: 12, ride: 30 };
/** A segment with more points than this is never replaced by its outliers. */
const MAX_REPLACED_POINT_COUNT = 10;

export interface FilteredSegment {
  points: RoutePoint[];
  /** The latest consecutive points that are consistent with each other but not with `points`. */
  outliers: RoutePoint[];
}

/** Rejects accuracy over MAX_ACCURACY_M, invalid values, and (0, 0), which receivers report without a fix. */
function isUsablePoint({ lat, lon, offsetSec, accuracyM }: RoutePoint): boolean {
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Number.isFinite(offsetSec);
  return isValid && (lat !== 0 || lon !== 0) && (accuracyM ?? 0) <= MAX_ACCURACY_M;
}

/**
 * Adds `point` to `segment` unless it is unusable, out of order or implies an impossible speed.
 * Returns "replaced" when the outliers outnumber the segment's first points and take their place.
 */
export function filterPoint(
  segment: FilteredSegment,
  point: RoutePoint,
  mode: RoadworkMode,
): 'accepted' | 'dropped' | 'replaced' {
  const previous = segment.points.at(-1);
  if (!isUsablePoint(point) || (previous && point.offsetSec <= previous.offsetSec))
    return 'dropped';
  if (isReachable(previous, point, mode)) {
    segment.points.push(point);
    segment.outliers = [];
    return 'accepted';
  }
  if (segment.points.length > MAX_REPLACED_POINT_COUNT) return 'dropped';

  if (!isReachable(segment.outliers.at(-1), point, mode)) segment.outliers = [];
  segment.outliers.push(point);
  if (segment.outliers.length <= segment.points.length) return 'dropped';
  segment.points = segment.outliers;
  segment.outliers = [];
  return 'replaced';
}

function isReachable(from: RoutePoint | undefined, to: RoutePoint, mode: RoadworkMode): boolean {
  if (!from) return true;
  const durationSec = to.offsetSec - from.offsetSec;
  return durationSec > 0 && getDistanceM(from, to) <= MAX_SPEED_MPS[mode] * durationSec;
}
