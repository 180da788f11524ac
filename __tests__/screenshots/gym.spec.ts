import { expect } from '@playwright/test';
import { addLocalDays, toInstant, toLocalDate } from '@/lib/domain/common/dates';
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
  setFakeState,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';
import { createTestSession, createTestWeighIn } from '../helpers/records';
import { createSquadCamp, createTestGym, sendTestMessage } from '../helpers/testGym';

const DAY_SEC = 86_400;
const TABLET = { width: 1180, height: 820 };
const FIRST_NAMES = ['Amara', 'Bo', 'Callum', 'Dani', 'Eoin', 'Farah', 'Grzegorz', 'Hana'];
const LAST_NAMES = ['Ali', 'Brzezinski-Whitworth', 'Okafor', 'Quinn', 'Santos'];

async function addFighterWithFigures(gym, index) {
  const fighter = await gym.addFighter(`${FIRST_NAMES[index % 8]} ${LAST_NAMES[index % 5]}`);
  const today = toLocalDate(Date.now());
  const startAt = toInstant(Date.now() - (index % 19 === 18 ? 9 : index % 4) * DAY_SEC * 1000);
  await fighter.pushRecords('session', [
    createTestSession({ startAt, type: ['sparring', 'pads', 'roadwork'][index % 3] }),
  ]);
  await fighter.pushRecords('weigh_in', [
    createTestWeighIn({ localDate: today, kg: 70 - index / 10 }),
  ]);
  if (index % 7 !== 6)
    await fighter.pushRecords('readiness', [
      { id: today, localDate: today, score: 68 + ((index * 7) % 31) },
    ]);
  if (index % 2 === 0)
    await fighter.pushRecords('camp', [
      createSquadCamp(addLocalDays(today, 10 + ((index * 9) % 70))),
    ]);
}

test('squad', async ({ page }) => {
  await launchAsTestLogin(page, 'frank');
  await expect(getButton(page, /^Jo Marsh/)).toBeVisible();
  await captureScreen(page, 'gym/squad');
  await pressButton(page, /^Jo Marsh/);
  for (const section of ['Weight', 'Food', 'Notes', 'Sessions']) {
    await page.getByRole('radio', { name: section }).click();
    await captureScreen(page, `gym/fighter-${section.toLowerCase()}`);
  }
  await getButton(page, /^Sparring/)
    .first()
    .click();
  await captureScreen(page, 'gym/fighter-session');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Notes' }).click();
  await pressButton(page, 'Edit note');
  await captureScreen(page, 'gym/note-form');
});

test('squad with the detail pane loaded', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await launchAsTestLogin(page, 'frank');
  await expect(page.getByRole('radio', { name: 'Food' })).toBeVisible();
  await captureScreen(page, 'gym/squad-with-detail', { tablet: TABLET });
});

test('forty fighters', async ({ page }) => {
  const gym = await createTestGym(API_URL);
  for (let index = 0; index < 40; index++) await addFighterWithFigures(gym, index);
  await launchApp(page, gym.coach);
  await expect(getVisibleText(page, 'of 40')).toBeVisible();
  await captureScreen(page, 'gym/squad-large');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1400);
  await captureScreen(page, 'gym/squad-large-scrolled', { small: { width: 360, height: 640 } });
  await page.mouse.wheel(0, -1400);
  await setFakeState(page, 'network', { isOffline: true });
  await advanceClock(page, 7200);
  await page.reload();
  await expect(getVisibleText(page, /2 h ago/)).toBeVisible();
  await captureScreen(page, 'gym/squad-offline');
  await advanceClock(page, 7 * DAY_SEC);
  await page.reload();
  await expect(getVisibleText(page, 'Connect to load your gym')).toBeVisible();
  await captureScreen(page, 'gym/squad-expired');
});

