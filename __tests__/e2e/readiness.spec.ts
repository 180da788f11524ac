import { expect } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  launchAsNewUser,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { getTextbox, launchWithRecords } from '../helpers/browser/camp';
import { finishMorningReading, startMorningReading } from '../helpers/browser/readiness';

test('the third morning check-in gives a score', async ({ page }) => {
  const readiness = [1, 2].map((daysAgo) => ({ daysAgo, restingHr: 50, hrvMs: 70 }));
  await launchWithRecords(page, { readiness });
  await pressButton(page, /No check-in yet/);
  await pressButton(page, 'Type it in');

  await getTextbox(page, 'Hours').fill('7');
  await getTextbox(page, 'Resting pulse').fill('53');
  await getTextbox(page, /^HRV/).fill('60');
  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: 'Readiness 77 out of 100' })).toBeVisible();
});

test('connecting the health store in Settings gives a score on Today', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Health Connect/);

  await pressButton(page, /^Connect/);

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getButton(page, /Ready to train/)).toBeVisible();
});

test('a morning reading saves the strap’s resting heart rate and RMSSD', async ({ page }) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'heartRateMonitor', { bpm: 60, rmssdMs: 125 });
  await pressButton(page, /^Readiness/);
  await pressButton(page, 'Strap reading');

  await startMorningReading(page);
  await finishMorningReading(page);

  await pressButton(page, 'Done');
  await expect(getVisibleText(page, '60 bpm · 125 ms')).toBeVisible();
});

test('returning to the app imports new health samples', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, /^Readiness/);
  await pressButton(page, 'Watch or ring');
  await pressButton(page, 'Connect');
  await expect(getButton(page, 'Disconnect')).toBeVisible();
  await pressButton(page, 'Back');
  await setFakeState(page, 'appHost', { isPhoneLocked: true });
  await setFakeState(page, 'healthStore', { sleepMin: 300, restingHr: 58, hrvMs: 45 });

  await setFakeState(page, 'appHost', { isPhoneLocked: false });

  await expect(page.getByRole('img', { name: 'Readiness 34 out of 100' })).toBeVisible();
});
