import { sql, type RawBuilder, type Updateable } from 'kysely';
import { recordAuditEvents } from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { Cases } from '../infrastructure/database/schema.generated.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { notifyOfUrgentCases } from '../notifications/notifyLocationMembers.ts';
import { updateCases, type CaseRow } from './caseUpdates.ts';

type AssignmentAction = 'case_claimed' | 'case_assigned' | 'case_allocated';

/** A preliminary case keeps its status, whoever has it. */
async function updateAssignments(
  context: TenantContext,
  lockedCases: CaseRow[],
  changes: Updateable<Cases>,
): Promise<CaseRow[]> {
  const casesByNewStatus = Map.groupBy(lockedCases, ({ status }) =>
    status === 'preliminary' ? status : changes.status,
  );
  const updatedCases = await Array.fromAsync(
    casesByNewStatus,
    ([status, rows]) => updateCases(context, rows, { ...changes, status }),
  );
  return updatedCases.flat();
}

/** The caller holds a share lock on the assignee's membership; see `lockAssignee`. */
export async function setAssigneeOfCases(
  context: TenantContext,
  lockedCases: CaseRow[],
  assigneeId: string,
  action: AssignmentAction,
): Promise<CaseRow[]> {
  if (lockedCases.length === 0) return [];
  const assignedCases = await updateAssignments(context, lockedCases, {
    status: 'assigned',
    assigneeId,
    assignedAt: context.now,
    isAutoAllocated: action === 'case_allocated',
  });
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
  return assignedCases;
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

export async function clearAssignees(
  systemContext: TenantContext,
  lockedCases: CaseRow[],
  changes: Partial<Pick<CaseRow, 'isAllocationBlocked'>> = {},
): Promise<void> {
  if (lockedCases.length === 0) return;
  const releasedCases = await updateAssignments(systemContext, lockedCases, {
    ...changes,
    status: 'unassigned',
    assigneeId: null,
    assignedAt: null,
    isAutoAllocated: false,
  });
  await recordAuditEvents(
    systemContext,
    'case_released',
    lockedCases.map((row) => ({
      entityId: row.id,
      patientId: row.patientId,
      details: { previousAssigneeId: row.assigneeId },
    })),
  );
  await notifyOfUrgentCases(systemContext, releasedCases);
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
