import {
  launchAsNewUser,
  launchAsTestLogin,
  openTab,
  pressButton,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';

const TALL_VIEWPORT = { tall: { width: 800, height: 1800 } };

test('trends with history', async ({ page }) => {
  await launchAsTestLogin(page, 'sam');
  await openTab(page, 'History');
  await captureScreen(page, 'trends/history');
  await pressButton(page, /^Weekly load/);
  await captureScreen(page, 'trends/quarter');
  for (const [name, label] of Object.entries({ month: '4 wk', all: 'All' })) {
    await page.getByRole('radio', { name: label }).click();
    await captureScreen(page, `trends/${name}`, TALL_VIEWPORT);
  }
});

test('trends locked, and the calendar', async ({ page }) => {
  await launchAsTestLogin(page, 'kai');
  await openTab(page, 'History');
  await captureScreen(page, 'trends/history-free');
  await pressButton(page, 'Trends');
  await captureScreen(page, 'trends/locked');
  await pressButton(page, 'Back');
  await pressButton(page, 'Calendar');
  await captureScreen(page, 'trends/calendar-empty-day');
  await pressButton(page, 'Previous month');
  await captureScreen(page, 'trends/calendar');
});

test('trends after expiry', async ({ page }) => {
  await launchAsTestLogin(page, 'ade');
  await openTab(page, 'History');
  await pressButton(page, 'Trends');
  await captureScreen(page, 'trends/read-only');
});

test('trends without history', async ({ page }) => {
  await launchAsNewUser(page, { tier: 'pro' });
  await openTab(page, 'History');
  await captureScreen(page, 'trends/history-empty');
  await pressButton(page, /^Weekly load/);
  await captureScreen(page, 'trends/empty');
});
