import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './browser/chromium.js';

export default defineConfig({
  testDir: 'journeys',
  globalSetup: './browser/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Journeys mostly wait, so this suits two cores as well.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: CHROMIUM,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
