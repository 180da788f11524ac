import { expect } from '@playwright/test';
import { getVisibleText, pressButton, runWithFakes } from './app';

/** Pairs the fake strap through Settings. Starts and ends on Today. */
export async function pairStrap(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Chest strap/);
  await pressButton(page, 'Find my strap');
  await pressButton(page, /^Polar H10/);
  await expect(getVisibleText(page, 'Connected')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

/** Advances the clock by `durationSec`, with one reading a second. */
export function sendReadings(page, bpm, durationSec) {
  return runWithFakes(
    page,
    ({ clock, heartRateMonitor }, readings) => {
      heartRateMonitor.controls.setState({ bpm: readings.bpm });
      for (let second = 0; second < readings.durationSec; second++) {
        clock.advanceTime(1000);
        heartRateMonitor.sendPacket();
      }
    },
    { bpm, durationSec },
  );
}
