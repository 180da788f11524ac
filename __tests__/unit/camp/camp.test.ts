import {
  findCampAwaitingResult,
  getCampStatus,
  getCampWeekNumber,
  getDaysLeft,
  selectCurrentCamp,
} from '@/lib/domain/camp/camp';
import { findLightestClass, listWeightClasses } from '@/lib/domain/camp/weightClasses';
import { toLocalDate } from '@/lib/domain/common/dates';
import { getWeightQuantity } from '@/lib/domain/common/weight';

import { createTestCamp, TEST_DATE } from '../../helpers/camp';

describe('camp dates', () => {
  it.each([
    [{ daysToFight: 57 }, 'planned'],
    [{ daysToFight: 56 }, 'active'],
    [{ daysToFight: 0 }, 'active'],
    [{ daysToFight: 0, result: 'win' }, 'done'],
    [{ daysToFight: -1 }, 'done'],
  ])('give %j the status %s', (fields, expected) => {
    expect(getCampStatus(createTestCamp(fields), TEST_DATE)).toBe(expected);
  });

  it.each(['00:00', '23:59'])('count 14 days across a clock change at %s', (time) => {
    const today = toLocalDate(new Date(`2027-03-27T${time}`));

    expect(getDaysLeft({ weighInDate: '2027-04-10' }, today)).toBe(14);
  });

  it('count the weigh-in date as 1 day left', () => {
    expect(getDaysLeft({ weighInDate: TEST_DATE }, TEST_DATE)).toBe(1);
  });

  it.each([
    [56, 1],
    [32, 4],
    [0, 8],
  ])('put %d days to the fight in week %d', (daysToFight, expected) => {
    expect(getCampWeekNumber(createTestCamp({ daysToFight }), TEST_DATE)).toBe(expected);
  });

  it.each([
    [1, false],
    [0, true],
    [-14, true],
    [-15, false],
  ])('ask for a result %d days before the fight: %s', (daysToFight, expected) => {
    expect(Boolean(findCampAwaitingResult([createTestCamp({ daysToFight })], TEST_DATE))).toBe(
      expected,
    );
  });
});

describe('selectCurrentCamp', () => {
  const [done, active, next, later] = [-5, 20, 90, 200].map((daysToFight) =>
    createTestCamp({ daysToFight }),
  );

  it.each([
    ['the active camp', [later, active, done], active],
    ['the next planned camp', [later, next, done], next],
    ['no finished camp', [done], null],
  ])('selects %s', (_, camps, expected) => {
    expect(selectCurrentCamp(camps, TEST_DATE)).toBe(expected);
  });
});

describe('weight classes', () => {
  it.each([
    ['pro', 'lb', [105, 108, 112, 115, 118, 122, 126, 130, 135, 140, 147, 154, 160, 168, 175, 200]],
    ['men', 'kg', [50, 55, 60, 65, 70, 75, 80, 85, 90]],
    ['women', 'kg', [48, 51, 54, 57, 60, 65, 70, 75, 80]],
  ])('show the official %s limits in %s', (group, unit, expected) => {
    const limits = listWeightClasses(group).map(({ limitKg }) =>
      Number(getWeightQuantity(limitKg, unit, 'down').value),
    );

    expect(limits).toEqual(expected);
  });

  it.each([
    [69, 'men_70'],
    [70, 'men_70'],
    [91, undefined],
  ])('put %d kg in %s', (kg, expected) => {
    expect(findLightestClass('men', kg)?.id).toBe(expected);
  });
});
