import { createWeightSchema } from '@/components/ui/fields/fieldSchemas';
import {
  formatWeight,
  formatWeightLimit,
  getWeightQuantity,
  KG_PER_LB,
  parseWeightKg,
} from '@/lib/domain/common/weight';

describe('typed weight', () => {
  it.each(['66,4', ' 66.4 ', '66.4 kg', '66.4KG'])('reads "%s" as 66.4 kg', (text) => {
    expect(createWeightSchema('kg').parse(text)).toBe(66.4);
  });

  it.each(['664', '', '-66', '6e1', '66.4.1', '147 lb'])('names the range for "%s"', (text) => {
    expect(createWeightSchema('kg').safeParse(text).error.issues[0].message).toBe(
      'Enter a weight from 25.0 kg to 250.0 kg.',
    );
  });

  it.each(['10 st 7', '10st 7lb', '10 7', '10.5', '10 stone 7 lbs'])(
    'reads "%s" in stone as 147 lb',
    (text) => {
      expect(parseWeightKg(text, 'st')).toBeCloseTo(147 * KG_PER_LB, 9);
    },
  );

  it('keeps 180 lb identical when opened in kg and saved unchanged', () => {
    const storedKg = parseWeightKg('180', 'lb');

    expect(parseWeightKg(getWeightQuantity(storedKg, 'kg').value, 'kg', storedKg)).toBe(storedKg);
  });
});

describe('displayed weight', () => {
  it.each([
    [147 * KG_PER_LB, '10 st 7 lb'],
    [63.49, '10 st 0 lb'],
  ])('shows %d kg as %s', (kg, expected) => {
    expect(formatWeight(kg, 'st')).toBe(expected);
  });

  it.each([
    [60, '132.2 lb'],
    [147 * KG_PER_LB, '147.0 lb'],
  ])('rounds a limit of %d kg down to %s', (kg, expected) => {
    expect(formatWeightLimit(kg, 'lb')).toBe(expected);
  });
});
