import type {
  SetupProgress,
  Tenant,
  TenantChanges,
} from '@sagitta/core/tenants/schemas.ts';
import { sql } from 'kysely';
import { enqueueAllocation } from '../allocation/allocateWaitingCasesJob.ts';
import { listFieldChanges } from '../audit/fieldChanges.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../infrastructure/http/getNextRevision.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import { translateDefaultTemplates } from '../reports/templates/defaultTemplates.ts';
import { lockAdministrationAsAdmin } from './administrationLock.ts';

export function getTenant({ db, tenantId }: TenantContext): Promise<Tenant> {
  return db
    .selectFrom('tenants')
    .selectAll()
    .where('id', '=', tenantId)
    .executeTakeFirstOrThrow();
}

export async function updateTenant(
  context: TenantContext,
  { revision, ...fields }: TenantChanges,
): Promise<Tenant> {
  const { db, tenantId } = context;
  await lockAdministrationAsAdmin(context);
  const tenant = await getTenant(context);
  const changes = listFieldChanges(tenant, fields);
  if (changes.length === 0) return tenant;
  const nextRevision = getNextRevision(tenant, revision);
  await recordAuditEvent(context, 'tenant_updated', {
    entityId: tenantId,
    details: { changes },
  });
  await publishEvent(
    context,
    [rooms.forTenant(tenantId)],
    'tenant:updated',
    {},
  );
  const updatedTenant = await db
    .updateTable('tenants')
    .set({ ...fields, revision: nextRevision })
    .where('id', '=', tenantId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (updatedTenant.reportLanguage !== tenant.reportLanguage) {
    await translateDefaultTemplates(
      context,
      tenant.reportLanguage,
      updatedTenant.reportLanguage,
    );
  }
  await enqueueAllocation(context);
  return updatedTenant;
}

export async function getSetupProgress({
  db,
  tenantId,
}: TenantContext): Promise<SetupProgress> {
  const isOwn = sql`tenant_id = ${tenantId}`;
  const { rows } = await sql<SetupProgress>`SELECT
    EXISTS (SELECT FROM locations WHERE ${isOwn} AND address <> '') AS has_location_details,
    EXISTS (SELECT FROM memberships WHERE ${isOwn} OFFSET 1)
      OR EXISTS (SELECT FROM invitations WHERE ${isOwn}) AS has_team,
    EXISTS (SELECT FROM doctors WHERE ${isOwn}) AS has_doctor,
    EXISTS (SELECT FROM patients WHERE ${isOwn}) AS has_patient,
    EXISTS (SELECT FROM cases WHERE ${isOwn} AND uploaded_at IS NOT NULL) AS has_study
  `.execute(db);
  return requireRow(rows[0], 'tenant');
}
