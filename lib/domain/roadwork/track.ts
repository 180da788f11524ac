import { type Coordinate, interpolateCoordinate } from './geometry';

/** A position with the totals up to it. */
export interface TrackVertex extends Coordinate {
  offsetSec: number;
  distanceM: number;
  movingSec: number;
  segmentIndex: number;
}

/** The measured polyline. Every total is non-decreasing along it. */
export type Track = readonly TrackVertex[];

type TrackAxis = 'offsetSec' | 'distanceM' | 'movingSec';

/** Returns the first position at which `axis` reaches `value`, clamped to the ends. Null for an empty track. */
export function interpolateTrack(track: Track, axis: TrackAxis, value: number): TrackVertex | null {
  const index = findLowerBound(track, axis, value);
  const before = track[index - 1];
  const after = track[index];
  if (!before || !after) return before ?? after ?? null;
  const fraction = (value - before[axis]) / (after[axis] - before[axis]);
  const interpolateAxis = (key: TrackAxis): number =>
    before[key] + (after[key] - before[key]) * fraction;
  return {
    ...interpolateCoordinate(before, after, fraction),
    offsetSec: interpolateAxis('offsetSec'),
    distanceM: interpolateAxis('distanceM'),
    movingSec: interpolateAxis('movingSec'),
    segmentIndex: after.segmentIndex,
  };
}

export function getDistanceAtM(track: Track, offsetSec: number): number {
  return interpolateTrack(track, 'offsetSec', offsetSec)?.distanceM ?? 0;
}

function findLowerBound(track: Track, axis: TrackAxis, value: number): number {
  let low = 0;
  let high = track.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((track[middle] as TrackVertex)[axis] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
