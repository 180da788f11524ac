import { expect } from '@playwright/test';
import { fetchScanUsage } from '@/lib/api/scans';
import {
  getButton,
  getVisibleText,
  pressButton,
  runWithFakes,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { fillFields, launchNutrition } from '../helpers/browser/nutrition';
import { createTestRecipe, KNOWN_BARCODE, UNKNOWN_BARCODE } from '../helpers/nutrition';

async function scanBarcode(page, barcode) {
  await pressButton(page, 'Barcode');
  await expect(getButton(page, 'Turn torch on')).toBeVisible();
  await runWithFakes(page, (fakes, digits) => fakes.camera.showBarcode(digits), barcode);
}

test('acceptance check 5: a free user’s fourth scan opens the paywall and the count stays 3', async ({
  page,
}) => {
  const { api, timeZone } = await launchNutrition(page, { scanCount: 2 });
  await pressButton(page, 'Scan · 1 left');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Log food');

  await pressButton(page, 'Scan · 0 left');

  await expect(getButton(page, /Restore/)).toBeVisible();
  expect((await fetchScanUsage(api, timeZone)).scanCount).toBe(3);
});

test('acceptance check 7: logging one of 5 portions adds a fifth of the macros and leaves 4', async ({
  page,
}) => {
  await launchNutrition(page);
  await pressButton(page, /^Batch cooking/);
  await getButton(page, 'New batch').last().click();
  await page.getByRole('radio', { name: 'Totals' }).click();
  await fillFields(page, {
    Name: 'Chilli',
    Calories: '2,500',
    Protein: '200',
    Carbs: '300',
    Fat: '50',
  });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await pressButton(page, 'Log portion of Chilli');

  await expect(getVisibleText(page, '4 of 5 left · 500 kcal')).toBeVisible();
  await expect(getButton(page, /Protein 40 \/.*Carbs 60 \/.*Fat 10 \//)).toBeVisible();
});

test('a finished batch is disabled, and Cook again starts a new one', async ({ page }) => {
  await launchNutrition(page, { recipes: [createTestRecipe({ portionCount: 1 })] });
  await pressButton(page, /^Log portion/);
  await expect(getButton(page, /^Log portion/)).toBeDisabled();

  await pressButton(page, /^Batch cooking/);
  await pressButton(page, /^Cook again/);

  await expect(getVisibleText(page, /^1 of 1 left/)).toBeVisible();
});

test('a searched food is logged in grams, and again in two taps', async ({ page }) => {
  await launchNutrition(page);
  await pressButton(page, 'Search');
  await fillFields(page, { 'Search foods': 'bananna' });
  await pressButton(page, /^Banana \d+ kcal/);
  await page.getByRole('radio', { name: 'grams' }).click();
  await fillFields(page, { Amount: '200' });
  await pressButton(page, 'Log food');
  await pressButton(page, 'Back');

  await pressButton(page, 'Search');
  await pressButton(page, 'Log Banana');

  await expect(getVisibleText(page, 'Today · 388 kcal')).toBeVisible();
});

test('an entry on a past day is edited, deleted and restored', async ({ page }) => {
  await launchNutrition(page);
  await pressButton(page, 'Previous day');
  await pressButton(page, 'Search');
  await pressButton(page, 'Log Boiled egg');
  await pressButton(page, 'Back');

  await pressButton(page, /^Boiled egg/);
  await pressButton(page, 'Increase Amount');
  await pressButton(page, 'Save');
  await pressButton(page, /^Boiled egg/);
  await pressButton(page, 'Delete entry');
  await expect(getVisibleText(page, 'Nothing logged yet')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(getButton(page, /2 × egg · 100 g/)).toBeVisible();
  await expect(getVisibleText(page, 'Yesterday')).toBeVisible();
});

test('an unknown barcode opens manual entry and is remembered', async ({ page }) => {
  await launchNutrition(page);
  await scanBarcode(page, UNKNOWN_BARCODE);
  await fillFields(page, { Name: 'Gym flapjack', Calories: '310' });
  await pressButton(page, 'Log food');

  await scanBarcode(page, UNKNOWN_BARCODE);

  await expect(page.getByRole('heading', { name: 'Gym flapjack' })).toBeVisible();
});

test('a barcode can be typed when the camera is denied', async ({ page }) => {
  await launchNutrition(page);
  await setFakeState(page, 'camera', { isPermitted: false });
  await pressButton(page, 'Barcode');
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await fillFields(page, { 'Or type the number': KNOWN_BARCODE });
  await pressButton(page, 'Look up');

  await expect(
    page.getByRole('heading', { name: 'Quest Chocolate Brownie Protein Bar' }),
  ).toBeVisible();
});

test('a scan that lost signal is retried, reviewed and logged', async ({ page }) => {
  await launchNutrition(page);
  await pressButton(page, 'Scan · 3 left');
  await expect(getButton(page, 'Take photo')).toBeVisible();
  await setFakeState(page, 'network', { isOffline: true });
  await pressButton(page, 'Take photo');
  await expect(getVisibleText(page, 'No connection')).toBeVisible();

  await setFakeState(page, 'network', { isOffline: false });
  await pressButton(page, 'Retry');
  await fillFields(page, { Calories: '600' });
  await pressButton(page, 'Log food');

  await expect(getButton(page, /^Grilled chicken.*600 kcal/)).toBeVisible();
  await expect(getButton(page, 'Scan · 2 left')).toBeVisible();
});

test('a glass of water counts towards an edited target', async ({ page }) => {
  await launchNutrition(page);
  await pressButton(page, /^Daily targets/);
  await fillFields(page, { Water: '4000' });
  await pressButton(page, 'Save');

  await pressButton(page, 'Add 250 ml of water');

  await expect(getVisibleText(page, '0.25 of 4 L')).toBeVisible();
});
