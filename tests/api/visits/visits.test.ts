import { randomUUID } from 'node:crypto';
import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import { doctorRoutes } from '@sagitta/core/doctors/routes.ts';
import { visitRoutes } from '@sagitta/core/visits/routes.ts';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';
import { fetchAllPages } from '../../support/fetchAllPages.ts';

async function listReasons(user, locationId) {
  const visits = await fetchAllPages((cursor) =>
    user.api.callRoute(visitRoutes.listVisits, {
      query: { locationId, limit: 2, cursor },
    }),
  );
  return visits.map((visit) => visit.reason);
}

test("pages through the visits of the caller's locations, newest first", async ({
  tenant,
}) => {
  for (const day of [3, 1, 5, 4, 2]) {
    await createTestVisit(tenant, {
      reason: `${day}`,
      date: `2026-03-0${day}T09:00:00+01:00`,
      locationId: (day % 2 ? tenant.location : tenant.otherLocation).id,
    });
  }
  expect(await listReasons(tenant.admin)).toEqual(['5', '4', '3', '2', '1']);
  expect(await listReasons(tenant.admin, tenant.otherLocation.id)).toEqual([
    '4',
    '2',
  ]);
  expect(await listReasons(tenant.staff)).toEqual(['5', '3', '1']);
  expect(await listReasons(tenant.staff, tenant.otherLocation.id)).toEqual([]);
});

test('refuses a patient or doctor of another location', async ({ tenant }) => {
  const locationId = tenant.otherLocation.id;
  const patient = await createTestPatient(tenant);
  const doctor = await createTestDoctor(tenant);
  await expect(
    createTestVisit(tenant, { locationId, patientId: patient.id }),
  ).rejects.toMatchObject({
    fields: { locationId: 'patient_not_at_location' },
  });
  await expect(
    createTestVisit(tenant, { locationId, doctorId: doctor.id }),
  ).rejects.toMatchObject({
    fields: { doctorId: 'doctor_not_at_location' },
  });
});

test('records one visit per appointment, and marks it as arrived', async ({
  tenant,
}) => {
  const {
    id: appointmentId,
    patientId,
    doctorId,
  } = await createTestAppointment(tenant);
  const fields = { id: randomUUID(), appointmentId, patientId, doctorId };
  await Promise.all([
    createTestVisit(tenant, fields),
    createTestVisit(tenant, fields),
  ]);
  await expect(
    createTestVisit(tenant, { ...fields, id: randomUUID() }),
  ).rejects.toMatchObject({
    code: 'appointment_has_visit',
  });
  expect(await listReasons(tenant.staff)).toHaveLength(1);
  expect(
    await tenant.staff.api.callRoute(appointmentRoutes.getAppointment, {
      params: { id: appointmentId },
    }),
  ).toMatchObject({ status: 'arrived', visitId: fields.id });
});

test('returns 409 when an id is repeated for another patient', async ({
  tenant,
}) => {
  const { id } = await createTestVisit(tenant);
  await expect(createTestVisit(tenant, { id })).rejects.toMatchObject({
    code: 'id_conflict',
  });
});

test('edits a visit whose doctor is archived, and returns 409 for a stale revision', async ({
  tenant,
}) => {
  const visit = await createTestVisit(tenant);
  await tenant.admin.api.callRoute(doctorRoutes.removeDoctor, {
    params: { id: visit.doctorId },
  });
  const input = { params: visit, body: { ...visit, notes: 'Afebrile' } };
  expect(
    await tenant.staff.api.callRoute(visitRoutes.updateVisit, input),
  ).toEqual({
    ...visit,
    notes: 'Afebrile',
    revision: 2,
  });
  await expect(
    tenant.admin.api.callRoute(visitRoutes.updateVisit, input),
  ).rejects.toMatchObject({
    code: 'revision_conflict',
  });
});
