import { expect } from '@playwright/test';
import {
  advanceClock,
  getButton,
  launchAsNewUser,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';
import { openSpeakTile } from '../helpers/browser/speech';
import { SPOKEN_DAY, SPOKEN_SESSION } from '../helpers/transcripts';

test('spoken session', async ({ page }) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'speech', { outcome: 'permission_denied' });
  await openSpeakTile(page, SPOKEN_SESSION);
  await captureScreen(page, 'speech/session-denied');
  await setFakeState(page, 'speech', { outcome: 'completed', speakingMs: 0 });
  await pressButton(page, 'Say your session');
  await captureScreen(page, 'speech/session-filled');
});

test('spoken debrief', async ({ page }) => {
  await launchAsNewUser(page);
  await setFakeState(page, 'speech', { transcript: 'kept dropping the right hand', speakingMs: 0 });
  await pressButton(page, 'Start 3 × 3:00');
  await advanceClock(page, 670);
  await pressButton(page, 'Say how it went');
  await captureScreen(page, 'speech/debrief');
});

test('spoken day', async ({ page }) => {
  await launchAsNewUser(page, { tier: 'undisputed' });
  await openSpeakTile(page, `${SPOKEN_DAY}, jollof for lunch`);
  await captureScreen(page, 'speech/day-empty');
  await pressButton(page, 'Say your day');
  await captureScreen(page, 'speech/day-listening');
  await pressButton(page, 'Stop listening');
  await expect(getButton(page, 'Save 6 items')).toBeVisible();
  await captureScreen(page, 'speech/day-review');
  for (const [name, title] of Object.entries({
    session: /^Run /,
    food: /^Banana/,
    weight: /^Weigh-in/,
    booking: /^Pads/,
  })) {
    await pressButton(page, title);
    await captureScreen(page, `speech/edit-${name}`);
    await pressButton(page, 'Done');
  }
});
