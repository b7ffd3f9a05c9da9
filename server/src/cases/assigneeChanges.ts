import { sql, type RawBuilder } from 'kysely';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  createNotifications,
  notifyOfUrgentCase,
} from '../notifications/createNotifications.ts';
import { updateCase, type CaseRow } from './caseUpdates.ts';

/** The caller holds a share lock on the assignee's membership; see `lockAssignee`. */
export async function setAssignee(
  context: TenantContext,
  lockedCase: CaseRow,
  assigneeId: string,
  action: 'case_claimed' | 'case_assigned' | 'case_allocated',
): Promise<CaseRow> {
  const { id, patientId, status } = lockedCase;
  const assignedCase = await updateCase(context, lockedCase, {
    status: status === 'preliminary' ? status : 'assigned',
    assigneeId,
    assignedAt: context.now,
    isAutoAllocated: action === 'case_allocated',
  });
  await recordAuditEvent(context, action, {
    entityId: id,
    patientId,
    details: { assigneeId, previousAssigneeId: lockedCase.assigneeId },
  });
  if (action !== 'case_claimed') {
    await createNotifications(context, 'new', id, [assigneeId]);
  }
  return assignedCase;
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
