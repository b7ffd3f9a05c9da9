import type { UnreadAlert } from '@sagitta/core/notifications/schemas.ts';
import { sql } from 'kysely';
import { isOnDuty } from '../allocation/readers.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import { selectNotifications } from './selectNotifications.ts';

const MAX_UNREAD_COUNT = 100;

/** Lists unread notifications of active members, newest first, without patient data. */
export function listUnreadAlerts(
  context: TenantContext,
  filter: { ids: string[] } | { userId: string },
): Promise<(UnreadAlert & { userId: string })[]> {
  const { tenantId, now } = context;
  const query = selectNotifications(context)
    .innerJoin('tenants', 'tenants.id', 'notifications.tenantId')
    .innerJoin('memberships', 'memberships.userId', 'notifications.userId')
    .select([
      'notifications.id as notificationId',
      'notifications.tenantId',
      'notifications.userId',
      'notifications.caseId',
      'notifications.studyReviewId',
      'notifications.kind',
      'notifications.createdAt',
      'cases.status as caseStatus',
      'tenants.name as tenantName',
      sql<boolean>`can_sign_reports AND NOT (${isOnDuty(now)})`.as(
        'isSilenced',
      ),
    ])
    .where('memberships.tenantId', '=', tenantId)
    .where('memberships.active', '=', true)
    .where('notifications.read', '=', false)
    .orderBy('notifications.createdAt', 'desc');
  return 'ids' in filter
    ? query.where('notifications.id', 'in', filter.ids).execute()
    : query
        .where('notifications.userId', '=', filter.userId)
        .limit(MAX_UNREAD_COUNT)
        .execute();
}

/** Reads each tenant as the member, so that the row policies hide the cases they can no longer read. */
export async function listOwnAlerts(
  database: Database,
  userId: string,
): Promise<UnreadAlert[]> {
  const memberships = await database.runInAccountTransaction(userId, ({ db }) =>
    db
      .selectFrom('memberships')
      .select('tenantId')
      .where('userId', '=', userId)
      .execute(),
  );
  const alerts: UnreadAlert[] = [];
  for (const { tenantId } of memberships) {
    const tenantAlerts = await database.runInTransaction(
      { databaseRole: 'sagitta_member', tenantId, userId },
      (context) => listUnreadAlerts(context, { userId }),
    );
    alerts.push(...tenantAlerts);
  }
  return alerts.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}
