import { createBatchSchema, toBatchInput } from '@/components/nutrition/batches/batchSchema';
import { createQuantitySchema, createTimeSchema } from '@/components/nutrition/forms/entrySchemas';
import { createMacrosSchema, toMacroInput } from '@/components/nutrition/forms/macroSchemas';
import {
  createManualFoodSchema,
  toManualFoodInput,
} from '@/components/nutrition/forms/manualFoodSchema';
import { createTargetsSchema, toTargetsInput } from '@/components/nutrition/forms/targetsSchema';
import { toIngredient } from '@/lib/domain/nutrition/batches';
import { createTestEntry, createTestFood, UNKNOWN_BARCODE } from '../../helpers/nutrition';
import { TEST_NOW_MS } from '../../helpers/records';

const clock = { now: () => TEST_NOW_MS };
const BLANK_MACROS = toMacroInput(null);
const getMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('macro fields', () => {
  it('calculates blank calories from the macros', () => {
    const macros = createMacrosSchema(null).parse({ ...BLANK_MACROS, proteinG: '30', fatG: '10' });

    expect(macros).toEqual({ kcal: 210, proteinG: 30, carbG: 0, fatG: 10 });
  });

  it('requires one value', () => {
    expect(getMessage(createMacrosSchema(null), BLANK_MACROS)).toMatch('at least one macro');
  });

  it('keeps unrounded values that were not edited', () => {
    const original = { kcal: 122.22, proteinG: 0.9324, carbG: 28.6146, fatG: 0.3528 };

    expect(createMacrosSchema(original).parse(toMacroInput(original))).toEqual(original);
  });
});

describe('entry fields', () => {
  it.each([
    ['0', 'serving', 'from 0.01 to 100'],
    ['150', 'serving', 'from 0.01 to 100'],
    ['', null, 'from 0.1 to 10000'],
  ])('names the range for "%s" of %s', (amount, servingLabel, expected) => {
    expect(getMessage(createQuantitySchema(createTestFood()), { amount, servingLabel })).toMatch(
      expected,
    );
  });

  it('refuses a quantity whose macros the server would reject', () => {
    const schema = createQuantitySchema(createTestFood({ basisG: 1 }));

    expect(getMessage(schema, { amount: '1000', servingLabel: null })).toMatch(
      'more than Roundbook can log',
    );
  });

  it('refuses a future time', () => {
    expect(
      getMessage(createTimeSchema(createTestEntry(), clock), new Date(TEST_NOW_MS + 60_000)),
    ).toMatch('already passed');
  });

  it('saves an unknown barcode as a custom food that the entry refers to', () => {
    const subject = { entry: createTestEntry(), barcode: UNKNOWN_BARCODE };

    const [food, entry] = createManualFoodSchema(subject, 'food', clock).parse(
      toManualFoodInput(subject),
    ).changes;

    expect(food).toMatchObject({
      type: 'custom_food',
      id: entry.record.foodId,
      record: { barcode: UNKNOWN_BARCODE },
    });
  });
});

describe('the batch form', () => {
  const input = { ...toBatchInput(null, TEST_NOW_MS), name: 'Overnight oats' };

  it('sums the ingredients and ignores text left in the totals', () => {
    const ingredient = toIngredient(createTestEntry());

    const recipe = createBatchSchema(null).parse({
      ...input,
      ingredients: [ingredient, ingredient],
      macros: { ...BLANK_MACROS, kcal: 'x' },
    });

    expect(recipe.totalKcal).toBe(304);
  });

  it('requires an ingredient', () => {
    expect(getMessage(createBatchSchema(null), input)).toMatch('Add an ingredient');
  });
});

describe('the targets form', () => {
  const targets = { kcal: 1650, proteinG: 130, carbG: 200, fatG: 45, waterMl: 3000 };
  const schema = createTargetsSchema(targets, { kcal: 1700, reason: 'restingEnergy' });

  it('refuses calories under the minimum', () => {
    expect(getMessage(schema, toTargetsInput({ ...targets, kcal: 1699 }))).toMatch(
      '1,700 kcal or more',
    );
  });

  it('accepts a water change while unchanged calories are under the minimum', () => {
    expect(schema.parse(toTargetsInput({ ...targets, waterMl: 3500 })).waterMl).toBe(3500);
  });
});
