import { ESCALATION_DELAY_MINUTES } from '@sagitta/core/criticalResults/schemas.ts';
import { addMinutes } from '@sagitta/core/time/zonedTime.ts';
import { sql, type RawBuilder } from 'kysely';
import { lockCase, type CaseRow } from '../cases/caseUpdates.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { ScheduledCheck } from '../infrastructure/jobs/scheduler.ts';
import { alertAdmins } from '../notifications/alertAdmins.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { getCriticalResult } from './criticalResultQueries.ts';
import { recordResultEvent } from './recordResultEvent.ts';

export function computeEscalationTime(alertedAt: string): string {
  return addMinutes(alertedAt, ESCALATION_DELAY_MINUTES);
}

/** Alerts the admins, and the author, who is best placed to make the call. */
export async function escalateResult(
  context: TenantContext,
  lockedCase: CaseRow,
  id: string,
): Promise<void> {
  const { db, tenantId, now } = context;
  const { authorId } = await db
    .updateTable('criticalResults')
    .set({ escalatedAt: now })
    .where((eb) => eb.and({ tenantId, id }))
    .returning('authorId')
    .executeTakeFirstOrThrow();
  await recordResultEvent(context, lockedCase, id, 'critical_result_escalated');
  await alertAdmins(context, 'critical_escalated', lockedCase.id);
  const author = await db
    .selectFrom('memberships')
    .select('id')
    .where((eb) =>
      eb.and({ tenantId, userId: authorId, role: 'radiologist', active: true }),
    )
    .executeTakeFirst();
  if (!author) return;
  await createNotifications(context, 'critical_escalated', lockedCase.id, [
    authorId,
  ]);
}

function buildDueCondition({
  tenantId,
  now,
}: TenantContext): RawBuilder<boolean> {
  return sql`tenant_id = ${tenantId} AND acknowledged_at IS NULL
    AND escalated_at IS NULL AND escalates_at <= ${now}`;
}

export const escalationCheck: ScheduledCheck = {
  name: 'critical_result_escalation',
  intervalMinutes: 1,
  async listDueIds(context) {
    const rows = await context.db
      .selectFrom('criticalResults')
      .select('id')
      .where(buildDueCondition(context))
      .execute();
    return rows.map(({ id }) => id);
  },
  async handleDueId(context, id) {
    const { caseId } = await getCriticalResult(context, id);
    const lockedCase = await lockCase(context, caseId);
    const dueRow = await context.db
      .selectFrom('criticalResults')
      .select('id')
      .where('id', '=', id)
      .where(buildDueCondition(context))
      .executeTakeFirst();
    if (dueRow) await escalateResult(context, lockedCase, id);
  },
};
