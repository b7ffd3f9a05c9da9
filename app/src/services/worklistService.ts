import type {
  CaseSummary,
  WorklistFilter,
} from '@sagitta/core/cases/schemas.ts';
import { dashboardRoutes } from '@sagitta/core/dashboard/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import {
  useApiQuery,
  usePagedQuery,
  type ApiQuery,
  type PagedQuery,
} from './api/hooks.ts';

export function useWorklistQuery(
  filter: WorklistFilter,
  limit?: number,
): PagedQuery<CaseSummary> {
  return usePagedQuery(
    worklistRoutes.searchCases,
    { body: { ...filter, limit } },
    { keepsPreviousRows: true, meta: { refetchOn: ['case:updated'] } },
  );
}

export function useDashboardQuery(): ApiQuery<
  typeof dashboardRoutes.getDashboard
> {
  return useApiQuery(
    dashboardRoutes.getDashboard,
    {},
    { meta: { refetchOn: ['case:updated'] } },
  );
}
