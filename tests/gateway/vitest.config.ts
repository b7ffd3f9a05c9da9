import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.ts';

// Apart from the other Node tests, because the production server needs `npm run build`.
export default defineConfig({
  test: { ...baseConfig.test, include: ['tests/gateway/**/*.test.ts'] },
});
