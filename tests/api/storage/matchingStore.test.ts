import { requireMatchingStore } from '@sagitta/server/maintenance/requireMatchingStore.ts';
import { beforeAll, expect, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/database/databases.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { MemoryBlobStore } from '../../../dev/standIns/MemoryBlobStore.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
  await uploadTestStudy(await createTestTenant(server));
  return server.closeServer;
});

const checkStore = (blobStore, overrides) =>
  requireMatchingStore({ ...server.services.config, ...overrides }, blobStore);

test("refuses a store without the database's files, unless a setting allows it", async () => {
  await expect(checkStore(new MemoryBlobStore())).rejects.toThrow(
    "STORAGE_DIRECTORY: lacks this database's files",
  );
  await expect(
    checkStore(new MemoryBlobStore(), { STORAGE_ALLOW_MISSING_FILES: true }),
  ).resolves.toBeUndefined();
});

test('accepts a store that has lost any one file', async () => {
  const { blobs } = server.blobStore;
  for (const [key, bytes] of new Map(blobs)) {
    blobs.delete(key);
    await expect(checkStore(server.blobStore)).resolves.toBeUndefined();
    blobs.set(key, bytes);
  }
});

test('accepts an empty store for an empty database', async () => {
  await using database = await createTemporaryDatabase();
  await expect(
    checkStore(new MemoryBlobStore(), { DATABASE_URL: database.url }),
  ).resolves.toBeUndefined();
});

test.for(['checkHealth', 'readBlob'])(
  'accepts a store whose %s fails in an outage',
  async (methodName) => {
    const blobStore = new MemoryBlobStore();
    vi.spyOn(blobStore, methodName).mockImplementation(() => {
      throw new Error('connection refused');
    });
    await expect(checkStore(blobStore)).resolves.toBeUndefined();
  },
);
