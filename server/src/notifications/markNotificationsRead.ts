import type { NotificationKind } from '@sagitta/core/notifications/kinds.ts';
import { sql } from 'kysely';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { publishEvents } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';

/** An absent field matches everything. */
type NotificationFilter = (
  | { ids: string[] }
  | { userId: string }
  | { caseId: string }
  | { studyReviewId: string }
) & {
  ids?: string[];
  userId?: string;
  caseId?: string;
  studyReviewId?: string;
  kinds?: NotificationKind[];
};

export function markNotificationsRead(
  callerContext: TenantContext,
  { ids, userId, caseId, studyReviewId, kinds }: NotificationFilter,
): Promise<void> {
  const { tenantId } = callerContext;
  return runAsSystem(callerContext, tenantId, async (context) => {
    let query = context.db
      .updateTable('notifications')
      .set({ read: true })
      .where((eb) => eb.and({ tenantId, userId, caseId, studyReviewId }))
      // In `eb.and` it would become IS FALSE, which matches no partial index.
      .where('read', '=', false);
    if (ids) query = query.where(sql<boolean>`id = ANY (${ids})`);
    if (kinds) query = query.where('kind', 'in', kinds);
    const rows = await query.returning('userId').execute();
    const recipientIds = new Set(rows.map((row) => row.userId));
    await publishEvents(
      context,
      'notification:read',
      Array.from(recipientIds, (recipientId) => ({
        roomNames: [rooms.forAccount(recipientId)],
        payload: {},
      })),
    );
  });
}
