import { sql, type RawBuilder } from 'kysely';
import {
  recordAuditEvent,
  recordAuditEvents,
} from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  createNotifications,
  notifyOfUrgentCase,
} from '../notifications/createNotifications.ts';
import { updateCase, updateCases, type CaseRow } from './caseUpdates.ts';

type AssignmentAction = 'case_claimed' | 'case_assigned' | 'case_allocated';

/** The caller holds a share lock on the assignee's membership; see `lockAssignee`. */
export async function setAssigneeOfCases(
  context: TenantContext,
  lockedCases: CaseRow[],
  assigneeId: string,
  action: AssignmentAction,
): Promise<CaseRow[]> {
  if (lockedCases.length === 0) return [];
  const casesByNewStatus = Map.groupBy(lockedCases, ({ status }) =>
    status === 'preliminary' ? status : 'assigned',
  );
  const assignedCases = await Array.fromAsync(
    casesByNewStatus,
    ([status, rows]) =>
      updateCases(context, rows, {
        status,
        assigneeId,
        assignedAt: context.now,
        isAutoAllocated: action === 'case_allocated',
      }),
  );
  await recordAuditEvents(
    context,
    action,
    lockedCases.map((row) => ({
      entityId: row.id,
      patientId: row.patientId,
      details: { assigneeId, previousAssigneeId: row.assigneeId },
    })),
  );
  if (action !== 'case_claimed') {
    const caseIds = lockedCases.map(({ id }) => id);
    await createNotifications(context, 'new', caseIds, [assigneeId]);
  }
  return assignedCases.flat();
}

export async function setAssignee(
  context: TenantContext,
  lockedCase: CaseRow,
  assigneeId: string,
  action: AssignmentAction,
): Promise<CaseRow> {
  const [assignedCase] = await setAssigneeOfCases(
    context,
    [lockedCase],
    assigneeId,
    action,
  );
  return assignedCase!;
}

export async function clearAssignee(
  systemContext: TenantContext,
  lockedCase: CaseRow,
  changes: Partial<Pick<CaseRow, 'isAllocationBlocked'>> = {},
): Promise<void> {
  const { id, patientId, status } = lockedCase;
  const releasedCase = await updateCase(systemContext, lockedCase, {
    ...changes,
    status: status === 'preliminary' ? status : 'unassigned',
    assigneeId: null,
    assignedAt: null,
    isAutoAllocated: false,
  });
  await recordAuditEvent(systemContext, 'case_released', {
    entityId: id,
    patientId,
    details: { previousAssigneeId: lockedCase.assigneeId },
  });
  await notifyOfUrgentCase(systemContext, releasedCase);
}

/** SQL condition: the case was never released from that reader with a reason. */
export function hasNoRelease(
  tenantId: string,
  caseId: string | RawBuilder<unknown>,
  readerId: string | RawBuilder<unknown>,
): RawBuilder<boolean> {
  return sql`NOT EXISTS (
    SELECT FROM case_releases r
    WHERE r.tenant_id = ${tenantId} AND r.case_id = ${caseId} AND r.assignee_id = ${readerId} OFFSET 0)`;
}
