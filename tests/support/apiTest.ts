import { test as baseTest } from 'vitest';
import {
  createTestTenant,
  type TestTenant,
} from '../../dev/fixtures/tenants.ts';
import { startTestServer, type TestServer } from '../../dev/startTestServer.ts';

export { describe, expect } from 'vitest';

/** `server` is shared by the tests of one file; `tenant` is new for each test. */
export const test = baseTest.extend<{ server: TestServer; tenant: TestTenant }>(
  {
    server: [
      async ({}, use) => {
        const server = await startTestServer();
        await use(server);
        await server.close();
      },
      { scope: 'file' },
    ],
    tenant: async ({ server }, use) => use(await createTestTenant(server)),
  },
);
