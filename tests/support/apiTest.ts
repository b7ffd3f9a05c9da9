import { Transcoder } from '@sagitta/server/imaging/transcoding/Transcoder.ts';
import { PdfRenderer } from '@sagitta/server/infrastructure/pdf/PdfRenderer.ts';
import type { Services } from '@sagitta/server/services.ts';
import { createScanPool } from '@sagitta/server/uploads/createScanPool.ts';
import { test as baseTest } from 'vitest';
import {
  createTestTenant,
  type TestTenant,
} from '../../dev/fixtures/tenants.ts';
import { startTestServer, type TestServer } from '../../dev/startTestServer.ts';

export { describe, expect } from 'vitest';

/** `server` is shared by the tests of one file; `tenant` is new for each test. */
export const test = baseTest.extend<{
  threadPools: Pick<Services, 'pdfRenderer' | 'scanPool' | 'transcoder'>;
  server: TestServer;
  tenant: TestTenant;
}>({
  // They hold no state, and their threads take longer to start than most tests to run.
  threadPools: [
    async ({}, use) => {
      await using pdfRenderer = new PdfRenderer();
      await using transcoder = new Transcoder();
      const scanPool = createScanPool();
      await use({ pdfRenderer, scanPool, transcoder });
      await scanPool.destroy();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ threadPools }, use) => {
      await using server = await startTestServer();
      Object.assign(server.services, threadPools);
      await use(server);
    },
    { scope: 'file' },
  ],
  tenant: async ({ server }, use) => use(await createTestTenant(server)),
});
