import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