test('bookings', async ({ page }) => {
  await launchAsTestLogin(page, 'frank');
  await openTab(page, 'Bookings');
  await expect(getButton(page, /^Book a session/)).toBeVisible();
  await captureScreen(page, 'gym/bookings');
  await getButton(page, /^Sparring/)
    .first()
    .click();
  await captureScreen(page, 'gym/booking-sheet');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'gym/booking-form');
  await page.getByRole('checkbox', { name: '1 day' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'gym/booking-form-end');
});

test('management', async ({ page }) => {
  await launchAsTestLogin(page, 'frank');
  await openTab(page, 'Gym');
  await expect(getButton(page, 'Share code')).toBeVisible();
  await captureScreen(page, 'gym/gym');
  await pressButton(page, /^Priya Nair/);
  await captureScreen(page, 'gym/member-sheet');
  await pressButton(page, 'Assign fighters');
  await captureScreen(page, 'gym/assign');
  await pressButton(page, 'Close');
  await pressButton(page, 'Invite a coach or specialist');
  await captureScreen(page, 'gym/invite');
});

test('messages', async ({ page }) => {
  await launchAsTestLogin(page, 'frank');
  await openTab(page, 'Messages');
  await expect(getButton(page, /^Sam Reyes You/)).toBeVisible();
  await captureScreen(page, 'gym/messages');
  await pressButton(page, /^Sam Reyes You/);
  await captureScreen(page, 'gym/thread');
  await pressButton(page, 'Back');
  await page.setViewportSize(TABLET);
  await pressButton(page, /^Sam Reyes You/);
  await captureScreen(page, 'gym/messages-open', { tablet: TABLET });
});

test('fighter’s view', async ({ page }) => {
  await launchAsTestLogin(page, 'jo');
  await setFakeState(page, 'reminderScheduler', { permission: 'denied' });
  await setFakeState(page, 'appHost', { isPhoneLocked: false });
  await getButton(page, 'See all bookings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gym/booked-today');
  await pressButton(page, 'See all bookings');
  await captureScreen(page, 'gym/schedule');
  await pressButton(page, /^Plan a session/);
  await captureScreen(page, 'gym/personal-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Messages/);
  await captureScreen(page, 'gym/inbox');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'gym/settings');
});

test('first use', async ({ page }) => {
  await launchAsNewUser(page, { profile: { role: 'coach' } });
  await expect(getButton(page, 'Create a gym')).toBeVisible();
  await captureScreen(page, 'gym/no-gym');
  await pressButton(page, 'I have an invitation');
  await page.getByLabel('Gym code').fill('QQQ000');
  await pressButton(page, 'Join gym');
  await captureScreen(page, 'gym/join');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Create a gym');
  await page.getByLabel('Gym name').fill('Lock Lane ABC');
  await captureScreen(page, 'gym/create');
  await pressButton(page, 'Create gym');
  await expect(getButton(page, 'Share code')).toBeVisible();
  await captureScreen(page, 'gym/squad-empty');
});

test('after removal', async ({ page }) => {
  const gym = await createTestGym(API_URL);
  const fighter = await gym.addFighter();
  await sendTestMessage(gym.coach, 'Good luck at the new place.');
  await launchApp(page, fighter);
  await pressButton(page, /^Messages/);
  await pressButton(page, /^Lock Lane ABC/);
  await expect(getVisibleText(page, 'Good luck at the new place.')).toBeVisible();
  await setFakeState(page, 'network', { isOffline: true });
  await page.getByLabel('Write a message').fill('Thanks for everything.');
  await pressButton(page, 'Send');
  await gym.removeMember(fighter);
  await setFakeState(page, 'network', { isOffline: false });
  await expect(getVisibleText(page, /has ended/)).toBeVisible();
  await captureScreen(page, 'gym/thread-ended');
  for (const name of ['Back', 'Back', 'Settings', /^Not shared with the gym/])
    await pressButton(page, name);
  await captureScreen(page, 'gym/unshared');
});
