import { assert, constantFrom, double, integer, pre, property, record } from 'fast-check';

import { createCutPlan } from '@/lib/domain/camp/cutPlan';
import { countDaysBetween } from '@/lib/domain/common/dates';

import { createTestCamp, TEST_DATE } from '../../helpers/camp';

const EPSILON = 1e-6;
const ADULT_AGES = { min: 18, max: 90 };

function assertForEveryFighter(ageRange, predicate) {
  const fighters = record({
    ageYears: integer(ageRange),
    sex: constantFrom('male', 'female'),
    heightCm: integer({ min: 100, max: 250 }),
    latestKg: integer({ min: 350, max: 2500 }).map((tenths) => tenths / 10),
    excessRatio: integer({ min: -20, max: 150 }).map((thousandths) => thousandths / 1000),
    daysToFight: integer({ min: 0, max: 180 }),
    dailyTrainingHours: double({ min: 0, max: 5, noNaN: true }),
  });
  assert(property(fighters, predicate), { seed: 7, numRuns: 1000 });
}

function createPlan({ ageYears, sex, heightCm, excessRatio, daysToFight, ...figures }) {
  const camp = createTestCamp({ daysToFight, targetKg: figures.latestKg * (1 - excessRatio) });
  return createCutPlan(camp, { sex, heightCm, dob: `${2027 - ageYears}-01-01` }, figures, TEST_DATE)
    .plan;
}

function listWeeks(fighter) {
  return createPlan(fighter).weeks.map((week, index, weeks) => ({
    ...week,
    startKg: weeks[index - 1]?.targetKg ?? fighter.latestKg,
    dayCount: Math.max(1, countDaysBetween(weeks[index - 1]?.endDate ?? TEST_DATE, week.endDate)),
  }));
}

describe('every cut plan', () => {
  it('loses at most 1% of the latest weight a week', () => {
    assertForEveryFighter(ADULT_AGES, (fighter) =>
      listWeeks(fighter).every(
        ({ startKg, targetKg, dayCount }) =>
          ((startKg - targetKg) / dayCount) * 7 <= fighter.latestKg * 0.01 + EPSILON,
      ),
    );
  });

  it.each([
    ['proteinG', 1.6],
    ['carbG', 3],
    ['fatG', 0.7],
  ])('keeps %s at or above %d per kg', (macroName, minimum) => {
    assertForEveryFighter(ADULT_AGES, (fighter) =>
      listWeeks(fighter).every(
        ({ startKg, dailyMacros }) => dailyMacros[macroName] >= startKg * minimum - EPSILON,
      ),
    );
  });

  it('keeps the energy at or above the resting energy', () => {
    assertForEveryFighter(ADULT_AGES, (fighter) => {
      const offsetKcal =
        6.25 * fighter.heightCm - 5 * fighter.ageYears + (fighter.sex === 'male' ? 5 : -161);
      return listWeeks(fighter).every(
        ({ startKg, dailyMacros }) => dailyMacros.kcal >= 10 * startKg + offsetKcal - EPSILON,
      );
    });
  });

  it('is feasible from its earliest date, and not a day before', () => {
    assertForEveryFighter(ADULT_AGES, (fighter) => {
      const daysToFight = countDaysBetween(
        TEST_DATE,
        createPlan(fighter).earliestDate ?? TEST_DATE,
      );
      pre(daysToFight > 1 && daysToFight < 365);

      expect(createPlan({ ...fighter, daysToFight }).strategy).not.toBe('infeasible');
      expect(createPlan({ ...fighter, daysToFight: daysToFight - 1 }).strategy).toBe('infeasible');
    });
  });

  it('is refused under 18', () => {
    assertForEveryFighter({ min: 13, max: 17 }, (fighter) => createPlan(fighter) === null);
  });
});
