import { expect } from '@playwright/test';
import {
  advanceClock,
  getButton,
  getVisibleText,
  launchAsNewUser,
  openTab,
  pressButton,
  runWithFakes,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { pairStrap, sendReadings } from '../helpers/browser/strap';

const LANDSCAPE_PHONE = { width: 844, height: 390 };

const getGroup = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance check 2: the lock screen shows the round and the time', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, 'Start 3 × 3:00');
  await pressButton(page, 'Dev panel');

  await page.getByLabel('Phone locked').check();
  await advanceClock(page, 255);

  await expect(getGroup(page, 'Lock screen')).toContainText(/Round 2 of 3\s*2:\d\d/);
});

test('acceptance check 4: the landscape timer updates bpm, % of max and round peak with each reading', async ({
  page,
}) => {
  await launchAsNewUser(page);
  await pairStrap(page);
  await pressButton(page, 'Start 3 × 3:00');
  await page.setViewportSize(LANDSCAPE_PHONE);
  await advanceClock(page, 10);

  for (const [bpm, percent, peak] of [
    [150, 75, 150],
    [180, 90, 180],
    [160, 80, 180],
  ]) {
    await setFakeState(page, 'heartRateMonitor', { bpm });

    await expect(getGroup(page, `bpm ${bpm}`)).toBeVisible();
    await expect(getGroup(page, `Of max ${percent}%`)).toBeVisible();
    await expect(getGroup(page, `Round peak ${peak}`)).toBeVisible();
  }
});

test('a tap anywhere pauses the landscape timer', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, 'Start 3 × 3:00');
  await page.setViewportSize(LANDSCAPE_PHONE);

  await getButton(page, 'Pause the timer').click({ position: { x: 5, y: 5 } });

  await expect(getVisibleText(page, /^Paused/)).toBeVisible();
});

test('hiding the timer restores portrait and lets the screen sleep', async ({ page }) => {
  const getScreenState = () =>
    runWithFakes(page, (fakes) => fakes.deviceScreen.controls.getState());
  await launchAsNewUser(page);
  await pressButton(page, 'Start 3 × 3:00');
  await expect.poll(getScreenState).toEqual({ orientation: 'any', isAwake: true });

  await pressButton(page, 'Hide timer');

  await expect.poll(getScreenState).toEqual({ orientation: 'portrait', isAwake: false });
});

test('a scan starts once Bluetooth is turned on', async ({ page }) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'heartRateMonitor', { bluetoothState: 'off' });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Chest strap/);
  await pressButton(page, 'Find my strap');
  await expect(getVisibleText(page, 'Bluetooth is off')).toBeVisible();

  await setFakeState(page, 'heartRateMonitor', { bluetoothState: 'on' });

  await expect(getButton(page, /^Polar H10/)).toBeVisible();
});

test('a session that the strap timed is logged with its analysis after confirmation', async ({
  page,
}) => {
  await launchAsNewUser(page, { tier: 'pro' });
  await pairStrap(page);
  await sendReadings(page, 150, 125);
  await advanceClock(page, 600);

  await page.getByRole('radio', { name: 'Pads' }).click();
  await pressButton(page, 'Log it');

  await openTab(page, 'History');
  await pressButton(page, /^Pads peak 150/);
  await expect(getGroup(page, 'Zone 3, 2 min')).toBeVisible();
});

test('a saved circuit shows its current and next station', async ({ page }) => {
  await launchAsNewUser(page, { tier: 'pro' });
  await openTab(page, 'Timer');
  await pressButton(page, 'Templates');
  await pressButton(page, 'New circuit');
  await page.getByLabel('Name', { exact: true }).fill('Finisher');
  await page.getByLabel('Station 1 name').fill('Skipping');
  await page.getByLabel('Station 2 name').fill(' Burpees ');
  await pressButton(page, 'Move Station 2 up');
  await pressButton(page, 'Save');

  await pressButton(page, 'Start Finisher');
  await pressButton(page, 'Skip');

  await expect(getVisibleText(page, 'Burpees')).toBeVisible();
  await expect(getVisibleText(page, 'Next: Skipping')).toBeVisible();
});

test('a template that is saved and edited on Timer starts from Log', async ({ page }) => {
  await launchAsNewUser(page, { tier: 'pro' });
  await openTab(page, 'Timer');
  await pressButton(page, /^New template/);
  await page.getByLabel('Name', { exact: true }).fill('Monday bag');
  await pressButton(page, 'Save');
  await pressButton(page, /^Monday bag/);
  await pressButton(page, 'Increase Rounds');
  await pressButton(page, 'Save');

  await pressButton(page, 'Log');
  await pressButton(page.getByRole('dialog'), 'Start Monday bag');

  await expect(getVisibleText(page, '15:00 left in total')).toBeVisible();
});

for (const [tier, zoneCount] of [
  ['free', 0],
  ['pro', 1],
]) {
  test(`the running timer shows ${zoneCount} live zones on the ${tier} tier`, async ({ page }) => {
    await launchAsNewUser(page, { tier });
    await pairStrap(page);

    await pressButton(page, 'Start 3 × 3:00');

    await expect(getGroup(page, 'Heart rate 72 bpm')).toBeVisible();
    await expect(getVisibleText(page, 'Zone 1')).toHaveCount(zoneCount);
  });
}
