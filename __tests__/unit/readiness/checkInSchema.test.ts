import { createCheckInSchema, toCheckInInput } from '@/components/readiness/check-in/checkInSchema';

import { createTestReadiness, getJanuaryTime, TEST_DATE } from '../../helpers/camp';

const yesterday = createTestReadiness({ daysAgo: 1, hrvMs: 61.2345 });

function parseForm(input, original = createTestReadiness()) {
  return createCheckInSchema(original, [yesterday], TEST_DATE).safeParse({
    ...toCheckInInput(original, 'rmssd'),
    ...input,
  });
}

describe('the check-in form', () => {
  it.each([
    ['7', '30'],
    [' 7,5 ', ''],
    ['7:30', ''],
    ['7h30', ''],
    ['7.5 hours', ''],
  ])('reads "%s" hours and "%s" minutes as 450 min', (sleepHours, sleepMinutes) => {
    expect(parseForm({ sleepHours, sleepMinutes }).data.sleepMin).toBe(450);
  });

  it('clears only the fields that were emptied', () => {
    const { data } = parseForm({ hrvMs: '', restingHr: '50' }, yesterday);

    expect([data.hrvMs, data.sleepMin]).toEqual([null, undefined]);
  });

  it('keeps an unchanged HRV exact', () => {
    expect(parseForm({}, yesterday).data.hrvMs).toBe(61.2345);
  });

  it.each([
    [{}, 'at least one'],
    [{ sleepHours: '24', sleepMinutes: '1' }, '24 hours'],
    [{ restingHr: '530' }, '25 to 120'],
    [{ restingHr: '50', date: getJanuaryTime(13, '00:00') }, 'hasn’t happened'],
    [{ restingHr: '50', date: getJanuaryTime(11, '00:00') }, 'already has'],
  ])('rejects %j', (input, expected) => {
    expect(parseForm(input).error.issues[0].message).toContain(expected);
  });
});
