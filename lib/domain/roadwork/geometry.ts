export interface Coordinate {
  lat: number;
  lon: number;
}

/** Metres east and north of an origin. */
export interface PlaneOffset {
  eastM: number;
  northM: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    getLongitudeScale(from) *
      getLongitudeScale(to) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Applies an equirectangular projection that has true scale at `origin`. */
export function toPlaneOffset(origin: Coordinate, { lat, lon }: Coordinate): PlaneOffset {
  return {
    eastM: wrapLongitude(lon - origin.lon) * getLongitudeScale(origin) * METERS_PER_DEGREE,
    northM: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function toCoordinate(origin: Coordinate, { eastM, northM }: PlaneOffset): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + eastM / METERS_PER_DEGREE / getLongitudeScale(origin)),
  };
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  const { eastM, northM } = toPlaneOffset(from, to);
  return toCoordinate(from, { eastM: eastM * fraction, northM: northM * fraction });
}

function getLongitudeScale({ lat }: Coordinate): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Maps `degrees` to ±180, so that a route can cross the antimeridian. */
function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
