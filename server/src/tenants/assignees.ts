import { isCaseOpen, OPEN_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { lockCase, updateCase } from '../cases/caseUpdates.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { notifyOfUrgentCase } from '../notifications/createNotifications.ts';

/**
 * Call this before `lockCase` when a case gets an assignee. It delays any change
 * of that membership until the transaction ends, so `releaseCases` misses no case.
 */
export async function lockAssignee(
  context: TenantContext,
  userId: string,
): Promise<void> {
  const { tenantId } = context;
  const membership = await runAsSystem(context, tenantId, ({ db }) =>
    db
      .selectFrom('memberships')
      .select('id')
      .where((eb) =>
        eb.and({ tenantId, userId, active: true, canSignReports: true }),
      )
      .forShare()
      .executeTakeFirst(),
  );
  if (!membership) {
    throw new ApiError(
      'assignee_not_permitted',
      'assignee is not an active member with canSignReports',
    );
  }
}

/** Returns the user's open cases at the matching locations to the worklist. */
export async function releaseCases(
  context: TenantContext,
  userId: string,
  matchesLocation: (locationId: string) => boolean,
): Promise<void> {
  const assignedCases = await context.db
    .selectFrom('cases')
    .select(['id', 'locationId'])
    .where('tenantId', '=', context.tenantId)
    .where('assigneeId', '=', userId)
    .where('status', 'in', OPEN_CASE_STATUSES)
    .orderBy('id')
    .execute();
  for (const { id, locationId } of assignedCases) {
    if (!matchesLocation(locationId)) continue;
    const lockedCase = await lockCase(context, id);
    // The case may have been signed or reassigned while this waited for its lock.
    if (lockedCase.assigneeId !== userId || !isCaseOpen(lockedCase.status)) {
      continue;
    }
    await updateCase(context, lockedCase, {
      status: lockedCase.status === 'preliminary' ? undefined : 'unassigned',
      assigneeId: null,
      assignedAt: null,
    });
    await recordAuditEvent(context, 'case_released', {
      entityId: id,
      patientId: lockedCase.patientId,
      details: { previousAssigneeId: userId },
    });
    await notifyOfUrgentCase(context, lockedCase);
  }
}
