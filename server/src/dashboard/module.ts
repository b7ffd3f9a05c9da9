import { dashboardRoutes } from '@sagitta/core/dashboard/routes.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { exportStatistics } from './exportStatistics.ts';
import { getDashboard } from './getDashboard.ts';
import { getStatistics } from './getStatistics.ts';

export const dashboardModule: DomainModule = {
  routes: [
    implementTenantRoute(dashboardRoutes.getDashboard, getDashboard),
    implementTenantRoute(dashboardRoutes.getStatistics, (context, { query }) =>
      getStatistics(context, query),
    ),
    implementRoute(dashboardRoutes.exportStatistics, exportStatistics),
  ],
};
