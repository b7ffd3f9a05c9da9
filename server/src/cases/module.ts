import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { getCase } from './caseQueries.ts';
import { claimCase } from './claimCase.ts';
import { createCase } from './createCase.ts';

export const caseModule: DomainModule = {
  routes: [
    implementTenantRoute(caseRoutes.createCase, (context, { body }) =>
      createCase(context, body),
    ),
    implementTenantRoute(caseRoutes.getCase, (context, { params }) =>
      getCase(context, params.id),
    ),
    implementTenantRoute(caseRoutes.claimCase, (context, { params }) =>
      claimCase(context, params.id),
    ),
  ],
};
