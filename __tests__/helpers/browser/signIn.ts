import { expect } from '@playwright/test';
import { fetchAppLink, fetchEmails } from '@/dev/account/devServer';
import { API_URL, pressButton, runWithFakes } from './app';

export async function requestLink(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await pressButton(page, 'Send me a sign-in link');
  await expect(page.getByLabel('Code')).toBeVisible();
}

export async function openLatestLink(page, email) {
  const [message] = await fetchEmails(API_URL, email);
  await runWithFakes(
    page,
    (fakes, url) => fakes.appHost.openLink(url),
    await fetchAppLink(message),
  );
}

export async function signOut(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByLabel('E-mail', { exact: true })).toBeVisible();
}
