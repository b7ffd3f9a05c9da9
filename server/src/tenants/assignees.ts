import { OPEN_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import { enqueueAllocation } from '../allocation/allocateWaitingCasesJob.ts';
import { clearAssignees } from '../cases/assigneeChanges.ts';
import type { CaseRow } from '../cases/caseUpdates.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';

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

/**
 * Call this after a change of the user's membership. It returns their matching
 * open cases to the worklist, and allocates whatever waits there.
 */
export async function releaseCases(
  systemContext: TenantContext,
  userId: string,
  matchesCase: (lockedCase: CaseRow) => boolean,
): Promise<void> {
  const lockedCases = await systemContext.db
    .selectFrom('cases')
    .selectAll()
    .where('tenantId', '=', systemContext.tenantId)
    .where('assigneeId', '=', userId)
    .where('status', 'in', OPEN_CASE_STATUSES)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await clearAssignees(systemContext, lockedCases.filter(matchesCase));
  await enqueueAllocation(systemContext);
}
