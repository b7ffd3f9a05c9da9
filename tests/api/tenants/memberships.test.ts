import { once } from 'node:events';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { notificationRoutes } from '@sagitta/core/notifications/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { sql } from 'kysely';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import {
  changeMembership,
  createTestMember,
  createTestTenant,
} from '../../../dev/fixtures/tenants.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';

async function createAssignedCase(
  { server, tenant },
  status,
  locationId = tenant.location.id,
) {
  const { id } = await createTestCase(tenant, { locationId });
  await setCaseColumns(server, id, {
    status,
    assigneeId: tenant.radiologist.userId,
    assignedAt: new Date(),
  });
  return { id };
}

const getCase = ({ api }, params) =>
  api.callRoute(caseRoutes.getCase, { params });
const addAdmin = (server, { tenantId }) =>
  createTestMember(server, { tenantId, role: 'admin', locationIds: [] });

test.for([
  { active: false },
  { role: 'staff' },
  { role: 'admin', canSignReports: false },
])(
  'releases the open cases and closes the sockets after %j',
  async (changes, { server, tenant }) => {
    const { admin, radiologist } = tenant;
    const cases = [];
    for (const status of ['assigned', 'in_progress', 'preliminary', 'final']) {
      cases.push(await createAssignedCase({ server, tenant }, status));
    }
    const { socket, events } = await connectSocket(radiologist.api);
    await Promise.all([
      once(socket, 'disconnect'),
      changeMembership(admin, radiologist, changes),
    ]);
    expect(events).toContainEqual(['account:updated', {}]);
    expect(
      await Promise.all(cases.map((params) => getCase(admin, params))),
    ).toMatchObject([
      { status: 'unassigned', assigneeId: null, assignedAt: null },
      { status: 'unassigned', assigneeId: null },
      { status: 'preliminary', assigneeId: null },
      { status: 'final', assigneeId: radiologist.userId },
    ]);
  },
);

test('releases only the cases of a removed location', async ({
  server,
  tenant,
}) => {
  const { admin, radiologist, otherLocation } = tenant;
  const localCase = await createAssignedCase({ server, tenant }, 'in_progress');
  const outsideCase = await createAssignedCase(
    { server, tenant },
    'assigned',
    otherLocation.id,
  );
  await changeMembership(admin, radiologist, { locationIds: [] });
  expect(await getCase(admin, localCase)).toMatchObject({
    status: 'unassigned',
  });
  await expect(getCase(radiologist, localCase)).rejects.toMatchObject({
    status: 404,
  });
  expect(await getCase(radiologist, outsideCase)).toMatchObject({
    status: 'assigned',
  });
});

test('keeps the cases and signing right of a radiologist who becomes an admin', async ({
  server,
  tenant,
}) => {
  const params = await createAssignedCase({ server, tenant }, 'in_progress');
  expect(
    await changeMembership(tenant.admin, tenant.radiologist, { role: 'admin' }),
  ).toMatchObject({
    canSignReports: true,
    locationIds: [],
  });
  expect(await getCase(tenant.radiologist, params)).toMatchObject({
    status: 'in_progress',
  });
});

test('alerts the remaining readers to a released STAT case', async ({
  server,
  tenant,
}) => {
  const { admin } = tenant;
  const params = await createAssignedCase({ server, tenant }, 'in_progress');
  await setCaseColumns(server, params.id, { priority: 'stat' });
  await changeMembership(admin, admin, { canSignReports: true });
  await changeMembership(admin, tenant.radiologist, { active: false });
  const { items } = await admin.api.callRoute(
    notificationRoutes.listNotifications,
  );
  expect(items).toMatchObject([{ kind: 'urgent' }]);
  expect(
    await admin.api.callRoute(caseRoutes.claimCase, { params }),
  ).toMatchObject({ assigneeId: admin.userId });
});

