import { createCutPlan } from '@/lib/domain/camp/cutPlan';

import { createTestCamp, TEST_DATE } from '../../helpers/camp';
import { createTestProfile } from '../../helpers/records';

function createResult({ latestKg = 68, profile = {}, today = TEST_DATE, ...campFields }) {
  const figures = { latestKg, dailyTrainingHours: 1 };
  return createCutPlan(createTestCamp(campFields), createTestProfile(profile), figures, today);
}

describe('createCutPlan', () => {
  it('reaches the target 14 days early when that needs at most 0.7% a week', () => {
    const { weeks } = createResult({ daysToFight: 54 }).plan;

    expect(weeks.slice(-4).map(({ targetKg }) => targetKg.toFixed(2))).toEqual([
      '66.35',
      '66.00',
      '66.00',
      '66.00',
    ]);
  });

  it('aims 0.5% under the limit when it runs to the weigh-in', () => {
    expect(createResult({ daysToFight: 28 }).plan.finalKg).toBeCloseTo(65.67);
  });

  it('omits the margin when the limit alone needs 1% a week', () => {
    const { plan } = createResult({ latestKg: 70, daysToFight: 40 });

    expect(plan).toMatchObject({ strategy: 'full_length', finalKg: expect.closeTo(66) });
  });

  it('gives the earliest date when the target needs more than 1% a week', () => {
    const { plan } = createResult({ latestKg: 70, daysToFight: 10 });

    expect(plan).toMatchObject({ strategy: 'infeasible', earliestDate: '2027-02-21' });
  });

  it('subtracts 7,700 kcal per kg from the expenditure', () => {
    const { weeks } = createResult({ daysToFight: 54 }).plan;

    // 1,667.5 × 1.5 + 408 − 0.05 × 7,700, rounded up to 10.
    expect(weeks[0].dailyMacros.kcal).toBe(2530);
  });

  it('holds a weight that is under the limit', () => {
    expect(createResult({ latestKg: 65 }).plan).toMatchObject({ weeklyRate: 0, finalKg: 65 });
  });

  it.each([
    ['2027-01-12', ['2027-01-17', '2027-01-24', '2027-01-26']],
    ['2027-01-17', ['2027-01-24', '2027-01-26']],
    ['2027-01-26', ['2027-01-26']],
  ])('on %s ends its weeks on %j', (today, expected) => {
    const { weeks } = createResult({ daysToFight: 14, today }).plan;

    expect(weeks.map(({ endDate }) => endDate)).toEqual(expected);
  });

  it.each([
    [{ profile: { dob: '2009-01-13' } }, 'minor'],
    [{ profile: { dob: '2009-01-12' } }, undefined],
    [{ profile: { sex: null } }, 'missing_profile'],
    [{ profile: { heightCm: null } }, 'missing_profile'],
    [{ latestKg: null }, 'missing_weight'],
    [{ officialKg: 66 }, 'closed'],
  ])('given %j has the refusal %s', (options, expected) => {
    expect(createResult(options).refusal).toBe(expected);
  });
});
