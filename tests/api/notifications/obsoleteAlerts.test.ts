import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { openTestDraft } from '../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createTestMember } from '../../../dev/fixtures/tenants.ts';
import {
  assignTestCases,
  createWaitingCase,
  setOwnAvailability,
} from '../../../dev/fixtures/worklist.ts';
import { sendTestMessage } from '../../../dev/fixtures/communication.ts';
import { expect, test as apiTest } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';
import { buildSlices } from '../uploads/testFiles.ts';

const STAT = { priority: 'stat' };

const test = apiTest.extend({
  colleague: async ({ server, tenant: { tenantId, location } }, use) =>
    use(
      await createTestMember(server, {
        tenantId,
        role: 'radiologist',
        locationIds: [location.id],
      }),
    ),
});

async function listUnreadKinds({ api }, caseId) {
  const { items } = await api.callRoute(notificationRoutes.listOwnAlerts);
  return items
    .filter((alert) => alert.caseId === caseId)
    .map(({ kind }) => kind)
    .sort();
}

test("ends colleagues' alerts of a claimed case, live, and raises them again on its release", async ({
  server,
  tenant,
  colleague,
}) => {
  const { radiologist } = tenant;
  const id = await createWaitingCase(server, tenant, STAT);
  const otherId = await createWaitingCase(server, tenant, STAT);
  const { events } = await connectSocket(colleague.api);

  await radiologist.api.callRoute(caseRoutes.claimCase, { params: { id } });
  await expect.poll(() => events).toContainEqual(['notification:read', {}]);
  expect(await listUnreadKinds(colleague, id)).toEqual([]);
  expect(await listUnreadKinds(colleague, otherId)).toEqual(['urgent']);
  expect(await listUnreadKinds(radiologist, id)).toEqual(['urgent']);

  await radiologist.api.callRoute(caseRoutes.releaseCase, {
    params: { id },
    body: { reason: 'End of shift' },
  });
  expect(await listUnreadKinds(colleague, id)).toEqual(['urgent']);
});

test('keeps the alerts of an auto-allocated case until its report is started', async ({
  server,
  tenant,
  colleague,
}) => {
  const { radiologist, tenantId } = tenant;
  await server.ownerDb
    .updateTable('tenants')
    .set({ isAutoAllocationEnabled: true })
    .where('id', '=', tenantId)
    .execute();
  await setOwnAvailability(radiologist, true);
  await setOwnAvailability(colleague, false);
  const { id } = await uploadTestStudy(tenant, buildSlices(1), STAT);
  expect(await listUnreadKinds(radiologist, id)).toEqual(['new', 'urgent']);
  expect(await listUnreadKinds(colleague, id)).toEqual(['urgent']);

  await openTestDraft(radiologist, id);
  expect(await listUnreadKinds(radiologist, id)).toEqual([]);
  expect(await listUnreadKinds(colleague, id)).toEqual([]);
});

test("ends the previous assignee's alert, and on cancellation all but a message's", async ({
  server,
  tenant,
  colleague,
}) => {
  const { radiologist, admin, staff } = tenant;
  const id = await createWaitingCase(server, tenant, STAT);
  await assignTestCases(tenant, [id], radiologist);
  await assignTestCases(tenant, [id], colleague);
  await sendTestMessage(staff, id, 'The patient has left.');
  expect(await listUnreadKinds(radiologist, id)).toEqual([]);
  expect(await listUnreadKinds(colleague, id)).toEqual(['message', 'new']);

  await admin.api.callRoute(caseRoutes.cancelCase, {
    params: { id },
    body: { reason: 'Duplicate' },
  });
  expect(await listUnreadKinds(colleague, id)).toEqual(['message']);
});
