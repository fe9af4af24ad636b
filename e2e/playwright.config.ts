import { chromiumOptions } from '@pipfold/dev/stack/programs';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './harness/buildApp.ts',
  forbidOnly: true,
  reporter: 'list',
  fullyParallel: true,
  // Each worker runs a whole stack of its own.
  workers: 2,
  // Emptying a stack of the demo data takes minutes, so that test gets one that is thrown away.
  projects: [
    { name: 'demo', testMatch: 'everyRoute.spec.ts' },
    { name: 'empty', testIgnore: 'everyRoute.spec.ts' },
  ],
  timeout: 180_000,
  // The first call of each function starts a process, which takes seconds on a busy computer.
  expect: { timeout: 25_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
});
