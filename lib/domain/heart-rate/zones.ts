import type { BpmSeries } from './series';

export const ZONES = [1, 2, 3, 4, 5] as const;

export type Zone = (typeof ZONES)[number];

/** Inclusive lower bounds, as a percentage of the maximum heart rate. */
const MIN_PERCENT_BY_ZONE: Record<Zone, number> = { 1: 0, 2: 60, 3: 70, 4: 80, 5: 90 };

/** Rounds down, so that the percentage shown is always inside the zone shown. */
export function getPercentOfMax(bpm: number, maxHr: number): number {
  return Math.floor((bpm * 100) / maxHr);
}

export function getZone(bpm: number, maxHr: number): Zone {
  const percent = getPercentOfMax(bpm, maxHr);
  return ZONES.findLast((zone) => percent >= MIN_PERCENT_BY_ZONE[zone]) ?? 1;
}

export function getZoneMinBpm(zone: Zone, maxHr: number): number {
  return Math.ceil((MIN_PERCENT_BY_ZONE[zone] * maxHr) / 100);
}

/** Returns the seconds in each zone. Gaps count in none. */
export function getTimeInZones(series: BpmSeries, maxHr: number): Record<Zone, number> {
  const secondsByZone = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (const bpm of series) {
    if (bpm !== null) secondsByZone[getZone(bpm, maxHr)]++;
  }
  return secondsByZone;
}
