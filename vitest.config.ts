import './tests/support/loadEnvFile.ts';
import { defineConfig } from 'vitest/config';
import workerCount from './tests/support/workerCount.cjs';

export default defineConfig({
  test: {
    // In app/, *.test.ts is platform-free logic; *.test.tsx runs under jest-expo.
    include: [
      '{core,server,app,gateway}/src/**/*.test.ts',
      '{dev,bench}/**/*.test.ts',
      'tests/api/**/*.test.ts',
    ],
    setupFiles: ['tests/support/configurePropertyTests.ts'],
    maxWorkers: workerCount,
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
