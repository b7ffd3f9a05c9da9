import { sql } from 'kysely';
import { acquireTransactionLock } from '../infrastructure/database/acquireTransactionLock.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';

/** Serializes the changes of a tenant's settings, locations, members and invitations. */
export function lockAdministration(context: TenantContext): Promise<void> {
  return acquireTransactionLock(context, 'administration');
}

/** Also refuses a caller who lost the admin role while waiting for the lock. */
export async function lockAdministrationAsAdmin(
  context: TenantContext,
): Promise<void> {
  await lockAdministration(context);
  const { rows } = await sql`SELECT WHERE get_member_role() = 'admin'`.execute(
    context.db,
  );
  if (rows.length === 0) {
    throw new ApiError('forbidden', 'caller is no longer an admin');
  }
}
