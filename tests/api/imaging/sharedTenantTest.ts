import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { test as apiTest } from '../../support/apiTest.ts';

/** The tests of a file share one tenant. `api` is its radiologist's. */
export const test = apiTest.extend({
  sharedTenant: [
    async ({ server }, use) => use(await createTestTenant(server)),
    { scope: 'file' },
  ],
  tenant: ({ sharedTenant }, use) => use(sharedTenant),
  api: ({ tenant }, use) => use(tenant.radiologist.api),
});
