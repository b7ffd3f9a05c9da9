import { searchRoutes } from '@sagitta/core/search/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { searchRecords } from './searchRecords.ts';

export const searchModule: DomainModule = {
  routes: [
    implementTenantRoute(searchRoutes.searchRecords, (context, { body }) =>
      searchRecords(context, body.query).then(createSinglePage),
    ),
  ],
};
