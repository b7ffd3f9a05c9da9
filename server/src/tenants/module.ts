import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { listLocations } from './locations.ts';
import { listOwnMemberships } from './memberships.ts';
import { createTenant, getTenant } from './tenants.ts';

export const tenantModule: DomainModule = {
  routes: [
    implementRoute(tenantRoutes.listOwnMemberships, ({ services, session }) =>
      services.database
        .runInAccountTransaction(session.userId, listOwnMemberships)
        .then(createSinglePage),
    ),
    implementRoute(tenantRoutes.createTenant, ({ services, session, body }) =>
      services.database.runInAccountTransaction(session.userId, (context) =>
        createTenant(context, body, services.config.STORAGE_ENCRYPTION_KEY),
      ),
    ),
    implementTenantRoute(tenantRoutes.getTenant, getTenant),
    implementTenantRoute(tenantRoutes.listLocations, (context) =>
      listLocations(context).then(createSinglePage),
    ),
  ],
};
