import {
  hasPermission,
  type PermissionSubject,
} from '../tenants/permissions.ts';

/** An admin who reads cases can't confirm the receipt of their own result. */
export function canAcknowledgeResult(
  result: { authorId: string },
  member: PermissionSubject & { userId: string },
): boolean {
  return (
    hasPermission(member, 'criticalResults:acknowledge') &&
    result.authorId !== member.userId
  );
}
