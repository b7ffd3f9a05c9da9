import {
  WAITING_STATUSES,
  type WaitingKind,
} from '@sagitta/core/notifications/kinds.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { sql, type RawBuilder } from 'kysely';
import { revokeAllocation } from '../allocation/allocateCase.ts';
import { lockCase, type CaseRow } from '../cases/caseUpdates.ts';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { ScheduledCheck } from '../infrastructure/jobs/scheduler.ts';
import { alertAdmins } from './alertAdmins.ts';
import { createNotifications } from './createNotifications.ts';

export const STAT_TIMEOUT_MS = 10 * MINUTE_MS;

type CaseCondition = (now: string) => RawBuilder<boolean>;
type CaseHandler = (
  context: TenantContext,
  lockedCase: CaseRow,
) => Promise<unknown>;

/** Calls `handleCase` for each case that still matches the condition once it is locked. */
function defineCaseCheck(
  name: string,
  buildCondition: CaseCondition,
  handleCase: CaseHandler,
): ScheduledCheck {
  async function listDueIds(
    { db, tenantId, now }: TenantContext,
    id?: string,
  ): Promise<string[]> {
    const rows = await db
      .selectFrom('cases')
      .select('id')
      .where((eb) => eb.and({ tenantId, id }))
      .where(buildCondition(now))
      .orderBy('priorityRank')
      .execute();
    return rows.map((row) => row.id);
  }
  return {
    name,
    intervalMinutes: 1,
    listDueIds,
    async handleDueId(context, caseId) {
      const lockedCase = await lockCase(context, caseId);
      const [dueId] = await listDueIds(context, caseId);
      if (dueId) await handleCase(context, lockedCase);
    },
  };
}

/** A check that handles a case at most once. Its record commits together with the notifications. */
function defineTimedAlert(
  kind: WaitingKind,
  buildCondition: CaseCondition,
  raiseAlert: CaseHandler,
): ScheduledCheck {
  return defineCaseCheck(
    kind,
    // OFFSET 0 keeps this an index probe per open case, never a scan of all past alerts.
    (
      now,
    ) => sql`status IN (${sql.join(WAITING_STATUSES[kind])}) AND ${buildCondition(now)}
      AND NOT EXISTS (
        SELECT FROM timed_alerts
        WHERE tenant_id = cases.tenant_id AND case_id = cases.id AND kind = ${kind} OFFSET 0)`,
    async (context, lockedCase) => {
      const { db, tenantId, now } = context;
      await db
        .insertInto('timedAlerts')
        .values({ tenantId, caseId: lockedCase.id, kind, createdAt: now })
        .execute();
      await raiseAlert(context, lockedCase);
    },
  );
}

function isPastStatTimeout(
  startTime: RawBuilder<unknown>,
  now: string,
): RawBuilder<boolean> {
  return sql`priority = 'stat' AND ${startTime} <= ${addMilliseconds(now, -STAT_TIMEOUT_MS)}`;
}

/** NULL for a case without files. */
const lastFileTime = sql`greatest(
  (SELECT max(created_at) FROM instances WHERE tenant_id = cases.tenant_id AND case_id = cases.id),
  (SELECT max(created_at) FROM withheld_files WHERE tenant_id = cases.tenant_id AND case_id = cases.id))`;

const pendingAlert = defineTimedAlert(
  'pending',
  (now) => sql`assigned_at < ${now}::timestamptz - interval '1 hour' * (
    SELECT pending_threshold_hours FROM tenants WHERE id = cases.tenant_id)`,
  (context, { id, assigneeId }) =>
    createNotifications(context, 'pending', id, assigneeId ? [assigneeId] : []),
);

export const timedAlertChecks: ScheduledCheck[] = [
  { ...pendingAlert, intervalMinutes: 15 },
  defineTimedAlert(
    'overdue',
    (now) => sql`due_at < ${now}`,
    (context, { id }) => alertAdmins(context, 'overdue', id),
  ),
  // Separate from the next, so that an order placed well before its scan can't use up that alert.
  defineTimedAlert(
    'stat_awaiting_images',
    (now) =>
      sql`${isPastStatTimeout(sql`created_at`, now)} AND ${lastFileTime} IS NULL`,
    (context, { id }) => alertAdmins(context, 'stat_awaiting_images', id),
  ),
  defineTimedAlert(
    'stat_upload_stalled',
    (now) => isPastStatTimeout(lastFileTime, now),
    (context, { id }) => alertAdmins(context, 'stat_upload_stalled', id),
  ),
  defineTimedAlert(
    'stat_not_started',
    (now) => isPastStatTimeout(sql`uploaded_at`, now),
    async (context, { id }) => {
      await alertAdmins(context, 'stat_not_started', id);
      await revokeAllocation(context, id);
    },
  ),
  // For a case that found its reader only after that alert.
  defineCaseCheck(
    'stat_allocation_expired',
    (now) =>
      sql`status = 'assigned' AND is_auto_allocated AND ${isPastStatTimeout(sql`assigned_at`, now)}`,
    (context, { id }) => revokeAllocation(context, id),
  ),
];
