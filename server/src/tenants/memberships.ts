import type {
  Membership,
  OwnMembership,
} from '@sagitta/core/tenants/schemas.ts';
import type { SelectQueryBuilder } from 'kysely';
import type {
  AccountContext,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';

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

function selectMemberships({
  db,
  tenantId,
}: TenantContext): SelectQueryBuilder<DB, 'memberships' | 'users', Membership> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['users.displayName', 'users.email'])
    .where('tenantId', '=', tenantId);
}

export function listMemberships(context: TenantContext): Promise<Membership[]> {
  return selectMemberships(context)
    .orderBy('active', 'desc')
    .orderBy('users.displayName', (order) => order.collate('und-x-icu'))
    .execute();
}

export async function getMembership(
  context: TenantContext,
  membershipId: string,
): Promise<Membership> {
  const membership = await selectMemberships(context)
    .where('memberships.id', '=', membershipId)
    .executeTakeFirst();
  return requireRow(membership, 'membership');
}
