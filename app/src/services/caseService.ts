import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { useQueries, type QueryMeta } from '@tanstack/react-query';
import { useSessionStore } from '../store/sessionStore.ts';
import {
  buildQueryOptions,
  createMutationHook,
  useApiQuery,
  type ApiQuery,
} from './api/hooks.ts';
import { buildQueryKey, queryClient, setRouteData } from './api/queryClient.ts';

type Routes = typeof caseRoutes;

function buildCaseMeta(caseId: string): QueryMeta {
  return { refetchOn: ['case:updated'], caseId };
}

/** With `enabled: false` it follows the cached case and sends no request. */
export function useCaseQuery(
  caseId: string,
  options?: { enabled?: boolean; placeholderData?: Case },
): ApiQuery<Routes['getCase']> {
  return useApiQuery(
    caseRoutes.getCase,
    { params: { id: caseId } },
    { ...options, meta: buildCaseMeta(caseId) },
  );
}

/** Follows several cases. An unchanged result of `combine` keeps its identity. */
export function useCaseQueries<Result>(
  caseIds: string[],
  combine: (queries: ApiQuery<Routes['getCase']>[]) => Result,
): Result {
  const tenantId = useSessionStore((session) => session.tenantId);
  return useQueries({
    queries: caseIds.map((caseId) => ({
      ...buildQueryOptions(
        caseRoutes.getCase,
        { params: { id: caseId } },
        tenantId,
      ),
      meta: buildCaseMeta(caseId),
    })),
    combine,
  });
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
