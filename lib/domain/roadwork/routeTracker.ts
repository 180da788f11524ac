import { findDeparturePoint, findStopPoint } from './autoPause';
import { type Coordinate, getDistanceM, interpolateCoordinate } from './geometry';
import {
  type FilteredSegment,
  filterPoint,
  type RoadworkMode,
  type RoutePoint,
} from './pointFilter';
import { interpolateTrack, type TrackVertex } from './track';

/** An edge is at least this long, or half the point's accuracy. Shorter edges would sum GPS jitter. */
const MIN_EDGE_M = 3;
/** An auto-pause holds within this distance of its centroid, or within the point's accuracy if larger. */
const STOP_RADIUS_M = 15;

interface Stop {
  centroid: Coordinate;
  pointCount: number;
}

export interface TrackerSegment extends FilteredSegment {
  /** The last edge is under the minimum length, so the next point replaces its end. */
  hasProvisionalEnd: boolean;
  /** Set while auto-paused. */
  stop: Stop | null;
}

/** The incremental route calculation. It is mutated in place, so that a point costs O(1) amortized. */
export interface RouteTracker {
  mode: RoadworkMode;
  segments: TrackerSegment[];
  track: TrackVertex[];
}

export function createRouteTracker(
  mode: RoadworkMode,
  segments: readonly RoutePoint[][] = [],
): RouteTracker {
  const tracker: RouteTracker = { mode, segments: [], track: [] };
  segments.forEach((points, segmentIndex) => {
    for (const point of points) addPoint(tracker, point, segmentIndex);
  });
  return tracker;
}

/** Processes one unfiltered point. It is ignored when `segmentIndex` is before the latest segment. */
export function addPoint(tracker: RouteTracker, point: RoutePoint, segmentIndex: number): void {
  const { segments, mode } = tracker;
  while (segments.length <= segmentIndex)
    segments.push({ points: [], outliers: [], hasProvisionalEnd: false, stop: null });
  const segment = segments[segmentIndex];
  if (!segment || segment !== segments.at(-1)) return;

  const result = filterPoint(segment, point, mode);
  if (result === 'dropped') return;
  if (result === 'replaced') replaceLastSegment(tracker, segment.points);
  else if (segment.stop && isInsideStop(segment.stop, point)) extendStop(segment.stop, point);
  else if (segment.stop) leaveStop(tracker, segment, point);
  else extendMovement(tracker, segment, point);
}

function replaceLastSegment(tracker: RouteTracker, points: RoutePoint[]): void {
  tracker.segments.pop();
  const segmentIndex = tracker.segments.length;
  while (tracker.track.at(-1)?.segmentIndex === segmentIndex) tracker.track.pop();
  for (const point of points) addPoint(tracker, point, segmentIndex);
}

function extendMovement(tracker: RouteTracker, segment: TrackerSegment, point: RoutePoint): void {
  const { points } = segment;
  if (segment.hasProvisionalEnd) tracker.track.pop();
  segment.hasProvisionalEnd = false;
  const previous = tracker.track.at(-1);
  const stopPoint = findStopPoint(points, point);
  if (!previous || points.length === 1) {
    appendVertex(tracker, point, 'moving');
  } else if (stopPoint) {
    if (stopPoint.offsetSec > previous.offsetSec) appendVertex(tracker, stopPoint, 'moving');
    else clearMovingTimeAfter(tracker.track, stopPoint.offsetSec);
    segment.stop = { centroid: point, pointCount: 1 };
  } else {
    appendVertex(tracker, point, 'moving');
    segment.hasProvisionalEnd =
      getDistanceM(previous, point) < Math.max(MIN_EDGE_M, (point.accuracyM ?? 0) / 2);
  }
}

function clearMovingTimeAfter(track: TrackVertex[], stopSec: number): void {
  const movingSec = interpolateTrack(track, 'offsetSec', stopSec)?.movingSec ?? 0;
  const firstIndex = track.findLastIndex(({ offsetSec }) => offsetSec <= stopSec) + 1;
  for (const vertex of track.slice(firstIndex)) vertex.movingSec = movingSec;
}

function isInsideStop({ centroid }: Stop, point: RoutePoint): boolean {
  return getDistanceM(centroid, point) <= Math.max(STOP_RADIUS_M, point.accuracyM ?? 0);
}

function extendStop(stop: Stop, point: RoutePoint): void {
  stop.pointCount += 1;
  stop.centroid = interpolateCoordinate(stop.centroid, point, 1 / stop.pointCount);
}

/** Counts the straight line across the stop. Movement that is still too slow begins another stop. */
function leaveStop(tracker: RouteTracker, segment: TrackerSegment, point: RoutePoint): void {
  const { points } = segment;
  const stopStartSec = tracker.track.at(-1)?.offsetSec ?? 0;
  appendVertex(tracker, findDeparturePoint(points, point, stopStartSec), 'paused');
  appendVertex(tracker, point, 'moving');
  segment.stop = findStopPoint(points, point) ? { centroid: point, pointCount: 1 } : null;
}

/** Adds the edge to `point`. A paused edge has distance but no moving time. No edge joins two segments. */
function appendVertex(
  { track, segments }: RouteTracker,
  point: RoutePoint,
  edgeKind: 'moving' | 'paused',
): void {
  const previous = track.at(-1);
  const vertex: TrackVertex = {
    lat: point.lat,
    lon: point.lon,
    offsetSec: point.offsetSec,
    distanceM: previous?.distanceM ?? 0,
    movingSec: previous?.movingSec ?? 0,
    segmentIndex: segments.length - 1,
  };
  if (previous?.segmentIndex === vertex.segmentIndex) {
    if (point.offsetSec === previous.offsetSec) return;
    vertex.distanceM += getDistanceM(previous, point);
    if (edgeKind === 'moving') vertex.movingSec += point.offsetSec - previous.offsetSec;
  }
  track.push(vertex);
}
