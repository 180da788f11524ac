import type { DistanceUnit } from '@/types/records';
import { formatClock } from './duration';
import type { Quantity } from './weight';

export const DISTANCE_UNITS: readonly DistanceUnit[] = ['km', 'mi'];
export const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

const SPEED_UNITS: Record<DistanceUnit, string> = { km: 'km/h', mi: 'mph' };

export function getDistanceQuantity(distanceM: number, unit: DistanceUnit): Quantity {
  return { value: (distanceM / METERS_PER_UNIT[unit]).toFixed(2), unit };
}

/** Returns speed for a ride and pace otherwise. `speedMps` must be positive. */
export function getPaceQuantity(speedMps: number, unit: DistanceUnit, isRide: boolean): Quantity {
  const unitsPerSec = speedMps / METERS_PER_UNIT[unit];
  if (isRide) return { value: (unitsPerSec * 3600).toFixed(1), unit: SPEED_UNITS[unit] };
  return { value: formatClock(1 / unitsPerSec), unit: `/${unit}` };
}
