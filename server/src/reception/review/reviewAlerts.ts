import { sql, type RawBuilder } from 'kysely';
import { addMilliseconds } from '../../infrastructure/clock.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import type { ScheduledCheck } from '../../infrastructure/jobs/scheduler.ts';
import { publishLocationEvent } from '../../infrastructure/realtime/publish.ts';
import { alertAdmins } from '../../notifications/alertAdmins.ts';
import { notifyStaffOrAdmins } from '../../notifications/notifyLocationMembers.ts';
import { STAT_TIMEOUT_MS } from '../../notifications/timedAlerts.ts';

interface ReviewIdentity {
  id: string;
  locationId: string;
}

export function publishReviewUpdate(
  context: TenantContext,
  { id, locationId }: ReviewIdentity,
): Promise<void> {
  return publishLocationEvent(context, [locationId], 'studyReview:updated', {
    studyReviewId: id,
  });
}

export async function notifyOfReview(
  systemContext: TenantContext,
  review: ReviewIdentity,
): Promise<void> {
  await notifyStaffOrAdmins(systemContext, review, 'study_needs_review', {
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
