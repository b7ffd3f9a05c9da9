import type { Role } from '../tenants/permissions.ts';

/** False for a case that the member only reads, as a prior or through a grant. */
export function isOwnCase(
  caseState: { locationId: string; assigneeId: string | null },
  member: { role: Role; userId: string; locationIds: string[] },
): boolean {
  return (
    member.role === 'admin' ||
    member.locationIds.includes(caseState.locationId) ||
    caseState.assigneeId === member.userId
  );
}
