import { expect } from '@playwright/test';
import { addLocalDays, toInstant, toLocalDate } from '@/lib/domain/common/dates';
import {
  advanceClock,
  API_URL,
  getButton,
  getVisibleText,
  launchApp,
  launchAsNewUser,
  openTab,
  pickDate,
  pressButton,
  runWithFakes,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { openLatestLink } from '../helpers/browser/signIn';
import { createTestSession } from '../helpers/records';
import { createTestGym, fetchOverview, sendTestMessage } from '../helpers/testGym';

function getSquadRows(page) {
  return page.getByRole('button', { name: /^Readiness / });
}

async function launchSecondPhone(browser, user) {
  const page = await browser.newPage();
  await launchApp(page, user);
  return page;
}

async function enterJoinCode(page, code) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Join a gym/);
  await page.getByLabel('Gym code').fill(code);
  await pressButton(page, 'Join gym');
}

test('acceptance check 8: a fighter who joins with a valid code appears on the coach’s Squad', async ({
  page,
  browser,
}) => {
  const gym = await createTestGym(API_URL);
  const coachPage = await launchSecondPhone(browser, gym.coach);
  await launchAsNewUser(page);

  await enterJoinCode(page, gym.joinCode.toLowerCase());

  await expect(getSquadRows(coachPage)).toHaveText([/Alex Grant/]);
  await coachPage.close();
});

test('acceptance check 8: an invalid code shows an error', async ({ page }) => {
  await launchAsNewUser(page);

  await enterJoinCode(page, '000000');

  await expect(page.getByRole('alert')).toHaveText(/No gym has that code/);
});

