import { allocationRoutes } from '@sagitta/core/allocation/routes.ts';
import { createMutationHook, useApiQuery, type ApiQuery } from './api/hooks.ts';

type Routes = typeof allocationRoutes;

export function useCoverageQuery(): ApiQuery<Routes['getCoverage']> {
  return useApiQuery(
    allocationRoutes.getCoverage,
    {},
    { meta: { refetchOn: ['case:updated', 'tenant:updated'] } },
  );
}

export function useOwnAvailabilityQuery(
  isReader: boolean,
): ApiQuery<Routes['getOwnAvailability']> {
  return useApiQuery(
    allocationRoutes.getOwnAvailability,
    {},
    { enabled: isReader, meta: { refetchOn: ['account:updated'] } },
  );
}

export const useAvailabilityMutation = createMutationHook(
  allocationRoutes.setAvailability,
  {
    invalidates: [
      allocationRoutes.getOwnAvailability,
      allocationRoutes.getCoverage,
    ],
  },
);
