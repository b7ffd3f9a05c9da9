import { invitationRoutes } from '@sagitta/core/tenants/invitationRoutes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import type { QueryMeta } from '@tanstack/react-query';
import { useSessionStore } from '../store/sessionStore.ts';
import { createMutationHook, useApiQuery, type ApiQuery } from './api/hooks.ts';
import { queryClient } from './api/queryClient.ts';

type Routes = typeof tenantRoutes & typeof invitationRoutes;

export const LIVE_TENANT_QUERY: { meta: QueryMeta } = {
  meta: { refetchOn: ['account:updated', 'tenant:updated'] },
};

/** Everything that holds the previous tenant's data clears it in response. */
export function selectTenant(tenantId: string | null): void {
  useSessionStore.setState({ tenantId });
}

/** Drops or refetches every cached result, because the member may no longer read it. */
export function refreshTenantData(): void {
  queryClient.removeQueries({
    predicate: (query) => query.getObserversCount() === 0,
  });
  void queryClient.invalidateQueries();
}

export function useOwnMembershipsQuery(): ApiQuery<
  Routes['listOwnMemberships']
> {
  return useApiQuery(tenantRoutes.listOwnMemberships, {}, LIVE_TENANT_QUERY);
}

export function useTenantQuery(): ApiQuery<Routes['getTenant']> {
  return useApiQuery(tenantRoutes.getTenant, {}, LIVE_TENANT_QUERY);
}

export function useLocationsQuery(): ApiQuery<Routes['listLocations']> {
  return useApiQuery(tenantRoutes.listLocations, {}, LIVE_TENANT_QUERY);
}

export const useCreateTenantMutation = createMutationHook(
  tenantRoutes.createTenant,
  {
    onSuccess: (tenant) => selectTenant(tenant.id),
  },
);

export function useOwnInvitationsQuery(): ApiQuery<
  Routes['listOwnInvitations']
> {
  return useApiQuery(
    invitationRoutes.listOwnInvitations,
    {},
    { meta: { refetchOn: ['account:updated'] } },
  );
}

export const useAcceptInvitationMutation = createMutationHook(
  invitationRoutes.acceptInvitation,
  {
    invalidates: [invitationRoutes.listOwnInvitations],
    onSuccess: (membership) => selectTenant(membership.tenantId),
  },
);

export const useDeclineInvitationMutation = createMutationHook(
  invitationRoutes.declineInvitation,
  {
    invalidates: [invitationRoutes.listOwnInvitations],
  },
);
