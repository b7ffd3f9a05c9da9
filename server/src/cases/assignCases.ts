import type { Assignment } from '@sagitta/core/cases/schemas.ts';
import { isCaseAssignable } from '@sagitta/core/cases/status.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { lockAssignee } from '../tenants/assignees.ts';
import { setAssignee } from './assigneeChanges.ts';
import { checkCaseStatus, lockCase } from './caseUpdates.ts';

export async function assignCases(
  context: TenantContext,
  { caseIds, assigneeId }: Assignment,
): Promise<void> {
  await lockAssignee(context, assigneeId);
  // A fixed lock order keeps overlapping assignments from deadlocking.
  for (const caseId of caseIds.toSorted()) {
    const lockedCase = await lockCase(context, caseId);
    checkCaseStatus(lockedCase, isCaseAssignable);
    if (lockedCase.assigneeId === assigneeId) continue;
    await setAssignee(context, lockedCase, assigneeId, 'case_assigned');
  }
}
