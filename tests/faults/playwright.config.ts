import { defineConfig } from '@playwright/test';
import baseConfig, { DESKTOP } from '../../playwright.config.ts';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/faults',
  timeout: 600_000,
  use: { ...baseConfig.use, serviceWorkers: 'allow' },
  projects: [{ name: 'desktop', use: DESKTOP }],
});
