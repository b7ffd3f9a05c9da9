import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  createTestPatient,
  linkTestPatient,
} from '../../../dev/fixtures/patients.ts';
import { expect, test } from '../../support/apiTest.ts';

const getPatient = ({ api }, params) =>
  api.callRoute(patientRoutes.getPatient, { params });

async function createPatientWithTwoNotes(tenant) {
  const patient = await createTestPatient(tenant, { notes: 'Owes us 200' });
  await linkTestPatient(tenant, patient);
  expect((await getPatient(tenant.otherStaff, patient)).notes).toBe('');
  await tenant.otherStaff.api.callRoute(patientRoutes.updatePatient, {
    params: patient,
    body: { notes: 'Has a pacemaker' },
  });
  return patient;
}

test('shows each centre only its own notes', async ({ tenant }) => {
  const patient = await createPatientWithTwoNotes(tenant);
  expect(await getPatient(tenant.staff, patient)).toMatchObject({
    notes: 'Owes us 200',
    otherNotes: [],
  });
  expect(await getPatient(tenant.otherStaff, patient)).toMatchObject({
    notes: 'Has a pacemaker',
    otherNotes: [],
  });
});

test("shows every centre's notes to an admin and to the patient's reader", async ({
  tenant,
}) => {
  const patient = await createPatientWithTwoNotes(tenant);
  await createTestCase(tenant, { patientId: patient.id });
  const { id: locationId, name: locationName } = tenant.otherLocation;
  for (const member of [tenant.admin, tenant.radiologist]) {
    expect(await getPatient(member, patient)).toMatchObject({
      notes: 'Owes us 200',
      otherNotes: [{ locationId, locationName, text: 'Has a pacemaker' }],
    });
  }
});

test("hides an unlinked centre's notes until it is linked again", async ({
  tenant,
}) => {
  const patient = await createPatientWithTwoNotes(tenant);
  const { otherNotes } = await tenant.admin.api.callRoute(
    patientRoutes.unlinkPatient,
    { params: { id: patient.id, locationId: tenant.otherLocation.id } },
  );
  expect(otherNotes).toEqual([]);
  await linkTestPatient(tenant, patient);
  expect((await getPatient(tenant.otherStaff, patient)).notes).toBe(
    'Has a pacemaker',
  );
});
