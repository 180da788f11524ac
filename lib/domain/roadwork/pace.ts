import type { DistanceUnit } from '@/types/records';
import { getPaceQuantity } from '../common/distance';
import type { Quantity } from '../common/weight';
import type { RoadworkMode } from './pointFilter';

/** A lower speed is GPS drift, and its pace would be over an hour per mile. */
const MIN_DISPLAYED_SPEED_MPS = 0.45;

export function getAverageSpeedMps(distanceM: number | null, durationSec: number): number | null {
  return distanceM && durationSec > 0 ? distanceM / durationSec : null;
}

/** Returns speed for a ride and pace otherwise, or null when `speedMps` is unknown or negligible. */
export function findPaceQuantity(
  speedMps: number | null,
  unit: DistanceUnit,
  mode: RoadworkMode,
): Quantity | null {
  return speedMps !== null && speedMps >= MIN_DISPLAYED_SPEED_MPS
    ? getPaceQuantity(speedMps, unit, mode === 'ride')
    : null;
}
