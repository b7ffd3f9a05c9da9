import type { NotificationKind } from '@sagitta/core/notifications/kinds.ts';
import { sql } from 'kysely';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  createNotifications,
  type NotificationSubject,
} from './createNotifications.ts';

/** Notifies a location's staff or, if it has none, the admins. */
export async function notifyStaff(
  systemContext: TenantContext,
  { locationId }: { locationId: string },
  kind: NotificationKind,
  subject: NotificationSubject,
): Promise<void> {
  const { db, tenantId } = systemContext;
  const members = await db
    .selectFrom('memberships')
    .select(['userId', 'role'])
    .where((eb) => eb.and({ tenantId, active: true }))
    .where(sql<boolean>`(role = 'admin' OR ${locationId} = ANY (location_ids))`)
    .execute();
  const { staff, admin } = Object.groupBy(members, ({ role }) => role);
  const userIds = (staff ?? admin ?? []).map(({ userId }) => userId);
  await createNotifications(systemContext, kind, subject, userIds);
}
