import { editConsumptionTime, getConsumptionTime } from '@/lib/domain/nutrition/entries';
import { convertMeasuredFood, measureFood } from '@/lib/domain/nutrition/food';
import {
  changeQuantityUnit,
  listQuantityUnits,
  stepQuantity,
} from '@/lib/domain/nutrition/quantity';
import { createTestFood } from '../../helpers/nutrition';

const oats = createTestFood();

describe('measureFood', () => {
  it('gives 152 kcal for one 40 g serving of 380 kcal per 100 g', () => {
    expect(measureFood(oats)).toMatchObject({ kcal: 152, quantityG: 40, servingCount: 1 });
  });

  it('measures grams', () => {
    expect(measureFood(oats, { amount: 50, servingLabel: null })).toMatchObject({
      kcal: 190,
      quantityG: 50,
      servingCount: null,
    });
  });

  it('throws for grams of a food without a weight', () => {
    const drink = createTestFood({ basisG: null });

    expect(() => measureFood(drink, { amount: 50, servingLabel: null })).toThrow(
      'servingLabel=null',
    );
  });

  it('rescales an entry from the macros that it copied', () => {
    const food = convertMeasuredFood(measureFood(oats, { amount: 2, servingLabel: 'serving' }));

    expect(measureFood(food, { amount: 3, servingLabel: 'serving' })).toMatchObject({
      kcal: 456,
      quantityG: 120,
    });
  });
});

describe('quantities', () => {
  it('offers no grams for a food without a weight', () => {
    expect(listQuantityUnits(createTestFood({ basisG: null }))).toEqual(['serving']);
  });

  it('keeps the weight on a change to grams', () => {
    expect(changeQuantityUnit(oats, { amount: 2, servingLabel: 'serving' }, null).amount).toBe(80);
  });

  it('starts at one on a change to a serving', () => {
    expect(changeQuantityUnit(oats, { amount: 80, servingLabel: null }, 'serving').amount).toBe(1);
  });

  it.each([
    [1, 'egg', 1, 2],
    [1.5, 'egg', -1, 1],
    [1, 'egg', -1, 0.5],
    [0.5, 'egg', -1, 0.5],
    [126, null, 1, 130],
  ])('steps %d of %s by %d to %d', (amount, servingLabel, direction, expected) => {
    expect(stepQuantity({ amount, servingLabel }, direction).amount).toBe(expected);
  });
});

describe('consumption time', () => {
  it('keeps the time of day on a past date across a clock change', () => {
    const nowMs = Date.parse('2027-03-29T00:30:00+01:00');

    expect(getConsumptionTime('2027-03-27', nowMs).consumedAt).toBe('2027-03-27T00:30:00.000Z');
  });

  it('keeps a meal on its date when it is edited in another time zone', () => {
    const tokyoBreakfast = { consumedAt: '2027-04-04T22:00:00.000Z', localDate: '2027-04-05' };

    expect(editConsumptionTime(tokyoBreakfast, new Date('2027-04-04T21:30:00Z')).localDate).toBe(
      '2027-04-05',
    );
  });
});
