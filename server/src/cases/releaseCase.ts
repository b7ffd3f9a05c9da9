import { isCaseAssignable } from '@sagitta/core/cases/status.ts';
import { hasPermission } from '@sagitta/core/tenants/permissions.ts';
import { enqueueAllocation } from '../allocation/allocateWaitingCasesJob.ts';
import {
  runAsSystem,
  type MemberContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { clearAssignees } from './assigneeChanges.ts';
import { checkCaseStatus, lockCase } from './caseUpdates.ts';

export async function releaseCase(
  context: MemberContext,
  caseId: string,
  reason: string,
): Promise<void> {
  const { tenantId, userId: authorId, now: createdAt, member } = context;
  const lockedCase = await lockCase(context, caseId);
  checkCaseStatus(lockedCase, isCaseAssignable);
  const { assigneeId } = lockedCase;
  if (assigneeId === null) return;
  if (assigneeId !== authorId && !hasPermission(member, 'cases:manage')) {
    throw new ApiError('forbidden', 'caller is not the assignee of the case');
  }
  // A reader from another location loses access to the row with this change.
  await runAsSystem(context, tenantId, async (systemContext) => {
    await systemContext.db
      .insertInto('caseReleases')
      .values({ tenantId, caseId, assigneeId, authorId, reason, createdAt })
      .execute();
    await clearAssignees(systemContext, [lockedCase]);
    await enqueueAllocation(systemContext);
  });
}
