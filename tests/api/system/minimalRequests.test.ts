// Requests of other programs, which omit what only the app knows.
import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { doctorRoutes } from '@sagitta/core/doctors/routes.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { expect, test } from '../../support/apiTest.ts';

const createPatient = ({ api }) =>
  api.callRoute(patientRoutes.createPatient, {
    body: {
      mrn: 'A1',
      firstName: 'Ann',
      lastName: 'Lee',
      birthDate: '1970-01-01',
      sex: 'F',
    },
  });

test("defaults to the caller's only location, and never chooses among several", async ({
  tenant,
}) => {
  await expect(createPatient(tenant.admin)).rejects.toMatchObject({
    fields: { locationId: 'required' },
  });
  await expect(
    tenant.admin.api.callRoute(doctorRoutes.createDoctor, {
      body: { name: 'Dr Raman' },
    }),
  ).rejects.toMatchObject({ fields: { locationIds: 'required' } });
  expect(await createPatient(tenant.otherStaff)).toMatchObject({
    locationIds: [tenant.otherLocation.id],
  });
});

test('applies a PATCH without a revision, which makes an open form stale', async ({
  tenant,
}) => {
  const patient = await createPatient(tenant.staff);
  const updatePatient = (body) =>
    tenant.staff.api.callRoute(patientRoutes.updatePatient, {
      params: { id: patient.id },
      body,
    });
  expect(await updatePatient({ notes: 'Pacemaker' })).toEqual({
    ...patient,
    notes: 'Pacemaker',
    revision: 2,
  });
  await expect(updatePatient({ notes: '', revision: 1 })).rejects.toMatchObject(
    { code: 'revision_conflict' },
  );
});

test("pages through the appointments of the caller's locations without a date", async ({
  tenant,
}) => {
  const patient = await createPatient(tenant.staff);
  const doctor = await createTestDoctor(tenant);
  const bookAppointment = (start) =>
    tenant.staff.api.callRoute(appointmentRoutes.createAppointment, {
      body: {
        patientId: patient.id,
        doctorId: doctor.id,
        locationId: tenant.location.id,
        start,
        durationMin: 30,
      },
    });
  const listAppointments = ({ api }, query) =>
    api.callRoute(appointmentRoutes.listAppointments, { query });
  const later = await bookAppointment('2027-03-02T10:00:00Z');
  const earlier = await bookAppointment('2027-03-01T10:00:00Z');

  const { items, nextCursor } = await listAppointments(tenant.staff, {
    limit: 1,
  });
  expect(items).toEqual([earlier]);
  expect(
    await listAppointments(tenant.staff, { cursor: nextCursor }),
  ).toMatchObject({ items: [later], nextCursor: null });
  expect((await listAppointments(tenant.otherStaff, {})).items).toEqual([]);
});

test('restores the leading zeros of a numeric sign-in code', () => {
  expect(authRoutes.verifyCode.body.shape.code.parse(4207)).toBe('004207');
});
