import { sql } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';

/** Serializes the changes of a tenant's settings, locations, members and invitations. */
export async function lockAdministration({
  db,
  tenantId,
}: TenantContext): Promise<void> {
  const lockName = `administration:${tenantId}`;
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
    db,
  );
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
