import { expect } from '@playwright/test';
import { fetchEmails } from '@/dev/account/devServer';
import {
  advanceClock,
  API_URL,
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  test,
} from '../helpers/browser/app';
import { openLatestLink, requestLink, signOut } from '../helpers/browser/signIn';
import { createTestEmail, createTestUser } from '../helpers/testUser';

test.beforeEach(({ page }) => launchApp(page));

test('a new user signs up, times three rounds and finds them on a second device', async ({
  page,
  browser,
}) => {
  const email = createTestEmail();
  await requestLink(page, email);
  await openLatestLink(page, email);
  await page.getByLabel('Name').fill('Robin Shaw');
  await pickDate(page, 'Date of birth', '2000-01-01');
  await page.getByLabel('Body weight').fill('66,4');
  await pressButton(page, 'Start training');

  await openTab(page, 'Timer');
  await pressButton(page, 'Say your rounds');
  await expect(getVisibleText(page, '6 × 3:00')).toBeVisible();
  await pressButton(page, /Amateur/);
  await pressButton(page, 'Start');
  await advanceClock(page, 670);
  await pressButton(page, /^RPE 7/);
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await expect(getButton(page, /^Bag 3 × 3:00 · RPE 7/)).toBeVisible();

  const secondDevice = await (await browser.newContext()).newPage();
  await launchApp(secondDevice);
  await requestLink(secondDevice, email);
  await openLatestLink(secondDevice, email);
  await openTab(secondDevice, 'History');
  await expect(getButton(secondDevice, /^Bag 3 × 3:00 · RPE 7/)).toBeVisible();
});

test('the e-mailed code signs in after a wrong one', async ({ page }) => {
  const { email } = await createTestUser(API_URL);
  await requestLink(page, email);
  await page.getByLabel('Code').fill('00000000');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText(/That code isn’t right/);
  const [message] = await fetchEmails(API_URL, email);

  await page
    .getByLabel('Code')
    .fill(/code: (\w{8})/.exec(message.parts['text/plain'])[1].toLowerCase());
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('heading', { name: /, Alex$/ })).toBeVisible();
});

test('a used link says so', async ({ page }) => {
  const { email } = await createTestUser(API_URL);
  await requestLink(page, email);
  await openLatestLink(page, email);
  await signOut(page);

  await openLatestLink(page, email);

  await expect(page.getByRole('alert')).toHaveText(/already been used/);
});

test('first run defaults the max heart rate to 220 minus the age', async ({ page }) => {
  const email = createTestEmail();
  await requestLink(page, email);
  await openLatestLink(page, email);

  await pickDate(page, 'Date of birth', `${new Date().getFullYear() - 30}-01-01`);

  await expect(page.getByLabel('Max heart rate')).toHaveValue('190');
});

test('first run refuses an age under 13', async ({ page }) => {
  const email = createTestEmail();
  await requestLink(page, email);
  await openLatestLink(page, email);

  await pickDate(page, 'Date of birth', `${new Date().getFullYear() - 12}-01-01`);
  await pressButton(page, 'Start training');

  await expect(getVisibleText(page, /13 or older/)).toBeVisible();
});

test('platform sign-in opens the chosen account', async ({ page }) => {
  await pressButton(page, 'Continue with a test login');

  await pressButton(page, /Noor Haddad/);

  await expect(page.getByRole('heading', { name: /, Noor$/ })).toBeVisible();
});
