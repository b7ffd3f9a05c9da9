import type { NotificationKind } from '@sagitta/core/notifications/kinds.ts';
import { sql } from 'kysely';
import type { CaseRow } from '../cases/caseUpdates.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { createNotifications } from './createNotifications.ts';

/** Notifies the staff of the case's location, and of a withdrawn report also the admins. Returns their number. */
export async function notifyCentre(
  context: TenantContext,
  kind: NotificationKind,
  { id, locationId }: CaseRow,
): Promise<number> {
  const recipients = await context.db
    .selectFrom('memberships')
    .select('userId')
    .where('tenantId', '=', context.tenantId)
    .where('active', '=', true)
    .where(
      sql<boolean>`(role = 'staff' AND ${locationId} = ANY (location_ids)
        OR role = 'admin' AND ${kind === 'entered_in_error'})`,
    )
    .execute();
  const userIds = recipients.map((recipient) => recipient.userId);
  await createNotifications(context, kind, id, userIds);
  return userIds.length;
}
