import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { deleteOrphansCommand } from '@sagitta/server/commands/deleteOrphansCommand.ts';
import { deleteOrphanedObjects } from '@sagitta/server/maintenance/deleteOrphanedObjects.ts';
import { requireListedObjectColumns } from '@sagitta/server/maintenance/objectReferences.ts';
import { sql } from 'kysely';
import { vi } from 'vitest';
import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';
import { test as apiTest, expect } from '../../support/apiTest.ts';
import { runCommand, storeEveryObjectKind } from './maintenanceTest.ts';

async function writeOrphan({ services }, { tenantId }) {
  const object = await services.encryptedStore.writeObject(tenantId, [
    Buffer.of(1),
  ]);
  return object.objectKey;
}

const test = apiTest.extend({
  // After a restart, objects go to a new directory.
  orphanKey: async ({ server, tenant }, use) => {
    await server.restartServer();
    await use(await writeOrphan(server, tenant));
    server.clock.setTime(new Date());
    await server.ownerDb.deleteFrom('objectDirectories').execute();
  },
});

function backdateDirectories({ ownerDb }, dayCount) {
  return ownerDb
    .updateTable('objectDirectories')
    .set('createdAt', sql`created_at - make_interval(days => ${dayCount})`)
    .execute();
}

async function advanceDays(server, dayCount) {
  server.clock.advanceClock(dayCount * DAY_MS);
  await backdateDirectories(server, dayCount);
}

const deleteOrphans = ({ services, ownerDb }) =>
  deleteOrphanedObjects({ ...services, ownerDb });
const listKeys = ({ blobStore }) => [...blobStore.blobs.keys()];

test('deletes an orphan after 7 days, no referenced object, and lists each directory once', async ({
  server,
  tenant,
  orphanKey,
}) => {
  await storeEveryObjectKind(server, tenant);
  const keys = listKeys(server);
  await advanceDays(server, 6);
  await deleteOrphans(server);
  expect(listKeys(server)).toEqual(keys);

  await advanceDays(server, 2);
  expect(await deleteOrphans(server)).toEqual({
    deletedCount: 1,
    unconfirmedCount: 0,
  });
  expect(listKeys(server)).toEqual(keys.filter((key) => key !== orphanKey));

  using listBlobs = vi.spyOn(server.blobStore, 'listBlobs');
  await deleteOrphans(server);
  expect(listBlobs).not.toHaveBeenCalled();
});

test('runs when the server starts', async ({ server, orphanKey }) => {
  await server.restartServer(() => advanceDays(server, 8));
  await expect.poll(() => listKeys(server)).not.toContain(orphanKey);
});

test.for([
  ['process', (server) => server.clock.advanceClock(8 * DAY_MS)],
  ['database', (server) => backdateDirectories(server, 8)],
])(
  'keeps an object when only the clock of the %s jumps',
  async ([, jumpClock], { server, orphanKey }) => {
    await jumpClock(server);
    await deleteOrphans(server);
    expect(listKeys(server)).toContain(orphanKey);
  },
);

test('leaves the objects of a restored database to the operator', async ({
  server,
  orphanKey,
}) => {
  // As a data-only restore does. tests/faults/backup.test.ts covers pg_restore.
  await sql`CREATE TEMPORARY TABLE copy ON COMMIT DROP AS TABLE object_directories;
    TRUNCATE object_directories;
    INSERT INTO object_directories TABLE copy`.execute(server.ownerDb);
  await advanceDays(server, 8);
  expect(await deleteOrphans(server)).toEqual({
    deletedCount: 0,
    unconfirmedCount: 1,
  });
  const { lines } = await runCommand(server, deleteOrphansCommand);
  expect(lines[0]).toBe('Unreferenced files: 0 deleted, 1 kept');
  expect(listKeys(server)).toContain(orphanKey);

  await runCommand(server, deleteOrphansCommand, { confirm: true });
  expect(listKeys(server)).not.toContain(orphanKey);
});

test("keeps another installation's objects in a shared store, even with --confirm", async ({
  server,
  orphanKey,
}) => {
  const keys = listKeys(server);
  expect(keys).toContain(orphanKey);
  await using otherServer = await startTestServer({
    adapters: { blobStore: server.blobStore },
  });
  await writeOrphan(otherServer, await createTestTenant(otherServer));
  await advanceDays(otherServer, 8);
  await runCommand(otherServer, deleteOrphansCommand, { confirm: true });
  expect(listKeys(server)).toEqual(keys);
});

test('lists every object column of the schema in OBJECT_TABLES, and indexes it', async ({
  server,
}) => {
  await requireListedObjectColumns(server.ownerDb);
  const { rows } = await sql`
    SELECT table_name FROM information_schema.columns WHERE column_name = 'object_key'
    EXCEPT SELECT tablename FROM pg_indexes WHERE indexdef LIKE '%split_part(object_key%'
  `.execute(server.ownerDb);
  expect(rows).toEqual([]);
});

test('deletes nothing while the schema has an unlisted object column', async ({
  server,
  orphanKey,
  onTestFinished,
}) => {
  await sql`CREATE TABLE recordings (audio_object_key text)`.execute(
    server.ownerDb,
  );
  onTestFinished(() => sql`DROP TABLE recordings`.execute(server.ownerDb));
  await advanceDays(server, 8);
  await expect(deleteOrphans(server)).rejects.toThrow(
    'recordings.audio_object_key',
  );
  expect(listKeys(server)).toContain(orphanKey);
});
