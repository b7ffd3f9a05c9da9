import type { Case } from '@sagitta/core/cases/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { lockAssignee } from '../tenants/assignees.ts';
import { getCase } from './caseQueries.ts';
import { lockCase, updateCase } from './caseUpdates.ts';

export async function claimCase(
  context: MemberContext,
  caseId: string,
): Promise<Case> {
  await lockAssignee(context, context.userId);
  const lockedCase = await lockCase(context, caseId);
  if (lockedCase.assigneeId === null) {
    await updateCase(context, lockedCase, {
      status: lockedCase.status === 'preliminary' ? 'preliminary' : 'assigned',
      assigneeId: context.userId,
      assignedAt: context.now,
    });
    await recordAuditEvent(context, 'case_claimed', {
      entityId: caseId,
      patientId: lockedCase.patientId,
    });
  }
  const currentCase = await getCase(context, caseId);
  if (currentCase.assigneeId !== context.userId) {
    throw new ApiError('case_already_claimed', 'case has another assignee', {
      details: { assigneeName: currentCase.assigneeName },
    });
  }
  return currentCase;
}
