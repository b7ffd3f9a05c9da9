import { criticalResultRoutes as routes } from '@sagitta/core/criticalResults/routes.ts';
import { requireReadableCase } from '../cases/caseQueries.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import {
  acknowledgeCriticalResult,
  recordPhoneCall,
} from './communications.ts';
import {
  listCriticalResults,
  listPendingResults,
} from './criticalResultQueries.ts';
import { escalationCheck } from './escalation.ts';
import { flagCriticalResult } from './flagging.ts';

export const criticalResultModule: DomainModule = {
  routes: [
    implementTenantRoute(
      routes.flagCriticalResult,
      (context, { params, body }) =>
        flagCriticalResult(context, params.id, body),
    ),
    implementTenantRoute(
      routes.listCriticalResults,
      async (context, { params }) => {
        await requireReadableCase(context, params.id);
        return { items: await listCriticalResults(context, params.id) };
      },
    ),
    implementTenantRoute(routes.listPendingResults, async (context) => ({
      items: await listPendingResults(context),
    })),
    implementTenantRoute(
      routes.acknowledgeCriticalResult,
      (context, { params }) => acknowledgeCriticalResult(context, params.id),
    ),
    implementTenantRoute(routes.recordPhoneCall, (context, { params, body }) =>
      recordPhoneCall(context, params.id, body),
    ),
  ],
  checks: [escalationCheck],
};
