import { expect } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  launchAsNewUser,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';

const BANNER = /^Train like a pro/;

test('buying Pro from the banner removes the banner and survives an offline relaunch', async ({
  page,
}) => {
  await launchAsNewUser(page);
  await pressButton(page, BANNER);

  await pressButton(page, /^Get Pro/);
  await expect(page.getByRole('status')).toHaveText(/You’re on Pro/);
  await expect(getButton(page, BANNER)).toBeHidden();
  await setFakeState(page, 'network', { isOffline: true });
  await page.reload();

  await pressButton(page, 'Settings');
  await expect(getButton(page, /^Pro plan/)).toBeVisible();
});

for (const [outcome, button, expected] of [
  ['cancel', /^Get Pro/, /^Purchase cancelled/],
  ['failure', /^Get Pro/, /^The store couldn’t complete/],
  ['expired', /^Get Pro/, /^That plan has ended/],
  ['success', 'Restore purchases', /no purchase to restore/],
]) {
  test(`the paywall explains the billing outcome "${outcome}" without a plan`, async ({ page }) => {
    await launchAsNewUser(page);
    await setFakeState(page, 'billing', { outcome });
    await pressButton(page, BANNER);

    await pressButton(page, button);

    await expect(getVisibleText(page, expected)).toBeVisible();
  });
}

test('Settings restores an earlier purchase', async ({ page }) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'billing', { purchasedTier: 'undisputed' });
  await pressButton(page, 'Settings');

  await pressButton(page, 'Restore purchases');

  await expect(getButton(page, /^Undisputed plan/)).toBeVisible();
});

test('a minor on the free tier sees no banner', async ({ page }) => {
  await launchAsNewUser(page, { profile: { dob: `${new Date().getFullYear() - 15}-01-01` } });

  await expect(getButton(page, BANNER)).toBeHidden();
});

test('the profile saves a resting heart rate', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Heart rate Max/);

  await page.getByLabel('Resting heart rate').fill('48');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Max 200 bpm · resting 48')).toBeVisible();
});

test('signing out warns about a pending write', async ({ page }) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'network', { isOffline: true });
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Stone' }).click();

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText('1 change hasn’t reached your account');
});

test('deleting the account returns to Sign-in and revokes the token', async ({ page }) => {
  const user = await launchAsNewUser(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  await expect(page.getByRole('status')).toHaveText('Your account has been deleted.');
  await expect(user.api.GET('/me')).rejects.toMatchObject({ status: 401 });
});
