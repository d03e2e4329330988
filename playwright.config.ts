import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testIgnore: 'tour/**',
  fullyParallel: true,
  // One more than a small machine's cores, as each test spends a while waiting.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Each would copy the whole app. The tests of the build allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
