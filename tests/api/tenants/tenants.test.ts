import { randomUUID } from 'node:crypto';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import {
  createTestInvitation,
  createTestTenant,
} from '../../../dev/fixtures/tenants.ts';
import { createTestUser } from '../../../dev/fixtures/users.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';

const {
  createTenant,
  updateTenant,
  listLocations,
  listOwnMemberships,
  getSetupProgress,
} = tenantRoutes;
const location = { name: 'Centre', timezone: 'Europe/Warsaw' };

test('makes the creator the admin of a tenant with one location', async ({
  server,
}) => {
  const { api } = await createTestUser(server);
  const tenant = await api.callRoute(createTenant, {
    body: { name: ' Provider ', location },
  });
  api.tenantId = tenant.id;
  expect(tenant).toMatchObject({
    name: 'Provider',
    createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
    pendingThresholdHours: 4,
    currency: 'USD',
  });
  expect((await api.callRoute(listOwnMemberships)).items).toMatchObject([
    { tenantId: tenant.id, role: 'admin', canSignReports: false },
  ]);
  expect((await api.callRoute(listLocations)).items).toMatchObject([location]);
});

test.for([
  ['PL', 'PLN'],
  ['de', 'EUR'],
  ['IN', 'INR'],
])(
  'defaults the currency of %s to %s',
  async ([country, currency], { server }) => {
    const { api } = await createTestUser(server);
    const body = { name: 'Provider', location: { ...location, country } };
    expect(await api.callRoute(createTenant, { body })).toMatchObject({
      currency,
    });
  },
);

test('creates one tenant for a repeated id, with the edits of the retry', async ({
  server,
}) => {
  const { api } = await createTestUser(server);
  const body = { id: randomUUID(), name: 'Provder', location };
  await Promise.all([1, 2, 3].map(() => api.callRoute(createTenant, { body })));
  const editedLocation = {
    name: 'Main',
    timezone: 'Europe/London',
    country: 'GB',
  };
  const tenant = await api.callRoute(createTenant, {
    body: {
      ...body,
      name: 'Provider',
      location: editedLocation,
      canSignReports: true,
    },
  });
  api.tenantId = body.id;
  expect(tenant.currency).toBe('GBP');
  expect((await api.callRoute(listOwnMemberships)).items).toMatchObject([
    { tenantName: 'Provider', canSignReports: true },
  ]);
  expect((await api.callRoute(listLocations)).items).toMatchObject([
    editedLocation,
  ]);
});

test("refuses the id of someone else's or an established tenant", async ({
  server,
  tenant,
}) => {
  const creator = await createTestUser(server);
  const body = { name: 'Provider', location };
  const { id: newId } = await creator.api.callRoute(createTenant, { body });
  for (const [{ api }, id] of [
    [tenant.admin, newId],
    [tenant.admin, tenant.tenantId],
    [creator, tenant.tenantId],
  ]) {
    await expect(
      api.callRoute(createTenant, { body: { ...body, id } }),
    ).rejects.toMatchObject({ code: 'id_conflict' });
  }
});

test("finds nothing for another tenant's MRN", async ({ server, tenant }) => {
  const otherTenant = await createTestTenant(server);
  const { mrn: query } = await createTestPatient(otherTenant);
  const searchPatients = ({ admin }) =>
    admin.api.callRoute(patientRoutes.searchPatients, { body: { query } });
  expect((await searchPatients(otherTenant)).items).toHaveLength(1);
  expect((await searchPatients(tenant)).items).toEqual([]);
});

test('changes the settings, and tells every member', async ({ tenant }) => {
  const { events } = await connectSocket(tenant.staff.api);
  const body = { pendingThresholdHours: ' 12 ', currency: 'eur', revision: 1 };
  await tenant.admin.api.callRoute(updateTenant, { body });
  // A retry is harmless, although its revision is stale.
  await tenant.admin.api.callRoute(updateTenant, { body });
  expect(
    await tenant.staff.api.callRoute(tenantRoutes.getTenant),
  ).toMatchObject({
    pendingThresholdHours: 12,
    currency: 'EUR',
    revision: 2,
  });
  await expect.poll(() => events).toEqual([['tenant:updated', {}]]);
  await expect(
    tenant.admin.api.callRoute(updateTenant, {
      body: { ...body, name: 'Stale' },
    }),
  ).rejects.toMatchObject({ code: 'revision_conflict' });
});

test.for([
  ['pendingThresholdHours', 0, 'too_small:1'],
  ['pendingThresholdHours', '1,5', 'not_integer'],
  ['pendingThresholdHours', 721, 'too_big:720'],
  ['currency', 'ABC', 'invalid'],
  ['name', ' ', 'required'],
])('refuses %s %j', async ([field, value, code], { tenant }) => {
  await expect(
    tenant.admin.api.callRoute(updateTenant, { body: { [field]: value } }),
  ).rejects.toMatchObject({
    fields: { [field]: code },
  });
});

test('reports each set-up step once it is done', async ({ server }) => {
  const admin = await createTestUser(server);
  const { api } = admin;
  api.tenantId = (
    await api.callRoute(createTenant, { body: { name: 'Provider', location } })
  ).id;
  const tenant = {
    admin,
    staff: admin,
    location: (await api.callRoute(listLocations)).items[0],
  };
  const steps = {
    hasLocationDetails: () =>
      api.callRoute(tenantRoutes.updateLocation, {
        params: tenant.location,
        body: { address: 'Długa 1' },
      }),
    hasTeam: () => createTestInvitation(tenant),
    hasDoctor: () => createTestDoctor(tenant),
    hasPatient: () => createTestPatient(tenant),
    hasStudy: () => uploadTestStudy(tenant),
  };
  for (const [name, completeStep] of Object.entries(steps)) {
    expect(await api.callRoute(getSetupProgress)).toHaveProperty(name, false);
    await completeStep();
    expect(await api.callRoute(getSetupProgress)).toHaveProperty(name, true);
  }
});
