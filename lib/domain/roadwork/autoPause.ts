import { getDistanceM } from './geometry';
import type { RoutePoint } from './pointFilter';

const MIN_MOVING_SPEED_MPS = 0.5;
const WINDOW_SEC = 10;
/** After a U-turn the displacement is also small, but part of the window is further away than this. */
const MAX_STATIONARY_SPREAD_M = 10;

/** Whether the displacement over the WINDOW_SEC before `latest` is under MIN_MOVING_SPEED_MPS. */
export function isStationary(points: readonly RoutePoint[], latest: RoutePoint): boolean {
  const first = points.findLast(({ offsetSec }) => offsetSec <= latest.offsetSec - WINDOW_SEC);
  return (
    first !== undefined &&
    getExcessDisplacementM(first, latest) < 0 &&
    listPointsSince(points, first.offsetSec).every(
      (point) =>
        getDistanceM(point, latest) < MAX_STATIONARY_SPREAD_M ||
        getExcessDisplacementM(point, latest) < 0,
    )
  );
}

/**
 * Backdates a transition: returns the point at or after `sinceSec` from which the displacement
 * to `latest` is furthest below ("stop") or above ("start") that of MIN_MOVING_SPEED_MPS.
 */
export function findChangePoint(
  points: readonly RoutePoint[],
  latest: RoutePoint,
  sinceSec: number,
  transition: 'stop' | 'start',
): RoutePoint {
  const sign = transition === 'start' ? 1 : -1;
  const getScore = (point: RoutePoint): number => sign * getExcessDisplacementM(point, latest);
  return listPointsSince(points, sinceSec).reduce(
    (best, point) => (getScore(point) > getScore(best) ? point : best),
    latest,
  );
}

function getExcessDisplacementM(from: RoutePoint, to: RoutePoint): number {
  return getDistanceM(from, to) - MIN_MOVING_SPEED_MPS * (to.offsetSec - from.offsetSec);
}

function listPointsSince(points: readonly RoutePoint[], sinceSec: number): RoutePoint[] {
  return points.slice(points.findLastIndex(({ offsetSec }) => offsetSec < sinceSec) + 1);
}
