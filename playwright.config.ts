import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/prerequisites';
import { TEST_ADDRESSES } from './dev/stack/testStack';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: TEST_ADDRESSES.appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Phones do not hint fonts, and hinting changes where text wraps.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
