import { createChange } from '@/lib/db/records';
import { getTrends } from '@/lib/db/trends/trendQueries';
import { getWeekValue } from '@/lib/domain/trends/trendMetrics';
import { createTestSession } from '../../helpers/records';
import { openTestRuntime } from '../../helpers/testRuntime';

const TODAY = '2027-01-12';

const createRounds = (...recoveries) =>
  recoveries.map((recoveryBpm, index) => ({ index, workSec: 180, restSec: 60, recoveryBpm }));

async function loadTrends(sessions, { weekCount = 4, readiness = [] } = {}) {
  const { records, database } = await openTestRuntime();
  await records.applyChanges([
    ...sessions.map((fields) =>
      createChange(
        'session',
        createTestSession({ localDate: TODAY, durationSec: 1800, ...fields }),
      ),
    ),
    ...readiness.map(([id, score]) => createChange('readiness', { id, localDate: id, score })),
  ]);
  return database.read((db) => getTrends(db, TODAY, weekCount));
}

const listValues = ({ weeks }, metric) => weeks.map((week) => getWeekValue(metric, week));

describe('getTrends', () => {
  it('sums RPE × minutes in Monday-to-Sunday weeks across a new year', async () => {
    const trends = await loadTrends([
      { localDate: '2026-12-28', rpe: 5 },
      { localDate: '2027-01-03', rpe: 7 },
      { localDate: '2027-01-04', rpe: 8 },
    ]);

    expect(listValues(trends, 'load')).toEqual([360, 240, 0]);
  });

  it('counts an unrated session without giving it a load', async () => {
    expect((await loadTrends([{ rpe: null }])).weeks).toMatchObject([{ load: 0, unratedCount: 1 }]);
  });

  it('counts sparring rounds apart from all rounds', async () => {
    const { weeks } = await loadTrends([
      { type: 'sparring', rounds: createRounds(null, null) },
      { rounds: createRounds(null) },
    ]);

    expect(weeks).toMatchObject([{ roundCount: 3, sparringRoundCount: 2 }]);
  });

  it('takes pace only from runs with a distance', async () => {
    const trends = await loadTrends([
      { mode: 'run', distanceM: 6000 },
      { mode: 'run', distanceM: null },
      { mode: 'ride', distanceM: 15_000 },
    ]);

    expect(listValues(trends, 'pace')).toEqual([0.3]);
  });

  it('averages recovery over the rounds that have one', async () => {
    const trends = await loadTrends([
      { rounds: createRounds(30, 36, null) },
      { rounds: createRounds(24, undefined) },
    ]);

    expect(listValues(trends, 'recovery')).toEqual([30]);
  });

  it('averages readiness over the days that have a score', async () => {
    const trends = await loadTrends([], {
      readiness: [
        ['2027-01-04', 70],
        ['2027-01-05', null],
        ['2027-01-06', 90],
      ],
    });

    expect(listValues(trends, 'readiness')).toEqual([80, null]);
  });

  it('lists time by type in the period, longest first', async () => {
    const { typeTotals } = await loadTrends([
      { type: 'bag' },
      { type: 'pads' },
      { type: 'pads' },
      { type: 'bag', localDate: '2026-12-20' },
    ]);

    expect(typeTotals).toEqual([
      { type: 'pads', durationSec: 3600 },
      { type: 'bag', durationSec: 1800 },
    ]);
  });

  it.each([
    ['2026-11-29', 4],
    ['2026-11-30', 0],
  ])('compares a log that starts on %s with %i previous weeks', async (localDate, expected) => {
    expect((await loadTrends([{ localDate }])).previousWeeks).toHaveLength(expected);
  });

  it('starts all time in the week of the first session', async () => {
    const { range } = await loadTrends([{ localDate: '2017-03-29' }], { weekCount: null });

    expect(range).toEqual({ startDate: '2017-03-27', endDate: TODAY });
  });

  it('leaves out sessions after the end date', async () => {
    expect(listValues(await loadTrends([{ localDate: '2027-01-13', rpe: 5 }]), 'load')).toEqual([
      0,
    ]);
  });
});
