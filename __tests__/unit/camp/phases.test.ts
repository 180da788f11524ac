import { array, assert, integer, property } from 'fast-check';

import {
  buildPhases,
  listPhaseLengths,
  proposePhaseLengths,
  resizePhase,
  splitLongestPhase,
} from '@/lib/domain/camp/phases';
import { addLocalDays } from '@/lib/domain/common/dates';

import { TEST_DATE } from '../../helpers/camp';

const createDates = (dayCount) => ({
  startDate: TEST_DATE,
  fightDate: addLocalDays(TEST_DATE, dayCount - 1),
});
const createLengths = (dayCounts) => dayCounts.map((dayCount) => ({ name: 'Phase', dayCount }));
const listDayCounts = (lengths) => lengths.map(({ dayCount }) => dayCount);

describe('camp phases', () => {
  it.each([
    [85, [32, 32, 14, 7]],
    [57, [19, 19, 12, 7]],
    [10, [3, 3, 2, 2]],
    [1, [1]],
  ])('of a %d-day camp are proposed as %j', (dayCount, expected) => {
    expect(listDayCounts(proposePhaseLengths(createDates(dayCount), String))).toEqual(expected);
  });

  it('cover any camp without a gap, an overlap or an empty phase', () => {
    const dayCountLists = array(integer({ min: 1, max: 90 }), { minLength: 1, maxLength: 12 });
    const coverage = property(
      integer({ min: 1, max: 120 }),
      dayCountLists,
      (campDays, dayCounts) => {
        const phases = buildPhases(createDates(campDays), createLengths(dayCounts));

        expect([TEST_DATE, ...phases.map(({ endDate }) => addLocalDays(endDate, 1))]).toEqual([
          ...phases.map(({ startDate }) => startDate),
          addLocalDays(TEST_DATE, campDays),
        ]);
        expect(phases.filter(({ startDate, endDate }) => endDate < startDate)).toEqual([]);
      },
    );

    assert(coverage, { seed: 7, numRuns: 300 });
  });

  it('keep their proportions when the camp gets longer', () => {
    const phases = buildPhases(createDates(60), createLengths([20, 10]));

    expect(listDayCounts(listPhaseLengths(phases))).toEqual([40, 20]);
  });

  it.each([
    [0, 12, [12, 8, 10]],
    [2, 12, [10, 8, 12]],
    [1, 0, [10, 20]],
  ])('resized at index %d to %d days become %j', (index, dayCount, expected) => {
    expect(listDayCounts(resizePhase(createLengths([10, 10, 10]), index, dayCount))).toEqual(
      expected,
    );
  });

  it('gain a phase by splitting the longest', () => {
    expect(listDayCounts(splitLongestPhase(createLengths([5, 9, 9]), 'New'))).toEqual([5, 5, 4, 9]);
  });
});
