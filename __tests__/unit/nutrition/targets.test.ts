import {
  allocateMacros,
  calculateExpenditureKcal,
  calculateRestingKcal,
} from '@/lib/domain/nutrition/energy';
import { calculateKcal } from '@/lib/domain/nutrition/macros';
import { getDefaultTargets, getEnergyInputs, getKcalMinimum } from '@/lib/domain/nutrition/targets';

const INPUTS = { sex: 'male', heightCm: 180, weightKg: 70, ageYears: 26, dailyTrainingHours: 1 };
const TODAY = '2027-01-12';

describe('energy', () => {
  it.each([
    ['male', 180, 1700],
    ['female', 180, 1534],
    [null, 180, 1617],
    ['male', null, 1675],
  ])('gives sex=%s and heightCm=%s a resting energy of %d kcal', (sex, heightCm, expected) => {
    expect(calculateRestingKcal({ ...INPUTS, sex, heightCm })).toBe(expected);
  });

  it('adds 6 kcal per kg per training hour to 1.5 times the resting energy', () => {
    expect(calculateExpenditureKcal(INPUTS)).toBe(2970);
  });

  it('raises a low target to the daily minimums', () => {
    expect(allocateMacros(1000, INPUTS)).toEqual({
      kcal: 1729,
      proteinG: 112,
      carbG: 210,
      fatG: 49,
    });
  });

  it('never allocates less than the resting energy', () => {
    expect(allocateMacros(1000, { ...INPUTS, weightKg: 55 }).kcal).toBe(1550);
  });

  it('allocates macros that add up to the calories within rounding', () => {
    expect(Math.abs(calculateKcal(allocateMacros(2970, INPUTS)) - 2970)).toBeLessThan(17);
  });
});

describe('targets', () => {
  it('defaults to the expenditure, with no deficit', () => {
    expect(getDefaultTargets(INPUTS)).toMatchObject({ kcal: 2970, waterMl: 3000 });
  });

  it('has defaults without a sex, height or weigh-in', () => {
    const profile = { sex: null, heightCm: null, dob: '2000-05-20' };

    const inputs = getEnergyInputs(profile, { latestKg: null, dailyTrainingHours: 0 }, TODAY);

    expect(getDefaultTargets(inputs).kcal).toBe(2280);
  });

  it.each([
    ['2000-05-20', 70, { kcal: 1700, reason: 'restingEnergy' }],
    ['2000-05-20', null, { kcal: 1200, reason: 'unknownWeight' }],
    ['2010-05-20', 70, { kcal: 2630, reason: 'minor' }],
  ])('limits dob=%s and latestKg=%s to %j', (dob, latestKg, expected) => {
    expect(getKcalMinimum({ ...INPUTS, dob }, { latestKg, dailyTrainingHours: 0 }, TODAY)).toEqual(
      expected,
    );
  });
});
