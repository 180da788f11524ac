import {
  launchAsNewUser,
  launchAsTestLogin,
  pressButton,
  setFakeState,
  test,
} from '../helpers/browser/app';
import { captureScreen } from '../helpers/browser/captureScreen';
import { finishMorningReading, startMorningReading } from '../helpers/browser/readiness';

test('readiness with history', async ({ page }) => {
  await launchAsTestLogin(page, 'jo');
  await pressButton(page, /^Readiness/);
  await captureScreen(page, 'readiness/low');
  await pressButton(page, 'Edit today');
  await captureScreen(page, 'readiness/check-in');
});

test('readiness from the health store', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, /^Readiness/);
  await captureScreen(page, 'readiness/empty');
  await pressButton(page, 'Watch or ring');
  await captureScreen(page, 'readiness/health');
  await setFakeState(page, 'healthStore', { access: 'denied' });
  await pressButton(page, /^Connect/);
  await captureScreen(page, 'readiness/health-denied');
  await setFakeState(page, 'healthStore', { access: 'granted', hasHrv: false });
  await pressButton(page, /^Connect/);
  await captureScreen(page, 'readiness/health-connected');
  await pressButton(page, 'Back');
  await captureScreen(page, 'readiness/reweighted');
});

test('readiness from a strap', async ({ page }) => {
  await launchAsNewUser(page);
  await pressButton(page, /^Readiness/);
  await pressButton(page, 'Strap reading');
  await captureScreen(page, 'readiness/reading-unpaired');
  await startMorningReading(page);
  await captureScreen(page, 'readiness/reading');
  await finishMorningReading(page);
  await captureScreen(page, 'readiness/reading-saved');
});
