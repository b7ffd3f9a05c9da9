import { invitationRoutes } from '@sagitta/core/tenants/invitationRoutes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import type {
  Location,
  Membership,
  Tenant,
} from '@sagitta/core/tenants/schemas.ts';
import { ApiError } from './api/ApiError.ts';
import { callApi } from './api/client.ts';
import {
  createMutationHook,
  useApiQuery,
  usePagedQuery,
  type ApiQuery,
  type PagedQuery,
} from './api/hooks.ts';
import { LIVE_TENANT_QUERY } from './tenantService.ts';

const routes = { ...tenantRoutes, ...invitationRoutes };
type Routes = typeof routes;

const LOCATION_MUTATION = {
  invalidates: [routes.listLocations, routes.getSetupProgress],
};
const INVITATION_MUTATION = {
  invalidates: [routes.listInvitations, routes.getSetupProgress],
};

function requireItem<Item extends { id: string }>(
  { items }: { items: Item[] },
  id: string,
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('not_found');
  return item;
}

export function fetchTenant(): Promise<Tenant> {
  return callApi(routes.getTenant, {});
}

export const useUpdateTenantMutation = createMutationHook(routes.updateTenant, {
  invalidates: [routes.getTenant, routes.listOwnMemberships],
});

export function useSetupProgressQuery(
  isVisible: boolean,
): ApiQuery<Routes['getSetupProgress']> {
  // A new patient raises no socket event, so this refetches whenever it becomes visible.
  return useApiQuery(
    routes.getSetupProgress,
    {},
    {
      enabled: isVisible,
      staleTime: 0,
      meta: { refetchOn: ['tenant:updated', 'case:updated'] },
    },
  );
}

export async function fetchLocation(id: string): Promise<Location> {
  return requireItem(await callApi(routes.listLocations, {}), id);
}

export const useCreateLocationMutation = createMutationHook(
  routes.createLocation,
  LOCATION_MUTATION,
);

export const useUpdateLocationMutation = createMutationHook(
  routes.updateLocation,
  LOCATION_MUTATION,
);

export function useMembershipsQuery(): PagedQuery<Membership> {
  return usePagedQuery(routes.listMemberships, {}, LIVE_TENANT_QUERY);
}

export async function fetchMembership(id: string): Promise<Membership> {
  return requireItem(await callApi(routes.listMemberships, {}), id);
}

export const useUpdateMembershipMutation = createMutationHook(
  routes.updateMembership,
  {
    invalidates: [routes.listMemberships, routes.listOwnMemberships],
  },
);

export function useInvitationsQuery(): ApiQuery<Routes['listInvitations']> {
  return useApiQuery(routes.listInvitations, {}, LIVE_TENANT_QUERY);
}

export const useCreateInvitationMutation = createMutationHook(
  routes.createInvitation,
  INVITATION_MUTATION,
);

export const useResendInvitationMutation = createMutationHook(
  routes.resendInvitation,
  INVITATION_MUTATION,
);

export const useRevokeInvitationMutation = createMutationHook(
  routes.revokeInvitation,
  INVITATION_MUTATION,
);
