import { buildCampSeries, findValueAt } from '@/lib/domain/camp/comparison';

import { createTestCamp, createTestReadiness, TEST_DATE } from '../../helpers/camp';
import { createTestSession, createTestWeighIn } from '../../helpers/records';

const NO_RECORDS = { weighIns: [], sessions: [], readinessDays: [] };

function buildSeries(records, campFields = { daysToFight: 10 }) {
  return buildCampSeries(createTestCamp(campFields), { ...NO_RECORDS, ...records }, TEST_DATE);
}

describe('buildCampSeries', () => {
  const rounds = [0, 1].map((index) => ({ index, workSec: 180, restSec: 60 }));
  const sessions = [
    { localDate: '2027-01-05', type: 'sparring', rounds, rpe: 8, durationSec: 600 },
    { localDate: '2027-01-06', type: 'bag', rounds, rpe: 5, durationSec: 600 },
    { localDate: '2027-01-06', type: 'roadwork', distanceM: 5000 },
    { localDate: '2027-01-07', type: 'roadwork', distanceM: null },
  ].map(createTestSession);

  it.each([
    ['load', 130],
    ['sparring', 2],
    ['roadwork', 5000],
  ])('totals %s up to today', (metric, expected) => {
    expect(buildSeries({ sessions })[metric].at(-1)).toEqual({ x: -10, y: expected });
  });

  it('aligns a score by its days to the fight', () => {
    const readinessDays = [createTestReadiness({ daysAgo: 3, score: 80 })];

    expect(buildSeries({ readinessDays }).readiness).toEqual([{ x: -13, y: 80 }]);
  });

  it('averages readiness over 7 days', () => {
    const readinessDays = [
      { daysAgo: 7, score: 10 },
      { daysAgo: 6, score: 70 },
      { daysAgo: 0, score: 90 },
    ].map(createTestReadiness);

    expect(buildSeries({ readinessDays }).readiness.at(-1).y).toBe(80);
  });

  it('omits the weights after the weigh-in', () => {
    const campFields = { daysToFight: 0, weighInDate: '2027-01-11' };

    expect(buildSeries({ weighIns: [createTestWeighIn()] }, campFields).weight).toEqual([]);
  });
});

describe('findValueAt', () => {
  const points = [
    { x: -20, y: 70 },
    { x: -10, y: 68 },
  ];

  it.each([
    [-21, null],
    [-11, 70],
    [-10, 68],
  ])('at offset %d returns %s', (offset, expected) => {
    expect(findValueAt(points, offset)).toBe(expected);
  });
});
