import { isAlertObsolete } from '@sagitta/core/notifications/kinds.ts';
import { sql } from 'kysely';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { markNotificationsRead } from './markNotificationsRead.ts';

/** Call this after a change of the cases' status or assignee. */
export function markObsoleteAlertsRead(
  callerContext: TenantContext,
  caseIds: string[],
): Promise<void> {
  const { tenantId } = callerContext;
  return runAsSystem(callerContext, tenantId, async (context) => {
    const alerts = await context.db
      .selectFrom('notifications')
      .innerJoin('cases', 'cases.id', 'notifications.caseId')
      .select([
        'notifications.id',
        'kind',
        'userId',
        'status',
        'assigneeId',
        'isAutoAllocated',
      ])
      .where('notifications.tenantId', '=', tenantId)
      .where('cases.tenantId', '=', tenantId)
      .where(sql<boolean>`cases.id = ANY (${caseIds}) AND NOT read`)
      // A locked row is being marked by its recipient, and waiting for it could deadlock.
      .forNoKeyUpdate('notifications')
      .skipLocked()
      .execute();
    const ids = alerts.filter(isAlertObsolete).map(({ id }) => id);
    if (ids.length > 0) await markNotificationsRead(context, { ids });
  });
}
