import { sql } from 'kysely';
import { StartupError } from '../startupErrors.ts';
import type { QueryBuilder } from './createPool.ts';

/**
 * Row policies name the user who ran the migration. To any other owner the
 * tables look empty, without an error, and every stored file unreferenced.
 */
export async function requireOwnerAccess(ownerDb: QueryBuilder): Promise<void> {
  const { rows } = await sql<{ tableName: string; roleName: string }>`
    SELECT polrelid::regclass AS table_name, polroles[1]::regrole AS role_name
    FROM pg_policy
    WHERE polname = 'owner_access' AND row_security_active(polrelid)
      AND NOT pg_has_role(polroles[1], 'USAGE')
    LIMIT 1`.execute(ownerDb);
  if (!rows[0]) return;
  throw new StartupError(
    `Row policies hide the table ${rows[0].tableName} from the user in DATABASE_URL. Connect as ${rows[0].roleName}, or as a member of that role.`,
  );
}
