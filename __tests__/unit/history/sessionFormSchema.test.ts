import { createSessionSchema, toSessionInput } from '@/components/log/sessionFormSchema';
import { createTestSession, TEST_NOW_MS } from '../../helpers/records';

function submitForm(original, edits = {}) {
  return createSessionSchema(original, 'mi', { now: () => TEST_NOW_MS }).safeParse({
    ...toSessionInput(original, 'mi'),
    ...edits,
  });
}

describe('session form', () => {
  it.each([
    ['a run', { type: 'roadwork', distanceM: 5012.345, durationSec: 1441 }],
    [
      'uneven rounds',
      {
        source: 'timer',
        rounds: [
          { index: 0, workSec: 180, restSec: 60, peakHr: 180 },
          { index: 1, workSec: 42, restSec: 0 },
        ],
      },
    ],
    [
      'a session from another time zone',
      { startAt: '2027-01-12T03:00:00.000Z', localDate: '2027-01-11' },
    ],
  ])('stores %s identically when saved unchanged', (_description, fields) => {
    const session = createTestSession(fields);

    expect(submitForm(session).data).toEqual(session);
  });

  it.each([
    ['45', 2700],
    [' 7,5 ', 450],
    ['45 min', 2700],
    ['23:30', 1410],
    ['1440', 86_400],
    ['1441', undefined],
    ['0', undefined],
    ['', undefined],
  ])('reads the duration "%s" as %s', (duration, expected) => {
    expect(submitForm(createTestSession(), { duration }).data?.durationSec).toBe(expected);
  });

  it('moves the local date when the session is backdated', () => {
    expect(
      submitForm(createTestSession(), { startAt: new Date('2027-01-05T18:00:00Z') }).data.localDate,
    ).toBe('2027-01-05');
  });

  it('refuses a start in the future', () => {
    expect(
      submitForm(createTestSession(), { startAt: new Date(TEST_NOW_MS + 1) }).error.issues[0]
        .message,
    ).toMatch('future');
  });

  it('names the limit of 10,000 characters', () => {
    expect(
      submitForm(createTestSession(), { notes: 'x'.repeat(10_001) }).error.issues[0].message,
    ).toMatch('10,000');
  });
});

describe('fields that depend on the session type', () => {
  it.each([
    ['distance', { distance: 'far' }],
    ['sparringPartner', { sparringPartner: 'x'.repeat(201) }],
  ])('ignores an invalid %s while it is hidden', (_name, edits) => {
    expect(submitForm(createTestSession(), { type: 'pads', ...edits }).success).toBe(true);
  });

  it('rejects an invalid distance while it is shown', () => {
    const { error } = submitForm(createTestSession(), { type: 'roadwork', distance: 'far' });

    expect(error.issues).toMatchObject([{ path: ['distance'] }]);
  });
});
