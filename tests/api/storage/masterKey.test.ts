import { randomBytes } from 'node:crypto';
import { rotateKeyCommand } from '@sagitta/server/commands/rotateKeyCommand.ts';
import { listMasterKeys } from '@sagitta/server/infrastructure/storage/MasterKey.ts';
import { openEncryptedStore } from '@sagitta/server/infrastructure/storage/openEncryptedStore.ts';
import { createTenantKey } from '@sagitta/server/infrastructure/storage/tenantKeys.ts';
import { Database } from '@sagitta/server/infrastructure/database/Database.ts';
import { createOwnerDb } from '@sagitta/server/infrastructure/database/createPool.ts';
import { migrateDatabase } from '@sagitta/server/infrastructure/database/migrateDatabase.ts';
import { systemClock } from '@sagitta/server/infrastructure/clock.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createOrdinaryOwner } from '../../../dev/database/createOrdinaryOwner.ts';
import { createTemporaryDatabase } from '../../../dev/database/databases.ts';
import { MemoryBlobStore } from '../../../dev/standIns/MemoryBlobStore.ts';

const MISMATCH_MESSAGE = 'STORAGE_ENCRYPTION_KEY is not the key of';
const [OLD_KEY, NEW_KEY] = [randomBytes(32), randomBytes(32)];
const PLAINTEXT = Buffer.from('Lindqvist^Ada');

const logger = createLogger('error');
const blobStore = new MemoryBlobStore();
const resources = new AsyncDisposableStack();
let databaseUrl, database, ownerDb;

beforeAll(async () => {
  const owner = resources.use(await createOrdinaryOwner());
  databaseUrl = resources.use(await createTemporaryDatabase(owner.url)).url;
  await migrateDatabase(databaseUrl, logger);
  database = new Database(databaseUrl, systemClock, logger, 2);
  ownerDb = createOwnerDb(databaseUrl, logger, 2);
  resources.defer(() => Promise.all([database.closePool(), ownerDb.destroy()]));
});
afterAll(() => resources.disposeAsync());
beforeEach(async () => void (await ownerDb.deleteFrom('tenantKeys').execute()));

const buildConfig = (key, previousKey) => ({
  DATABASE_URL: databaseUrl,
  STORAGE_ENCRYPTION_KEY: key,
  STORAGE_PREVIOUS_ENCRYPTION_KEY: previousKey,
});

/** What a server process does as it starts. */
const openStore = (...keys) =>
  openEncryptedStore(buildConfig(...keys), { blobStore, logger });
const rotateKey = (...keys) =>
  rotateKeyCommand.runCommand(
    { config: buildConfig(...keys), ownerDb },
    {},
    () => null,
  );

async function createTenant(keys, beforeCommit) {
  const id = crypto.randomUUID();
  await database.runInSystemTransaction(id, async (context) => {
    await context.db
      .insertInto('tenants')
      .values({ id, name: 'Test', createdAt: context.now })
      .execute();
    await createTenantKey(context, listMasterKeys(buildConfig(...keys)));
    await beforeCommit?.();
  });
  return id;
}

/** Returns the arguments of `readObject`. */
async function storeUnderOldKey() {
  await using store = await openStore(OLD_KEY);
  const tenantId = await createTenant([OLD_KEY]);
  return [tenantId, await store.writeObject(tenantId, [PLAINTEXT])];
}

test('refuses another key once a tenant exists', async () => {
  await storeUnderOldKey();
  await expect(openStore(NEW_KEY)).rejects.toThrow(MISMATCH_MESSAGE);
});

test('refuses another key on an empty database only while a process runs', async () => {
  {
    await using _store = await openStore(OLD_KEY);
    await expect(openStore(NEW_KEY)).rejects.toThrow(MISMATCH_MESSAGE);
  }
  await using _store = await openStore(NEW_KEY);
  await expect(createTenant([OLD_KEY])).rejects.toThrow(MISMATCH_MESSAGE);
});

