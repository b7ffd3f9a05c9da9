import type { OwnMembership } from '@sagitta/core/tenants/schemas.ts';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useProfileQuery } from '../../services/profileService.ts';
import {
  selectTenant,
  useOwnMembershipsQuery,
} from '../../services/tenantService.ts';
import { MemberContext } from '../../store/memberContext.ts';
import { useSessionStore } from '../../store/sessionStore.ts';
import { PendingGate } from '../auth/PendingGate.tsx';
import { TenantChoice } from './TenantChoice.tsx';
import { useAccessChanges } from './useAccessChanges.ts';

/** The selected tenant while the user belongs to it, else their only one, else none. */
function resolveTenantId(
  memberships: OwnMembership[],
  selectedId: string | null,
): string | null {
  const membership = memberships.find(
    ({ tenantId }) => tenantId === selectedId || memberships.length === 1,
  );
  return membership?.tenantId ?? null;
}

/** Shows `children` as a member of one tenant, and remounts them in the next. */
export function TenantGate({ children }: { children: ReactNode }): ReactNode {
  const tenantId = useSessionStore((session) => session.tenantId);
  const profile = useProfileQuery().data;
  const membershipsQuery = useOwnMembershipsQuery();
  const memberships = membershipsQuery.data?.items;
  const membership = memberships?.find((item) => item.tenantId === tenantId);
  const member = useMemo(
    () => profile && membership && { ...profile, ...membership },
    [profile, membership],
  );
  const resolvedId = memberships
    ? resolveTenantId(memberships, tenantId)
    : tenantId;
  useEffect(() => {
    if (resolvedId !== tenantId) selectTenant(resolvedId);
  }, [resolvedId, tenantId]);
  useAccessChanges(memberships, membership);

  if (member) {
    return (
      <MemberContext key={tenantId} value={member}>
        {children}
      </MemberContext>
    );
  }
  if (profile && memberships && resolvedId === null) {
    return <TenantChoice profile={profile} memberships={memberships} />;
  }
  return <PendingGate query={membershipsQuery} />;
}
