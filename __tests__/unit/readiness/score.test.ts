import { describeMissingScore } from '@/components/readiness/readinessText';
import { calculateReadiness, getReadinessBand } from '@/lib/domain/readiness/score';

import { createTestReadiness } from '../../helpers/camp';

const USUAL = { sleepMin: 480, restingHr: 50, hrvMs: 70 };
const createHistory = (daysAgoList) =>
  daysAgoList.map((daysAgo) => createTestReadiness({ daysAgo, ...USUAL }));
const getScore = (fields, history = createHistory([1, 2])) =>
  calculateReadiness(createTestReadiness(fields), history).score;

describe('calculateReadiness', () => {
  it.each([
    [420, 53, 60, 77],
    [420, 53, null, 80],
    [300, 58, 45, 34],
    [600, 40, 120, 100],
    [0, 90, 10, 0],
    [null, 53, 70, 85],
    [420, null, null, null],
    [null, null, null, null],
  ])('scores %s min, %s bpm and %s ms as %s', (sleepMin, restingHr, hrvMs, expected) => {
    expect(getScore({ sleepMin, restingHr, hrvMs })).toBe(expected);
  });

  it.each([
    [[1, 14], 100],
    [[1, 15], null],
    [[0, 1], null],
    [[-1, 1], null],
  ])('with records from %j days ago scores %s', (daysAgoList, expected) => {
    expect(getScore(USUAL, createHistory(daysAgoList))).toBe(expected);
  });

  it('does not compare SDNN with an RMSSD baseline', () => {
    expect(getScore({ sleepMin: 420, restingHr: 53, hrvMs: 30, hrvMetric: 'sdnn' })).toBe(80);
  });

  it('takes the HRV baseline as the mean of the logarithms', () => {
    const history = [40, 90].map((hrvMs, index) =>
      createTestReadiness({ daysAgo: index + 1, hrvMs }),
    );

    expect(getScore({ sleepMin: 480, hrvMs: 60 }, history)).toBe(100);
  });
});

describe('a day without a score', () => {
  it.each([
    [[], {}, '3 more morning check-ins'],
    [[], USUAL, '2 more morning check-ins'],
    [[1], {}, '2 more morning check-ins'],
    [[1], USUAL, '1 more morning'],
    [[14], USUAL, '2 more morning check-ins'],
    [[1, 2], {}, 'needs two of'],
    [[1, 2], { sleepMin: 400 }, 'needs two of'],
    [[1, 2], { restingHr: 50 }, 'needs two of'],
  ])(
    'after records from %j days ago, with %j today, says "%s"',
    (daysAgoList, fields, expected) => {
      const day = createTestReadiness(fields);

      const { missingDayCount } = calculateReadiness(day, createHistory(daysAgoList));

      expect(describeMissingScore(day, missingDayCount).message).toContain(expected);
    },
  );
});

describe('getReadinessBand', () => {
  it.each([
    [85, 'good'],
    [84, 'fair'],
    [70, 'fair'],
    [69, 'low'],
  ])('rates %d as %s', (score, expected) => {
    expect(getReadinessBand(score)).toBe(expected);
  });
});
