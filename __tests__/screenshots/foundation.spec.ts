import { expect } from '@playwright/test';
import { fetchAppLink, fetchEmails } from '@/dev/account/devServer';
import {
  advanceClock,
  API_URL,
  getButton,
  getVisibleText,
  launchApp,
  launchAsNewUser,
  launchAsTestLogin,
  openTab,
  pressButton,
  runWithFakes,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';
import { createTestEmail } from '../helpers/testUser';

test('sign-in', async ({ page }) => {
  const email = createTestEmail();
  await launchApp(page);
  await captureScreen(page, 'auth/sign-in');
  await page.getByLabel('E-mail').fill(email);
  await pressButton(page, 'Send me a sign-in link');
  await expect(page.getByLabel('Code')).toBeVisible();
  await captureScreen(page, 'auth/link-sent');
  const [message] = await fetchEmails(API_URL, email);
  await runWithFakes(
    page,
    (fakes, url) => fakes.appHost.openLink(url),
    await fetchAppLink(message),
  );
  await expect(getButton(page, 'Start training')).toBeVisible();
  await captureScreen(page, 'auth/first-run');
});

test('timer', async ({ page }) => {
  await launchAsNewUser(page);
  await captureScreen(page, 'today/empty');
  await openTab(page, 'Timer');
  await pressButton(page, 'Say your rounds');
  await expect(getVisibleText(page, '6 × 3:00')).toBeVisible();
  await captureScreen(page, 'timer/setup');
  await pressButton(page, 'Start');
  await advanceClock(page, 560);
  await captureScreen(page, 'timer/running');
  await advanceClock(page, 1400);
  await captureScreen(page, 'timer/result');
});

test('history', async ({ page }) => {
  await launchAsTestLogin(page, 'kai');
  await openTab(page, 'History');
  await captureScreen(page, 'history/list');
  await pressButton(page, 'Log');
  await captureScreen(page, 'history/log-sheet');
  await pressButton(page, 'Sparring');
  await captureScreen(page, 'history/form');
});

test('settings', async ({ page }) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'network', { isOffline: true });
  await pressButton(page, 'Settings');
  await captureScreen(page, 'account/settings');
  await pressButton(page, /Free plan/);
  await captureScreen(page, 'account/paywall');
});
