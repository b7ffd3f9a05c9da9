import { randomUUID } from 'node:crypto';
import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import { doctorRoutes } from '@sagitta/core/doctors/routes.ts';
import { createTestAppointment } from '../../../dev/fixtures/appointments.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { createTestUser } from '../../../dev/fixtures/users.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';

const listDoctors = async ({ api }) =>
  (await api.callRoute(doctorRoutes.listDoctors)).items;
const updateDoctor = ({ admin }, id, body) =>
  admin.api.callRoute(doctorRoutes.updateDoctor, { params: { id }, body });
const removeDoctor = ({ admin }, id) =>
  admin.api.callRoute(doctorRoutes.removeDoctor, { params: { id } });

test("shows staff their centre's doctors, and not where else they work", async ({
  tenant,
}) => {
  const { location, otherLocation } = tenant;
  const { id } = await createTestDoctor(tenant, {
    locationIds: [location.id, otherLocation.id],
  });
  await createTestDoctor(tenant, { locationIds: [otherLocation.id] });
  expect(await listDoctors(tenant.staff)).toMatchObject([
    { id, locationIds: [location.id] },
  ]);
});

test("reads a local phone number by any of the doctor's countries", async ({
  tenant,
}) => {
  const locationIds = [tenant.location.id, tenant.otherLocation.id];
  const savePhone = async (phone) =>
    (await createTestDoctor(tenant, { locationIds, phone })).phone;
  expect(await savePhone('020 7946 0321')).toBe('+442079460321');
  expect(await savePhone('512 345 678')).toBe('+48512345678');
  await expect(savePhone('123')).rejects.toMatchObject({
    fields: { phone: 'invalid_phone' },
  });
});

test('links a member to one doctor, and nobody from outside', async ({
  server,
  tenant,
}) => {
  const fields = { id: randomUUID(), userId: tenant.radiologist.userId };
  await Promise.all([1, 2].map(() => createTestDoctor(tenant, fields)));
  expect(await listDoctors(tenant.admin)).toMatchObject([fields]);
  await expect(
    createTestDoctor(tenant, { userId: fields.userId }),
  ).rejects.toMatchObject({ fields: { userId: 'user_already_linked' } });
  const { userId } = await createTestUser(server);
  await expect(createTestDoctor(tenant, { userId })).rejects.toMatchObject({
    fields: { userId: 'invalid' },
  });
});

test('changes only the fields sent, and refuses a stale revision', async ({
  tenant,
}) => {
  const doctor = await createTestDoctor(tenant, { phone: '020 7946 0321' });
  const body = { name: 'Dr Owen Hale', revision: 1 };
  expect(await updateDoctor(tenant, doctor.id, body)).toEqual({
    ...doctor,
    name: body.name,
    revision: 2,
  });
  await expect(updateDoctor(tenant, doctor.id, body)).rejects.toMatchObject({
    code: 'revision_conflict',
  });
});

test('saves a doctor of more locations than one event can name', async ({
  server,
  tenant,
}) => {
  const { tenantId } = tenant;
  const locations = await server.ownerDb
    .insertInto('locations')
    .values(
      Array.from({ length: 130 }, (_, index) => ({
        tenantId,
        name: `Centre ${index}`,
        timezone: 'UTC',
      })),
    )
    .returning('id')
    .execute();
  const doctor = await createTestDoctor(tenant, {
    locationIds: locations.map(({ id }) => id),
  });
  expect(doctor.locationIds).toHaveLength(130);
});

test('deletes a doctor without history', async ({ tenant }) => {
  const { id } = await createTestDoctor(tenant);
  expect(await removeDoctor(tenant, id)).toEqual({ isArchived: false });
  expect(await listDoctors(tenant.admin)).toEqual([]);
});

test.for([
  ['an appointment', createTestAppointment],
  ['a visit', createTestVisit],
])(
  'archives a doctor with %s, who is bookable again once restored',
  async ([, createRecord], { tenant }) => {
    const { doctorId } = await createRecord(tenant);
    expect(await removeDoctor(tenant, doctorId)).toEqual({ isArchived: true });
    const booking = { doctorId, start: '2035-02-01T10:00:00.000Z' };
    await expect(createTestAppointment(tenant, booking)).rejects.toMatchObject({
      fields: { doctorId: 'doctor_not_at_location' },
    });
    await updateDoctor(tenant, doctorId, { isArchived: false, revision: 2 });
    expect(await createTestAppointment(tenant, booking)).toMatchObject(booking);
  },
);

test('lets staff cancel an appointment of a doctor who has left their location', async ({
  tenant,
}) => {
  const { id, doctorId } = await createTestAppointment(tenant);
  await updateDoctor(tenant, doctorId, {
    locationIds: [tenant.otherLocation.id],
    revision: 1,
  });
  expect(
    await tenant.staff.api.callRoute(appointmentRoutes.updateAppointment, {
      params: { id },
      body: { status: 'cancelled', revision: 1 },
    }),
  ).toMatchObject({ status: 'cancelled', doctorName: 'Dr Priya Raman' });
});
