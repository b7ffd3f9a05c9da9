import path from 'node:path';
import { defineConfig } from 'vitest/config';
import { COMMON_OPTIONS } from '../../vitest.config.ts';

export default defineConfig({
  test: {
    ...COMMON_OPTIONS,
    include: ['tests/faults/**/*.test.ts'],
    // Four server processes take up to half of PostgreSQL's default 100 connections.
    maxWorkers: 2,
    testTimeout: 900_000,
    expect: { poll: { timeout: 120_000, interval: 100 } },
    // The server starts about 70 times, and strips its types only once with this.
    env: { NODE_COMPILE_CACHE: path.resolve('.data/compile-cache') },
  },
});
