import './tests/support/configureEnvironment.ts';
import { defineConfig } from 'vitest/config';
import workerCount from './tests/support/workerCount.cjs';

// vi.mock works only on modules that Vite loads anew for the test file.
const FILES_WITH_MODULE_MOCKS = ['tests/api/system/transport.test.ts'];

const NODE_SOURCE_PATTERN = new RegExp(
  `^${RegExp.escape(import.meta.dirname)}/(core|server|gateway|dev)/(?!.*[.]test[.]ts$)`,
);

/** Without `projects`, whose files any configuration that spreads them would run too. */
export const COMMON_OPTIONS = {
  setupFiles: [
    'tests/support/configurePropertyTests.ts',
    'tests/support/restoreTimers.ts',
  ],
  maxWorkers: workerCount,
  restoreMocks: true,
  unstubEnvs: true,
  unstubGlobals: true,
  testTimeout: 120_000,
  hookTimeout: 180_000,
  expect: { poll: { timeout: 30_000 } },
};

/** Each worker loads the source once, as Node does in production. */
export const SHARED_WORKER_OPTIONS = {
  isolate: false,
  server: { deps: { external: [NODE_SOURCE_PATTERN] } },
};

export default defineConfig({
  test: {
    ...COMMON_OPTIONS,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          // In app/, *.test.ts is platform-free logic; *.test.tsx runs under jest-expo.
          include: [
            '{core,server,app,gateway}/src/**/*.test.ts',
            '{dev,bench}/**/*.test.ts',
            'tests/*.test.ts',
            'tests/api/**/*.test.ts',
          ],
          exclude: FILES_WITH_MODULE_MOCKS,
          ...SHARED_WORKER_OPTIONS,
        },
      },
      {
        extends: true,
        test: { name: 'isolated', include: FILES_WITH_MODULE_MOCKS },
      },
    ],
  },
});
