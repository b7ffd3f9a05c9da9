import type { NotificationKind } from '@sagitta/core/notifications/kinds.ts';
import { sql, type RawBuilder } from 'kysely';
import { addMilliseconds } from '../../infrastructure/clock.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import type { ScheduledCheck } from '../../infrastructure/jobs/scheduler.ts';
import { publishLocationEvent } from '../../infrastructure/realtime/publish.ts';
import { alertAdmins } from '../../notifications/alertAdmins.ts';
import {
  createNotifications,
  type NotificationSubject,
} from '../../notifications/createNotifications.ts';
import { STAT_TIMEOUT_MS } from '../../notifications/timedAlerts.ts';

interface ReviewIdentity {
  id: string;
  locationId: string;
}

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

export function publishReviewUpdate(
  context: TenantContext,
  { id, locationId }: ReviewIdentity,
): Promise<void> {
  return publishLocationEvent(context, [locationId], 'studyReview:updated', {
    studyReviewId: id,
  });
}

export async function announceReview(
  systemContext: TenantContext,
  review: ReviewIdentity,
): Promise<void> {
  await notifyStaff(systemContext, review, 'study_needs_review', {
    studyReviewId: review.id,
  });
  await publishReviewUpdate(systemContext, review);
}

function buildEscalationCondition({
  tenantId,
  now,
}: TenantContext): RawBuilder<boolean> {
  return sql`tenant_id = ${tenantId} AND status = 'waiting' AND priority = 'stat'
    AND NOT is_escalated AND created_at <= ${addMilliseconds(now, -STAT_TIMEOUT_MS)}`;
}

export const statReviewCheck: ScheduledCheck = {
  name: 'stat_needs_review',
  intervalMinutes: 1,
  async listDueIds(context) {
    const groups = await context.db
      .selectFrom('fileGroups')
      .select('id')
      .where(buildEscalationCondition(context))
      .execute();
    return groups.map(({ id }) => id);
  },
  async handleDueId(context, studyReviewId) {
    const group = await context.db
      .updateTable('fileGroups')
      .set({ isEscalated: true })
      .where('id', '=', studyReviewId)
      .where(buildEscalationCondition(context))
      .returning('id')
      .executeTakeFirst();
    if (!group) return;
    await alertAdmins(context, 'stat_needs_review', { studyReviewId });
  },
};
