// release-0.1.0/ holds what that version wrote (pg_dump --data-only --column-inserts,
// and the stored objects), and what readCaseContent returned from it.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { verifyCommand } from '@sagitta/server/commands/verifyCommand.ts';
import { connectToDatabase } from '@sagitta/server/infrastructure/database/connectToDatabase.ts';
import { silentWorkerLogger } from '@sagitta/server/infrastructure/jobs/silentWorkerLogger.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../dev/ApiClient.ts';
import { parseDevConfig, PROJECT_DIRECTORY } from '../../../dev/config.ts';
import { createOrdinaryOwner } from '../../../dev/database/createOrdinaryOwner.ts';
import { createTemporaryDatabase } from '../../../dev/database/databases.ts';
import { MemoryBlobStore } from '../../../dev/standIns/MemoryBlobStore.ts';
import { MemoryMailer } from '../../../dev/standIns/MemoryMailer.ts';
import { MemoryPushSender } from '../../../dev/standIns/MemoryPushSender.ts';
import { plainHttpTransport } from '../../../dev/standIns/plainHttpTransport.ts';
import { startFixtureServer } from '../../../dev/startFixtureServer.ts';
import { renewSession } from '../../../dev/fixtures/users.ts';
import { readCaseContent } from '../../support/caseContent.ts';
import { runCommand } from './maintenanceTest.ts';
import release from './release-0.1.0/content.json' with { type: 'json' };

const LAST_RELEASED_MIGRATION = 1120;

async function loadReleasedDatabase(client, databaseUrl) {
  await runMigrations({
    connectionString: databaseUrl,
    logger: silentWorkerLogger,
  });
  await runner({
    dbClient: client,
    dir: path.join(PROJECT_DIRECTORY, 'server/migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    count: LAST_RELEASED_MIGRATION,
    timestamp: true,
    singleTransaction: true,
    log: () => undefined,
  });
  // Some policies accept a new row only from its author.
  const { rows } = await client.query(
    'SELECT relname FROM pg_class WHERE relforcerowsecurity',
  );
  const setRowSecurity = (mode) =>
    client.query(
      rows
        .map(
          ({ relname }) => `ALTER TABLE ${relname} ${mode} ROW LEVEL SECURITY;`,
        )
        .join(''),
    );
  await setRowSecurity('NO FORCE');
  await client.query(
    await readFile(
      path.join(import.meta.dirname, 'release-0.1.0/rows.sql'),
      'utf8',
    ),
  );
  await setRowSecurity('FORCE');
}

async function selectRowsByTable(client) {
  const { rows: tables } = await client.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const entries = await Array.fromAsync(tables, async ({ tablename }) => [
    tablename,
    (await client.query(`SELECT * FROM ${tablename} AS t ORDER BY t::text`))
      .rows,
  ]);
  return Object.fromEntries(entries);
}

test('opens the data of version 0.1.0 whole, and only with its key', async () => {
  await using resources = new AsyncDisposableStack();
  const owner = resources.use(await createOrdinaryOwner());
  const { url } = resources.use(await createTemporaryDatabase(owner.url));
  const client = await connectToDatabase(url);
  resources.defer(() => client.end());
  await loadReleasedDatabase(client, url);
  await client.query(`UPDATE patients SET notes = 'Has a pacemaker',
    location_ids = ARRAY(SELECT id FROM locations WHERE tenant_id = patients.tenant_id ORDER BY id)`);
  const { migrations, patients, ...releasedRows } =
    await selectRowsByTable(client);
  expect(migrations).toHaveLength(37);

  const blobStore = new MemoryBlobStore();
  for (const [key, base64] of Object.entries(release.objects)) {
    await blobStore.writeBlob(key, [Buffer.from(base64, 'base64')]);
  }
  const startServer = (STORAGE_ENCRYPTION_KEY) =>
    startFixtureServer(
      parseDevConfig({
        DATABASE_URL: url,
        HOST: '127.0.0.1',
        PORT: '0',
        STORAGE_ENCRYPTION_KEY,
      }),
      {
        blobStore,
        mailer: new MemoryMailer(),
        pushSender: new MemoryPushSender(),
        transport: plainHttpTransport,
        transcriber: null,
        imageAnalyzer: null,
        logger: createLogger('warn'),
      },
    );
  await expect(startServer(btoa('x'.repeat(32)))).rejects.toThrow(
    'STORAGE_ENCRYPTION_KEY is not the key',
  );
  const migratedRows = await selectRowsByTable(client);
  expect(migratedRows.migrations.length).toBeGreaterThan(migrations.length);
  expect(migratedRows).toMatchObject({
    ...releasedRows,
    patients: patients.map(({ notes, ...columns }) => columns),
    patient_notes: patients.flatMap(({ id, location_ids, notes }) =>
      location_ids.map((location_id) => ({
        patient_id: id,
        location_id,
        text: notes,
      })),
    ),
  });

  const server = resources.use(await startServer(release.encryptionKey));
  const api = new ApiClient(server.url, undefined, release.tenantId);
  await renewSession(server, { userId: release.userId, api });
  expect(await readCaseContent(api, release.content.case.id)).toMatchObject(
    release.content,
  );
  const { lines } = await runCommand(server, verifyCommand);
  expect(lines.at(-1)).toBe(
    `Total: ${blobStore.blobs.size} intact, 0 to restore, 0 queued for rebuilding`,
  );
});
