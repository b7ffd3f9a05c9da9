import type { NotificationKind } from '@sagitta/core/notifications/kinds.ts';
import { alertSchema } from '@sagitta/core/notifications/schemas.ts';
import { sql } from 'kysely';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { publishEvents } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import { enqueuePushes } from '../push/pushJob.ts';
import { listUnreadAlerts } from './listUnreadAlerts.ts';

/** A case's id, several distinct ones, a study that needs review, or the location of a gateway. */
export type NotificationSubject =
  string | string[] | { studyReviewId: string } | { locationId: string };

function resolveSubject(subject: NotificationSubject): {
  columnName: string;
  subjectIds: string[];
} {
  if (typeof subject === 'string' || Array.isArray(subject)) {
    return { columnName: 'caseId', subjectIds: [subject].flat() };
  }
  return 'studyReviewId' in subject
    ? { columnName: 'studyReviewId', subjectIds: [subject.studyReviewId] }
    : { columnName: 'locationId', subjectIds: [subject.locationId] };
}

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

/** Returns the notifications' ids. A recipient's unread notification of the same subject and kind is replaced. */
export async function createNotifications(
  callerContext: TenantContext,
  kind: NotificationKind,
  subject: NotificationSubject,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const { tenantId, now } = callerContext;
  const { columnName, subjectIds } = resolveSubject(subject);
  const column = sql.ref(columnName);
  return runAsSystem(callerContext, tenantId, async (context) => {
    // A fixed order keeps concurrent upserts from deadlocking.
    const { rows } = await sql<{ id: string }>`
      INSERT INTO notifications (tenant_id, kind, created_at, user_id, ${column})
      SELECT ${tenantId}, ${kind}, ${now}, user_id, subject_id
      FROM unnest(${[...new Set(userIds)]}::uuid[]) AS user_id, unnest(${subjectIds}::uuid[]) AS subject_id
      ORDER BY user_id, subject_id
      ON CONFLICT (tenant_id, user_id, kind, ${column}) WHERE NOT read
        DO UPDATE SET created_at = excluded.created_at
      RETURNING id`.execute(context.db);
    const ids = rows.map(({ id }) => id);
    await deliverAlerts(context, ids);
    return ids;
  });
}
