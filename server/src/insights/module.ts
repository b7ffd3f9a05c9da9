import { insightRoutes } from '@sagitta/core/insights/routes.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { analyzeCaseHandler } from './analyzeCaseJob.ts';
import { getInsight } from './getInsight.ts';
import { requestAnalysis } from './requestAnalysis.ts';

export const insightModule: DomainModule = {
  routes: [
    implementRoute(
      insightRoutes.getInsight,
      async ({ services, member, params }) => ({
        insight: await getInsight(services.database, member, params.id),
        isConfigured: services.imageAnalyzer !== null,
      }),
    ),
    implementTenantRoute(
      insightRoutes.requestAnalysis,
      (context, { services, params }) => {
        if (!services.imageAnalyzer) {
          throw new ApiError(
            'analysis_not_configured',
            'IMAGE_ANALYZER_URL is not set',
          );
        }
        return requestAnalysis(context, params.id);
      },
    ),
  ],
  jobs: [analyzeCaseHandler],
};
