import { type BpmSeries, summarizeSeries } from '../heart-rate/series';
import { getZone, type Zone } from '../heart-rate/zones';
import type { Track, TrackVertex } from './track';

/** Averaging this far on each side stops a bpm near a zone's bound from speckling the route. */
const ZONE_SMOOTHING_SEC = 15;

/** `series` is indexed by the route's offsetSec. */
export interface RouteHeartRate {
  series: BpmSeries;
  maxHr: number;
}

export interface ZonePolyline {
  zone: Zone | null;
  vertices: TrackVertex[];
}

export function getAverageBpm(series: BpmSeries, fromSec: number, toSec: number): number | null {
  return summarizeSeries(series.slice(Math.max(0, Math.round(fromSec)), Math.round(toSec))).avgHr;
}

/** Divides `track` at each manual pause and change of zone. */
export function listZonePolylines(track: Track, heartRate: RouteHeartRate | null): ZonePolyline[] {
  const polylines: ZonePolyline[] = [];
  track.forEach((vertex, index) => {
    const previous = track[index - 1];
    if (previous?.segmentIndex !== vertex.segmentIndex) return;
    const zone = heartRate && getZoneAt(heartRate, vertex.offsetSec);
    const polyline = polylines.at(-1);
    if (polyline?.zone === zone && polyline.vertices.at(-1) === previous)
      polyline.vertices.push(vertex);
    else polylines.push({ zone, vertices: [previous, vertex] });
  });
  return polylines;
}

function getZoneAt({ series, maxHr }: RouteHeartRate, offsetSec: number): Zone | null {
  const bpm = getAverageBpm(series, offsetSec - ZONE_SMOOTHING_SEC, offsetSec + ZONE_SMOOTHING_SEC);
  return bpm === null ? null : getZone(bpm, maxHr);
}
