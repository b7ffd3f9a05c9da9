import { createHash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { connectToDatabase } from '@sagitta/server/infrastructure/database/connectToDatabase.ts';
import { migrateDatabase } from '@sagitta/server/infrastructure/database/migrateDatabase.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import type pg from 'pg';
import { parseDevConfig, PROJECT_DIRECTORY } from '../config.ts';
import {
  createTemporaryDatabase,
  replaceDatabaseName,
  type TemporaryDatabase,
} from './databases.ts';

const TEMPLATE_PREFIX = 'sagitta_test_template_';
/** Other branches and clones may use the same server. */
const MAX_TEMPLATE_COUNT = 5;
/** The manifest pins the job queue, which has its own migrations. */
const SCHEMA_FILE_PATTERNS = ['server/migrations/*', 'server/package.json'];

function buildTemplateName(userName = ''): string {
  const hash = createHash('sha256').update(userName);
  const fileNames = globSync(SCHEMA_FILE_PATTERNS, { cwd: PROJECT_DIRECTORY });
  for (const fileName of fileNames.sort()) {
    hash.update(fileName);
    hash.update(readFileSync(path.join(PROJECT_DIRECTORY, fileName)));
  }
  return TEMPLATE_PREFIX + hash.digest('hex').slice(0, 12);
}

async function createTemplateIfMissing(
  client: pg.Client,
  serverUrl: string,
  name: string,
): Promise<void> {
  const { rows } = await client.query<{ datname: string }>(
    `SELECT datname FROM pg_database
    WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user
    ORDER BY oid DESC`,
    [TEMPLATE_PREFIX],
  );
  if (rows.some(({ datname }) => datname === name)) return;
  for (const { datname } of rows.slice(MAX_TEMPLATE_COUNT - 1))
    await client.query(`DROP DATABASE ${client.escapeIdentifier(datname)}`);
  // Copied, so that an interrupted run leaves no incomplete template.
  await using source = await createTemporaryDatabase(serverUrl);
  await migrateDatabase(source.url, createLogger('warn'));
  await client.query(`CREATE DATABASE ${name} TEMPLATE ${source.name}`);
}

/**
 * Creates a temporary database with the current schema, whose commits don't wait for
 * the disk. It copies a template, which takes a fraction of the time of the migrations.
 */
export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = parseDevConfig().DATABASE_URL;
  const client = await connectToDatabase(
    replaceDatabaseName(serverUrl, 'postgres'),
  );
  try {
    const templateName = buildTemplateName(client.user);
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [
      TEMPLATE_PREFIX,
    ]);
    await createTemplateIfMissing(client, serverUrl, templateName);
    await client.query('SELECT pg_advisory_unlock_all()');
    const database = await createTemporaryDatabase(serverUrl, templateName);
    await client.query(
      `ALTER DATABASE ${database.name} SET synchronous_commit = off`,
    );
    return database;
  } finally {
    await client.end();
  }
}
