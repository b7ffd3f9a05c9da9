import { createTestTenant } from '../../../dev/fixtures/tenants.ts';
import { test as apiTest } from '../../support/apiTest.ts';

let pendingTenant;

/** The tests of a file share one tenant. `api` is its radiologist's. */
export const test = apiTest.extend({
  tenant: async ({ server }, use) =>
    use(await (pendingTenant ??= createTestTenant(server))),
  api: ({ tenant }, use) => use(tenant.radiologist.api),
});
