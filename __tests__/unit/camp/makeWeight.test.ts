import { formatRatePercent, getExcessQuantity } from '@/components/weight/weightText';
import {
  getMakeWeightAdvice,
  getMakeWeightStatus,
  summarizeMakeWeight,
} from '@/lib/domain/camp/makeWeight';
import { addLocalDays } from '@/lib/domain/common/dates';

import { createTestCamp, TEST_DATE } from '../../helpers/camp';

describe('getMakeWeightStatus', () => {
  it('acceptance check 6: 70 kg, a 66 kg target and 10 days is unsafe', () => {
    expect(getMakeWeightStatus({ latestKg: 70, targetKg: 66, daysLeft: 10 })).toBe('unsafe');
  });

  it.each([
    [70, 66, 40, 'on_track'],
    [70, 66, 39, 'behind'],
    [70, 67, 20, 'behind'],
    [70, 67, 19, 'unsafe'],
    [67, 66, 15, 'on_track'],
    [67, 66, 14, 'behind'],
    [65.5, 66, 5, 'on_weight'],
    [66, 66, 1, 'on_weight'],
    [66.1, 66, 0, 'behind'],
  ])('rates %d kg to %d kg in %d days as %s', (latestKg, targetKg, daysLeft, expected) => {
    expect(getMakeWeightStatus({ latestKg, targetKg, daysLeft })).toBe(expected);
  });

  it.each([
    [1, 'on_track'],
    [1.5, 'behind'],
  ])('rates exactly %d%% a week as %s at every weight', (percent, expected) => {
    const statuses = Array.from({ length: 800 }, (_, index) => {
      const latestKg = (450 + index) / 10;
      const targetKg = Number((latestKg * (1 - (4 * percent) / 100)).toFixed(3));
      return getMakeWeightStatus({ latestKg, targetKg, daysLeft: 28 });
    });

    expect(new Set(statuses)).toEqual(new Set([expected]));
  });
});

describe('summarizeMakeWeight', () => {
  const weighIn = { kg: 70, localDate: TEST_DATE };

  it.each([
    ['an official weigh-in', { officialKg: 65.9 }],
    ['the weigh-in date', { weighInDate: addLocalDays(TEST_DATE, -1) }],
  ])('has no status after %s', (_, fields) => {
    expect(
      summarizeMakeWeight(createTestCamp({ daysToFight: 0, ...fields }), weighIn, TEST_DATE),
    ).toBeNull();
  });

  it.each([
    [3, null],
    [4, 4],
  ])('gives a weigh-in from %d days ago the stale age %s', (ageDays, expected) => {
    const today = addLocalDays(TEST_DATE, ageDays);

    expect(summarizeMakeWeight(createTestCamp(), weighIn, today).staleAgeDays).toBe(expected);
  });
});

describe('getMakeWeightAdvice', () => {
  it.each([
    [67, 15, null],
    [67, 14, 'some_left'],
    [67, 8, 'too_fast'],
    [70, 10, 'unsafe'],
  ])('at %d kg with %d days left is %s', (latestKg, daysLeft, expected) => {
    expect(getMakeWeightAdvice({ latestKg, targetKg: 66, daysLeft }, false)).toBe(expected);
  });

  it('advises a minor against even a slow cut', () => {
    expect(getMakeWeightAdvice({ latestKg: 67, targetKg: 66, daysLeft: 60 }, true)).toBe('minor');
  });
});

describe('the figures behind a status', () => {
  it.each([
    [0.02, '0.1'],
    [68.9 - 66.6, '2.3'],
    [0, '0.0'],
    [-0.25, '0.2'],
  ])('show an excess of %d kg as %s', (excessKg, expected) => {
    expect(getExcessQuantity(excessKg, 'kg').value).toBe(expected);
  });

  it.each([
    [0, '0'],
    [0.01, '1'],
    [0.01002, '1.01'],
  ])('show a weekly rate of %d as %s', (weeklyRate, expected) => {
    expect(formatRatePercent(weeklyRate)).toBe(expected);
  });
});
