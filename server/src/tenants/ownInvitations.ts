import type {
  OwnInvitation,
  OwnMembership,
} from '@sagitta/core/tenants/schemas.ts';
import { sql, type Selectable } from 'kysely';
import { enqueueAllocation } from '../allocation/allocateWaitingCasesJob.ts';
import { listFieldChanges } from '../audit/fieldChanges.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { getProfile } from '../auth/users.ts';
import {
  runAsSystem,
  type AccountContext,
} from '../infrastructure/database/contexts.ts';
import type { Invitations } from '../infrastructure/database/schema.generated.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { lockAdministration } from './administrationLock.ts';
import { deleteInvitation } from './invitations.ts';
import { listOwnMemberships } from './memberships.ts';
import { recordDisclaimerAcceptance } from './recordDisclaimerAcceptance.ts';

/** `email` is normalized by `emailSchema`. It needs no account. */
export async function hasPendingInvitation(
  { db, now }: Pick<AccountContext, 'db' | 'now'>,
  email: string,
): Promise<boolean> {
  const { rows } =
    await sql`SELECT WHERE has_pending_invitation(${email}, ${now})`.execute(
      db,
    );
  return rows.length > 0;
}

export async function listOwnInvitations(
  context: AccountContext,
): Promise<OwnInvitation[]> {
  return context.db
    .selectFrom('invitations')
    .innerJoin('tenants', 'tenants.id', 'invitations.tenantId')
    .innerJoin('users', 'users.id', 'invitations.inviterId')
    .select([
      'tenantId',
      'role',
      'tenants.name as tenantName',
      'users.displayName as inviterName',
      'users.email as inviterEmail',
    ])
    .where('invitations.email', '=', (await getProfile(context)).email)
    .where('expiresAt', '>', context.now)
    .orderBy('expiresAt')
    .execute();
}

/** A retry finds no invitation, and returns the membership that the first call made. */
export async function acceptInvitation(
  context: AccountContext,
  tenantId: string,
): Promise<OwnMembership> {
  const { db, userId, now } = context;
  const invitation = await lockOwnInvitation(context, tenantId);
  if (invitation) {
    const { id, email, expiresAt, role, locationIds, canSignReports } =
      invitation;
    if (expiresAt <= now) {
      throw new ApiError(
        'invitation_expired',
        `invitation expired at ${expiresAt}`,
      );
    }
    const access = { role, locationIds, canSignReports };
    const profile = await getProfile(context);
    await runAsSystem(context, tenantId, async (systemContext) => {
      await deleteInvitation(systemContext, id);
      await db
        .insertInto('memberships')
        .values({ ...access, tenantId, userId })
        .execute();
      await recordDisclaimerAcceptance(systemContext, profile);
      await recordAuditEvent(systemContext, 'invitation_accepted', {
        entityId: id,
        details: { inviteeEmail: email, changes: listFieldChanges({}, access) },
      });
      await enqueueAllocation(systemContext);
    });
  }
  const memberships = await listOwnMemberships(context);
  return requireRow(
    memberships.find((membership) => membership.tenantId === tenantId),
    'invitation',
  );
}

export async function declineInvitation(
  context: AccountContext,
  tenantId: string,
): Promise<void> {
  const { id, email } = requireRow(
    await lockOwnInvitation(context, tenantId),
    'invitation',
  );
  await runAsSystem(context, tenantId, async (systemContext) => {
    await deleteInvitation(systemContext, id);
    await recordAuditEvent(systemContext, 'invitation_declined', {
      entityId: id,
      details: { inviteeEmail: email },
    });
  });
}

async function lockOwnInvitation(
  context: AccountContext,
  tenantId: string,
): Promise<Selectable<Invitations> | undefined> {
  const { email } = await getProfile(context);
  await lockAdministration({ ...context, tenantId });
  return context.db
    .selectFrom('invitations')
    .selectAll()
    .where((eb) => eb.and({ tenantId, email }))
    .executeTakeFirst();
}
