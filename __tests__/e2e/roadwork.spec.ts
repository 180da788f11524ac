import { expect } from '@playwright/test';
import { readBody } from '@/lib/api/client';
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
import {
  getRouteMap,
  openFinishSheet,
  recordRoadwork,
  saveRoadwork,
} from '../helpers/browser/roadwork';

async function pullRecordData({ api }, type) {
  const { records } = await readBody(api.GET('/sync/pull', { params: { query: { since: '' } } }));
  return records.find((record) => record.type === type)?.data;
}

test('acceptance check 12: with location denied, a finished run is saved with unknown distance and no map', async ({
  page,
}) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'location', { promptResult: 'blocked' });
  await openTab(page, 'Run');
  await pressButton(page, 'Start run');
  await expect(getButton(page, 'Hide roadwork')).toBeVisible();
  await advanceClock(page, 1200);

  await saveRoadwork(page);

  await expect(getVisibleText(page, 'Distance unknown')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Time 20:/ })).toBeVisible();
  await expect(getRouteMap(page)).toHaveCount(0);
});

test('a finished run shows its route and splits, and its route syncs', async ({ page }) => {
  const user = await launchAsNewUser(page);
  await recordRoadwork(page, 620);

  await saveRoadwork(page);

  await expect(getRouteMap(page)).toHaveAccessibleName(/2\.\d\d km/);
  await expect(getVisibleText(page, 'Splits')).toBeVisible();
  await expect
    .poll(async () => (await pullRecordData(user, 'route'))?.segments[0].length)
    .toBeGreaterThan(620);
});

test('a killed app offers to save the run', async ({ page }) => {
  await launchAsNewUser(page);
  await recordRoadwork(page, 620);
  // History's query runs after the points are stored.
  await pressButton(page, 'Hide roadwork');
  await openTab(page, 'History');
  await expect(getButton(page, 'Log a session')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Save');

  await expect(getRouteMap(page)).toHaveAccessibleName(/2\.\d\d km/);
});

test('Undo saves a discarded run', async ({ page }) => {
  await launchAsNewUser(page);
  await recordRoadwork(page, 320);
  await openFinishSheet(page);
  await pressButton(page, 'Discard');

  await pressButton(page, 'Undo');

  await expect(getButton(page, /run (Today|Yesterday) · 1\.\d\d km/)).toBeVisible();
});

test('built intervals give results that sync', async ({ page }) => {
  const user = await launchAsNewUser(page, { tier: 'pro' });
  await openTab(page, 'Run');
  await pressButton(page, /^Build intervals/);
  await page.getByRole('radiogroup', { name: 'Effort' }).getByText('Distance').click();
  await pressButton(page, 'Save');
  await recordRoadwork(page, 930, 'Start intervals');

  await saveRoadwork(page);

  await expect(getVisibleText(page, 'Effort 2')).toBeVisible();
  await expect
    .poll(async () => (await pullRecordData(user, 'session'))?.intervals[1].distanceM)
    .toBeCloseTo(400, 0);
});

test('intervals open the paywall on the free tier', async ({ page }) => {
  await launchAsNewUser(page);
  await openTab(page, 'Run');

  await pressButton(page, /^Unlock/);

  await expect(page.getByRole('radio', { name: /Undisputed/ })).toBeVisible();
});
