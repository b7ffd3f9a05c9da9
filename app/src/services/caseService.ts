import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import {
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from './api/hooks.ts';
import { setRouteData } from './api/queryClient.ts';

type Routes = typeof caseRoutes;

export function useCaseQuery(caseId: string): ApiQuery<Routes['getCase']> {
  return useApiQuery(
    caseRoutes.getCase,
    { params: { id: caseId } },
    { meta: { refetchOn: ['case:updated'], caseId } },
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

export function cacheCase(caseDetail: Case): void {
  const params = { id: caseDetail.id };
  setRouteData(caseRoutes.getCase, { params }, caseDetail);
}

export function useClaimCaseMutation(): ApiMutation<Routes['claimCase']> {
  return useApiMutation(caseRoutes.claimCase, {
    invalidates: [worklistRoutes.searchCases],
    onSuccess: cacheCase,
  });
}
