import { MINUTES_PER_DAY } from '@sagitta/core/time/durations.ts';
import {
  createTestTenant,
  type TestMemberName,
  type TestTenant,
} from '../fixtures/tenants.ts';
import { renewSession } from '../fixtures/users.ts';
import type { FixtureTarget } from '../startFixtureServer.ts';
import { DEMO_ACCOUNTS } from './accounts.ts';
import { backdateClock } from './Demo.ts';

/** Greater than the age of every other record of the demo. */
const TENANT_AGE_MINUTES = 365 * MINUTES_PER_DAY;

export async function seedTenant(server: FixtureTarget): Promise<TestTenant> {
  backdateClock(server, TENANT_AGE_MINUTES);
  const tenant = await createTestTenant(server);
  await server.ownerDb
    .updateTable('memberships')
    .set({ locationIds: [tenant.location.id, tenant.otherLocation.id] })
    .where('userId', '=', tenant.radiologist.userId)
    .execute();

  // A session that starts now is also valid at every backdated time.
  backdateClock(server, 0);
  for (const memberName of Object.keys(DEMO_ACCOUNTS)) {
    await renewSession(server, tenant[memberName as TestMemberName]);
  }
  return tenant;
}
