import { createFoodSource } from '@/lib/adapters/nutrition/foodSource';
import { listBatches } from '@/lib/db/nutrition/batches';
import { listFoodEntries } from '@/lib/db/nutrition/entries';
import { findFoodByBarcode, listRecentFoods } from '@/lib/db/nutrition/foods';
import { readBodyFigures, readDailyTargets } from '@/lib/db/nutrition/targets';
import { convertCustomFood, measureFood } from '@/lib/domain/nutrition/food';
import {
  createTestEntry,
  createTestPortion,
  createTestRecipe,
  KNOWN_BARCODE,
} from '../../helpers/nutrition';
import {
  createTestProfile,
  createTestSession,
  createTestWeighIn,
  TEST_NOW_MS,
} from '../../helpers/records';
import { openTestRuntime } from '../../helpers/testRuntime';

const TODAY = '2027-01-12';
const MACROS = { kcal: 200, proteinG: 20, carbG: 21, fatG: 4 };
const CUSTOM_FOOD = { id: 'bar', name: 'My bar', ...MACROS, servingG: 60, barcode: KNOWN_BARCODE };
const foodSource = createFoodSource();

let records, database;

beforeEach(async () => void ({ records, database } = await openTestRuntime()));

describe('batches', () => {
  const readPortionsLeft = async () => (await database.read(listBatches))[0].portionsLeft;
  const readEntries = () => database.read((db) => listFoodEntries(db, TODAY));

  beforeEach(() => records.saveRecord('batch_recipe', createTestRecipe()));

  it('keeps the macros of a logged portion when the batch is edited', async () => {
    const editedRecipe = createTestRecipe({ totalKcal: 3000 });
    await records.saveRecord('food_entry', createTestPortion());

    await records.saveRecord('batch_recipe', editedRecipe);
    await records.saveRecord('food_entry', createTestPortion(editedRecipe));

    expect((await readEntries()).map(({ kcal }) => kcal).sort()).toEqual([500, 600]);
    expect(await readPortionsLeft()).toBe(3);
  });

  it('returns a portion when its entry is deleted', async () => {
    const portion = createTestPortion();
    await records.saveRecord('food_entry', portion);

    await records.deleteRecord('food_entry', portion.id);

    expect(await readPortionsLeft()).toBe(5);
  });

  it('never has fewer than 0 portions left', async () => {
    await records.saveRecord('food_entry', createTestPortion());
    await records.saveRecord('food_entry', createTestPortion());

    await records.saveRecord('batch_recipe', createTestRecipe({ portionCount: 1 }));

    expect(await readPortionsLeft()).toBe(0);
  });

  it('keeps logged portions when the batch is deleted', async () => {
    await records.saveRecord('food_entry', createTestPortion());

    await records.deleteRecord('batch_recipe', 'batch');

    expect(await readEntries()).toHaveLength(1);
  });
});

describe('targets', () => {
  const readTargets = (localDate) =>
    database.read((db) => readDailyTargets(db, createTestProfile(), localDate));

  it.each([
    ['nutrition_target', { id: TODAY, ...MACROS, waterMl: 3000 }],
    ['weigh_in', createTestWeighIn({ kg: 90 })],
    ['session', createTestSession({ durationSec: 7200 })],
  ])('leaves yesterday as it was after a new %s', async (type, record) => {
    const expected = await readTargets('2027-01-11');

    await records.saveRecord(type, record);

    expect(await readTargets('2027-01-11')).toEqual(expected);
    expect(await readTargets('2027-01-13')).not.toEqual(expected);
  });

  it('averages training over the 14 days that end on the date', async () => {
    for (const localDate of ['2026-12-29', '2026-12-30', TODAY])
      await records.saveRecord('session', {
        ...createTestSession(),
        localDate,
        durationSec: 7 * 3600,
      });

    expect((await database.read((db) => readBodyFigures(db, TODAY))).dailyTrainingHours).toBe(1);
  });
});

describe('foods', () => {
  const readRecentFoods = () => database.read((db) => listRecentFoods(db, foodSource, TEST_NOW_MS));

  it('prefers a custom food to the product with the same barcode', async () => {
    await records.saveRecord('custom_food', CUSTOM_FOOD);

    expect(
      (await database.read((db) => findFoodByBarcode(db, foodSource, KNOWN_BARCODE))).name,
    ).toBe('My bar');
  });

  it('suggests the last quantity with the current figures of an edited food', async () => {
    const quantity = { amount: 2, servingLabel: 'serving' };
    await records.saveRecord(
      'food_entry',
      createTestEntry(measureFood(convertCustomFood(CUSTOM_FOOD), quantity)),
    );

    await records.saveRecord('custom_food', { ...CUSTOM_FOOD, kcal: 210 });

    expect(await readRecentFoods()).toMatchObject([{ food: { basis: { kcal: 210 } }, quantity }]);
  });

  it('omits batch portions from the recent foods', async () => {
    await records.saveRecord('food_entry', createTestPortion());

    expect(await readRecentFoods()).toEqual([]);
  });
});
