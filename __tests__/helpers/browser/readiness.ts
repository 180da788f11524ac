import { expect } from '@playwright/test';

import { advanceClock, getButton, pressButton, runWithFakes } from './app';

/** Pairs the fake strap from the Morning reading screen and starts a reading. */
export async function startMorningReading(page) {
  await pressButton(page, 'Pair a strap');
  await pressButton(page, 'Find my strap');
  await pressButton(page, /Polar H10/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Start reading');
  await expect(page.getByRole('timer')).toBeVisible();
}

export async function finishMorningReading(page) {
  await runWithFakes(page, (fakes) => {
    for (let index = 0; index < 120; index++) fakes.heartRateMonitor.sendPacket();
  });
  await advanceClock(page, 120);
  await expect(getButton(page, 'Done')).toBeVisible();
}
