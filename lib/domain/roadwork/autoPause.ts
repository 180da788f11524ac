import { getDistanceM } from './geometry';
import type { RoutePoint } from './pointFilter';

const MIN_MOVING_SPEED_MPS = 0.5;
const WINDOW_SEC = 10;
/** After a U-turn the displacement is also small, but part of the window is further away than this. */
const MAX_STATIONARY_SPREAD_M = 6;

/** Returns the point at which a stop began, or null if the WINDOW_SEC before `latest` show movement. */
export function findStopPoint(
  points: readonly RoutePoint[],
  latest: RoutePoint,
): RoutePoint | null {
  const first = points.findLast(({ offsetSec }) => offsetSec <= latest.offsetSec - WINDOW_SEC);
  if (!first || getExcessDisplacementM(first, latest) >= 0) return null;
  const windowPoints = listPointsSince(points, first.offsetSec);
  const hasUTurn = windowPoints.some(
    (point) =>
      getDistanceM(point, latest) > MAX_STATIONARY_SPREAD_M &&
      getExcessDisplacementM(point, latest) > 0,
  );
  return hasUTurn
    ? null
    : findMaximum(windowPoints, (point) => -getExcessDisplacementM(point, latest));
}

/** Returns the point, at or after `sinceSec`, at which the movement to `latest` began. */
export function findDeparturePoint(
  points: readonly RoutePoint[],
  latest: RoutePoint,
  sinceSec: number,
): RoutePoint {
  return findMaximum(listPointsSince(points, sinceSec), (point) =>
    getExcessDisplacementM(point, latest),
  );
}

/** Returns the displacement beyond that of MIN_MOVING_SPEED_MPS. Its extremum over `from` is where the speed crossed that value. */
function getExcessDisplacementM(from: RoutePoint, to: RoutePoint): number {
  return getDistanceM(from, to) - MIN_MOVING_SPEED_MPS * (to.offsetSec - from.offsetSec);
}

function findMaximum(points: RoutePoint[], getScore: (point: RoutePoint) => number): RoutePoint {
  return points.reduce((best, point) => (getScore(point) > getScore(best) ? point : best));
}

function listPointsSince(points: readonly RoutePoint[], sinceSec: number): RoutePoint[] {
  return points.slice(points.findLastIndex(({ offsetSec }) => offsetSec < sinceSec) + 1);
}
