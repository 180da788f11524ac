import type { DistanceUnit } from '@/types/records';
import { METERS_PER_UNIT } from '../common/distance';
import { type Coordinate, toPlaneOffset } from './geometry';
import { interpolateTrack, type Track, type TrackVertex } from './track';

const MAX_DRAWN_POINT_COUNT = 1000;

/** Limits the zoom, so that the first metres of a route do not fill the map. */
const MIN_EXTENT_M = 150;
const MAX_MARKER_COUNT = 12;
const METERS_PER_FOOT = 0.3048;

export interface MapProjection {
  metersPerPixel: number;
  toPixel: (coordinate: Coordinate) => { x: number; y: number };
}

/** Samples at most MAX_DRAWN_POINT_COUNT evenly spaced vertices, in time independent of the track's length. */
export function simplifyTrack(track: Track): Track {
  const count = Math.min(track.length, MAX_DRAWN_POINT_COUNT);
  const stride = (track.length - 1) / Math.max(1, count - 1);
  return Array.from(
    { length: count },
    (_, index) => track[Math.round(index * stride)] as TrackVertex,
  );
}

/** Returns `drawnTrack` itself until `track` is longer by one drawn edge, so a long route is redrawn less often. */
export function updateDrawnTrack(drawnTrack: Track, track: Track): Track {
  const drawnM = drawnTrack.at(-1)?.distanceM;
  const isCurrent =
    drawnM !== undefined &&
    (track.at(-1)?.distanceM ?? 0) - drawnM <= drawnM / MAX_DRAWN_POINT_COUNT;
  return isCurrent ? drawnTrack : simplifyTrack(track);
}

/** Centres `coordinates`, which must not be empty, with north up and one scale on both axes. */
export function fitProjection(
  coordinates: readonly Coordinate[],
  { width, height, padding }: { width: number; height: number; padding: number },
): MapProjection {
  const origin = coordinates[Math.floor(coordinates.length / 2)] as Coordinate;
  const offsets = coordinates.map((coordinate) => toPlaneOffset(origin, coordinate));
  const east = getExtent(offsets.map(({ eastM }) => eastM));
  const north = getExtent(offsets.map(({ northM }) => northM));
  const metersPerPixel = Math.max(
    east.lengthM / Math.max(1, width - 2 * padding),
    north.lengthM / Math.max(1, height - 2 * padding),
  );
  return {
    metersPerPixel,
    toPixel(coordinate) {
      const { eastM, northM } = toPlaneOffset(origin, coordinate);
      return {
        x: width / 2 + (eastM - east.centerM) / metersPerPixel,
        y: height / 2 - (northM - north.centerM) / metersPerPixel,
      };
    },
  };
}

/** Lists a marker per kilometre or mile, or per 2, 5, 10… of them on a long route. */
export function listDistanceMarkers(
  track: Track,
  unit: DistanceUnit,
): (Coordinate & { unitCount: number })[] {
  const totalUnits = (track.at(-1)?.distanceM ?? 0) / METERS_PER_UNIT[unit];
  const step =
    listRoundNumbers(Math.max(1, totalUnits / MAX_MARKER_COUNT)).find(
      (candidate) => Math.floor(totalUnits / candidate) <= MAX_MARKER_COUNT,
    ) ?? 1;
  return Array.from({ length: Math.floor(totalUnits / step) }, (_, index) => {
    const unitCount = (index + 1) * step;
    return {
      ...(interpolateTrack(track, 'distanceM', unitCount * METERS_PER_UNIT[unit]) as TrackVertex),
      unitCount,
    };
  });
}

/** Returns the longest round length within `maxLengthM`. */
export function getScaleBar(
  maxLengthM: number,
  unit: DistanceUnit,
): { lengthM: number; label: string } {
  const subunit =
    unit === 'km' ? { name: 'm', lengthM: 1 } : { name: 'ft', lengthM: METERS_PER_FOOT };
  const { name, lengthM } =
    maxLengthM < METERS_PER_UNIT[unit] ? subunit : { name: unit, lengthM: METERS_PER_UNIT[unit] };
  const maxCount = maxLengthM / lengthM;
  const count = listRoundNumbers(maxCount).findLast((candidate) => candidate <= maxCount) ?? 1;
  return { lengthM: count * lengthM, label: `${count} ${name}` };
}

/** Returns 1, 2, 5 and 10 times the power of ten at or below `value`. */
function listRoundNumbers(value: number): number[] {
  return [1, 2, 5, 10].map((factor) => factor * 10 ** Math.floor(Math.log10(value)));
}

function getExtent(valuesM: number[]): { centerM: number; lengthM: number } {
  const minM = Math.min(...valuesM);
  const maxM = Math.max(...valuesM);
  return { centerM: (minM + maxM) / 2, lengthM: Math.max(MIN_EXTENT_M, maxM - minM) };
}
