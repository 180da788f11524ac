import { expect } from '@playwright/test';
import {
  advanceClock,
  API_URL,
  getVisibleText,
  launchApp,
  launchAsNewUser,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { dictateDay, openSpeakTile, upgradeToUndisputed } from '../helpers/browser/speech';
import { SPOKEN_DAY, SPOKEN_SESSION } from '../helpers/transcripts';
import { createTestGym, fetchOverview } from '../helpers/testGym';

/** Returns the user's records on the server, by type. */
async function pullRecords(user) {
  const { data } = await user.api.GET('/sync/pull');
  const records = {};
  for (const record of data.records) (records[record.type] ??= []).push(record.data);
  return records;
}

const expectRecords = (user) => expect.poll(() => pullRecords(user), { timeout: 15_000 });

test('a free user speaks one session', async ({ page }) => {
  const user = await launchAsNewUser(page);
  await openSpeakTile(page, SPOKEN_SESSION);
  await expect(getVisibleText(page, /^Bag · 45 min · RPE 7/)).toBeVisible();

  await pressButton(page, 'Save');

  await expectRecords(user).toMatchObject({
    session: [{ type: 'bag', durationSec: 2700, rpe: 7, notes: 'Worked the jab', source: 'voice' }],
  });
});

test('a typed sentence fills the form and keeps the notes already there', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, 'Log');
  await pressButton(page, 'Pads');
  await page.getByLabel('Notes', { exact: true }).fill('New gloves');

  await page.getByLabel('Your session in words').pressSequentially('40 minutes felt sharp');

  await expect(page.getByLabel('Duration')).toHaveValue('40');
  await expect(page.getByLabel('Notes', { exact: true })).toHaveValue('New gloves\nFelt sharp');
});

test('speech after the final bell adds RPE and notes, and keeps what the timer measured', async ({
  page,
}) => {
  const user = await launchAsNewUser(page);
  await setFakeState(page, 'speech', { transcript: 'RPE eight, 20 minutes on the pads' });
  await pressButton(page, 'Start 3 × 3:00');
  await advanceClock(page, 670);

  await pressButton(page, 'Say how it went');

  await expectRecords(user).toMatchObject({
    session: [
      { type: 'bag', durationSec: 660, rpe: 8, notes: '20 minutes on the pads', source: 'timer' },
    ],
  });
});

test('a spoken day is edited, and saved with one tap', async ({ page }) => {
  const user = await launchAsNewUser(page, { tier: 'undisputed' });
  await openSpeakTile(page, SPOKEN_DAY);
  await dictateDay(page);
  await pressButton(page, 'Remove Banana');
  await pressButton(page, /^Weigh-in/);
  await page.getByRole('textbox', { name: 'Weight' }).fill('68.4');
  await pressButton(page, 'Done');

  await pressButton(page, 'Save 5 items');

  await expectRecords(user).toMatchObject({
    session: [{ distanceM: 5000, durationSec: 1500 }],
    food_entry: [{ name: 'Boiled egg', servingCount: 2 }],
    weigh_in: [{ kg: 68.4 }],
    water_entry: [{ ml: 1000 }],
    personal_booking: [{ type: 'pads' }],
  });
});

test('words that were not understood can be reworded', async ({ page }) => {
  await launchAsNewUser(page, { tier: 'undisputed' });
  await openSpeakTile(page, 'two legs for breakfast');
  await dictateDay(page);

  await pressButton(page, /^“two legs for breakfast”/);

  await expect(page.getByLabel('Your day in words')).toHaveValue('two legs for breakfast');
});

test('a failed save keeps the review for another try', async ({ page }) => {
  const user = await launchAsNewUser(page, { tier: 'undisputed' });
  await openSpeakTile(page, 'ran 5k, weighed 70');
  await dictateDay(page);
  await setFakeState(page, 'databaseFiles', { isDiskFull: true });
  await pressButton(page, 'Save 2 items');
  await expect(page.getByRole('status')).toBeVisible();

  await setFakeState(page, 'databaseFiles', { isDiskFull: false });
  await pressButton(page, 'Save 2 items');

  await expectRecords(user).toMatchObject({
    session: [{ distanceM: 5000 }],
    weigh_in: [{ kg: 70 }],
  });
});

test('a coach books a squad member by name', async ({ page }) => {
  const gym = await createTestGym(API_URL);
  const fighter = await gym.addFighter('Alex Grant');
  await upgradeToUndisputed(gym.coach);
  await launchApp(page, gym.coach);
  await expect(getVisibleText(page, 'Alex Grant')).toBeVisible();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Switch to my training/);
  await openSpeakTile(page, 'pads with Alex tomorrow at 6 pm');
  await dictateDay(page);

  await pressButton(page, 'Save 1 item');

  await expect
    .poll(async () => (await fetchOverview(fighter)).current.bookings)
    .toMatchObject([{ type: 'pads', fighterIds: [fighter.id] }]);
});
