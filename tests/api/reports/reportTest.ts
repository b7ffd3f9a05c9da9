import { allRoutes } from '@sagitta/core/api/routes.ts';
import { createAssignedCase } from '../../../dev/fixtures/reports.ts';
import { test as apiTest } from '../../support/apiTest.ts';

export { expect } from 'vitest';

/** `caseId` is assigned to `tenant.radiologist`, as whom `callCaseRoute` calls by default. */
export const test = apiTest.extend({
  caseId: async ({ server, tenant }, use) =>
    use((await createAssignedCase(server, tenant)).id),
  callCaseRoute: ({ tenant, caseId }, use) =>
    use((operationId, body, user = tenant.radiologist) =>
      user.api.callRoute(allRoutes[operationId], {
        params: { id: caseId },
        body,
      }),
    ),
});
