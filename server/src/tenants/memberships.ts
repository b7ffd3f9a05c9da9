import type { OwnMembership } from '@sagitta/core/tenants/schemas.ts';
import type { AccountContext } from '../infrastructure/database/contexts.ts';

export function listOwnMemberships({
  db,
  userId,
}: AccountContext): Promise<OwnMembership[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('tenants', 'tenants.id', 'memberships.tenantId')
    .selectAll('memberships')
    .select('tenants.name as tenantName')
    .where('userId', '=', userId)
    .where('active', '=', true)
    .orderBy('tenants.name')
    .execute();
}
