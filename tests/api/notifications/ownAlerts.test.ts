import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  changeMembership,
  createSecondTenant,
} from '../../../dev/fixtures/tenants.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';

const listAlerts = async ({ api }) =>
  (await api.callRoute(notificationRoutes.listOwnAlerts)).items;

test("tells a locked session of any tenant's alert, without patient data", async ({
  server,
  tenant: { radiologist },
}) => {
  const secondTenant = await createSecondTenant(server, radiologist);
  await radiologist.api.callRoute(authRoutes.lockSession);
  const { events } = await connectSocket({
    ...radiologist.api,
    tenantId: null,
  });
  const { id: caseId } = await createTestCase(secondTenant, {
    priority: 'stat',
  });

  const alert = {
    notificationId: expect.any(String),
    tenantId: secondTenant.tenantId,
    caseId,
    studyReviewId: null,
    kind: 'urgent',
    priority: 'stat',
    createdAt: expect.any(String),
    isSilenced: false,
    caseStatus: 'uploading',
  };
  await expect.poll(() => events).toEqual([['notification:new', alert]]);
  expect(await listAlerts(radiologist)).toEqual([
    { ...alert, tenantName: 'Night Readers' },
  ]);
});

test.for([
  ['a deactivation', () => ({ active: false })],
  [
    'losing the location',
    ({ otherLocation }) => ({ locationIds: [otherLocation.id] }),
  ],
])("hides a tenant's alerts after %s", async ([, buildChanges], { tenant }) => {
  await createTestCase(tenant, { priority: 'stat' });
  expect(await listAlerts(tenant.radiologist)).toHaveLength(1);
  await changeMembership(
    tenant.admin,
    tenant.radiologist,
    buildChanges(tenant),
  );
  expect(await listAlerts(tenant.radiologist)).toEqual([]);
});

test("marks only the caller's notifications read, and tells their other devices", async ({
  tenant,
}) => {
  const { radiologist, staff } = tenant;
  await createTestCase(tenant, { priority: 'urgent' });
  const [{ notificationId: id }] = await listAlerts(radiologist);
  const { events } = await connectSocket(radiologist.api);

  await staff.api.callRoute(notificationRoutes.markNotificationsRead, {
    body: { id },
  });
  expect(await listAlerts(radiologist)).toHaveLength(1);
  await radiologist.api.callRoute(notificationRoutes.markNotificationsRead, {
    body: { id },
  });
  expect(await listAlerts(radiologist)).toEqual([]);
  await expect.poll(() => events).toContainEqual(['notification:read', {}]);
});
