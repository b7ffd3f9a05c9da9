import { randomUUID } from 'node:crypto';
import type { NewTenant, Tenant } from '@sagitta/core/tenants/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import {
  runAsSystem,
  type AccountContext,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { createTenantKey } from '../infrastructure/storage/tenantKeys.ts';

export function getTenant({ db, tenantId }: TenantContext): Promise<Tenant> {
  return db
    .selectFrom('tenants')
    .selectAll()
    .where('id', '=', tenantId)
    .executeTakeFirstOrThrow();
}

export async function createTenant(
  context: AccountContext,
  { id: tenantId = randomUUID(), name, location }: NewTenant,
  masterKey: Buffer,
): Promise<Tenant> {
  const { db, now, userId } = context;
  await runAsSystem(context, tenantId, async (systemContext) => {
    const inserted = await db
      .insertInto('tenants')
      .values({ id: tenantId, name, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return;
    await createTenantKey(systemContext, masterKey);
    await db
      .insertInto('locations')
      .values({ ...location, tenantId })
      .execute();
    await db
      .insertInto('memberships')
      .values({ tenantId, userId, role: 'admin', canSignReports: false })
      .execute();
    await recordAuditEvent(systemContext, 'tenant_created', {
      entityId: tenantId,
    });
  });

  // Read as the account, which sees the tenant only if it is a member.
  const tenant = await db
    .selectFrom('tenants')
    .selectAll()
    .where('id', '=', tenantId)
    .executeTakeFirst();
  if (!tenant) throw new ApiError('id_conflict', 'id is already in use');
  return tenant;
}
