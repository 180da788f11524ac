import { expect } from '@playwright/test';
import { formatClock } from '@/lib/domain/common/duration';
import {
  advanceClock,
  getButton,
  getVisibleText,
  launchAsNewUser,
  launchAsTestLogin,
  openTab,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';
import { pairStrap, sendReadings } from '../helpers/browser/strap';

const LANDSCAPE_VIEWPORTS = {
  small: { width: 640, height: 360 },
  tablet: { width: 1180, height: 820 },
  upright: { width: 820, height: 1180 },
  phone: { width: 844, height: 390 },
};
const TALL_VIEWPORTS = {
  small: { width: 360, height: 1200 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 1200 },
};

test('running timer', async ({ page }) => {
  await launchAsNewUser(page, { tier: 'pro' });
  await pairStrap(page);
  await pressButton(page, 'Start 3 × 3:00');
  await sendReadings(page, 181, 280);
  await advanceClock(page, 30);
  await sendReadings(page, 168, 10);
  await captureScreen(page, 'timer/running-strap');
  await pressButton(page, 'Full screen');
  await captureScreen(page, 'timer/landscape-work', LANDSCAPE_VIEWPORTS);
  await pressButton(page, 'Pause the timer');
  await captureScreen(page, 'timer/landscape-paused', LANDSCAPE_VIEWPORTS);
  await pressButton(page, 'Skip');
  await pressButton(page, 'Resume');
  await setFakeState(page, 'heartRateMonitor', { bpm: 200 });
  await captureScreen(page, 'timer/landscape-rest', LANDSCAPE_VIEWPORTS);
  await sendReadings(page, 150, 250);
  await expect(getButton(page, /^RPE 8/)).toBeVisible();
  await captureScreen(page, 'timer/result-strap');
  await pressButton(page, /^RPE 8/);
  await captureScreen(page, 'timer/analysis-gap', TALL_VIEWPORTS);
});

test('ten minutes without a strap', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'Timer');
  for (let workSec = 195; workSec <= 600; workSec += 15) {
    await pressButton(page, 'Increase Round length');
    await expect(page.getByRole('group', { name: 'Round length' })).toHaveText(
      formatClock(workSec),
    );
  }
  await page.clock.setFixedTime(Date.now());
  await pressButton(page, 'Start');
  await pressButton(page, 'Full screen');
  await captureScreen(page, 'timer/landscape-preparation', LANDSCAPE_VIEWPORTS);
  await advanceClock(page, 10);
  await captureScreen(page, 'timer/landscape-ten-minutes', LANDSCAPE_VIEWPORTS);
  await advanceClock(page, 592);
  await captureScreen(page, 'timer/landscape-warning', LANDSCAPE_VIEWPORTS);
  await advanceClock(page, 1400);
  await pressButton(page, /^RPE 6/);
  await captureScreen(page, 'timer/analysis-locked');
});

test('pairing', async ({ page }) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'lockScreen', { areNotificationsDenied: true });
  await openTab(page, 'Timer');
  await pressButton(page, 'Sound');
  await captureScreen(page, 'timer/sound');
  await pressButton(page, 'Close');
  await pressButton(page, /^Chest strap/);
  await captureScreen(page, 'timer/strap-unpaired');
  await setFakeState(page, 'heartRateMonitor', { bluetoothState: 'denied', batteryPercent: 15 });
  await pressButton(page, 'Find my strap');
  await captureScreen(page, 'timer/strap-denied');
  await setFakeState(page, 'heartRateMonitor', { bluetoothState: 'on' });
  await expect(getButton(page, /^Polar H10/)).toBeVisible();
  await captureScreen(page, 'timer/strap-scan');
  await pressButton(page, /^Polar H10/);
  await captureScreen(page, 'timer/strap-paired');
});

test('auto-timing', async ({ page }) => {
  await launchAsNewUser(page);
  await pairStrap(page);
  await sendReadings(page, 150, 400);
  await expect(getButton(page, 'Finish now')).toBeVisible();
  await captureScreen(page, 'timer/auto-recording');
  await setFakeState(page, 'heartRateMonitor', { bpm: 70 });
  await pressButton(page, 'Finish now');
  await pressButton(page, 'Change the times');
  await page.getByRole('radio', { name: 'Pads' }).click();
  await captureScreen(page, 'timer/auto-draft');
  await openTab(page, 'Timer');
  await pressButton(page, 'Templates');
  await captureScreen(page, 'timer/templates-locked');
});

test('templates', async ({ page }) => {
  await launchAsTestLogin(page, 'mia');
  await pairStrap(page);
  await openTab(page, 'Timer');
  await captureScreen(page, 'timer/setup-strap');
  await pressButton(page, 'Templates');
  await captureScreen(page, 'timer/templates');
  await pressButton(page, /^Bag burnout/);
  await captureScreen(page, 'timer/template-form');
  await pressButton(page, 'Close');
  await pressButton(page, /^Engine room/);
  await captureScreen(page, 'timer/circuit-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Start Engine room');
  await sendReadings(page, 155, 86);
  await captureScreen(page, 'timer/circuit-running');
  await setFakeState(page, 'heartRateMonitor', { isInRange: false });
  await expect(getVisibleText(page, 'Looking for your strap')).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'timer/strap-drop-out');
  await setFakeState(page, 'databaseFiles', { isDiskFull: true });
  await setFakeState(page, 'network', { isOffline: true });
  await advanceClock(page, 1000);
  await captureScreen(page, 'timer/save-failed');
  await setFakeState(page, 'databaseFiles', { isDiskFull: false });
  await pressButton(page, 'Retry');
  await pressButton(page, /^RPE 7/);
  await captureScreen(page, 'timer/analysis-circuit', TALL_VIEWPORTS);
});

test('expired plan', async ({ page }) => {
  await launchAsTestLogin(page, 'ade');
  await openTab(page, 'Timer');
  await pressButton(page, 'Templates');
  await captureScreen(page, 'timer/templates-read-only');
  await pressButton(page, /^Engine room/);
  await captureScreen(page, 'timer/circuit-read-only');
});

test('analysis', async ({ page }) => {
  await launchAsTestLogin(page, 'mia');
  await openTab(page, 'History');
  await getButton(page, /^Sparring \d/)
    .first()
    .click();
  await expect(getVisibleText(page, 'Round by round')).toBeVisible();
  await captureScreen(page, 'timer/analysis', TALL_VIEWPORTS);
});