test('leaves no case with a reader who loses the signing right while claiming', async ({
  server,
  tenant,
}) => {
  const { admin, radiologist } = tenant;
  const params = await createTestCase(tenant);
  await setCaseColumns(server, params.id, { status: 'unassigned' });
  const countBlockedQueries = async () =>
    (
      await sql`SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`.execute(
        server.ownerDb,
      )
    ).rows.length;

  // The claim's audit event waits for this lock, after the case has been updated.
  const requests = await server.ownerDb.transaction().execute(async (db) => {
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', radiologist.userId)
      .forUpdate()
      .execute();
    const claim = radiologist.api.fetchRoute(caseRoutes.claimCase, { params });
    await expect.poll(countBlockedQueries).toBe(1);
    let isRoleChanged = false;
    const roleChange = changeMembership(admin, radiologist, {
      role: 'staff',
    }).then(() => (isRoleChanged = true));
    await expect
      .poll(async () => isRoleChanged || (await countBlockedQueries()) === 2)
      .toBe(true);
    return [claim, roleChange];
  });
  await Promise.all(requests);
  expect(await getCase(admin, params)).toMatchObject({
    status: 'unassigned',
    assigneeId: null,
  });
});

test('ends access at once, and restores it on reactivation', async ({
  tenant: { admin, staff },
}) => {
  await changeMembership(admin, staff, { active: false });
  await expect(
    staff.api.callRoute(tenantRoutes.getTenant),
  ).rejects.toMatchObject({ code: 'not_a_member' });
  await expect(connectSocket(staff.api)).rejects.toThrow('not_a_member');
  expect(
    (await staff.api.callRoute(tenantRoutes.listOwnMemberships)).items,
  ).toEqual([]);
  await changeMembership(admin, staff, { active: true });
  expect(
    (await staff.api.callRoute(tenantRoutes.listLocations)).items,
  ).toHaveLength(1);
});

test.for([{ active: false }, { role: 'radiologist' }])(
  'refuses %j for the last active admin',
  async (changes, { server, tenant }) => {
    const { admin } = tenant;
    await changeMembership(admin, await addAdmin(server, tenant), {
      active: false,
    });
    await expect(changeMembership(admin, admin, changes)).rejects.toMatchObject(
      { code: 'last_admin' },
    );
  },
);

test.for([
  ['themselves', 0],
  ['each other', 1],
])(
  'keeps one admin when two remove %s at once',
  async ([, targetOffset], { server, tenant }) => {
    let remainingAdmin = tenant.admin;
    for (let round = 0; round < 8; round++) {
      const admins = [remainingAdmin, await addAdmin(server, tenant)];
      const memberships = await Promise.all(
        admins.map((admin) => changeMembership(admin, admin, {})),
      );
      const responses = await Promise.all(
        admins.map(({ api }, index) =>
          api.fetchRoute(tenantRoutes.updateMembership, {
            params: memberships[(index + targetOffset) % 2],
            body: index === 0 ? { active: false } : { role: 'radiologist' },
          }),
        ),
      );
      expect(responses.map(({ status }) => status).sort()).toEqual([
        200,
        targetOffset ? 403 : 409,
      ]);
      const refusedIndex = responses.findIndex(({ ok }) => !ok);
      remainingAdmin = admins[(refusedIndex + targetOffset) % 2];
    }
  },
);

test("refuses a stale revision, signing staff and another tenant's location", async ({
  server,
  tenant,
}) => {
  const changeStaff = (changes) =>
    changeMembership(tenant.admin, tenant.staff, changes);
  const { location: foreignLocation } = await createTestTenant(server);
  const { id } = tenant.otherLocation;
  const membership = await changeStaff({ locationIds: [id, id] });
  expect(membership.locationIds).toEqual([id]);
  await expect(
    changeStaff({ role: 'admin', revision: 1 }),
  ).rejects.toMatchObject({ code: 'revision_conflict' });
  await expect(changeStaff({ canSignReports: true })).rejects.toMatchObject({
    fields: { canSignReports: 'fixed_by_role' },
  });
  await expect(
    changeStaff({ locationIds: [foreignLocation.id] }),
  ).rejects.toMatchObject({ fields: { locationIds: 'invalid' } });
  expect(await changeStaff({})).toEqual(membership);
});
