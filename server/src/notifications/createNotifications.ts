import type { NotificationKind } from '@sagitta/core/notifications/schemas.ts';
import { sql } from 'kysely';
import type { CaseRow } from '../cases/caseUpdates.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';

/**
 * Returns the notifications' ids. A recipient's unread notification of the same
 * case and kind is replaced.
 */
export async function createNotifications(
  callerContext: TenantContext,
  kind: NotificationKind,
  caseId: string,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const { tenantId, now: createdAt } = callerContext;
  // A fixed order keeps concurrent upserts from deadlocking.
  const rows = [...new Set(userIds)]
    .sort()
    .map((userId) => ({ tenantId, userId, kind, caseId, createdAt }));
  return runAsSystem(callerContext, tenantId, async (context) => {
    const { priority } = await context.db
      .selectFrom('cases')
      .select('priority')
      .where((eb) => eb.and({ tenantId, id: caseId }))
      .executeTakeFirstOrThrow();
    const notifications = await context.db
      .insertInto('notifications')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['tenantId', 'userId', 'caseId', 'kind'])
          .where(sql<boolean>`NOT read`)
          .doUpdateSet({ createdAt }),
      )
      .returning(['id', 'userId'])
      .execute();
    const alert = { tenantId, caseId, kind, priority, createdAt };
    for (const { id, userId } of notifications) {
      await publishEvent(
        context,
        [rooms.forAccount(userId)],
        'notification:new',
        { ...alert, notificationId: id, isSilenced: false },
      );
    }
    return notifications.map(({ id }) => id);
  });
}

/** Alerts everyone who can claim a STAT or urgent case. Does nothing for a routine one. */
export async function notifyOfUrgentCase(
  context: TenantContext,
  caseRow: Pick<CaseRow, 'id' | 'locationId' | 'priority'>,
): Promise<void> {
  if (caseRow.priority === 'routine') return;
  const readers = await context.db
    .selectFrom('memberships')
    .select('userId')
    .where('tenantId', '=', context.tenantId)
    .where('active', '=', true)
    .where('canSignReports', '=', true)
    .where(
      sql<boolean>`(role = 'admin' OR ${caseRow.locationId} = ANY (location_ids))`,
    )
    .execute();
  const userIds = readers.map((reader) => reader.userId);
  await createNotifications(context, 'urgent', caseRow.id, userIds);
}
