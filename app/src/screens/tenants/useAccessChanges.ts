import { isSameValue } from '@sagitta/core/api/revisions.ts';
import { accessSchema } from '@sagitta/core/tenants/access.ts';
import type { OwnMembership } from '@sagitta/core/tenants/schemas.ts';
import i18next from 'i18next';
import { useEffect, useRef } from 'react';
import { refreshTenantData } from '../../services/tenantService.ts';
import { showInfoToast } from '../../utils/toasts.ts';

/** Responds to an admin's change of the current membership. Open forms stay mounted. */
export function useAccessChanges(
  memberships: OwnMembership[] | undefined,
  currentMembership: OwnMembership | undefined,
): void {
  const previousRef = useRef(currentMembership);
  useEffect(() => {
    const before = previousRef.current;
    previousRef.current = currentMembership;
    if (!before || !memberships) return;
    const after = memberships.find(({ id }) => id === before.id);
    if (!after) {
      showInfoToast(
        i18next.t('tenants.accessEnded', { name: before.tenantName }),
      );
    } else if (
      !isSameValue(accessSchema.parse(before), accessSchema.parse(after))
    ) {
      refreshTenantData();
      showInfoToast(i18next.t('tenants.accessChanged'));
    }
  }, [memberships, currentMembership]);
}
