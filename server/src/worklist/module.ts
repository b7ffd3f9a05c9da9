import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { findNextCase, takeNextCase } from './nextCase.ts';
import { searchWorklist } from './searchWorklist.ts';

export const worklistModule: DomainModule = {
  routes: [
    implementTenantRoute(worklistRoutes.listCases, (context, { query }) =>
      searchWorklist(context, query),
    ),
    implementTenantRoute(worklistRoutes.searchCases, (context, { body }) =>
      searchWorklist(context, body),
    ),
    implementTenantRoute(
      worklistRoutes.getNextCase,
      async (context, { query }) => ({
        case: await findNextCase(context, query.exceptCaseId),
      }),
    ),
    implementTenantRoute(worklistRoutes.takeNextCase, takeNextCase),
  ],
};
