import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { assignCases } from './assignCases.ts';
import { cancelCase } from './cancelCase.ts';
import { getCase } from './caseQueries.ts';
import { claimCase } from './claimCase.ts';
import { createCase } from './createCase.ts';
import { listPriorCases } from './listPriorCases.ts';
import { releaseCase } from './releaseCase.ts';
import { setCasePriority } from './setCasePriority.ts';

export const caseModule: DomainModule = {
  routes: [
    implementTenantRoute(caseRoutes.createCase, (context, { body }) =>
      createCase(context, body),
    ),
    implementTenantRoute(caseRoutes.getCase, (context, { params }) =>
      getCase(context, params.id),
    ),
    implementTenantRoute(caseRoutes.listPriorCases, (context, { params }) =>
      listPriorCases(context, params.id).then(createSinglePage),
    ),
    implementTenantRoute(caseRoutes.claimCase, (context, { params }) =>
      claimCase(context, params.id),
    ),
    implementTenantRoute(caseRoutes.assignCases, (context, { body }) =>
      assignCases(context, body),
    ),
    implementTenantRoute(caseRoutes.releaseCase, (context, { params, body }) =>
      releaseCase(context, params.id, body.reason),
    ),
    implementTenantRoute(caseRoutes.cancelCase, (context, { params, body }) =>
      cancelCase(context, params.id, body.reason),
    ),
    implementTenantRoute(
      caseRoutes.setCasePriority,
      (context, { params, body }) =>
        setCasePriority(context, params.id, body.priority),
    ),
  ],
};
