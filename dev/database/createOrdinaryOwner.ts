import { randomBytes } from 'node:crypto';
import { connectToDatabase } from '@sagitta/server/infrastructure/database/connectToDatabase.ts';
import { parseDevConfig } from '../config.ts';
import { replaceDatabaseName, runMaintenanceStatement } from './databases.ts';

const APPLICATION_ROLES = [
  'sagitta_account',
  'sagitta_member',
  'sagitta_system',
  'sagitta_link',
];

export async function isSuperuser(serverUrl: string): Promise<boolean> {
  const client = await connectToDatabase(
    replaceDatabaseName(serverUrl, 'postgres'),
  );
  const { rowCount } = await client
    .query('SELECT FROM pg_roles WHERE rolname = current_user AND rolsuper')
    .finally(() => client.end());
  return rowCount === 1;
}

/**
 * Returns `serverUrl` with a user who isn't a superuser: its own, or a temporary
 * one who can create a database and no role.
 */
export async function createOrdinaryOwner(
  serverUrl: string = parseDevConfig().DATABASE_URL,
): Promise<AsyncDisposable & { url: string }> {
  const resources = new AsyncDisposableStack();
  const url = new URL(serverUrl);
  if (await isSuperuser(serverUrl)) {
    url.username = `sagitta_test_${randomBytes(6).toString('hex')}`;
    url.password = randomBytes(16).toString('hex');
    const roleStatements = APPLICATION_ROLES.map(
      (role) => `DO $$ BEGIN CREATE ROLE ${role};
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL; END $$;`,
    );
    await runMaintenanceStatement(
      serverUrl,
      `${roleStatements.join('\n')}
      CREATE ROLE ${url.username} LOGIN CREATEDB PASSWORD '${url.password}'
        IN ROLE ${APPLICATION_ROLES.join()}`,
    );
    resources.defer(() =>
      runMaintenanceStatement(serverUrl, `DROP ROLE ${url.username}`),
    );
  }
  return Object.assign(resources, { url: url.href });
}
