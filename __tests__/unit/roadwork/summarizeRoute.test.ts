import fc from 'fast-check';
import { createRouteTracker } from '@/lib/domain/roadwork/routeTracker';
import { summarizeRoute } from '@/lib/domain/roadwork/summarizeRoute';
import { addGpsNoise, createTestPoint, createTestPoints } from '../../helpers/routes';

const FIVE_MINUTE_PACE_MPS = 1000 / 300;
const createKilometre = () => createTestPoints({ durationSec: 250, speedMps: 4 });
const summarizeRun = (points) => summarizeRoute([points], 'run');

describe('point filter', () => {
  it.each([
    ['(0, 0)', { lat: 0, lon: 0 }],
    ['a 200 m spike', createTestPoint(100, 400, 200)],
    ['accuracy of 31 m', { ...createTestPoint(100, 400, 10), accuracyM: 31 }],
    ['a latitude of NaN', { lat: NaN }],
    ['an earlier time', { offsetSec: 5 }],
    ['a repeated time', createTestPoint(99, 400, 10)],
  ])('measures 1,000 m across a point with %s', (_name, fields) => {
    const points = createKilometre();
    points[100] = { ...points[100], ...fields };

    expect(summarizeRun(points).distanceM).toBeCloseTo(1000, 0);
  });

  it.each([30, null])('keeps points with accuracy %s', (accuracyM) => {
    const points = createTestPoints({ durationSec: 250, speedMps: 4, accuracyM });

    expect(summarizeRun(points).distanceM).toBeCloseTo(1000, 0);
  });

  it.each([
    ['run', 11.9, 119],
    ['run', 12.1, 0],
    ['walk', 12.1, 0],
    ['ride', 29.9, 299],
    ['ride', 30.1, 0],
  ])('measures 10 s of a %s at %s m/s as %s m', (mode, speedMps, expected) => {
    const points = createTestPoints({ durationSec: 10, speedMps });

    expect(summarizeRoute([points], mode).distanceM).toBeCloseTo(expected, 0);
  });

  it.each([
    [1, 60],
    [1, 5000],
    [4, 800],
  ])('keeps the good points after %s first points that are %s m off', (badCount, northM) => {
    const points = createKilometre().map((point, index) =>
      index < badCount ? createTestPoint(index, 0, northM) : point,
    );

    expect(summarizeRun(points).distanceM).toBeCloseTo(1000 - badCount * 4, 0);
  });

  it('gives the same track for the accepted points as for the unfiltered ones', () => {
    const offsetsM = fc.array(
      fc.oneof(fc.integer({ min: 0, max: 20 }), fc.integer({ min: 300, max: 310 })),
      { size: 'medium' },
    );
    fc.assert(
      fc.property(offsetsM, (values) => {
        const live = createRouteTracker('run', [
          values.map((eastM, index) => createTestPoint(index, eastM)),
        ]);

        expect(
          summarizeRoute(
            live.segments.map(({ points }) => points),
            'run',
          ).track,
        ).toEqual(live.track);
      }),
    );
  });
});

describe('pauses', () => {
  it('counts the 60 m and 20 s of a stretch with 45 m accuracy', () => {
    const leg = { durationSec: 60, speedMps: 3 };

    const actual = summarizeRun(
      createTestPoints(leg, { durationSec: 20, speedMps: 3, accuracyM: 45 }, leg),
    );

    expect(actual).toMatchObject({ distanceM: expect.closeTo(420, 0), movingSec: 140 });
  });

  it.each([
    [0.45, 0],
    [0.55, 300],
  ])('counts 300 s at %s m/s as %s s of moving time', (speedMps, expected) => {
    expect(summarizeRun(createTestPoints({ durationSec: 300, speedMps })).movingSec).toBe(expected);
  });

  it('counts the straight line across an auto-pause', () => {
    const leg = { durationSec: 60, speedMps: 2 };

    const actual = summarizeRun(createTestPoints(leg, { durationSec: 100, speedMps: 0.2 }, leg));

    expect(actual).toMatchObject({ distanceM: expect.closeTo(260, 0), movingSec: 120 });
  });

  it('counts neither distance nor time between segments', () => {
    const points = createKilometre();

    const actual = summarizeRoute([points.slice(0, 101), points.slice(150)], 'run');

    expect(actual).toMatchObject({ distanceM: expect.closeTo(800, 0), movingSec: 200 });
  });

  it('does not auto-pause at the turns of 20 m shuttle runs', () => {
    const legs = Array.from({ length: 10 }, (_, index) => ({
      durationSec: 5,
      speedMps: index % 2 ? -4 : 4,
    }));

    expect(summarizeRun(createTestPoints(...legs))).toMatchObject({
      distanceM: expect.closeTo(200, 0),
      movingSec: 50,
    });
  });

  it('adds under 20 m in 10 minutes of standing still, for 100 noise seeds', () => {
    const points = createTestPoints({ durationSec: 600, speedMps: 0 });

    const distancesM = Array.from(
      { length: 100 },
      (_, index) => summarizeRun(addGpsNoise(points, index + 1)).distanceM,
    );

    expect(Math.max(...distancesM)).toBeLessThan(20);
  });
});

describe('splits', () => {
  const listSplits = ({ splits }) =>
    splits.map(({ distanceM, durationSec }) => [Math.round(distanceM), Math.round(durationSec)]);

  it('excludes a 120 s stop from 2.4 km at 5:00/km', () => {
    const leg = { durationSec: 360, speedMps: FIVE_MINUTE_PACE_MPS };

    const actual = summarizeRun(createTestPoints(leg, { durationSec: 120, speedMps: 0 }, leg));

    expect(listSplits(actual)).toEqual([
      [1000, 300],
      [1000, 300],
      [400, 120],
    ]);
  });

  it('interpolates a boundary between two points', () => {
    const actual = summarizeRun([createTestPoint(0, 0), createTestPoint(450, 1500)]);

    expect(listSplits(actual)).toEqual([
      [1000, 300],
      [500, 150],
    ]);
  });

  it('splits by the mile', () => {
    const points = createTestPoints({ durationSec: 500, speedMps: 4 });

    expect(listSplits(summarizeRoute([points], 'run', 1609.344))).toEqual([
      [1609, 402],
      [391, 98],
    ]);
  });

  it.each([[[]], [[[]]], [[[createTestPoint(0, 0)]]]])('has none for the route %j', (segments) => {
    expect(summarizeRoute(segments, 'run')).toMatchObject({
      distanceM: 0,
      movingSec: 0,
      splits: [],
    });
  });
});
