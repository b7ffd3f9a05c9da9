import type { UserProfile } from '@sagitta/core/auth/schemas.ts';
import { isOwnCase } from '@sagitta/core/cases/isOwnCase.ts';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import {
  hasPermission,
  type Permission,
} from '@sagitta/core/tenants/permissions.ts';
import type { OwnMembership } from '@sagitta/core/tenants/schemas.ts';
import { createContext, use } from 'react';

/** The signed-in user in the current tenant. */
export type CurrentMember = UserProfile & OwnMembership;

export const MemberContext = createContext<CurrentMember | null>(null);

export function useMember(): CurrentMember {
  const member = use(MemberContext);
  if (!member) throw new Error('useMember was called outside MemberContext');
  return member;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMember(), permission);
}

/** False also for a case that the member only reads, as a prior or through a grant. */
export function useCasePermission(
  permission: Permission,
  caseSummary: CaseSummary | undefined,
): boolean {
  const member = useMember();
  return (
    caseSummary !== undefined &&
    hasPermission(member, permission) &&
    isOwnCase(caseSummary, member)
  );
}
