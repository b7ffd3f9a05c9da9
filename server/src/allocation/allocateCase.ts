import { isCaseClaimable } from '@sagitta/core/cases/status.ts';
import { hasLocation } from '@sagitta/core/tenants/access.ts';
import { sql } from 'kysely';
import {
  clearAssignees,
  hasNoRelease,
  setAssignee,
} from '../cases/assigneeChanges.ts';
import { lockCase, type CaseRow } from '../cases/caseUpdates.ts';
import { acquireTransactionLock } from '../infrastructure/database/acquireTransactionLock.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { isOnDuty, listReaders } from './readers.ts';

/** Serializes allocations, so that each sees the loads that the previous one left. */
export function lockAllocation(context: TenantContext): Promise<void> {
  return acquireTransactionLock(context, 'allocation');
}

export async function isAutoAllocationEnabled({
  db,
  tenantId,
}: TenantContext): Promise<boolean> {
  const tenant = await db
    .selectFrom('tenants')
    .select('isAutoAllocationEnabled')
    .where('id', '=', tenantId)
    .executeTakeFirstOrThrow();
  return tenant.isAutoAllocationEnabled;
}

/**
 * Takes the lock of `lockAssignee` on every candidate. The case is already
 * locked, so waiting could deadlock. A skipped membership is being changed, and
 * that change enqueues another allocation.
 */
async function lockCandidateIds(
  { db, tenantId, now }: TenantContext,
  caseId: string,
): Promise<Set<string>> {
  const candidates = await db
    .selectFrom('memberships')
    .select('userId')
    .where((eb) => eb.and({ tenantId, active: true, canSignReports: true }))
    .where(isOnDuty(now))
    .where(hasNoRelease(tenantId, caseId, sql.ref('memberships.userId')))
    .forShare()
    .skipLocked()
    .execute();
  return new Set(candidates.map(({ userId }) => userId));
}

/** Returns the case unchanged if auto-allocation is off or finds no reader. */
export async function allocateCase(
  systemContext: TenantContext,
  lockedCase: CaseRow,
): Promise<CaseRow> {
  if (!isCaseClaimable(lockedCase) || lockedCase.isAllocationBlocked) {
    return lockedCase;
  }
  // The audit log attributes an allocation to the system, not to the uploader.
  const context = { ...systemContext, userId: null };
  await lockAllocation(context);
  if (!(await isAutoAllocationEnabled(context))) return lockedCase;
  const candidateIds = await lockCandidateIds(context, lockedCase.id);
  const assignee = (await listReaders(context)).find(
    (reader) =>
      candidateIds.has(reader.userId) &&
      hasLocation(reader, lockedCase.locationId),
  );
  if (!assignee) return lockedCase;
  return setAssignee(context, lockedCase, assignee.userId, 'case_allocated');
}

/**
 * Returns an auto-allocated case that its reader hasn't started to `unassigned`,
 * and excludes it from further allocation. Resolves to false for any other case.
 */
export async function revokeAllocation(
  systemContext: TenantContext,
  caseId: string,
): Promise<boolean> {
  const lockedCase = await lockCase(systemContext, caseId);
  if (!lockedCase.isAutoAllocated || lockedCase.status !== 'assigned') {
    return false;
  }
  await clearAssignees(systemContext, [lockedCase], {
    isAllocationBlocked: true,
  });
  return true;
}
