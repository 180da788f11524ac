import {
  advanceClock,
  launchAsNewUser,
  launchAsTestLogin,
  getButton,
  openTab,
  pressButton,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';

test('first session', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'History');
  await captureScreen(page, 'history/empty');
  await openTab(page, 'Timer');
  await captureScreen(page, 'timer/setup');
  await pressButton(page, 'Start');
  await advanceClock(page, 320);
  await captureScreen(page, 'timer/running');
  await getButton(page, 'Hold to stop').click({ delay: 1200 });
  await captureScreen(page, 'timer/stop');
  await pressButton(page, 'Save 2 rounds');
  await captureScreen(page, 'timer/result');
});

test('timeline', async ({ page }) => {
  await launchAsTestLogin(page, 'sam');
  await openTab(page, 'History');
  await captureScreen(page, 'history/list');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Meals' }).click();
  await page.getByRole('checkbox', { name: 'Weigh-ins' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await captureScreen(page, 'history/filters');
  await pressButton(page, 'Done');
  await pressButton(page, 'Search');
  await captureScreen(page, 'history/all-records');
  await page.getByRole('textbox', { name: 'Search' }).fill('cartwheel');
  await captureScreen(page, 'history/no-matches');
});

test('log form', async ({ page }) => {
  await launchAsTestLogin(page, 'mia');
  await pressButton(page, 'Log');
  await captureScreen(page, 'history/log-sheet');
  await pressButton(page, 'Sparring');
  await captureScreen(page, 'history/form');
  await page.getByLabel('Duration').fill('2000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'history/form-error');
  await pressButton(page, 'Close');
  await captureScreen(page, 'history/discard');
});
