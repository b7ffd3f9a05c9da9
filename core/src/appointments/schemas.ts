import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../api/fields.ts';
import { revisionSchema } from '../api/revisions.ts';
import { patientSummarySchema } from '../patients/schemas.ts';
import { createIntegerInputSchema } from '../text/numberInput.ts';
import { instantSchema } from '../time/calendarDates.ts';

export const APPOINTMENT_STATUSES = [
  'booked',
  'arrived',
  'cancelled',
  'no_show',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

/** The statuses in which an appointment occupies its doctor. */
export const ACTIVE_APPOINTMENT_STATUSES: AppointmentStatus[] = [
  'booked',
  'arrived',
];

export function isAppointmentActive(appointment: {
  status: AppointmentStatus;
}): boolean {
  return ACTIVE_APPOINTMENT_STATUSES.includes(appointment.status);
}

export const MIN_DURATION_MINUTES = 5;
export const MAX_DURATION_MINUTES = 240;

export const appointmentSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  patient: patientSummarySchema,
  doctorId: idSchema,
  doctorName: z.string(),
  locationId: idSchema,
  locationName: z.string(),
  locationTimezone: z.string(),
  start: timestampSchema,
  durationMin: z.int(),
  status: z.enum(APPOINTMENT_STATUSES),
  /** The visit that followed. The appointment can't change once it is set. */
  visitId: idSchema.nullable(),
  revision: z.int(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const bookingSchema = z.object({
  patientId: idSchema,
  doctorId: idSchema,
  locationId: idSchema,
  start: instantSchema,
  durationMin: createIntegerInputSchema(
    MIN_DURATION_MINUTES,
    MAX_DURATION_MINUTES,
  ),
});
export type Booking = z.infer<typeof bookingSchema>;
export type BookingFormValues = z.input<typeof bookingSchema>;

export const newAppointmentSchema = bookingSchema.extend({
  id: idSchema.optional(),
});
export type NewAppointment = z.infer<typeof newAppointmentSchema>;

export const appointmentChangesSchema = bookingSchema.partial().extend({
  status: z.enum(APPOINTMENT_STATUSES).optional(),
  revision: revisionSchema.optional(),
});
export type AppointmentChanges = z.infer<typeof appointmentChangesSchema>;

/** The current day of one location, in its own time zone. */
export const daySummarySchema = z.object({
  locationId: idSchema,
  locationName: z.string(),
  locationTimezone: z.string(),
  date: dateSchema,
  /** A status without appointments is absent. */
  counts: z.partialRecord(z.enum(APPOINTMENT_STATUSES), z.int()),
  /** The first few booked appointments that have not ended. */
  nextAppointments: z.array(appointmentSchema),
});
export type DaySummary = z.infer<typeof daySummarySchema>;
