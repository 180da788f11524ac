import { expect } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  launchAsTestLogin,
  openTab,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';
import { fillFields, launchNutrition } from '../helpers/browser/nutrition';
import { consumeScans, UNKNOWN_BARCODE } from '../helpers/nutrition';

async function pressAndCapture(page, buttonName, screenName) {
  await getButton(page, buttonName).last().click();
  await captureScreen(page, `nutrition/${screenName}`);
}

test('nutrition day', async ({ page }) => {
  await launchAsTestLogin(page, 'kai');
  await openTab(page, 'Nutrition');
  await captureScreen(page, 'nutrition/day');
  await pressAndCapture(page, 'Choose a day', 'calendar');
  await pressButton(page, 'Close');
  await pressAndCapture(page, 'Previous day', 'past-day');
  await pressAndCapture(page, /07:15/, 'edit-entry');
  await pressButton(page, 'Close');
  await pressAndCapture(page, 'Search', 'recent');
});

test('nutrition water and batches', async ({ page }) => {
  await launchAsTestLogin(page, 'kai');
  await openTab(page, 'Nutrition');
  await pressAndCapture(page, /^Batch cooking/, 'batches');
  await pressAndCapture(page, /^Chicken and rice/, 'batch-totals');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Previous day');
  await pressAndCapture(page, /^Water/, 'water');
  await pressAndCapture(page, /^07:/, 'edit-water');
});

test('nutrition search', async ({ page }) => {
  await launchNutrition(page);
  await captureScreen(page, 'nutrition/empty');
  await pressAndCapture(page, 'Search', 'staples');
  await fillFields(page, { 'Search foods': 'protein shake' });
  await captureScreen(page, 'nutrition/results');
  await pressAndCapture(page, /^Whey protein powder/, 'amount');
  await pressButton(page, 'Close');
  await fillFields(page, { 'Search foods': 'Jollof' });
  await captureScreen(page, 'nutrition/no-match');
  await pressAndCapture(page, 'Enter macros', 'manual');
});

test('nutrition own foods and targets', async ({ page }) => {
  await launchNutrition(page);
  await pressAndCapture(page, /^Daily targets/, 'targets');
  await pressButton(page, 'Close');
  await pressButton(page, 'Search');
  await pressAndCapture(page, 'My foods', 'my-foods-empty');
  await getButton(page, 'New food').last().click();
  await fillFields(page, { Name: 'Gym flapjack', Protein: '12', Carbs: '44', Fat: '9' });
  await captureScreen(page, 'nutrition/my-food-form');
  await pressAndCapture(page, 'Save', 'my-foods');
});

test('nutrition new batch', async ({ page }) => {
  await launchNutrition(page);
  await pressAndCapture(page, /^Batch cooking/, 'batches-empty');
  await getButton(page, 'New batch').last().click();
  await pressAndCapture(page, 'Save', 'batch-errors');
  await fillFields(page, { Name: 'Camp chicken' });
  await pressButton(page, 'Add ingredient');
  await fillFields(page, { 'Search foods': 'raw chicken' });
  await captureScreen(page, 'nutrition/ingredient-search');
  await pressButton(page, /^Chicken breast, raw/);
  await page.getByRole('radio', { name: 'grams' }).click();
  await fillFields(page, { Amount: '900' });
  await captureScreen(page, 'nutrition/ingredient-amount');
  await pressAndCapture(page, 'Done', 'batch-ingredients');
});

test('nutrition barcode', async ({ page }) => {
  await launchNutrition(page);
  await pressAndCapture(page, 'Barcode', 'barcode');
  await pressButton(page, 'Back');
  await setFakeState(page, 'camera', { isBroken: true });
  await pressAndCapture(page, 'Barcode', 'camera-failed');
  await pressButton(page, 'Back');
  await setFakeState(page, 'camera', { isPermitted: false });
  await pressButton(page, 'Barcode');
  await fillFields(page, { 'Or type the number': '042563008124' });
  await pressAndCapture(page, 'Look up', 'camera-denied');
  await fillFields(page, { 'Or type the number': UNKNOWN_BARCODE });
  await pressAndCapture(page, 'Look up', 'barcode-unknown');
});

test('nutrition scan', async ({ page }) => {
  await launchNutrition(page);
  await pressAndCapture(page, 'Scan · 3 left', 'scan');
  await setFakeState(page, 'camera', { photoContent: 'no-meal' });
  await pressAndCapture(page, 'Take photo', 'scan-not-recognised');
  await setFakeState(page, 'camera', { photoContent: 'meal' });
  await pressButton(page, 'Take another photo');
  await setFakeState(page, 'network', { isOffline: true });
  await pressAndCapture(page, 'Take photo', 'scan-signal-lost');
  await setFakeState(page, 'network', { isOffline: false });
  const heldRoutes = [];
  await page.route('**/scans', (route) => void heldRoutes.push(route));
  await pressAndCapture(page, 'Retry', 'scanning');
  await heldRoutes[0].continue();
  await expect(getVisibleText(page, 'Check your scan')).toBeVisible();
  await captureScreen(page, 'nutrition/scan-review');
});

test('nutrition scan blocked', async ({ page }) => {
  const { api, timeZone } = await launchNutrition(page, { tier: 'undisputed', scanCount: 14 });
  await pressButton(page, 'Scan · 1 left');
  await expect(getButton(page, 'Take photo')).toBeVisible();
  await consumeScans(api, 1, timeZone);
  await pressAndCapture(page, 'Take photo', 'scan-limit');
  await pressButton(page, 'Back');
  await setFakeState(page, 'network', { isOffline: true });
  await pressAndCapture(page, /^Scan/, 'scan-offline');
  await page.route('**/scans/usage*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isAvailable: false } });
  });
  await setFakeState(page, 'network', { isOffline: false });
  await captureScreen(page, 'nutrition/scan-unavailable');
});
