import { randomUUID } from 'node:crypto';
import { isSameValue } from '@sagitta/core/api/revisions.ts';
import {
  isAppointmentActive,
  type Appointment,
  type AppointmentChanges,
  type Booking,
  type NewAppointment,
} from '@sagitta/core/appointments/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { requireActiveDoctor } from '../doctors/doctorQueries.ts';
import { lockDoctor } from '../doctors/doctorUpdates.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../infrastructure/http/getNextRevision.ts';
import { requirePatientAtLocation } from '../patients/patientQueries.ts';
import { getLocation } from '../tenants/locations.ts';
import { getAppointment, selectAppointments } from './appointmentQueries.ts';
import { findNextFreeStart } from './findNextFreeStart.ts';
import { lockAppointment, requireNoVisit } from './appointmentLocks.ts';
import { publishAppointmentUpdate } from './publishAppointmentUpdate.ts';

const BOOKING_KEYS = [
  'patientId',
  'doctorId',
  'locationId',
  'start',
  'durationMin',
] as const;

/** A repeated `id` returns the stored appointment unchanged. */
export async function createAppointment(
  context: MemberContext,
  { id = randomUUID(), ...booking }: NewAppointment,
): Promise<Appointment> {
  const { db, tenantId } = context;
  await lockAppointment(context, id);
  const stored = await selectAppointments(context)
    .where('appointments.id', '=', id)
    .executeTakeFirst();
  if (stored) return stored;

  await checkReferences(context, booking);
  await requireFreeSlot(context, { ...booking, id });
  await db
    .insertInto('appointments')
    .values({ ...booking, id, tenantId })
    .onConflict((conflict) => conflict.columns(['tenantId', 'id']).doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('id_conflict', 'id is already in use'),
    );
  await recordAuditEvent(context, 'appointment_booked', {
    entityId: id,
    patientId: booking.patientId,
  });
  await publishAppointmentUpdate(context, id, [booking.locationId]);
  return getAppointment(context, id);
}

export async function updateAppointment(
  context: MemberContext,
  id: string,
  { revision, ...changes }: AppointmentChanges,
): Promise<Appointment> {
  const { db, tenantId } = context;
  await lockAppointment(context, id);
  const current = await getAppointment(context, id);
  const next = { ...current, ...changes };
  // A retry, or a colleague made the same change first.
  if (isSameValue(next, current)) return current;
  const nextRevision = getNextRevision(current, revision);
  requireNoVisit(current);

  const [currentDate, nextDate] = [current, next].map(({ start }) =>
    getZonedDate(start, current.locationTimezone),
  );
  // A patient who is sent away until another day has yet to arrive on it.
  if (
    !changes.status &&
    current.status === 'arrived' &&
    nextDate !== currentDate
  ) {
    next.status = 'booked';
  }
  const isRebooked =
    BOOKING_KEYS.some((key) => next[key] !== current[key]) ||
    (isAppointmentActive(next) && !isAppointmentActive(current));
  if (isRebooked) {
    await checkReferences(context, next);
    if (isAppointmentActive(next)) await requireFreeSlot(context, next);
  }
  await db
    .updateTable('appointments')
    .set({ ...changes, status: next.status, revision: nextRevision })
    .where((eb) => eb.and({ tenantId, id }))
    .execute();
  await recordAuditEvent(context, 'appointment_changed', {
    entityId: id,
    patientId: next.patientId,
    details: { status: next.status },
  });
  await publishAppointmentUpdate(context, id, [
    current.locationId,
    next.locationId,
  ]);
  return getAppointment(context, id);
}

/** Also locks the doctor, so that the slot stays free until the transaction commits. */
async function checkReferences(
  context: MemberContext,
  { patientId, doctorId, locationId }: Booking,
): Promise<void> {
  await getLocation(context, locationId);
  await requirePatientAtLocation(context, patientId, locationId);
  await lockDoctor(context, doctorId);
  await requireActiveDoctor(context, doctorId, locationId);
}

/** The exclusion constraint would refuse the overlap too, but can't name a free time. */
async function requireFreeSlot(
  context: MemberContext,
  appointment: Booking & { id: string },
): Promise<void> {
  const nextFreeStart = await findNextFreeStart(context, appointment);
  if (nextFreeStart !== appointment.start) {
    throw new ApiError(
      'appointment_overlap',
      'start and durationMin overlap another appointment of the doctor',
      { fields: { start: 'appointment_overlap' }, details: { nextFreeStart } },
    );
  }
}
