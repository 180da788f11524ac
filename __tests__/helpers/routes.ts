import { toCoordinate } from '@/lib/domain/roadwork/geometry';

const ORIGIN = { lat: 53.38, lon: -1.47 };
const NOISE_DEVIATION_M = 3;
const NOISE_AUTOCORRELATION = 0.98;

export function createTestPoint(offsetSec, eastM, northM = 0, origin = ORIGIN) {
  return { ...toCoordinate(origin, { eastM, northM }), offsetSec, accuracyM: 5 };
}

/** Returns 1 Hz points along a line to the east. A leg is { durationSec, speedMps, accuracyM? }. */
export function createTestPoints(...legs) {
  const points = [createTestPoint(0, 0)];
  let eastM = 0;
  for (const { durationSec, speedMps, accuracyM = 5 } of legs) {
    for (let second = 0; second < durationSec; second++) {
      eastM += speedMps;
      points.push({ ...createTestPoint(points.length, eastM), accuracyM });
    }
  }
  return points;
}

/** Adds first-order autoregressive noise to each axis. `seed` is a positive integer. */
export function addGpsNoise(points, seed) {
  let state = (seed * 2_654_435_761) % 2_147_483_647;
  const getUniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const getNormalM = () =>
    NOISE_DEVIATION_M *
    Math.sqrt(-2 * Math.log(getUniform())) *
    Math.cos(2 * Math.PI * getUniform());
  const getNextM = (errorM) =>
    NOISE_AUTOCORRELATION * errorM + Math.sqrt(1 - NOISE_AUTOCORRELATION ** 2) * getNormalM();
  let error = { eastM: getNormalM(), northM: getNormalM() };
  return points.map((point) => {
    error = { eastM: getNextM(error.eastM), northM: getNextM(error.northM) };
    return { ...point, ...toCoordinate(point, error) };
  });
}
