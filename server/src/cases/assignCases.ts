import type { Assignment } from '@sagitta/core/cases/schemas.ts';
import { isCaseAssignable } from '@sagitta/core/cases/status.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { lockAssignee } from '../tenants/assignees.ts';
import { setAssigneeOfCases } from './assigneeChanges.ts';
import { checkCaseStatus, lockCases } from './caseUpdates.ts';

export async function assignCases(
  context: TenantContext,
  { caseIds, assigneeId }: Assignment,
): Promise<void> {
  await lockAssignee(context, assigneeId);
  const lockedCases = await lockCases(context, caseIds);
  for (const row of lockedCases) checkCaseStatus(row, isCaseAssignable);
  await setAssigneeOfCases(
    context,
    lockedCases.filter((row) => row.assigneeId !== assigneeId),
    assigneeId,
    'case_assigned',
  );
}
