import { randomUUID } from 'node:crypto';
import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import {
  createTestAppointment,
  TEST_APPOINTMENT_DATE,
} from '../../../dev/fixtures/appointments.ts';
import { createTestDoctor } from '../../../dev/fixtures/doctors.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { createTestVisit } from '../../../dev/fixtures/visits.ts';
import { expect, test } from '../../support/apiTest.ts';
import { connectSocket } from '../../support/sockets.ts';

const buildStart = (time) => `${TEST_APPOINTMENT_DATE}T${time}:00.000Z`;

/** Books the patient and doctor of another appointment. */
const bookAgain = (tenant, { patientId, doctorId }, time, fields) =>
  createTestAppointment(tenant, {
    patientId,
    doctorId,
    start: buildStart(time),
    ...fields,
  });

const updateAppointment = ({ staff }, { id, revision }, changes) =>
  staff.api.callRoute(appointmentRoutes.updateAppointment, {
    params: { id },
    body: { revision, ...changes },
  });

const buildOverlapError = (time) => ({
  status: 409,
  code: 'appointment_overlap',
  details: { nextFreeStart: buildStart(time) },
});

test.for(['booked', 'arrived'])(
  'refuses 10:15 for 20 minutes while 10:00 to 10:30 is %s',
  async (status, { tenant }) => {
    const first = await createTestAppointment(tenant, { status });
    await expect(
      bookAgain(tenant, first, '10:15', { durationMin: 20 }),
    ).rejects.toMatchObject(buildOverlapError('10:30'));
  },
);

test('books back to back, and offers the first gap that is long enough', async ({
  tenant,
}) => {
  const first = await createTestAppointment(tenant);
  for (const time of ['09:30', '10:30', '11:20', '12:20'])
    await bookAgain(tenant, first, time);
  await expect(bookAgain(tenant, first, '09:01')).rejects.toMatchObject(
    buildOverlapError('11:50'),
  );
});

test('makes one appointment of 50 simultaneous bookings', async ({
  server,
  tenant,
}) => {
  const earlier = await createTestAppointment(tenant);
  const results = await Promise.allSettled(
    Array.from({ length: 50 }, () => bookAgain(tenant, earlier, '14:00')),
  );
  expect(
    results.map(({ reason }) => reason?.code ?? 'booked').toSorted(),
  ).toEqual([...Array(49).fill('appointment_overlap'), 'booked']);
  const rows = await server.ownerDb
    .selectFrom('appointments')
    .select('id')
    .where((eb) =>
      eb.and({ doctorId: earlier.doctorId, start: buildStart('14:00') }),
    )
    .execute();
  expect(rows).toHaveLength(1);
});

test('answers a double tap with one appointment', async ({ tenant }) => {
  const earlier = await createTestAppointment(tenant);
  const id = randomUUID();
  const results = await Promise.all(
    [1, 2].map(() => bookAgain(tenant, earlier, '14:00', { id })),
  );
  expect(results).toMatchObject([
    { id, revision: 1 },
    { id, revision: 1 },
  ]);
});

test('refuses an overlap in the database too', async ({ server, tenant }) => {
  const { id } = await bookAgain(
    tenant,
    await createTestAppointment(tenant),
    '11:00',
  );
  await expect(
    server.ownerDb
      .updateTable('appointments')
      .set({ start: buildStart('10:29') })
      .where('id', '=', id)
      .execute(),
  ).rejects.toMatchObject({ constraint: 'appointments_no_overlap' });
});

test("reveals only a free time of another centre's booking", async ({
  tenant,
}) => {
  const { location, otherLocation, staff, admin } = tenant;
  const { id: doctorId } = await createTestDoctor(tenant, {
    locationIds: [location.id, otherLocation.id],
  });
  const hidden = await createTestAppointment(tenant, {
    doctorId,
    locationId: otherLocation.id,
  });
  const body = {
    doctorId,
    patientId: (await createTestPatient(tenant)).id,
    locationId: location.id,
    start: `${TEST_APPOINTMENT_DATE}T15:45:00+05:30`,
    durationMin: 20,
  };
  const response = await staff.api.fetchRoute(
    appointmentRoutes.createAppointment,
    { body },
  );
  expect((await response.json()).error).toEqual({
    code: 'appointment_overlap',
    message: 'start and durationMin overlap another appointment of the doctor',
    fields: { start: 'appointment_overlap' },
    details: { nextFreeStart: buildStart('10:30') },
  });
  await expect(
    staff.api.callRoute(appointmentRoutes.createAppointment, {
      body: { ...body, id: hidden.id },
    }),
  ).rejects.toMatchObject({ code: 'id_conflict' });

  const listDay = ({ api }) =>
    api.callRoute(appointmentRoutes.listAppointments, {
      query: { locationId: location.id, date: TEST_APPOINTMENT_DATE },
    });
  expect(await listDay(staff)).toMatchObject({
    items: [],
    otherLocationItems: [],
  });
  expect(await listDay(admin)).toMatchObject({
    items: [],
    otherLocationItems: [hidden],
  });
});

