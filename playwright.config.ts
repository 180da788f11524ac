import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/environment';

// The seed data, the tests and the browser must agree on today's date.
const TIME_ZONE = 'Europe/London';
process.env.TZ = TIME_ZONE;

export default defineConfig({
  globalSetup: './__tests__/helpers/browser/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: TIME_ZONE,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e', timeout: 90_000 },
    { name: 'screenshots', testDir: '__tests__/screenshots', timeout: 300_000 },
  ],
});
