import { getButton, launchAsTestLogin, openTab, pressButton, test } from '../helpers/browser/app';
import { launchWithRecords } from '../helpers/browser/camp';
import { captureScreen } from '../helpers/browser/captureScreen';

/** Opens a screen, captures it and leaves it with `exitName`, if that is given. */
async function visitScreen(page, buttonName, screenName, exitName) {
  await getButton(page, buttonName).last().click();
  await captureScreen(page, `camp/${screenName}`);
  if (exitName) await getButton(page, exitName).last().click();
}

async function captureTabs(page, suffix) {
  await captureScreen(page, `camp/today-${suffix}`);
  await openTab(page, 'Camp');
  await captureScreen(page, `camp/camp-${suffix}`);
}

test('camp in progress', async ({ page }) => {
  await launchAsTestLogin(page, 'sam');
  await captureTabs(page, 'active');
  await visitScreen(page, /cut plan/, 'cut-plan', 'Back');
  await visitScreen(page, /^Camp phases/, 'phases', 'Close');
  await visitScreen(page, 'Compare camps', 'comparison');
});

test('camp record and weight', async ({ page }) => {
  await launchAsTestLogin(page, 'sam');
  await openTab(page, 'Camp');
  await visitScreen(page, 'Edit camp', 'edit', 'Close');
  await visitScreen(page, /Win$/, 'finished', 'Back');
  await captureScreen(page, 'camp/record');
  await visitScreen(page, /^Weight/, 'weight');
  await visitScreen(page, 'Log weigh-in', 'weigh-in');
});

test('camp first use', async ({ page }) => {
  await launchAsTestLogin(page, 'noor');
  await captureTabs(page, 'empty');
  await visitScreen(page, /^Weight/, 'weight-empty', 'Back');
  await pressButton(page, 'Start a camp');
  await visitScreen(page, 'Save', 'form-errors');
  await visitScreen(page, /^Weight class/, 'weight-classes');
});

test('camp unsafe cut in stone', async ({ page }) => {
  await launchWithRecords(page, {
    tier: 'pro',
    profile: { weightUnit: 'st' },
    camps: [{ daysToFight: 10 }],
  });
  await captureTabs(page, 'unsafe');
  await visitScreen(page, /cut plan/, 'cut-plan-infeasible', 'Back');
  await visitScreen(page, 'Compare camps', 'comparison-empty');
});

test('camp fight day on the free tier', async ({ page }) => {
  await launchWithRecords(page, { camps: [{ daysToFight: 0, officialKg: 65.8 }] });
  await captureTabs(page, 'fight-day');
  await visitScreen(page, /^How did the fight go/, 'result', 'Close');
  await visitScreen(page, 'Compare camps', 'comparison-locked');
});

test('camp planned without a height', async ({ page }) => {
  await launchWithRecords(page, {
    tier: 'pro',
    profile: { heightCm: null },
    camps: [{ daysToFight: 120, opponent: null }],
  });
  await captureTabs(page, 'planned');
  await visitScreen(page, /cut plan/, 'cut-plan-incomplete');
});

test('camp after expiry', async ({ page }) => {
  await launchAsTestLogin(page, 'ade');
  await openTab(page, 'Camp');
  await visitScreen(page, /cut plan/, 'cut-plan-read-only', 'Back');
  await visitScreen(page, /^Camp phases/, 'phases-read-only');
});