test('acceptance check 9: a specialist assigned 2 of 5 fighters sees exactly 2', async ({
  page,
  browser,
}) => {
  const gym = await createTestGym(API_URL);
  for (const name of ['Ana', 'Ben', 'Cal', 'Dee', 'Eli']) await gym.addFighter(name);
  const specialist = await gym.addSpecialist();
  await launchApp(page, gym.coach);
  await expect(getSquadRows(page)).toHaveCount(5);

  await openTab(page, 'Gym');
  await pressButton(page, /^Robin Hale/);
  await pressButton(page, 'Assign fighters');
  for (const name of ['Ben', 'Dee']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Save');

  const specialistPage = await launchSecondPhone(browser, specialist);
  await expect(getSquadRows(specialistPage)).toHaveText([/Ben/, /Dee/]);
  await specialistPage.close();
});

test('acceptance check 10: a fighter who leaves keeps their history, and the coach loses them', async ({
  page,
  browser,
}) => {
  const gym = await createTestGym(API_URL);
  const fighter = await gym.addFighter();
  await fighter.pushRecords('session', [
    createTestSession({ type: 'pads', rpe: 7, startAt: toInstant(Date.now()) }),
  ]);
  const coachPage = await launchSecondPhone(browser, gym.coach);
  await getSquadRows(coachPage).click();
  await expect(getButton(coachPage, /^Pads.*RPE 7/)).toBeVisible();
  await launchApp(page, fighter);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Leave gym');
  await pressButton(page.getByRole('dialog'), 'Leave gym');

  await expect(getVisibleText(coachPage, 'No longer in your squad')).toBeVisible();
  await pressButton(coachPage, 'Back');
  await expect(getVisibleText(coachPage, 'No fighters yet')).toBeVisible();
  await coachPage.close();
  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await expect(getButton(page, /^Pads.*RPE 7/)).toBeVisible();
});

test('a coach creates a gym and shares its code', async ({ page }) => {
  const coach = await launchAsNewUser(page, { profile: { role: 'coach' } });

  await pressButton(page, 'Create a gym');
  await page.getByLabel('Gym name').fill('Lock Lane ABC');
  await pressButton(page, 'Create gym');
  await pressButton(page, 'Share code');

  expect(
    await runWithFakes(page, (fakes) => fakes.textSharing.controls.getState().sharedText),
  ).toContain((await fetchOverview(coach)).current.gym.joinCode);
});

test('an invitation link makes the user a specialist', async ({ page }) => {
  const gym = await createTestGym(API_URL);
  const { email } = await launchAsNewUser(page);
  await gym.inviteSpecialist(email);

  await openLatestLink(page, email);
  await pressButton(page, 'Accept invitation');

  await expect(page.getByRole('tab')).toHaveText(['Squad', 'Messages']);
});

test('a coach switches to their own training', async ({ page }) => {
  await launchApp(page, (await createTestGym(API_URL)).coach);

  await pressButton(page, 'Settings');
  await pressButton(page, /^Switch to my training/);

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('a coach books weekly sparring and cancels one week', async ({ page }) => {
  const gym = await createTestGym(API_URL);
  const fighter = await gym.addFighter();
  await launchApp(page, gym.coach);
  await openTab(page, 'Bookings');

  await pressButton(page, 'New booking');
  await page.getByRole('checkbox', { name: 'Alex Grant' }).click();
  await page.getByRole('switch', { name: 'Every week' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Sparring.*Alex\sGrant$/);
  await pressButton(page, 'Cancel booking');
  await pressButton(page, 'This week only');

  await expect
    .poll(async () => (await fetchOverview(fighter)).current.bookings)
    .toMatchObject([{ weekCount: null, skippedWeeks: [0] }]);
});

test('a fighter starts the timer from today’s booking', async ({ page }) => {
  const gym = await createTestGym(API_URL);
  const fighter = await gym.addFighter();
  // Midday keeps the date from changing during the test.
  const startAt = `${addLocalDays(toLocalDate(Date.now()), 1)}T12:00:00.000Z`;
  await gym.saveBooking({
    fighterIds: [fighter.id],
    startAt,
    roundSetup: { roundCount: 7, workSec: 120, restSec: 60 },
  });
  await launchApp(page, fighter);
  await advanceClock(page, Math.round((Date.parse(startAt) - Date.now()) / 1000));

  await pressButton(page, 'Start the booked 7 × 2:00');
  await advanceClock(page, 15);

  await expect(getVisibleText(page, /Round 1 of 7/i).first()).toBeVisible();
});

test('a fighter’s planned session gets a local reminder', async ({ page }) => {
  await launchAsNewUser(page);

  await pressButton(page, /^Nothing booked/);
  await pressButton(page, /^Plan a session/);
  await pickDate(page, 'Start', addLocalDays(toLocalDate(Date.now()), 2));
  await pickDate(page, 'Start', '07:30', 'Time');
  await pressButton(page, 'Save');

  await expect
    .poll(() =>
      runWithFakes(page, (fakes) => fakes.reminderScheduler.controls.getState().reminders),
    )
    .toMatchObject([{ title: 'Bag at 07:30' }]);
});

test('opening an unread message sends its read receipt', async ({ page }) => {
  const gym = await createTestGym(API_URL);
  await launchApp(page, await gym.addFighter());
  await sendTestMessage(gym.coach, 'Bring the 16s');

  await pressButton(page, 'Messages, 1 unread');
  await pressButton(page, /^Lock Lane ABC/);

  await expect
    .poll(async () => (await fetchOverview(gym.coach)).threads[0].lastMessage.readAt)
    .not.toBeNull();
});

test('a message written offline is sent on reconnect', async ({ page }) => {
  const gym = await createTestGym(API_URL);
  await launchApp(page, await gym.addFighter());
  await pressButton(page, 'Messages');
  await pressButton(page, /^Lock Lane ABC/);
  await setFakeState(page, 'network', { isOffline: true });
  await page.getByLabel('Write a message').fill('Running late');
  await pressButton(page, 'Send');
  await expect(getVisibleText(page, 'Not sent yet')).toBeVisible();

  await setFakeState(page, 'network', { isOffline: false });

  await expect(getVisibleText(page, /· Sent$/)).toBeVisible();
});

test('a coach’s note stays with the gym after the fighter is removed', async ({ page }) => {
  const gym = await createTestGym(API_URL);
  const fighter = await gym.addFighter();
  await launchApp(page, gym.coach);
  await getSquadRows(page).click();
  await page.getByRole('radio', { name: 'Notes' }).click();
  await pressButton(page, 'Add note');
  await page.getByLabel('Note', { exact: true }).fill('Drops the right hand');
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT'),
    pressButton(page, 'Save'),
  ]);

  await gym.removeMember(fighter);

  await pressButton(page, 'Back');
  await openTab(page, 'Gym');
  await pressButton(page, 'Alex Grant');
  await expect(getVisibleText(page, 'Drops the right hand')).toBeVisible();
});
