import {
  fitProjection,
  getScaleBar,
  listDistanceMarkers,
  simplifyTrack,
} from '@/lib/domain/roadwork/mapLayout';
import { findPaceQuantity } from '@/lib/domain/roadwork/pace';
import { listZonePolylines } from '@/lib/domain/roadwork/routeHeartRate';
import { summarizeRoute } from '@/lib/domain/roadwork/summarizeRoute';
import { createTestPoint, createTestPoints } from '../../helpers/routes';

const VIEWPORT = { width: 400, height: 220, padding: 10 };
const createTrack = (...segments) => summarizeRoute(segments, 'run').track;

describe('map layout', () => {
  it.each([
    { lat: 0.5, lon: 30 },
    { lat: 69.6, lon: 19 },
    { lat: -16.8, lon: 179.995 },
  ])('draws a 1 km square as a square at %j', (origin) => {
    const corners = [createTestPoint(0, 0, 0, origin), createTestPoint(1, 1000, 1000, origin)];

    const actual = corners.map(fitProjection(corners, VIEWPORT).toPixel);

    expect(actual.flatMap(({ x, y }) => [x, y].map(Math.round))).toEqual([100, 210, 300, 10]);
  });

  it('keeps its bounds when a point is at (0, 0)', () => {
    const points = createTestPoints({ durationSec: 250, speedMps: 4 });
    points[100] = { ...points[100], lat: 0, lon: 0 };

    expect(fitProjection(createTrack(points), VIEWPORT).metersPerPixel).toBeCloseTo(1000 / 380);
  });

  it('centres a single point', () => {
    const point = createTestPoint(0, 0);

    expect(fitProjection([point], VIEWPORT).toPixel(point)).toEqual({ x: 200, y: 110 });
  });

  it('simplifies 6 hours to 1,000 points that keep both ends', () => {
    const actual = simplifyTrack(
      createTrack(createTestPoints({ durationSec: 21_600, speedMps: 4 })),
    );

    expect([actual.length, actual[0].offsetSec, actual.at(-1).offsetSec]).toEqual([
      1000, 0, 21_600,
    ]);
  });

  it.each([
    [900, 'km', []],
    [3400, 'km', [1, 2, 3]],
    [3400, 'mi', [1, 2]],
    [31_000, 'km', [5, 10, 15, 20, 25, 30]],
  ])('marks %s m in %s at %j', (distanceM, unit, expected) => {
    const track = createTrack([createTestPoint(0, 0), createTestPoint(distanceM / 4, distanceM)]);

    expect(listDistanceMarkers(track, unit).map(({ unitCount }) => unitCount)).toEqual(expected);
  });

  it.each([
    [999, 'km', '500 m'],
    [1000, 'km', '1 km'],
    [400, 'mi', '1000 ft'],
    [4000, 'mi', '2 mi'],
  ])('labels a scale bar of up to %s m in %s as %s', (maxLengthM, unit, expected) => {
    expect(getScaleBar(maxLengthM, unit).label).toBe(expected);
  });
});

describe('listZonePolylines', () => {
  const points = createTestPoints({ durationSec: 299, speedMps: 4 });

  it('follows the zones, with none in a gap', () => {
    const series = [130, 150, null].flatMap((bpm) => Array(100).fill(bpm));

    const actual = listZonePolylines(createTrack(points), { series, maxHr: 200 });

    expect(actual.map(({ zone }) => zone)).toEqual([2, 3, null]);
  });

  it('draws no line across a manual pause', () => {
    expect(
      listZonePolylines(createTrack(points.slice(0, 100), points.slice(200)), null),
    ).toHaveLength(2);
  });
});

describe('findPaceQuantity', () => {
  it.each([
    [1000 / 299.6, 'km', 'run', { value: '5:00', unit: '/km' }],
    [1609.344 / 480, 'mi', 'walk', { value: '8:00', unit: '/mi' }],
    [7, 'km', 'ride', { value: '25.2', unit: 'km/h' }],
    [0, 'km', 'run', null],
    [null, 'km', 'run', null],
  ])('shows %s m/s in %s on a %s as %j', (speedMps, unit, mode, expected) => {
    expect(findPaceQuantity(speedMps, unit, mode)).toEqual(expected);
  });
});
