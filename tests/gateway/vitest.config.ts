import { defineConfig } from 'vitest/config';
import { COMMON_OPTIONS, SHARED_WORKER_OPTIONS } from '../../vitest.config.ts';

// Apart from the other Node tests, because the production server needs `npm run build`.
export default defineConfig({
  test: {
    ...COMMON_OPTIONS,
    ...SHARED_WORKER_OPTIONS,
    include: ['tests/gateway/**/*.test.ts'],
  },
});
