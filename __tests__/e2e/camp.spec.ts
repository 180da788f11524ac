import { expect } from '@playwright/test';

import { addLocalDays } from '@/lib/domain/common/dates';

import {
  getButton,
  getVisibleText,
  openTab,
  pickDate,
  pressButton,
  test,
} from '../helpers/browser/app';
import { getMetric, getTextbox, launchWithRecords } from '../helpers/browser/camp';

test('acceptance check 6: 70 kg, a 66 kg target and a fight in 10 days is unsafe', async ({
  page,
}) => {
  const { today } = await launchWithRecords(page, { kg: 70 });
  await openTab(page, 'Camp');
  await pressButton(page, 'Start a camp');

  await pickDate(page, 'Fight', addLocalDays(today, 10));
  await getTextbox(page, 'Weight limit').fill('66');
  await pressButton(page, 'Save');

  await expect(getMetric(page, '10 days to go')).toBeVisible();
  await expect(getVisibleText(page, 'Unsafe cut')).toBeVisible();
  await expect(getMetric(page, 'Per week 4 %')).toBeVisible();
});

test('a weigh-in takes 2 taps and the number', async ({ page }) => {
  await launchWithRecords(page, { kg: 70 });

  await pressButton(page, 'Weigh in');
  await expect(getTextbox(page, 'Weight')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('69,4');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Weight 69.4 kg/)).toBeVisible();
});

test('one tap applies the cut plan to Nutrition', async ({ page }) => {
  await launchWithRecords(page, { tier: 'pro', kg: 68, camps: [{ daysToFight: 54 }] });
  await openTab(page, 'Camp');
  await pressButton(page, /cut plan/);
  const kcalText = await getMetric(page, /kcal$/).getAttribute('aria-label');

  await pressButton(page, 'Apply to Nutrition');

  await pressButton(page, /Open Nutrition/);
  await expect(getButton(page, 'Barcode')).toBeVisible();
  await expect(getVisibleText(page, kcalText.replace(' kcal', ''))).toBeVisible();
});

test('an edited phase shows on the countdown', async ({ page }) => {
  await launchWithRecords(page, { tier: 'pro', camps: [{ daysToFight: 50 }] });
  await openTab(page, 'Camp');
  await pressButton(page, /^Camp phases/);

  await getTextbox(page, 'Name of phase 2').fill('Sparring');
  await pressButton(page, 'Remove Base');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Camp phases Sparring until/)).toBeVisible();
});

test('a result builds the record', async ({ page }) => {
  await launchWithRecords(page, { camps: [{ daysToFight: -1 }] });
  await pressButton(page, /^How did the fight go/);

  await getTextbox(page, 'Official weight').fill('65.8');
  await page.getByRole('radio', { name: 'Win' }).click();
  await pressButton(page, 'Save');

  await openTab(page, 'Camp');
  await expect(getMetric(page, 'Won 1')).toBeVisible();
});

test('Undo restores a deleted camp', async ({ page }) => {
  await launchWithRecords(page, { camps: [{ daysToFight: 40 }] });
  await openTab(page, 'Camp');
  await pressButton(page, 'Edit camp');
  await pressButton(page, 'Delete camp');
  await expect(getVisibleText(page, 'No fight booked')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getMetric(page, '40 days to go')).toBeVisible();
});
