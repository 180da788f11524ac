import { expect } from '@playwright/test';
import {
  advanceClock,
  getButton,
  getVisibleText,
  launchAsNewUser,
  openTab,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';

test.beforeEach(({ page }) => launchAsNewUser(page));

test('acceptance check 1: "six threes, minute rest" sets 6 rounds of 3:00 with 1:00 rest', async ({
  page,
}) => {
  await openTab(page, 'Timer');
  await setFakeState(page, 'speech', { transcript: 'six threes, minute rest' });

  await pressButton(page, 'Say your rounds');

  await expect(page.getByRole('group', { name: 'Rounds', exact: true })).toHaveText('6');
  await expect(page.getByRole('group', { name: 'Round length' })).toHaveText('3:00');
  await expect(page.getByRole('group', { name: 'Rest', exact: true })).toHaveText('1:00');
});

test('acceptance check 3: the final bell of 3 rounds logs a timer session with 3 rounds', async ({
  page,
}) => {
  await pressButton(page, 'Start 3 × 3:00');
  await advanceClock(page, 670);
  await pressButton(page, 'Not now');

  await openTab(page, 'History');
  await pressButton(page, /^Bag 3 × 3:00/);

  await expect(page.getByRole('group', { name: 'Rounds 3' })).toBeVisible();
  await expect(getVisibleText(page, /· Timer$/)).toBeVisible();
});

test('unparsed speech points to manual entry and changes nothing', async ({ page }) => {
  await openTab(page, 'Timer');
  await setFakeState(page, 'speech', { transcript: 'forty threes' });

  await pressButton(page, 'Say your rounds');

  await expect(getVisibleText(page, /Couldn’t set “forty threes”/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rounds', exact: true })).toHaveText('3');
});

test('the last setup starts in one tap after a relaunch', async ({ page }) => {
  await openTab(page, 'Timer');
  await pressButton(page, /Title fight/);
  await openTab(page, 'History');
  await expect(getButton(page, 'Log a session')).toBeVisible();
  await page.reload();

  await pressButton(page, 'Start 12 × 3:00');

  await expect(getVisibleText(page, '47:00 left in total')).toBeVisible();
});

test('the final bell asks for RPE while the timer is hidden', async ({ page }) => {
  await pressButton(page, 'Start 3 × 3:00');
  await pressButton(page, 'Hide timer');
  await advanceClock(page, 670);

  await pressButton(page, /^RPE 8/);

  await expect(page.getByRole('group', { name: 'RPE 8' })).toBeVisible();
});

test('a long press on stop offers to save the rounds done', async ({ page }) => {
  await pressButton(page, 'Start 3 × 3:00');
  await advanceClock(page, 300);

  await getButton(page, 'Hold to stop').click({ delay: 1200 });
  await pressButton(page, 'Save 2 rounds');

  await expect(page.getByRole('group', { name: 'Rounds 2' })).toBeVisible();
});

test('the stop sheet stays open when the phone rotates', async ({ page }) => {
  await pressButton(page, 'Start 3 × 3:00');
  await getButton(page, 'Hold to stop').click({ delay: 1200 });

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Hide timer')).toBeHidden();

  await expect(getButton(page, 'Keep going')).toBeVisible();
});
