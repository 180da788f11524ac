import { createFakePhoto } from '@/dev/nutrition/photo.fake';
import { scanMeal } from '@/lib/api/scans';
import { measurePortion } from '@/lib/domain/nutrition/batches';
import { buildFoodEntry, getConsumptionTime } from '@/lib/domain/nutrition/entries';
import { measureFood } from '@/lib/domain/nutrition/food';
import { TEST_NOW_MS } from './records';

export const KNOWN_BARCODE = '0888849000418';
export const UNKNOWN_BARCODE = '5000112637922';

export function createTestFood(fields = {}) {
  return {
    id: 'oats',
    name: 'Oats',
    aliases: [],
    barcode: null,
    basis: { kcal: 380, proteinG: 13, carbG: 68, fatG: 7 },
    basisG: 100,
    servings: [{ label: 'serving', factor: 0.4 }],
    ...fields,
  };
}

export function createTestEntry(
  measured = measureFood(createTestFood()),
  { localDate = '2027-01-12', ...origin } = {},
) {
  return buildFoodEntry(measured, {
    id: crypto.randomUUID(),
    ...getConsumptionTime(localDate, TEST_NOW_MS),
    ...origin,
  });
}

export function createTestRecipe(fields = {}) {
  return {
    id: 'batch',
    name: 'Chicken and rice',
    cookedAt: '2027-01-04T18:00:00.000Z',
    totalKcal: 2500,
    proteinG: 200,
    carbG: 300,
    fatG: 50,
    portionCount: 5,
    ingredients: [],
    ...fields,
  };
}

export function createTestPortion(recipe = createTestRecipe()) {
  return createTestEntry(measurePortion(recipe), { source: 'batch', portionOfId: recipe.id });
}

export async function consumeScans(api, scanCount, timeZone) {
  for (let index = 0; index < scanCount; index++)
    await scanMeal(api, {
      photo: createFakePhoto('meal').file,
      timeZone,
      requestId: crypto.randomUUID(),
    });
}
