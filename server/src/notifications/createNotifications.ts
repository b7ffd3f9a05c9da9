import type { NotificationKind } from '@sagitta/core/notifications/kinds.ts';
import { alertSchema } from '@sagitta/core/notifications/schemas.ts';
import { sql } from 'kysely';
import type { CaseRow } from '../cases/caseUpdates.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { publishEvents } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import { enqueuePushes } from '../push/pushJob.ts';
import { listUnreadAlerts } from './listUnreadAlerts.ts';

/** A case's id, a study that needs review, or the location of a gateway. */
export type NotificationSubject =
  string | { studyReviewId: string } | { locationId: string };

type SubjectColumn = 'caseId' | 'studyReviewId' | 'locationId';

async function deliverAlerts(
  context: TenantContext,
  ids: string[],
): Promise<void> {
  const alerts = await listUnreadAlerts(context, { ids });
  await publishEvents(
    context,
    'notification:new',
    alerts.map((alert) => ({
      roomNames: [rooms.forAccount(alert.userId)],
      payload: alertSchema.parse(alert),
    })),
  );
  await enqueuePushes(context, alerts);
}

/**
 * Returns the notifications' ids. A recipient's unread notification of the same
 * subject and kind is replaced. An array as `subject` holds distinct case ids.
 */
export async function createNotifications(
  callerContext: TenantContext,
  kind: NotificationKind,
  subject: NotificationSubject | string[],
  userIds: string[],
): Promise<string[]> {
  const { tenantId, now: createdAt } = callerContext;
  const subjects = [subject]
    .flat()
    .map((item) => (typeof item === 'string' ? { caseId: item } : item));
  // A fixed order keeps concurrent upserts from deadlocking.
  const rows = [...new Set(userIds)]
    .sort()
    .flatMap((userId) =>
      subjects.map((ids) => ({ tenantId, userId, kind, createdAt, ...ids })),
    );
  if (rows.length === 0) return [];
  const subjectColumns = Object.keys(subjects[0]!) as SubjectColumn[];
  return runAsSystem(callerContext, tenantId, async (context) => {
    const notifications = await context.db
      .insertInto('notifications')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['tenantId', 'userId', 'kind', ...subjectColumns])
          .where(sql<boolean>`NOT read`)
          .doUpdateSet({ createdAt }),
      )
      .returning('id')
      .execute();
    const ids = notifications.map(({ id }) => id);
    await deliverAlerts(context, ids);
    return ids;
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
