import { verifyCommand } from '@sagitta/server/commands/verifyCommand.ts';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { waitForJobs } from '../../../dev/fixtures/waitForJobs.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';
import { runCommand, storeEveryObjectKind } from './maintenanceTest.ts';

let server, tenant, study, blobs, intactBlobs;

beforeAll(async () => {
  server = await startTestServer();
  tenant = await createTestTenant(server);
  study = await storeEveryObjectKind(server, tenant);
  ({ blobs } = server.blobStore);
  intactBlobs = new Map(blobs);
  return server.closeServer;
});

afterEach(() => {
  vi.restoreAllMocks();
  for (const [key, bytes] of intactBlobs) blobs.set(key, bytes);
});

const runVerify = (options) => runCommand(server, verifyCommand, options);
const selectRow = (table) =>
  server.ownerDb.selectFrom(table).selectAll().executeTakeFirstOrThrow();
const flipBit = (key) =>
  blobs.set(key, blobs.get(key).with(5, blobs.get(key)[5] ^ 1));

test('counts every kind of object, and exits with 0', async () => {
  const { exitCode, lines } = await runVerify();
  expect(exitCode).toBe(0);
  expect(lines.toSorted()).toEqual([
    `Total: ${blobs.size} intact, 0 to restore, 0 queued for rebuilding`,
    'attachment: 1 intact, 0 missing, 0 damaged, 0 unreadable',
    'original: 3 intact, 0 missing, 0 damaged, 0 unreadable',
    'pack: 1 intact, 0 missing, 0 damaged, 0 unreadable',
    'review: 1 intact, 0 missing, 0 damaged, 0 unreadable',
    'withheld: 1 intact, 0 missing, 0 damaged, 0 unreadable',
  ]);
});

test.each([
  ['damaged original', 'instances', flipBit],
  ['damaged withheld', 'withheldFiles', (key) => blobs.set(key, Buffer.of())],
  ['missing attachment', 'attachments', (key) => blobs.delete(key)],
])(
  'reports a %s by its ids, and exits with 1',
  async (label, table, damageBlob) => {
    const { objectKey } = await selectRow(table);
    damageBlob(objectKey);
    const { exitCode, lines } = await runVerify();
    expect(exitCode).toBe(1);
    expect(lines[0]).toBe(
      `${label} ${objectKey} tenant_id=${tenant.tenantId} case_id=${study.id}`,
    );
    expect(lines.at(-1)).toContain('1 to restore');
  },
);

test('reports an object that decrypts but differs from its checksum', async ({
  onTestFinished,
}) => {
  const { objectKey, sha256 } = await selectRow('attachments');
  const setChecksum = (value) =>
    server.ownerDb.updateTable('attachments').set('sha256', value).execute();
  onTestFinished(() => setChecksum(sha256));
  await setChecksum('0'.repeat(64));
  expect((await runVerify()).lines[0]).toContain(
    `damaged attachment ${objectKey}`,
  );
});

test('tells a failure of the store from damage', async () => {
  const failRead = () => {
    throw new Error('read failed');
  };
  const readBlob = vi
    .spyOn(server.blobStore, 'readBlob')
    .mockImplementationOnce(failRead);
  expect((await runVerify()).exitCode).toBe(0);

  readBlob.mockImplementation(failRead);
  expect((await runVerify()).lines).toContain(
    'original: 0 intact, 0 missing, 0 damaged, 3 unreadable',
  );

  vi.spyOn(server.blobStore, 'checkHealth').mockRejectedValue(
    new Error('down'),
  );
  await expect(runVerify()).rejects.toThrow();
});

test('discards no pack when the settings name an empty store', async () => {
  const pack = await selectRow('framePacks');
  blobs.clear();
  const { exitCode, lines } = await runVerify();
  expect(exitCode).toBe(1);
  expect(lines.at(-1)).toContain('Check STORAGE_DIRECTORY or S3_BUCKET');
  expect(await selectRow('framePacks')).toEqual(pack);
});

test('limits the check to the objects of --date', async () => {
  const year = `${new Date().getUTCFullYear()}`;
  expect(await runVerify({ date: year })).toEqual(await runVerify());
  expect((await runVerify({ date: '2001-02' })).lines).toEqual([
    'Total: 0 intact, 0 to restore, 0 queued for rebuilding',
  ]);
  await expect(runVerify({ date: '2001-2' })).rejects.toThrow('--date must be');
});

test('rebuilds a damaged pack, and exits with 0', async () => {
  const pack = await selectRow('framePacks');
  flipBit(pack.objectKey);
  const { exitCode, lines } = await runVerify();
  expect(exitCode).toBe(0);
  expect(lines.at(-1)).toContain('0 to restore, 1 queued for rebuilding');

  await waitForJobs(server);
  expect(blobs.has(pack.objectKey)).toBe(false);
  expect((await selectRow('framePacks')).entries).toEqual(pack.entries);
  expect((await runVerify()).lines).toContain(
    'pack: 1 intact, 0 missing, 0 damaged, 0 unreadable',
  );
});
