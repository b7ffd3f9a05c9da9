// release-<version>/ holds what that version wrote (pg_dump --data-only --column-inserts,
// and the stored objects), and what readCaseContent returned from it.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { connectToDatabase } from '@sagitta/server/infrastructure/database/connectToDatabase.ts';
import { silentWorkerLogger } from '@sagitta/server/infrastructure/jobs/silentWorkerLogger.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { parseDevConfig, PROJECT_DIRECTORY } from '../../../dev/config.ts';
import { createOrdinaryOwner } from '../../../dev/database/createOrdinaryOwner.ts';
import { createTemporaryDatabase } from '../../../dev/database/databases.ts';
import { AdjustableClock } from '../../../dev/standIns/AdjustableClock.ts';
import { MemoryBlobStore } from '../../../dev/standIns/MemoryBlobStore.ts';
import { MemoryMailer } from '../../../dev/standIns/MemoryMailer.ts';
import { MemoryPushSender } from '../../../dev/standIns/MemoryPushSender.ts';
import { plainHttpTransport } from '../../../dev/standIns/plainHttpTransport.ts';
import { startFixtureServer } from '../../../dev/startFixtureServer.ts';

const LAST_MIGRATIONS = { '0.1.0': 1120, '0.2.0': 1650 };

const readReleaseFile = (version, name) =>
  readFile(path.join(import.meta.dirname, `release-${version}`, name), 'utf8');

async function loadReleasedDatabase(client, databaseUrl, version) {
  await runMigrations({
    connectionString: databaseUrl,
    logger: silentWorkerLogger,
  });
  await runner({
    dbClient: client,
    dir: path.join(PROJECT_DIRECTORY, 'server/migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    count: LAST_MIGRATIONS[version],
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
  await client.query(await readReleaseFile(version, 'rows.sql'));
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

/** Restores a database and a store as `version` left them. `startServer` migrates them, with the clock at that moment. */
export async function restoreRelease(version) {
  await using resources = new AsyncDisposableStack();
  const owner = resources.use(await createOrdinaryOwner());
  const { url } = resources.use(await createTemporaryDatabase(owner.url));
  const client = await connectToDatabase(url);
  resources.defer(() => client.end());
  await loadReleasedDatabase(client, url, version);

  const { objects, ...content } = JSON.parse(
    await readReleaseFile(version, 'content.json'),
  );
  const blobStore = new MemoryBlobStore();
  for (const [key, base64] of Object.entries(objects)) {
    await blobStore.writeBlob(key, [Buffer.from(base64, 'base64')]);
  }
  // At today's date, links and frame packs would have expired.
  const clock = new AdjustableClock();
  const { rows } = await client.query('SELECT max(at) FROM audit_events');
  clock.setTime(rows[0].max);
  const startServer = (STORAGE_ENCRYPTION_KEY = content.encryptionKey) =>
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
      clock,
    );
  return Object.assign(resources.move(), content, {
    client,
    objectCount: blobStore.blobs.size,
    startServer,
    selectRows: () => selectRowsByTable(client),
  });
}
