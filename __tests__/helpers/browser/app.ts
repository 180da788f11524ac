import { test as baseTest, expect } from '@playwright/test';
import { AUTH_STORAGE_KEY } from '@/lib/stores/authStore';
import { createTestUser, signInTestUser } from '../testUser';

export const API_URL = process.env.TEST_API_URL;

/** Also fails when the page throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest, testInfo) => {
    const errors = [];
    const consoleErrors = [];
    page.on('pageerror', (error) => errors.push(error));
    page.on(
      'console',
      (message) => message.type() === 'error' && consoleErrors.push(message.text()),
    );
    await runTest(page);
    if (testInfo.errors.length > 0) console.error(consoleErrors.join('\n'));
    expect(errors).toEqual([]);
  },
});

/** Opens the app. With `user`, it is signed in and this waits for the tab bar. */
export async function launchApp(page, user) {
  const values = { 'roundbook.dev.apiUrl': API_URL };
  if (user) values[AUTH_STORAGE_KEY] = JSON.stringify({ ...user.session, issuedAtMs: Date.now() });
  await page.addInitScript((initialValues) => {
    if (localStorage.length === 0) Object.assign(localStorage, initialValues);
  }, values);
  await page.goto(process.env.PREVIEW_URL);
  await expect(user ? page.getByRole('tab').first() : page.getByLabel('E-mail')).toBeVisible({
    timeout: 30_000,
  });
}

/** Opens the app as a new user. `options` are those of createTestUser. */
export async function launchAsNewUser(page, options) {
  const user = await createTestUser(API_URL, options);
  await launchApp(page, user);
  return user;
}

/** Opens the app as a seeded test login, such as "sam". Tests share these, so change no synced data. */
export async function launchAsTestLogin(page, name) {
  const user = await signInTestUser(API_URL, `${name}@roundbook.test`);
  const lastPage = page.waitForResponse(
    async (response) =>
      response.url().includes('/sync/pull') &&
      response.status() === 200 &&
      !(await response.json()).hasMore,
    { timeout: 90_000 },
  );
  await launchApp(page, user);
  await lastPage;
  return user;
}

/** Runs `callback(fakes, argument)` in the page. */
export async function runWithFakes(page, callback, argument) {
  const fakes = await page.evaluateHandle(() => globalThis.roundbookFakes);
  return fakes.evaluate(callback, argument);
}

/** Updates the controls of one fake, for example setFakeState(page, 'network', { isOffline: true }). */
export function setFakeState(page, name, state) {
  return runWithFakes(
    page,
    (fakes, update) => void fakes[update.name].controls.setState(update.state),
    { name, state },
  );
}

export function advanceClock(page, durationSec) {
  return runWithFakes(
    page,
    (fakes, durationMs) => void fakes.clock.advanceTime(durationMs),
    durationSec * 1000,
  );
}

/** A string must equal the button's whole name. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Finds text on the current screen, and ignores the screens behind it. */
export function getVisibleText(page, text) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

/** Sets a DateField to "YYYY-MM-DD", or with `mode` "Time" to "HH:mm". */
export async function pickDate(page, label, value, mode = 'Date') {
  const button = page.getByRole('button', { name: `${label}, ${mode}` });
  await button.click();
  await page.getByLabel(`${label} picker`).fill(value);
  await button.click();
}
