import { expect } from '@playwright/test';
import { addLocalDays, getWeekStart, toLocalDate } from '@/lib/domain/common/dates';
import {
  API_URL,
  getButton,
  launchApp,
  launchAsNewUser,
  openTab,
  pressButton,
  test,
} from '../helpers/browser/app';
import { createTestSession } from '../helpers/records';
import { createTestUser } from '../helpers/testUser';

test("the weekly load card opens Trends, where a tap shows one week's load", async ({ page }) => {
  const lastWeekStart = addLocalDays(getWeekStart(toLocalDate(Date.now())), -7);
  const user = await createTestUser(API_URL, { tier: 'pro' });
  await user.pushRecords('session', [
    createTestSession({ localDate: addLocalDays(lastWeekStart, -7), durationSec: 3600, rpe: 5 }),
    createTestSession({ localDate: lastWeekStart, durationSec: 3600, rpe: 6 }),
  ]);
  await launchApp(page, user);
  await openTab(page, 'History');

  await pressButton(page, /^Weekly load 20% up last week/);
  await page.getByTestId(`load-${lastWeekStart}`).click();

  await expect(page.getByRole('group', { name: /^Week of .* 360$/ })).toBeVisible();
});

test('a free user sees what Trends is and how to unlock it', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'History');

  await pressButton(page, 'Trends');

  await expect(getButton(page, /^Unlock/)).toBeVisible();
});

test('a session logged on a past calendar day marks that day', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'History');
  await pressButton(page, 'Calendar');
  await pressButton(page, 'Previous month');
  await page.getByRole('radio', { name: /day 10 / }).click();

  await pressButton(page, /Log a session on this day/);
  await pressButton(page, 'Save');

  await expect(page.getByRole('radio', { name: /day 10 \w+ · Other$/ })).toBeChecked();
  await expect(getButton(page, /^Other/)).toBeVisible();
});
