import type { RoutePoint } from '@/lib/domain/roadwork/pointFilter';
import { findSpanIndex, type Recording } from '@/lib/domain/roadwork/recording/recording';
import {
  addPoint,
  createRouteTracker,
  type RouteTracker,
} from '@/lib/domain/roadwork/routeTracker';

/** Admits a 1 Hz receiver's jitter, and keeps a 24-hour route record under 4 MB. */
const MIN_POINT_INTERVAL_SEC = 0.85;

/** The route of one recording, in memory. */
export interface RouteBuffer {
  tracker: RouteTracker;
  /** Includes a point that the tracker dropped. */
  latestPoint: RoutePoint | null;
  /** The points that no committed transaction has stored yet. */
  unsavedPoints: RoutePoint[];
}

export function createRouteBuffer(recording: Recording, storedPoints: RoutePoint[]): RouteBuffer {
  const buffer: RouteBuffer = {
    tracker: createRouteTracker(recording.mode),
    latestPoint: null,
    unsavedPoints: [],
  };
  bufferPoints(buffer, recording, storedPoints);
  return { ...buffer, unsavedPoints: [] };
}

/** Skips duplicates, and points from before the start or inside a manual pause. */
export function bufferPoints(
  buffer: RouteBuffer,
  recording: Recording,
  points: RoutePoint[],
): void {
  for (const point of points) {
    const spanIndex = findSpanIndex(recording, point.offsetSec);
    const intervalSec = point.offsetSec - (buffer.latestPoint?.offsetSec ?? -Infinity);
    if (spanIndex < 0 || intervalSec < MIN_POINT_INTERVAL_SEC) continue;
    addPoint(buffer.tracker, point, spanIndex);
    buffer.latestPoint = point;
    buffer.unsavedPoints.push(point);
  }
}
