import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { useApiQuery, type ApiQuery } from './api/hooks.ts';

type Routes = typeof tenantRoutes;

export function useOwnMembershipsQuery(): ApiQuery<
  Routes['listOwnMemberships']
> {
  return useApiQuery(
    tenantRoutes.listOwnMemberships,
    {},
    { meta: { refetchOn: ['account:updated'] } },
  );
}

export function useTenantQuery(): ApiQuery<Routes['getTenant']> {
  return useApiQuery(tenantRoutes.getTenant, {});
}

export function useLocationsQuery(): ApiQuery<Routes['listLocations']> {
  return useApiQuery(
    tenantRoutes.listLocations,
    {},
    { meta: { refetchOn: ['account:updated'] } },
  );
}
