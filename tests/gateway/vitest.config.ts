import { defineConfig } from 'vitest/config';
import { COMMON_OPTIONS, SHARED_WORKER_OPTIONS } from '../../vitest.config.ts';

// Apart from the other Node tests, because the production server needs `npm run build`.
export default defineConfig({
  test: {
    ...COMMON_OPTIONS,
    ...SHARED_WORKER_OPTIONS,
    include: ['tests/gateway/**/*.test.ts'],
    // Each poll is a request, and most waits last for Orthanc's stable age or longer.
    expect: { poll: { ...COMMON_OPTIONS.expect.poll, interval: 250 } },
  },
});
