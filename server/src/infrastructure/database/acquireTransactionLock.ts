import { sql } from 'kysely';
import type { TenantContext } from './contexts.ts';

/** Waits for the tenant's advisory lock `lockName`, and holds it until the transaction ends. */
export async function acquireTransactionLock(
  { db, tenantId }: TenantContext,
  lockName: string,
): Promise<void> {
  const key = `${tenantId}:${lockName}`;
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    db,
  );
}
