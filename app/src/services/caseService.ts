import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { createMutationHook, useApiQuery, type ApiQuery } from './api/hooks.ts';
import { buildQueryKey, queryClient, setRouteData } from './api/queryClient.ts';

type Routes = typeof caseRoutes;

/** With `enabled: false` it follows the cached case and sends no request. */
export function useCaseQuery(
  caseId: string,
  options?: { enabled?: boolean; placeholderData?: Case },
): ApiQuery<Routes['getCase']> {
  return useApiQuery(
    caseRoutes.getCase,
    { params: { id: caseId } },
    { ...options, meta: { refetchOn: ['case:updated'], caseId } },
  );
}

export function usePriorCasesQuery(
  caseId: string,
): ApiQuery<Routes['listPriorCases']> {
  return useApiQuery(
    caseRoutes.listPriorCases,
    { params: { id: caseId } },
    { meta: { refetchOn: ['case:updated'] } },
  );
}

export function findCachedCase(caseId: string): Case | undefined {
  return queryClient.getQueryData(
    buildQueryKey(caseRoutes.getCase, { params: { id: caseId } }),
  );
}

export function cacheCase(caseDetail: Case): void {
  const params = { id: caseDetail.id };
  setRouteData(caseRoutes.getCase, { params }, caseDetail);
}

export const useClaimCaseMutation = createMutationHook(caseRoutes.claimCase, {
  invalidates: [worklistRoutes.searchCases],
  onSuccess: cacheCase,
});

const CASE_ACTION_OPTIONS = {
  invalidates: [worklistRoutes.searchCases, caseRoutes.getCase],
};

export const useAssignCasesMutation = createMutationHook(
  caseRoutes.assignCases,
  CASE_ACTION_OPTIONS,
);

export const useReleaseCaseMutation = createMutationHook(
  caseRoutes.releaseCase,
  CASE_ACTION_OPTIONS,
);

export const useCancelCaseMutation = createMutationHook(
  caseRoutes.cancelCase,
  CASE_ACTION_OPTIONS,
);

export const useCasePriorityMutation = createMutationHook(
  caseRoutes.setCasePriority,
  CASE_ACTION_OPTIONS,
);
