import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { searchRoutes } from '@sagitta/core/search/routes.ts';
import { visitRoutes } from '@sagitta/core/visits/routes.ts';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  createTestPatient,
  linkTestPatient,
  TEST_PATIENT,
} from '../../../dev/fixtures/patients.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';

const RESTRICT_VIOLATION = '23001';

const unlinkPatient = (tenant, { id }, location) =>
  tenant.admin.api.callRoute(patientRoutes.unlinkPatient, {
    params: { id, locationId: location.id },
  });

test("reveals nothing of another centre's patient through the MRN error", async ({
  tenant,
}) => {
  const { mrn } = await createTestPatient(tenant);
  const response = await tenant.otherStaff.api.fetchRoute(
    patientRoutes.createPatient,
    {
      body: { ...TEST_PATIENT, mrn, locationId: tenant.otherLocation.id },
    },
  );
  expect(await response.json()).toEqual({
    error: {
      code: 'mrn_exists',
      message: 'MRN already exists',
      fields: { mrn: 'mrn_exists_elsewhere' },
    },
  });
});

test('links a patient once, and shows the admin both locations', async ({
  tenant,
}) => {
  const patient = await createTestPatient(tenant);
  await linkTestPatient(tenant, patient);
  expect((await linkTestPatient(tenant, patient)).locationIds).toEqual([
    tenant.location.id,
    tenant.otherLocation.id,
  ]);
});

test('tells the second centre nothing of the first', async ({ tenant }) => {
  const patient = await createTestPatient(tenant, { externalId: 'FIRST-771' });
  const visit = await createTestVisit(tenant, { patientId: patient.id });
  const order = await createTestCase(tenant, {
    patientId: patient.id,
    accessionNumber: 'ACC-771',
  });
  await linkTestPatient(tenant, patient);
  const { api } = tenant.otherStaff;
  const input = {
    params: patient,
    body: { ...TEST_PATIENT, query: patient.lastName, revision: 1 },
  };

  for (const route of [
    patientRoutes.getPatient,
    patientRoutes.listPatients,
    patientRoutes.searchPatients,
    patientRoutes.findDuplicatePatients,
    patientRoutes.updatePatient,
    searchRoutes.searchRecords,
  ]) {
    const text = JSON.stringify(
      await api.callRoute(route, route.body ? input : { params: patient }),
    );
    expect(text, route.path).toContain(patient.id);
    for (const hiddenText of [
      tenant.location.id,
      tenant.location.name,
      'FIRST-771',
      visit.id,
      order.id,
    ]) {
      expect(text, route.path).not.toContain(hiddenText);
    }
  }
  expect(
    (await api.callRoute(patientRoutes.listTimeline, { params: patient }))
      .items,
  ).toEqual([]);
  for (const [route, body] of [
    [searchRoutes.searchRecords, { query: 'FIRST-771' }],
    [searchRoutes.searchRecords, { query: 'FIRST' }],
    [searchRoutes.searchRecords, { query: 'ACC-771' }],
    [patientRoutes.searchPatients, { locationId: tenant.location.id }],
    [
      patientRoutes.searchPatients,
      { locationId: tenant.location.id, query: patient.mrn },
    ],
  ]) {
    expect((await api.callRoute(route, { body })).items).toEqual([]);
  }
  await expect(
    api.callRoute(visitRoutes.createVisit, {
      body: { ...visit, id: undefined },
    }),
  ).rejects.toThrow('location was not found');
});

test("leaves the first centre's ID alone when the second edits its own", async ({
  tenant,
}) => {
  const patient = await createTestPatient(tenant, { externalId: 'P1' });
  await linkTestPatient(tenant, patient);
  await tenant.otherStaff.api.callRoute(patientRoutes.updatePatient, {
    params: patient,
    body: { revision: 1, externalId: 'P2', previousExternalId: 'P1' },
  });
  const { identifiers } = await tenant.admin.api.callRoute(
    patientRoutes.getPatient,
    { params: patient },
  );
  expect(identifiers).toEqual([
    { locationId: tenant.location.id, externalId: 'P1' },
    { locationId: tenant.otherLocation.id, externalId: 'P2' },
  ]);
});

test("unlinks a patient with the centre's ID, but not from the last location", async ({
  tenant,
}) => {
  const patient = await createTestPatient(tenant, { externalId: 'P1' });
  await linkTestPatient(tenant, patient);
  expect(await unlinkPatient(tenant, patient, tenant.location)).toMatchObject({
    locationIds: [tenant.otherLocation.id],
    identifiers: [],
  });
  await expect(
    tenant.staff.api.callRoute(patientRoutes.getPatient, { params: patient }),
  ).rejects.toMatchObject({ status: 404 });
  await expect(
    unlinkPatient(tenant, patient, tenant.otherLocation),
  ).rejects.toMatchObject({ code: 'patient_location_in_use' });
});

test('refuses to unlink a location that has a record of the patient', async ({
  tenant,
}) => {
  for (const createRecord of [
    createTestAppointment,
    createTestCase,
    createTestVisit,
  ]) {
    const patient = await createTestPatient(tenant);
    await linkTestPatient(tenant, patient);
    await createRecord(tenant, { patientId: patient.id });
    await expect(
      unlinkPatient(tenant, patient, tenant.location),
    ).rejects.toMatchObject({ code: 'patient_location_in_use' });
  }
});

test('accepts only one of a simultaneous visit and unlinking', async ({
  tenant,
}) => {
  const { doctorId } = await createTestVisit(tenant);
  for (let runIndex = 0; runIndex < 5; runIndex++) {
    const patient = await createTestPatient(tenant);
    await linkTestPatient(tenant, patient);
    const results = await Promise.allSettled([
      createTestVisit(tenant, { patientId: patient.id, doctorId }),
      unlinkPatient(tenant, patient, tenant.location),
    ]);
    expect(results.map(({ status }) => status).toSorted()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  }
});

test('lets only an admin change location_ids in the database, and keeps a location with records', async ({
  server,
  tenant,
}) => {
  await createTestVisit(tenant);
  const { tenantId, location, otherLocation } = tenant;
  const setLocationIds = ({ userId }, locationIds) =>
    server.services.database.runInTenantTransaction(
      { tenantId, userId },
      ({ db }) =>
        db.updateTable('patients').set({ locationIds }).executeTakeFirst(),
    );
  await expect(
    setLocationIds(tenant.staff, [location.id, otherLocation.id]),
  ).rejects.toMatchObject({ code: RESTRICT_VIOLATION });
  await expect(
    setLocationIds(tenant.admin, [otherLocation.id]),
  ).rejects.toMatchObject({ code: RESTRICT_VIOLATION });
  expect(
    await setLocationIds(tenant.admin, [location.id, otherLocation.id]),
  ).toMatchObject({ numUpdatedRows: 1n });
});
