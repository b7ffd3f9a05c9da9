import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { searchWorklist } from './searchWorklist.ts';
import { takeNextCase } from './takeNextCase.ts';

export const worklistModule: DomainModule = {
  routes: [
    implementTenantRoute(worklistRoutes.listCases, (context, { query }) =>
      searchWorklist(context, query),
    ),
    implementTenantRoute(worklistRoutes.searchCases, (context, { body }) =>
      searchWorklist(context, body),
    ),
    implementTenantRoute(worklistRoutes.takeNextCase, takeNextCase),
  ],
};
