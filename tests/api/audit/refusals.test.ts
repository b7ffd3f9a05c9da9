import { randomUUID } from 'node:crypto';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import {
  changeMembership,
  createTestTenant,
} from '../../../dev/fixtures/tenants.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';
import { searchEvents } from './searchEvents.ts';

const listRefusals = (tenant) =>
  searchEvents(tenant, { action: 'access_refused' });
const fetchPath = ({ api }, path) => api.fetchRoute({ method: 'GET', path });

test('records a missing permission', async ({ tenant }) => {
  await tenant.staff.api.fetchRoute(tenantRoutes.listMemberships);
  expect(await listRefusals(tenant)).toMatchObject([
    {
      userName: 'Tom Ellery',
      refusal: { reason: 'missing_permission', route: 'GET /memberships' },
    },
  ]);
});

test("records requests for another location's case, frame, patient and room", async ({
  tenant,
}) => {
  const { id, patient, series } = await uploadTestStudy(tenant);
  for (const path of [
    `/cases/${id}`,
    `/series/${series[0].id}/frames/0`,
    `/patients/${patient.id}`,
  ]) {
    expect((await fetchPath(tenant.otherStaff, path)).status).toBe(404);
  }
  const { socket } = await connectSocket(tenant.otherStaff.api);
  await socket.emitWithAck('join', id);
  const refusal = {
    userName: 'Kasia Wróbel',
    patient,
    refusal: { reason: 'hidden_record' },
  };
  const caseRefusal = { ...refusal, entityName: 'CT Chest' };
  expect(await listRefusals(tenant)).toMatchObject([
    caseRefusal,
    refusal,
    caseRefusal,
    caseRefusal,
  ]);
});

test("records another location's patient named in a body", async ({
  tenant,
}) => {
  const { id: patientId } = await createTestPatient(tenant);
  await tenant.otherStaff.api.fetchRoute(caseRoutes.createCase, {
    body: {
      patientId,
      locationId: tenant.otherLocation.id,
      modality: 'CT',
      bodyPart: 'Head',
    },
  });
  expect(await listRefusals(tenant)).toMatchObject([
    { patient: { id: patientId } },
  ]);
});

test('answers a hidden record exactly as a missing one', async ({ tenant }) => {
  const fetchBody = async (id) =>
    (await fetchPath(tenant.otherStaff, `/cases/${id}`)).text();
  expect(await fetchBody((await createTestCase(tenant)).id)).toBe(
    await fetchBody(randomUUID()),
  );
});

test("records nothing for a missing record, a missing frame or another tenant's user", async ({
  server,
  tenant,
}) => {
  const { id, series } = await uploadTestStudy(tenant);
  const foreignTenant = await createTestTenant(server);
  foreignTenant.radiologist.api.tenantId = tenant.tenantId;
  const responses = [
    await fetchPath(tenant.staff, `/cases/${randomUUID()}`),
    await fetchPath(tenant.staff, `/series/${series[0].id}/frames/99`),
    await fetchPath(foreignTenant.staff, `/cases/${id}`),
    await fetchPath(foreignTenant.radiologist, `/cases/${id}`),
  ];
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 403]);
  expect(await listRefusals(tenant)).toEqual([]);
  expect(await listRefusals(foreignTenant)).toEqual([]);
});

test("records a deactivated member's repeated request once a minute", async ({
  server,
  tenant,
}) => {
  await changeMembership(tenant.admin, tenant.staff, { active: false });
  await Promise.all([1, 2, 3, 4].map(() => fetchPath(tenant.staff, '/cases')));
  expect(await listRefusals(tenant)).toMatchObject([
    { userName: 'Tom Ellery', refusal: { reason: 'deactivated' } },
  ]);
  server.clock.advanceClock(60_000);
  await fetchPath(tenant.staff, '/cases');
  expect(await listRefusals(tenant)).toHaveLength(2);
});
