import { parseISO } from 'date-fns/parseISO';

import { createCampSchema, getDefaultInput } from '@/components/camp/form/campSchema';

import { createTestCamp, TEST_DATE } from '../../helpers/camp';

const original = createTestCamp({ targetKg: 60, weightClassId: 'men_60' });

function parseForm(input, contextFields = {}) {
  const context = { original, otherCamps: [], latestKg: 63, weightUnit: 'kg', ...contextFields };
  return createCampSchema(context).safeParse({ ...getDefaultInput(context, TEST_DATE), ...input });
}

describe('the camp form', () => {
  it.each(['kg', 'lb', 'st'])('keeps an unchanged limit exact in %s', (weightUnit) => {
    expect(parseForm({}, { weightUnit }).data.fields).toMatchObject({
      targetKg: 60,
      weightClassId: 'men_60',
    });
  });

  it('drops the weight class when a different limit is typed', () => {
    const { fields } = parseForm({ target: { text: '61,5', preset: original } }).data;

    expect(fields).toMatchObject({ targetKg: 61.5, weightClassId: null });
  });

  it('stores a blank opponent as null', () => {
    expect(parseForm({ opponent: ' ' }).data.fields.opponent).toBeNull();
  });

  it.each([
    ['weighInDate', '2027-03-01', 'can’t be after the fight'],
    ['startDate', '2027-03-01', 'start by the weigh-in'],
    ['startDate', '2025-03-01', 'up to 365 days'],
  ])('rejects %s %s', (name, date, expected) => {
    expect(parseForm({ [name]: parseISO(date) }).error.issues).toMatchObject([
      { path: [name], message: expect.stringContaining(expected) },
    ]);
  });

  it.each([
    [-15, false],
    [-16, true],
  ])('with another fight in %d days is valid: %s', (daysToFight, expected) => {
    expect(parseForm({}, { otherCamps: [createTestCamp({ daysToFight })] }).success).toBe(expected);
  });
});
