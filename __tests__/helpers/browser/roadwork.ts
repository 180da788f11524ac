import { expect } from '@playwright/test';
import { advanceClock, getButton, getVisibleText, openTab, pressButton } from './app';

export const getRouteMap = (page) => page.getByRole('img', { name: /^Route map/ });

/** Starts roadwork with GPS and replays `durationSec` of it. */
export async function recordRoadwork(page, durationSec, startLabel = 'Start run') {
  await openTab(page, 'Run');
  await pressButton(page, startLabel);
  await expect(getRouteMap(page)).toBeVisible();
  await advanceClock(page, durationSec);
  await expect(getRouteMap(page)).not.toHaveAccessibleName(/ 0\.0\d /);
}

export async function openFinishSheet(page) {
  await pressButton(page, 'Pause');
  await pressButton(page, 'Finish');
  await expect(getVisibleText(page, 'Finished?')).toBeVisible();
}

export async function saveRoadwork(page) {
  await openFinishSheet(page);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit session')).toBeVisible();
}