test('keeps every process working through a rolling rotation', async () => {
  const objects = [await storeUnderOldKey()];
  await using restartedStore = await openStore(NEW_KEY, OLD_KEY);
  async function storeInNewTenant() {
    const tenantId = await createTenant([NEW_KEY, OLD_KEY]);
    objects.push([
      tenantId,
      await restartedStore.writeObject(tenantId, [PLAINTEXT]),
    ]);
    return objects.at(-1);
  }
  {
    await using oldStore = await openStore(OLD_KEY);
    await expect(rotateKey(NEW_KEY, OLD_KEY)).rejects.toThrow(
      `pid ${process.pid}`,
    );
    expect(await oldStore.readObject(...(await storeInNewTenant()))).toEqual(
      PLAINTEXT,
    );
  }

  await rotateKey(NEW_KEY, OLD_KEY);
  await storeInNewTenant();
  await using newStore = await openStore(NEW_KEY);
  for (const object of objects) {
    expect(await restartedStore.readObject(...object)).toEqual(PLAINTEXT);
    expect(await newStore.readObject(...object)).toEqual(PLAINTEXT);
  }
  await expect(openStore(OLD_KEY)).rejects.toThrow(MISMATCH_MESSAGE);
  await expect(createTenant([OLD_KEY])).rejects.toThrow(MISMATCH_MESSAGE);
  expect(await rotateKey(NEW_KEY, OLD_KEY)).toBe(0);
});

test('includes a tenant that is being created as the rotation starts', async () => {
  await storeUnderOldKey();
  const waitingSessions = sql`SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  let rotation;
  const tenantId = await createTenant([NEW_KEY, OLD_KEY], () => {
    rotation = rotateKey(NEW_KEY, OLD_KEY);
    return expect
      .poll(async () => (await waitingSessions.execute(ownerDb)).rows)
      .toHaveLength(1);
  });
  await rotation;
  await using store = await openStore(NEW_KEY);
  expect(await store.writeObject(tenantId, [PLAINTEXT])).toMatchObject({
    byteCount: PLAINTEXT.length,
  });
});

test("changes nothing if one tenant's key cannot be unwrapped", async () => {
  const object = await storeUnderOldKey();
  const tenantId = await createTenant([OLD_KEY]);
  await ownerDb
    .updateTable('tenantKeys')
    .set('wrappedKey', randomBytes(40))
    .where('tenantId', '=', tenantId)
    .execute();
  await expect(rotateKey(NEW_KEY, OLD_KEY)).rejects.toThrow(
    `tenant ${tenantId}`,
  );
  await using store = await openStore(OLD_KEY);
  expect(await store.readObject(...object)).toEqual(PLAINTEXT);
});

test('requires two different keys for a rotation', async () => {
  for (const previousKey of [undefined, OLD_KEY]) {
    await expect(rotateKey(OLD_KEY, previousKey)).rejects.toThrow(
      'STORAGE_PREVIOUS_ENCRYPTION_KEY',
    );
  }
});

test('refuses to rotate to a key with which the server would not start', async () => {
  const object = await storeUnderOldKey();
  await expect(rotateKey(Buffer.alloc(32), OLD_KEY)).rejects.toThrow(
    'STORAGE_ENCRYPTION_KEY: expected random bytes',
  );
  await using store = await openStore(OLD_KEY);
  expect(await store.readObject(...object)).toEqual(PLAINTEXT);
});

test('refuses a database user from whom a policy hides rows', async ({
  onTestFinished,
}) => {
  const setPolicyRole = (role) =>
    sql
      .raw(`ALTER POLICY owner_access ON instances TO ${role}`)
      .execute(ownerDb);
  onTestFinished(() => setPolicyRole('CURRENT_USER'));
  await setPolicyRole('pg_monitor');
  await expect(openStore(OLD_KEY)).rejects.toThrow(
    'hide the table instances from the user in DATABASE_URL',
  );
});
