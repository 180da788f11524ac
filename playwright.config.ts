import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/environment';

const LOCAL_START_HOUR = 20;

/** Returns a zone in which it is now evening, so that no run crosses midnight or a clock change. */
function selectTimeZone(): string {
  const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_START_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

// The seed data, the workers and the browser share the zone, so they agree on today's date.
process.env.TEST_TIME_ZONE ??= selectTimeZone();
const TIME_ZONE = process.env.TEST_TIME_ZONE;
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
