import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/browser/launchOptions';
import { VIEWPORTS } from './e2e/support/browser/variants';

export default defineConfig({
  testDir: 'e2e/browser',
  outputDir: 'build-output/playwright',
  globalSetup: './e2e/support/browser/startPreview.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Two workers that sign in with the same demo phone would replace each other's code.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    viewport: VIEWPORTS[390],
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
