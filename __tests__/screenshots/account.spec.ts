import { expect } from '@playwright/test';
import {
  API_URL,
  getButton,
  getVisibleText,
  launchApp,
  launchAsNewUser,
  pressButton,
  runWithFakes,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';
import { openLatestLink, requestLink } from '../helpers/browser/signIn';
import { createTestEmail } from '../helpers/testUser';

test('sign-in and first run', async ({ page }) => {
  const email = createTestEmail();
  await launchApp(page);
  await captureScreen(page, 'auth/sign-in');
  await runWithFakes(page, (fakes) =>
    fakes.appHost.openLink('roundbook://sign-in?linkToken=unknown'),
  );
  await captureScreen(page, 'auth/link-refused');
  await requestLink(page, email);
  await captureScreen(page, 'auth/link-sent');
  await page.route(`${API_URL}/sync/**`, (route) => route.abort());
  await openLatestLink(page, email);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'auth/first-sync-failed');
  await page.unrouteAll();
  await setFakeState(page, 'network', { isOffline: false });
  await expect(getButton(page, 'Start training')).toBeVisible();
  await captureScreen(page, 'auth/first-run');
  await pressButton(page, 'Start training');
  await captureScreen(page, 'auth/first-run-errors');
});

test('settings', async ({ page }) => {
  await launchAsNewUser(page, { tier: 'pro' });
  await pressButton(page, 'Settings');
  await captureScreen(page, 'account/settings');
  for (const [row, name, exit] of [
    [/^Alex Grant/, 'profile', 'Close'],
    [/^Sync/, 'sync', 'Back'],
    [/^About/, 'about', 'Back'],
    ['Delete account', 'delete', 'Back'],
    ['Sign out', 'sign-out', 'Cancel'],
  ]) {
    await pressButton(page, row);
    await captureScreen(page, `account/${name}`);
    await pressButton(page, exit);
  }
});

test('sync problems', async ({ page }) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'network', { isOffline: true });
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Stone' }).click();
  await pressButton(page, 'Back');
  await captureScreen(page, 'account/offline-indicator');
  await pressButton(page, /^Offline/);
  await captureScreen(page, 'account/sync-offline');
  await page.route(`${API_URL}/sync/push`, (route) => route.fulfill({ status: 403 }));
  await setFakeState(page, 'network', { isOffline: false });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'account/sync-not-shared');
});

test('paywall', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, /^Train like a pro/);
  await captureScreen(page, 'account/paywall');
  await setFakeState(page, 'billing', { outcome: 'failure' });
  await pressButton(page, /^Get Pro/);
  await expect(getVisibleText(page, /haven’t been charged/)).toBeVisible();
  await captureScreen(page, 'account/paywall-failed');
  await setFakeState(page, 'billing', { responseDelayMs: 600_000 });
  await pressButton(page, /^Get Pro/);
  await captureScreen(page, 'account/paywall-purchasing');
  await pressButton(page, 'Close');
  await setFakeState(page, 'billing', { outcome: 'unavailable' });
  await pressButton(page, /^Train like a pro/);
  await captureScreen(page, 'account/paywall-unavailable');
});
