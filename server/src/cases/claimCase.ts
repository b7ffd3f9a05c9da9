import type { Case } from '@sagitta/core/cases/schemas.ts';
import { isCaseOpen } from '@sagitta/core/cases/status.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { lockAssignee } from '../tenants/assignees.ts';
import { setAssignee } from './assigneeChanges.ts';
import { getCase } from './caseQueries.ts';
import { checkCaseStatus, lockCase } from './caseUpdates.ts';

export async function claimCase(
  context: MemberContext,
  caseId: string,
): Promise<Case> {
  await lockAssignee(context, context.userId);
  const lockedCase = await lockCase(context, caseId);
  if (lockedCase.assigneeId !== context.userId) {
    checkCaseStatus(lockedCase, isCaseOpen);
  }
  if (lockedCase.assigneeId === null) {
    await setAssignee(context, lockedCase, context.userId, 'case_claimed');
  }
  const currentCase = await getCase(context, caseId);
  if (currentCase.assigneeId !== context.userId) {
    throw new ApiError('case_already_claimed', 'case has another assignee', {
      details: { assigneeName: currentCase.assigneeName },
    });
  }
  return currentCase;
}
