import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import { HOUR_MS } from '@sagitta/core/time/durations.ts';
import { deleteExpiredRecords } from '@sagitta/server/maintenance/deleteExpiredRecords.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { subscribeTestDevice } from '../../../dev/fixtures/push.ts';
import { createTestReauthToken } from '../../../dev/fixtures/reports.ts';
import { createTestInvitation } from '../../../dev/fixtures/tenants.ts';
import { TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import { expect, test } from '../../support/apiTest.ts';

test('deletes each kind of record once it is of no further use', async ({
  server,
  tenant,
}) => {
  const { ownerDb } = server;
  const { staff, radiologist } = tenant;
  await staff.api.callRoute(authRoutes.signIn, {
    body: { email: staff.email, password: TEST_PASSWORD },
  });
  await staff.api.callRoute(sharingRoutes.createStudyExport, {
    params: await createTestCase(tenant),
  });
  await createTestReauthToken(radiologist);
  await createTestInvitation(tenant);
  await subscribeTestDevice(radiologist.api);
  await ownerDb
    .insertInto('unblockLinks')
    .values({
      tokenHash: Buffer.alloc(32),
      email: staff.email,
      expiresAt: new Date(server.clock.now().getTime() + HOUR_MS),
    })
    .execute();
  const expectedCounts = {};
  async function expectCountsAfter(hourCount, changedCounts) {
    server.clock.advanceClock(hourCount * HOUR_MS);
    await deleteExpiredRecords({ ...server.services, ownerDb });
    Object.assign(expectedCounts, changedCounts);
    for (const [table, count] of Object.entries(expectedCounts)) {
      const rows = await ownerDb.selectFrom(table).selectAll().execute();
      expect(rows, table).toHaveLength(count);
    }
  }

  await expectCountsAfter(0, {
    challenges: 1,
    unblockLinks: 1,
    studyExports: 1,
    reauthTokens: 1,
    invitations: 1,
    pushSubscriptions: 1,
    sessions: 5,
  });
  // A code can be resent for an hour.
  await expectCountsAfter(0.5, { studyExports: 0, reauthTokens: 0 });
  await expectCountsAfter(1, { challenges: 0, unblockLinks: 0 });
  // Alerts still reach the device of an expired session.
  await expectCountsAfter(24, { sessions: 1 });
  await expectCountsAfter(60 * 24, { invitations: 1 });
  await expectCountsAfter(60 * 24, { invitations: 0 });
});

test('deletes the rate counters whose window has ended', async ({ server }) => {
  const { ownerDb } = server;
  await ownerDb
    .insertInto('rateLimits')
    .values([
      { key: 'ended', expire: Date.now() - 1000 },
      { key: 'open', expire: Date.now() + HOUR_MS },
    ])
    .execute();
  await deleteExpiredRecords({ ...server.services, ownerDb });
  const rows = await ownerDb
    .selectFrom('rateLimits')
    .select('key')
    .where('key', 'in', ['ended', 'open'])
    .execute();
  expect(rows).toEqual([{ key: 'open' }]);
});
