import { expect } from '@playwright/test';
import {
  API_URL,
  getButton,
  getVisibleText,
  launchApp,
  openTab,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { createTestSession } from '../helpers/records';
import { createTestUser } from '../helpers/testUser';

const SPARRING_ROW = /^Sparring RPE 8/;
let user;

test.beforeEach(async ({ page }) => {
  user = await createTestUser(API_URL);
  await user.pushRecords('session', [
    createTestSession({
      type: 'sparring',
      rpe: 8,
      startAt: '2026-04-05T06:00:00.000Z',
      localDate: '2026-04-05',
    }),
  ]);
  await launchApp(page, user);
  await openTab(page, 'History');
});

async function openLogForm(page, type) {
  await pressButton(page, 'Log');
  await pressButton(page, type);
}

test('acceptance check 11: a session logged in airplane mode shows at once and syncs on reconnect', async ({
  page,
}) => {
  await setFakeState(page, 'network', { isOffline: true });
  await page.reload();
  await openLogForm(page, 'Pads');
  await pressButton(page, 'Save');
  await openTab(page, 'History');
  await expect(getButton(page, /^Pads/)).toBeVisible();

  await setFakeState(page, 'network', { isOffline: false });

  await expect
    .poll(async () =>
      (await user.api.GET('/sync/pull')).data.records.map((record) => record.data.type),
    )
    .toContain('pads');
});

test('a recent session is logged again in two taps', async ({ page }) => {
  await pressButton(page, 'Log');

  await pressButton(page.getByRole('dialog'), SPARRING_ROW);

  await expect(getVisibleText(page, '2 sessions')).toBeVisible();
});

test('an edit shows in the list', async ({ page }) => {
  await pressButton(page, SPARRING_ROW);
  await pressButton(page, 'Edit session');

  await page.getByLabel('Duration').fill('75');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, SPARRING_ROW)).toContainText('75');
});

test('Undo restores a deleted session', async ({ page }) => {
  await pressButton(page, SPARRING_ROW);
  await pressButton(page, 'Delete session');
  await expect(getVisibleText(page, 'Your log starts here')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getButton(page, SPARRING_ROW)).toBeVisible();
});

test('a failed save says so and keeps what was typed', async ({ page }) => {
  await openLogForm(page, 'Bag');
  await page.getByLabel('Notes').fill('Worked the jab');
  await setFakeState(page, 'databaseFiles', { isDiskFull: true });

  await pressButton(page, 'Save');

  await expect(page.getByRole('status')).toHaveText(/free space/);
  await expect(page.getByLabel('Notes')).toHaveValue('Worked the jab');
});

test('closing a form with typed text asks first', async ({ page }) => {
  await openLogForm(page, 'Bag');
  await page.getByLabel('Notes').fill('Worked the jab');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await expect(getVisibleText(page, '1 session')).toBeVisible();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a record from 07:00 on 5 April in London stays on 5 April', async ({ page }) => {
    await expect(getVisibleText(page, '5 Apr 2026')).toBeVisible();
  });
});
