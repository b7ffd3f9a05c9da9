import type { UnreadAlert } from '@sagitta/core/notifications/schemas.ts';
import { sql, type Compilable } from 'kysely';
import { isOnDuty } from '../allocation/readers.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import { selectNotifications } from './selectNotifications.ts';

const MAX_UNREAD_COUNT = 100;

type AddressedAlert = UnreadAlert & { userId: string };
type AlertScope = Pick<TenantContext, 'db' | 'tenantId' | 'now'>;

/** Selects unread notifications of active members, newest first, without patient data. */
function selectUnreadAlerts(
  context: AlertScope,
  filter: { ids: string[] } | { userId: string },
): Compilable<AddressedAlert> {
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
    .where('notifications.read', '=', sql.lit(false))
    .orderBy('notifications.createdAt', 'desc');
  return 'ids' in filter
    ? query.where(sql<boolean>`notifications.id = ANY (${filter.ids})`)
    : query
        .where('notifications.userId', '=', filter.userId)
        .limit(sql.lit(MAX_UNREAD_COUNT));
}

export async function listUnreadAlerts(
  context: TenantContext,
  filter: { ids: string[] },
): Promise<AddressedAlert[]> {
  const query = selectUnreadAlerts(context, filter);
  return (await context.db.executeQuery(query)).rows;
}

const queryOwnAlerts = definePreparedQuery(
  ['tenantId', 'now', 'userId'],
  ({ userId, ...scope }: AlertScope & { userId: string }) =>
    selectUnreadAlerts(scope, { userId }),
);

/** Reads each tenant as the member, so that the row policies hide the cases they can no longer read. */
export async function listOwnAlerts(
  database: Database,
  userId: string,
): Promise<UnreadAlert[]> {
  const memberships = await database.queryRow(
    { databaseRole: 'sagitta_account', tenantId: null, userId },
    sql<{ tenantIds: string[] }>`SELECT ARRAY(
      SELECT tenant_id FROM memberships WHERE user_id = get_current_user_id()) AS "tenantIds"`,
  );
  const alerts: UnreadAlert[] = [];
  for (const tenantId of memberships!.tenantIds) {
    const tenantAlerts = await database.runInTransaction(
      { databaseRole: 'sagitta_member', tenantId, userId },
      queryOwnAlerts,
    );
    alerts.push(...tenantAlerts);
  }
  return alerts.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}
