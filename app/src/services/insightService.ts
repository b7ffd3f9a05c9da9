import { insightRoutes } from '@sagitta/core/insights/routes.ts';
import { usePermission } from '../store/memberContext.ts';
import { createMutationHook, useApiQuery, type ApiQuery } from './api/hooks.ts';

/** Never loads for staff, who don't see AI output. */
export function useInsightQuery(
  caseId: string,
): ApiQuery<typeof insightRoutes.getInsight> {
  return useApiQuery(
    insightRoutes.getInsight,
    { params: { id: caseId } },
    {
      enabled: usePermission('insights:read'),
      meta: { refetchOn: ['case:updated', 'insight:updated'], caseId },
    },
  );
}

export const useRequestAnalysisMutation = createMutationHook(
  insightRoutes.requestAnalysis,
  {
    invalidates: [insightRoutes.getInsight],
  },
);
