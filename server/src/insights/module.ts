import { insightRoutes } from '@sagitta/core/insights/routes.ts';
import { implementRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { getInsight } from './getInsight.ts';

export const insightModule: DomainModule = {
  routes: [
    implementRoute(
      insightRoutes.getInsight,
      async ({ services, member, params }) => ({
        insight: await getInsight(services.database, member, params.id),
      }),
    ),
  ],
};
