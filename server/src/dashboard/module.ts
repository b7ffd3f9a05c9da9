import { dashboardRoutes } from '@sagitta/core/dashboard/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { getDashboard } from './getDashboard.ts';

export const dashboardModule: DomainModule = {
  routes: [implementTenantRoute(dashboardRoutes.getDashboard, getDashboard)],
};
