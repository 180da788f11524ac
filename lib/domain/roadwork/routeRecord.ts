import type { Route } from '@/types/records';
import type { RoutePoint } from './pointFilter';

export function encodeRoute(id: string, segments: readonly RoutePoint[][]): Route {
  return {
    id,
    segments: segments
      .filter((points) => points.length > 0)
      .map((points) =>
        points.map(({ lat, lon, offsetSec, accuracyM }) => [lat, lon, offsetSec, accuracyM]),
      ),
  };
}

/** Skips a point without a position or time, which the record's schema cannot rule out. */
export function decodeRoute({ segments }: Route): RoutePoint[][] {
  return segments.map((tuples) =>
    tuples.flatMap(([lat = null, lon = null, offsetSec = null, accuracyM = null]) =>
      lat === null || lon === null || offsetSec === null ? [] : { lat, lon, offsetSec, accuracyM },
    ),
  );
}
