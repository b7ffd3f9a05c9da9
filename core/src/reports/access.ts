import { isOwnCase } from '../cases/isOwnCase.ts';
import type { CaseStatus } from '../cases/status.ts';
import type { PermissionSubject } from '../tenants/permissions.ts';

const WRITABLE_STATUSES: CaseStatus[] = [
  'assigned',
  'in_progress',
  'preliminary',
];

/** Whether `userId` may edit and sign the case's report now. */
export function canWriteReport(
  caseState: { status: CaseStatus; assigneeId: string | null },
  userId: string,
): boolean {
  return (
    caseState.assigneeId === userId &&
    WRITABLE_STATUSES.includes(caseState.status)
  );
}

/** Whether the member may claim the case or add an addendum. A prior at another location is read-only. */
export function canSignCase(
  caseState: { locationId: string; assigneeId: string | null },
  member: PermissionSubject & { userId: string; locationIds: string[] },
): boolean {
  return member.canSignReports && isOwnCase(caseState, member);
}
