import './tests/support/loadEnvFile.ts';
import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/getChromiumOptions.ts';
import workerCount from './tests/support/workerCount.cjs';

export default defineConfig({
  testDir: 'tests/e2e',
  // Node runs these as it does in production, without Playwright's transform.
  build: {
    external: ['core', 'server', 'dev'].map(
      (name) => `${import.meta.dirname}/${name}/**`,
    ),
  },
  fullyParallel: true,
  workers: workerCount,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    // page.route can't see what a service worker answers.
    serviceWorkers: 'block',
  },
  // A test runs at both sizes unless it has the tag @phone or @desktop.
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        isMobile: true,
      },
    },
    {
      name: 'desktop',
      grepInvert: /@phone/,
      use: { viewport: { width: 1440, height: 900 } },
    },
  ],
});
