import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.ts';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/faults',
  timeout: 600_000,
  use: { ...baseConfig.use, serviceWorkers: 'allow' },
  projects: baseConfig.projects.filter(({ name }) => name === 'desktop'),
});
