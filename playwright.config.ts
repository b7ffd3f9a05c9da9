import './tests/support/configureEnvironment.ts';
import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/getChromiumOptions.ts';
import { BROWSER_TIME_ZONE } from './tests/support/ContextPool.ts';
import workerCount from './tests/support/workerCount.cjs';

const V8_FLAGS = [
  // Later tests in the same renderer process run the same functions.
  '--no-flush-bytecode',
  // Optimized code is lost with its page, so only the pixel loops repay compiling it.
  '--no-maglev',
  '--invocation-count-for-turbofan=50000',
  '--min-semi-space-size=32',
];

const TOUCH_OPTIONS = { hasTouch: true, isMobile: true };
const PHONE = { viewport: { width: 390, height: 844 }, ...TOUCH_OPTIONS };
const TABLET = { viewport: { width: 820, height: 1180 }, ...TOUCH_OPTIONS };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };

const launchOptions = getChromiumOptions();
launchOptions.env = { ...process.env, TZ: BROWSER_TIME_ZONE };
launchOptions.args?.push(
  `--js-flags=${V8_FLAGS.join(' ')}`,
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
);

export default defineConfig({
  testDir: 'tests/e2e',
  // Node runs these as it does in production, without Playwright's transform.
  build: {
    external: ['core', 'server', 'dev'].map(
      (name) => `${import.meta.dirname}/${name}/**`,
    ),
  },
  fullyParallel: true,
  // On two cores, a third worker runs while the others wait for timers.
  workers: Math.max(workerCount, 3),
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: BROWSER_TIME_ZONE,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    // page.route can't see what a service worker answers.
    serviceWorkers: 'block',
  },
  // A test runs at both sizes unless it has the tag @phone or @desktop. `npm test` runs
  // the first two projects, which leave out the second size and the tag @extended.
  projects: [
    { name: 'phone', use: PHONE, grepInvert: /@desktop|@extended/ },
    {
      name: 'desktop',
      use: DESKTOP,
      grep: /@desktop/,
      grepInvert: /@extended/,
    },
    {
      name: 'extended-phone',
      use: PHONE,
      grep: /@extended/,
      grepInvert: /@desktop/,
    },
    {
      name: 'extended-tablet',
      use: TABLET,
      testMatch: 'screens.spec.ts',
      grepInvert: /@phone|@desktop/,
    },
    {
      name: 'extended-desktop',
      use: DESKTOP,
      grep: [/@extended/, /^(?!.*@desktop)/],
      grepInvert: /@phone/,
    },
  ],
});
