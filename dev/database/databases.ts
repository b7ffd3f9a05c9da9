import { randomBytes } from 'node:crypto';
import { connectToDatabase } from '@sagitta/server/infrastructure/database/connectToDatabase.ts';
import { StartupError } from '@sagitta/server/infrastructure/startupErrors.ts';
import pg from 'pg';
import { parseDevConfig } from '../config.ts';

const INVALID_CATALOG_NAME = '3D000';

export interface TemporaryDatabase extends AsyncDisposable {
  name: string;
  url: string;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the same server. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = await connectToDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
  );
  try {
    await client.query(statement);
  } catch (cause) {
    throw new StartupError(
      `${statement} failed as the user in DATABASE_URL: ${(cause as Error).message}`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await (await connectToDatabase(url)).end();
  } catch (error) {
    const cause = (error as Error).cause as { code?: string } | undefined;
    if (cause?.code !== INVALID_CATALOG_NAME) throw error;
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await runMaintenanceStatement(url, buildCreateStatement(name));
  }
}

function buildCreateStatement(
  name: string,
  templateName = 'template0',
): string {
  return `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${templateName} ENCODING 'UTF8'`;
}

/** Creates a database on the server of `serverUrl`, empty or a copy of `templateName`. Disposing of it drops it. */
export async function createTemporaryDatabase(
  serverUrl: string = parseDevConfig().DATABASE_URL,
  templateName?: string,
): Promise<TemporaryDatabase> {
  const name = `sagitta_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(
    serverUrl,
    buildCreateStatement(name, templateName),
  );
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    [Symbol.asyncDispose]: () =>
      runMaintenanceStatement(serverUrl, `DROP DATABASE ${name}`),
  };
}
