import { hasLocation } from '@sagitta/core/tenants/access.ts';
import type {
  Membership,
  MembershipChanges,
} from '@sagitta/core/tenants/schemas.ts';
import { listFieldChanges } from '../audit/fieldChanges.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../infrastructure/http/getNextRevision.ts';
import { disconnectSockets } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import { lockAdministrationAsAdmin } from './administrationLock.ts';
import { releaseCases } from './assignees.ts';
import { getMembership } from './memberships.ts';
import { publishTeamUpdate } from './publishTeamUpdate.ts';
import { validateAccess } from './validateAccess.ts';

export async function updateMembership(
  context: TenantContext,
  membershipId: string,
  request: MembershipChanges,
): Promise<Membership> {
  const { tenantId } = context;
  await lockAdministrationAsAdmin(context);
  const before = await getMembership(context, membershipId);
  const { userId } = before;
  const { role, locationIds, active } = { ...before, ...request };
  const canSignReports =
    request.canSignReports ??
    (role === 'admin' ? before.canSignReports : undefined);
  if (role !== 'admin' || !active) await requireOtherAdmin(context, userId);
  const fields = {
    ...(await validateAccess(context, { role, locationIds, canSignReports })),
    active,
  };
  const changes = listFieldChanges(
    { ...before, locationIds: before.locationIds.toSorted() },
    fields,
  );
  if (changes.length === 0) return before;
  const revision = getNextRevision(before, request.revision);
  const after = { ...before, ...fields, revision };

  // Admins who change their own membership lose their rows halfway through.
  await runAsSystem(context, tenantId, async (systemContext) => {
    await systemContext.db
      .updateTable('memberships')
      .set({ ...fields, revision })
      .where((eb) => eb.and({ tenantId, userId }))
      .execute();
    await recordAuditEvent(systemContext, getAuditAction(before, after), {
      entityId: userId,
      details: { changes },
    });
    await releaseCases(systemContext, userId, ({ locationId }) =>
      losesLocationCases(before, after, locationId),
    );
  });
  await publishTeamUpdate(context, userId);
  await disconnectSockets(context, [rooms.forUser(tenantId, userId)]);
  return after;
}

async function requireOtherAdmin(
  { db, tenantId }: TenantContext,
  userId: string,
): Promise<void> {
  const otherAdmin = await db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ tenantId, role: 'admin', active: true }))
    .where('userId', '!=', userId)
    .executeTakeFirst();
  if (!otherAdmin) {
    throw new ApiError('last_admin', 'tenant must keep an active admin');
  }
}

function getAuditAction(
  before: Membership,
  after: Membership,
): 'access_changed' | 'member_reactivated' | 'member_deactivated' {
  if (before.active === after.active) return 'access_changed';
  return after.active ? 'member_reactivated' : 'member_deactivated';
}

/** A case that was assigned from outside the member's locations stays with them. */
function losesLocationCases(
  before: Membership,
  after: Membership,
  locationId: string,
): boolean {
  return (
    !after.active ||
    !after.canSignReports ||
    (hasLocation(before, locationId) && !hasLocation(after, locationId))
  );
}
