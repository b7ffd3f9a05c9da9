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
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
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

export function useUpdateTenantMutation(): ApiMutation<Routes['updateTenant']> {
  return useApiMutation(routes.updateTenant, {
    invalidates: [routes.getTenant, routes.listOwnMemberships],
  });
}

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

export function useCreateLocationMutation(): ApiMutation<
  Routes['createLocation']
> {
  return useApiMutation(routes.createLocation, LOCATION_MUTATION);
}

export function useUpdateLocationMutation(): ApiMutation<
  Routes['updateLocation']
> {
  return useApiMutation(routes.updateLocation, LOCATION_MUTATION);
}

export function useMembershipsQuery(): PagedQuery<Membership> {
  return usePagedQuery(routes.listMemberships, {}, LIVE_TENANT_QUERY);
}

export async function fetchMembership(id: string): Promise<Membership> {
  return requireItem(await callApi(routes.listMemberships, {}), id);
}

export function useUpdateMembershipMutation(): ApiMutation<
  Routes['updateMembership']
> {
  return useApiMutation(routes.updateMembership, {
    invalidates: [routes.listMemberships, routes.listOwnMemberships],
  });
}

export function useInvitationsQuery(): ApiQuery<Routes['listInvitations']> {
  return useApiQuery(routes.listInvitations, {}, LIVE_TENANT_QUERY);
}

export function useCreateInvitationMutation(): ApiMutation<
  Routes['createInvitation']
> {
  return useApiMutation(routes.createInvitation, INVITATION_MUTATION);
}

export function useResendInvitationMutation(): ApiMutation<
  Routes['resendInvitation']
> {
  return useApiMutation(routes.resendInvitation, INVITATION_MUTATION);
}

export function useRevokeInvitationMutation(): ApiMutation<
  Routes['revokeInvitation']
> {
  return useApiMutation(routes.revokeInvitation, INVITATION_MUTATION);
}
