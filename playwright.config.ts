import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/stack/prerequisites';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  testIgnore: 'faults/**',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  fullyParallel: true,
  // Each worker runs a whole stack.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Differs from the homes' timezone, in which the app must show every time.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
