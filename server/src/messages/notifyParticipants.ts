import { sql } from 'kysely';
import type { CaseRow } from '../cases/caseUpdates.ts';
import {
  runAsSystem,
  type MemberContext,
} from '../infrastructure/database/contexts.ts';
import { createNotifications } from '../notifications/createNotifications.ts';

/**
 * Notifies the assignee, the grants' recipients, and earlier authors who can still read the case.
 * The provider's messages go to all of the centre's staff, because shifts change.
 */
export async function notifyParticipants(
  context: MemberContext,
  {
    id,
    locationId,
    patientId,
    assigneeId,
  }: Pick<CaseRow, 'id' | 'locationId' | 'patientId' | 'assigneeId'>,
): Promise<void> {
  const { tenantId, userId, member } = context;
  const hasGrant = sql`user_id IN (
    SELECT recipient_id FROM case_access_grants WHERE tenant_id = ${tenantId} AND case_id = ${id})`;
  const { rows } = await runAsSystem(context, tenantId, ({ db }) =>
    sql<{ userId: string }>`
      SELECT user_id FROM memberships m
      WHERE tenant_id = ${tenantId} AND active AND user_id <> ${userId}
        AND (user_id = ${assigneeId} OR ${hasGrant}
          OR role = 'staff' AND ${member.role !== 'staff'}
          OR user_id IN (
            SELECT author_id FROM messages WHERE tenant_id = ${tenantId} AND case_id = ${id}))
        AND (role = 'admin' OR ${hasGrant}
          OR ${locationId} = ANY (location_ids)
          OR role = 'radiologist' AND EXISTS (
            SELECT FROM cases
            WHERE tenant_id = ${tenantId} AND patient_id = ${patientId}
              AND (assignee_id = m.user_id OR location_id = ANY (m.location_ids))))`.execute(
      db,
    ),
  );
  await createNotifications(
    context,
    'message',
    id,
    rows.map((row) => row.userId),
  );
}
