import type {
  CaseSummary,
  WorklistFilter,
} from '@sagitta/core/cases/schemas.ts';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import {
  createMutationHook,
  usePagedQuery,
  type PagedQuery,
} from './api/hooks.ts';

export function useWorklistQuery(
  filter: WorklistFilter,
  limit?: number,
): PagedQuery<CaseSummary> {
  const dependsOnTime = filter.isOverdue ?? filter.isRecentlyClosed;
  return usePagedQuery(
    worklistRoutes.searchCases,
    { body: { ...filter, limit } },
    {
      keepsPreviousRows: true,
      refetchInterval: dependsOnTime && MINUTE_MS,
      meta: { refetchOn: ['case:updated'] },
    },
  );
}

export const useNextCaseMutation = createMutationHook(
  worklistRoutes.takeNextCase,
  {
    invalidates: [worklistRoutes.searchCases, caseRoutes.getCase],
  },
);
