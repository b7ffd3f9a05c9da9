import { randomUUID } from 'node:crypto';
import { getDefaultCurrency } from '@sagitta/core/tenants/currencies.ts';
import type { NewTenant, Tenant } from '@sagitta/core/tenants/schemas.ts';
import { listFieldChanges } from '../audit/fieldChanges.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { getProfile } from '../auth/users.ts';
import {
  runAsSystem,
  type AccountContext,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { MasterKeys } from '../infrastructure/storage/MasterKey.ts';
import { createTenantKey } from '../infrastructure/storage/tenantKeys.ts';
import { createDefaultTemplates } from '../reports/templates/defaultTemplates.ts';
import { listLocations, updateLocation } from './locations.ts';
import { listMemberships } from './memberships.ts';
import { publishTeamUpdate } from './publishTeamUpdate.ts';
import { recordDisclaimerAcceptance } from './recordDisclaimerAcceptance.ts';
import { updateTenant } from './tenants.ts';
import { updateMembership } from './updateMembership.ts';

function getCountryDefaults(
  country: string | undefined,
): Pick<Tenant, 'currency' | 'reportLanguage'> {
  return {
    currency: getDefaultCurrency(country),
    reportLanguage: country === 'PL' ? 'pl' : 'en',
  };
}

export async function createTenant(
  accountContext: AccountContext,
  { id: tenantId = randomUUID(), ...fields }: NewTenant,
  masterKeys: MasterKeys,
): Promise<Tenant> {
  const { db, now, userId } = accountContext;
  const { name, location, canSignReports } = fields;
  const profile = await getProfile(accountContext);
  return runAsSystem(accountContext, tenantId, async (context) => {
    const defaults = getCountryDefaults(location.country);
    const tenant = await db
      .insertInto('tenants')
      .values({ ...defaults, id: tenantId, name, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!tenant) return applyRetry(context, fields);

    await createTenantKey(context, masterKeys);
    await createDefaultTemplates(context, tenant.reportLanguage);
    await db
      .insertInto('locations')
      .values({ ...location, tenantId })
      .execute();
    const access = { role: 'admin', canSignReports } as const;
    await db
      .insertInto('memberships')
      .values({ ...access, tenantId, userId })
      .execute();
    await recordDisclaimerAcceptance(context, profile);
    await recordAuditEvent(context, 'tenant_created', {
      entityId: tenantId,
      details: { changes: listFieldChanges({}, { name, ...access }) },
    });
    await publishTeamUpdate(context, userId);
    return tenant;
  });
}

/** A retry may carry edited values. It applies only to a tenant that is still as the caller created it. */
async function applyRetry(
  context: TenantContext,
  { name, location, canSignReports }: NewTenant,
): Promise<Tenant> {
  const [membership, otherMembership] = await listMemberships(context);
  const [firstLocation, otherLocation] = await listLocations(context);
  if (
    membership?.userId !== context.userId ||
    !firstLocation ||
    otherMembership ||
    otherLocation
  ) {
    throw new ApiError('id_conflict', 'id is already in use');
  }
  await updateLocation(context, firstLocation.id, location);
  await updateMembership(context, membership.id, { canSignReports });
  const defaults = location.country && getCountryDefaults(location.country);
  return updateTenant(context, { name, ...defaults });
}
