import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../test-results/faults',
  forbidOnly: true,
  fullyParallel: true,
  // The production builds run on real time, so most of a test is spent waiting.
  workers: 3,
  timeout: 480_000,
  expect: { timeout: 120_000 },
  reporter: 'list',
  reportSlowTests: null,
});
