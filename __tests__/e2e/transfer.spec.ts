import { expect } from '@playwright/test';
import {
  API_URL,
  getButton,
  getVisibleText,
  launchApp,
  launchAsNewUser,
  launchAsTestLogin,
  openTab,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { chooseFile, openTransferScreen, readSharedText } from '../helpers/browser/transfer';
import { createTestUser } from '../helpers/testUser';
import { createSampleRecords } from '../helpers/transfer';

/** Returns the data of the user's live records on the server, except the profile, by type and id. */
async function pullLog({ api }) {
  const log = {};
  let page = { cursor: '', hasMore: true };
  while (page.hasMore) {
    page = (await api.GET('/sync/pull', { params: { query: { since: page.cursor } } })).data;
    for (const { type, id, data } of page.records)
      if (type !== 'profile' && data) log[`${type}/${id}`] = data;
  }
  return log;
}

test('an offline export restores into an empty account and reaches the server unchanged', async ({
  page,
  browser,
}) => {
  test.slow();
  const expected = await pullLog(await launchAsTestLogin(page, 'kai'));
  await setFakeState(page, 'network', { isOffline: true });
  await openTransferScreen(page, 'Export');
  await pressButton(page, /^Full backup/);
  const backupText = await readSharedText(page);
  const otherPage = await browser.newPage();
  const otherUser = await launchAsNewUser(otherPage);
  await openTransferScreen(otherPage, 'Import');

  await chooseFile(otherPage, 'backup.json', backupText);
  await pressButton(otherPage, /^Restore [\d,]+ entries/);

  await expect.poll(() => pullLog(otherUser), { timeout: 60_000 }).toEqual(expected);
  await otherPage.close();
});

test('a weight import asks for the date order and the unit before it saves', async ({ page }) => {
  const user = await launchAsNewUser(page);
  await openTransferScreen(page, 'Import');

  await chooseFile(page, 'weights.csv', 'Date,Weight\n01/02/2025,150');
  await page.getByRole('radio', { name: 'Month first' }).click();
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await pressButton(page, 'Import 1 weigh-in');

  await expect
    .poll(async () => Object.values(await pullLog(user)))
    .toMatchObject([{ localDate: '2025-01-02', kg: expect.closeTo(68.04) }]);
});

test('a file over the limit gets a message that names it', async ({ page }) => {
  await launchAsNewUser(page);
  await openTransferScreen(page, 'Import');

  await chooseFile(page, 'weights.csv', 'Date,kg\n'.repeat(700_000));

  await expect(getVisibleText(page, /over the 5 MB limit/)).toBeVisible();
});

test("a run's route is shared as GPX", async ({ page }) => {
  const user = await createTestUser(API_URL);
  const samples = createSampleRecords();
  samples.session.startAt = new Date(`${samples.session.localDate}T07:00`).toISOString();
  for (const type of ['session', 'route', 'heart_rate_series'])
    await user.pushRecords(type, [samples[type]]);
  await launchApp(page, user);
  await openTab(page, 'History');
  await getButton(page, /^Morning run/).click();

  await pressButton(page, 'Share route as GPX');

  expect(await readSharedText(page)).toContain('<gpxtpx:hr>120</gpxtpx:hr>');
});
