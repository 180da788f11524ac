import { expect } from '@playwright/test';
import {
  advanceClock,
  getButton,
  getVisibleText,
  launchAsNewUser,
  launchAsTestLogin,
  openTab,
  pressButton,
  runWithFakes,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';
import { getRouteMap, recordRoadwork, saveRoadwork } from '../helpers/browser/roadwork';
import { pairStrap } from '../helpers/browser/strap';

const TALL_VIEWPORTS = { tall: { width: 390, height: 1700 } };

test('roadwork without location', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'Run');
  await captureScreen(page, 'roadwork/first-use');
  for (const [access, title] of Object.entries({
    off: 'Location is switched off',
    approximate: 'Precise location is off',
    blocked: 'Location not allowed',
  })) {
    await setFakeState(page, 'location', { access });
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureScreen(page, `roadwork/location-${access}`);
  }
  await pressButton(page, 'Start run');
  await expect(getButton(page, 'Hide roadwork')).toBeVisible();
  await advanceClock(page, 3900);
  await captureScreen(page, 'roadwork/live-time-only');
  await saveRoadwork(page);
  await captureScreen(page, 'roadwork/details-unknown-distance');
});

test('roadwork recording', async ({ page }) => {
  await launchAsNewUser(page);
  await recordRoadwork(page, 1120);
  await captureScreen(page, 'roadwork/live');
  await pressButton(page, 'Hide roadwork');
  await captureScreen(page, 'roadwork/bar');
  await pressButton(page, 'Back to your roadwork');
  await setFakeState(page, 'location', { speedMps: 0 });
  await advanceClock(page, 20);
  await captureScreen(page, 'roadwork/live-auto-paused');
  await page.reload();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'roadwork/interrupted');
  await pressButton(page, 'Close');
  await pressButton(page, /^Paused/);
  await captureScreen(page, 'roadwork/live-paused');
});

test('roadwork history', async ({ page }) => {
  await launchAsTestLogin(page, 'mia');
  await openTab(page, 'Run');
  await pressButton(page, 'Allow location');
  await captureScreen(page, 'roadwork/setup');
  for (const index of [0, 1, 2, 3]) {
    await getButton(page, /^Morning/)
      .nth(index)
      .click();
    await captureScreen(
      page,
      `roadwork/details-${index}`,
      index === 0 ? undefined : TALL_VIEWPORTS,
    );
    await pressButton(page, 'Back');
  }
});

test('roadwork intervals', async ({ page }) => {
  await launchAsNewUser(page, { tier: 'pro' });
  await pairStrap(page);
  await openTab(page, 'Run');
  await pressButton(page, /^Build intervals/);
  await captureScreen(page, 'roadwork/interval-builder');
  await pressButton(page, 'Save');
  await recordRoadwork(page, 40, 'Start intervals');
  await runWithFakes(page, ({ clock, heartRateMonitor }) => {
    for (let packetIndex = 0; packetIndex < 200; packetIndex++) {
      clock.advanceTime(4000);
      heartRateMonitor.controls.setState({ bpm: 120 + Math.round(packetIndex / 4) });
      heartRateMonitor.sendPacket();
    }
  });
  await expect(getRouteMap(page).locator('polyline').nth(2)).toBeAttached({ timeout: 20_000 });
  await captureScreen(page, 'roadwork/live-intervals');
});

test('roadwork after expiry', async ({ page }) => {
  await launchAsTestLogin(page, 'ade');
  await openTab(page, 'Run');
  await captureScreen(page, 'roadwork/read-only', TALL_VIEWPORTS);
});