test.for(['cancelled', 'no_show'])(
  'frees a %s slot, and checks it again when it is restored',
  async (status, { tenant }) => {
    const first = await createTestAppointment(tenant, { status });
    await bookAgain(tenant, first, '10:10');
    for (const nextStatus of ['booked', 'arrived']) {
      await expect(
        updateAppointment(tenant, first, { status: nextStatus }),
      ).rejects.toMatchObject(buildOverlapError('10:40'));
    }
    const changes = { status: 'booked', start: buildStart('10:40') };
    expect(await updateAppointment(tenant, first, changes)).toMatchObject(
      changes,
    );
  },
);

test('reschedules over its own slot, but not over another or from a stale revision', async ({
  tenant,
}) => {
  const first = await createTestAppointment(tenant);
  await bookAgain(tenant, first, '11:00');
  const moved = await updateAppointment(tenant, first, {
    start: buildStart('10:15'),
  });
  await expect(
    updateAppointment(tenant, moved, { durationMin: 46 }),
  ).rejects.toMatchObject(buildOverlapError('11:30'));
  await expect(
    updateAppointment(tenant, first, { status: 'cancelled' }),
  ).rejects.toMatchObject({ code: 'revision_conflict' });
  expect(
    await updateAppointment(tenant, first, { start: moved.start }),
  ).toEqual(moved);
});

test('undoes an arrival when the appointment moves to another day', async ({
  tenant,
}) => {
  const arrived = await createTestAppointment(tenant, { status: 'arrived' });
  const sameDay = await updateAppointment(tenant, arrived, {
    start: buildStart('15:00'),
  });
  const nextDay = await updateAppointment(tenant, sameDay, {
    start: '2035-01-16T10:00:00Z',
  });
  expect([sameDay.status, nextDay.status]).toEqual(['arrived', 'booked']);
});

test.for([
  [{ durationMin: 4 }, { durationMin: 'too_small:5' }],
  [{ durationMin: 241 }, { durationMin: 'too_big:240' }],
  [{ start: '2035-01-15T10:00' }, { start: 'invalid' }],
  [{ start: '0035-01-15T10:00:00Z' }, { start: 'invalid_date' }],
])('refuses %j', async ([input, fields], { tenant }) => {
  await expect(createTestAppointment(tenant, input)).rejects.toMatchObject({
    status: 400,
    fields,
  });
});

test('refuses a patient or doctor of another location', async ({ tenant }) => {
  const { patientId, doctorId } = await createTestAppointment(tenant, {
    locationId: tenant.otherLocation.id,
  });
  await expect(
    createTestAppointment(tenant, { patientId }),
  ).rejects.toMatchObject({
    fields: { locationId: 'patient_not_at_location' },
  });
  await expect(
    createTestAppointment(tenant, { doctorId }),
  ).rejects.toMatchObject({ fields: { doctorId: 'doctor_not_at_location' } });
});

test('takes one visit, and then no change', async ({ tenant }) => {
  const { id, patientId, doctorId } = await createTestAppointment(tenant);
  const results = await Promise.allSettled(
    [1, 2].map(() =>
      createTestVisit(tenant, { appointmentId: id, patientId, doctorId }),
    ),
  );
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'appointment_has_visit',
  ]);
  const appointment = await tenant.staff.api.callRoute(
    appointmentRoutes.getAppointment,
    { params: { id } },
  );
  expect(appointment).toMatchObject({
    status: 'arrived',
    visitId: results.find(({ value }) => value).value.id,
  });
  await expect(
    updateAppointment(tenant, appointment, { status: 'cancelled' }),
  ).rejects.toMatchObject({ code: 'appointment_has_visit' });
});

test('hides an appointment from a radiologist without a case of its patient', async ({
  tenant,
}) => {
  const params = await createTestAppointment(tenant);
  await expect(
    tenant.radiologist.api.callRoute(appointmentRoutes.getAppointment, {
      params,
    }),
  ).rejects.toMatchObject({ status: 404 });
});

test('sends staff the events of their own location only', async ({
  tenant,
}) => {
  const { events } = await connectSocket(tenant.staff.api);
  await createTestAppointment(tenant, { locationId: tenant.otherLocation.id });
  const { id } = await createTestAppointment(tenant);
  await expect
    .poll(() => events.filter(([name]) => name === 'appointment:updated'))
    .toEqual([['appointment:updated', { appointmentId: id }]]);
});
