import { visitRoutes } from '@sagitta/core/visits/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { orderStudy, updateOrder } from './orders.ts';
import { createVisit, updateVisit } from './saveVisit.ts';
import { getVisit, listVisitCases, listVisits } from './visitQueries.ts';

export const visitModule: DomainModule = {
  routes: [
    implementTenantRoute(visitRoutes.listVisits, (context, { query }) =>
      listVisits(context, query),
    ),
    implementTenantRoute(visitRoutes.createVisit, (context, { body }) =>
      createVisit(context, body),
    ),
    implementTenantRoute(visitRoutes.getVisit, (context, { params }) =>
      getVisit(context, params.id),
    ),
    implementTenantRoute(visitRoutes.updateVisit, (context, { params, body }) =>
      updateVisit(context, params.id, body),
    ),
    implementTenantRoute(visitRoutes.listVisitCases, (context, { params }) =>
      listVisitCases(context, params.id).then(createSinglePage),
    ),
    implementTenantRoute(visitRoutes.orderStudy, (context, { params, body }) =>
      orderStudy(context, params.id, body),
    ),
    implementTenantRoute(visitRoutes.updateOrder, (context, { params, body }) =>
      updateOrder(context, params.id, body),
    ),
  ],
};
