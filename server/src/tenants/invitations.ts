import { randomUUID } from 'node:crypto';
import {
  INVITATION_LIFETIME_DAYS,
  type Invitation,
  type NewInvitation,
} from '@sagitta/core/tenants/schemas.ts';
import { DAY_MS } from '@sagitta/core/time/durations.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { listFieldChanges } from '../audit/fieldChanges.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type {
  MemberContext,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import {
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';
import { lockAdministrationAsAdmin } from './administrationLock.ts';
import { publishTeamUpdate } from './publishTeamUpdate.ts';
import { validateAccess } from './validateAccess.ts';

const LIFETIME_MS = INVITATION_LIFETIME_DAYS * DAY_MS;

export type InvitationRow = Invitation & Pick<NewInvitation, 'language'>;

function selectInvitations({
  db,
  tenantId,
  now,
}: TenantContext): SelectQueryBuilder<
  DB,
  'invitations' | 'users',
  InvitationRow
> {
  return db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.inviterId')
    .selectAll('invitations')
    .select([
      'users.displayName as inviterName',
      sql<boolean>`expires_at <= ${now}`.as('isExpired'),
    ])
    .where('tenantId', '=', tenantId);
}

export function listInvitations(context: TenantContext): Promise<Invitation[]> {
  return selectInvitations(context).orderBy('expiresAt', 'desc').execute();
}

async function getInvitation(
  context: TenantContext,
  invitationId: string,
): Promise<InvitationRow> {
  const invitation = await selectInvitations(context)
    .where('invitations.id', '=', invitationId)
    .executeTakeFirst();
  return requireRow(invitation, 'invitation');
}

/** Replaces an earlier invitation with the same id, as on a retry, or to the same address. */
export async function createInvitation(
  context: MemberContext,
  { id = randomUUID(), email, language, ...request }: NewInvitation,
): Promise<InvitationRow> {
  const { db, tenantId, userId: inviterId, now } = context;
  await lockAdministrationAsAdmin(context);
  await checkAddressIsNew(context, email);
  const access = await validateAccess(context, request);
  const replacedInvitations = await db
    .selectFrom('invitations')
    .select(['id', 'email'])
    .where('tenantId', '=', tenantId)
    .where((eb) => eb.or({ id, email }))
    .execute();
  for (const replaced of replacedInvitations) {
    if (replaced.email === email) await deleteInvitation(context, replaced.id);
    else await revokeInvitation(context, replaced.id);
  }
  const expiresAt = addMilliseconds(now, LIFETIME_MS);
  await db
    .insertInto('invitations')
    .values({ ...access, tenantId, id, email, language, inviterId, expiresAt })
    .execute();
  await recordAuditEvent(context, 'invitation_sent', {
    entityId: id,
    details: { inviteeEmail: email, changes: listFieldChanges({}, access) },
  });
  await publishInvitationUpdate(context, id);
  return getInvitation(context, id);
}

export async function renewInvitation(
  context: MemberContext,
  id: string,
): Promise<InvitationRow> {
  const { db, tenantId, userId: inviterId, now } = context;
  await lockAdministrationAsAdmin(context);
  await db
    .updateTable('invitations')
    .set({ inviterId, expiresAt: addMilliseconds(now, LIFETIME_MS) })
    .where((eb) => eb.and({ tenantId, id }))
    .execute();
  const invitation = await getInvitation(context, id);
  await recordAuditEvent(context, 'invitation_resent', {
    entityId: id,
    details: { inviteeEmail: invitation.email },
  });
  await publishInvitationUpdate(context, id);
  return invitation;
}

export async function revokeInvitation(
  context: TenantContext,
  id: string,
): Promise<void> {
  await lockAdministrationAsAdmin(context);
  const { email } = await getInvitation(context, id);
  await deleteInvitation(context, id);
  await recordAuditEvent(context, 'invitation_revoked', {
    entityId: id,
    details: { inviteeEmail: email },
  });
}

export async function deleteInvitation(
  context: TenantContext,
  id: string,
): Promise<void> {
  await publishInvitationUpdate(context, id);
  await context.db
    .deleteFrom('invitations')
    .where((eb) => eb.and({ tenantId: context.tenantId, id }))
    .execute();
}

async function publishInvitationUpdate(
  context: TenantContext,
  id: string,
): Promise<void> {
  const { inviteeId } = await context.db
    .selectNoFrom(sql<string | null>`find_invitee_id(${id})`.as('inviteeId'))
    .executeTakeFirstOrThrow();
  await publishTeamUpdate(context, inviteeId);
}

async function checkAddressIsNew(
  { db, tenantId }: TenantContext,
  email: string,
): Promise<void> {
  const membership = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('active')
    .where((eb) => eb.and({ tenantId, email }))
    .executeTakeFirst();
  if (!membership) return;
  const code = membership.active ? 'already_member' : 'deactivated_member';
  throw createFieldError('email', code);
}
