import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { silentWorkerLogger } from '../jobs/silentWorkerLogger.ts';
import { StartupError } from '../startupErrors.ts';
import { connectToDatabase } from './connectToDatabase.ts';
import { hasTable } from './hasTable.ts';

const MIGRATIONS_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../migrations',
);
const INSUFFICIENT_PRIVILEGE = '42501';

async function requireUtf8Encoding(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(
    "SELECT WHERE current_setting('server_encoding') = 'UTF8'",
  );
  if (rowCount) return;
  throw new StartupError(
    'The database in DATABASE_URL is not in UTF-8. Create it with `createdb --template template0 --encoding UTF8`.',
  );
}

/** Code that predates a migration could write rows that the newer schema misreads. */
async function rejectNewerSchema(client: pg.Client): Promise<void> {
  if (!(await hasTable(client, 'migrations'))) return;
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const { rows } = await client.query<{ name: string }>(
    'SELECT name FROM public.migrations WHERE name <> ALL ($1) ORDER BY id',
    [fileNames.map((fileName) => path.parse(fileName).name)],
  );
  if (rows.length === 0) return;
  throw new StartupError(
    `The database in DATABASE_URL was migrated by a newer version of Sagitta (${rows.map((row) => row.name).join(', ')}). Run that version, or restore a backup from before the upgrade.`,
  );
}

/** Safe when several processes start together: they take turns under an advisory lock. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('sagitta.migrate'))");
    await requireUtf8Encoding(client);
    await rejectNewerSchema(client);
    await runMigrations({
      connectionString: databaseUrl,
      logger: silentWorkerLogger,
    });
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => undefined,
    });
    for (const { name } of applied) logger.info({ name }, 'migration applied');
  } catch (cause) {
    const { message, code } = cause as pg.DatabaseError;
    if (code !== INSUFFICIENT_PRIVILEGE) throw cause;
    throw new StartupError(
      `Cannot migrate as the user in DATABASE_URL, who must own the database and have CREATEROLE: ${message}`,
      { cause },
    );
  } finally {
    await client.end();
  }
}
