import type { NotificationKind } from '@sagitta/core/notifications/schemas.ts';
import { sql } from 'kysely';
import type { CaseRow } from '../cases/caseUpdates.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';

/** A recipient's unread notification of the same case and kind is replaced. */
export async function createNotifications(
  context: TenantContext,
  kind: NotificationKind,
  caseId: string,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const { tenantId, now: createdAt } = context;
  const notifications = await runAsSystem(context, tenantId, ({ db }) =>
    db
      .insertInto('notifications')
      .values(
        userIds.map((userId) => ({
          tenantId,
          userId,
          kind,
          caseId,
          createdAt,
        })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['tenantId', 'userId', 'caseId', 'kind'])
          .where(sql<boolean>`NOT read`)
          .doUpdateSet({ createdAt }),
      )
      .returning(['id', 'userId'])
      .execute(),
  );
  for (const { id, userId } of notifications) {
    await publishEvent(
      context,
      [rooms.forUser(tenantId, userId)],
      'notification:new',
      { notificationId: id },
    );
  }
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
