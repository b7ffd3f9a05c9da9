import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { dateSchema, idParamsSchema, idSchema } from '../api/fields.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import { calendarDateSchema } from '../time/calendarDates.ts';
import {
  appointmentChangesSchema,
  appointmentSchema,
  daySummarySchema,
  newAppointmentSchema,
} from './schemas.ts';

/** `date` is in the location's time zone. */
const locationDateSchema = z.object({
  locationId: idSchema,
  date: calendarDateSchema,
});
export type LocationDate = z.infer<typeof locationDateSchema>;

export const appointmentRoutes = {
  listAppointments: defineRoute({
    method: 'GET',
    path: '/appointments',
    summary:
      'List appointments by start, or all that overlap one date of a location',
    access: 'records:write',
    query: locationDateSchema.partial().extend(pageRequestShape),
    response: createPageSchema(appointmentSchema).extend({
      /** The active appointments of the same doctors at the caller's other locations. */
      otherLocationItems: z.array(appointmentSchema),
    }),
  }),
  listBusyDates: defineRoute({
    method: 'GET',
    path: '/appointments/busy-dates',
    summary:
      'List the days with appointments in the month of a date, and a week either side',
    access: 'records:write',
    query: locationDateSchema,
    response: createPageSchema(dateSchema),
  }),
  listTodaySummaries: defineRoute({
    method: 'GET',
    path: '/appointments/today',
    summary: "Summarize the current day of each of the caller's locations",
    access: 'records:write',
    response: createPageSchema(daySummarySchema),
  }),
  getAppointment: defineRoute({
    method: 'GET',
    path: '/appointments/:id',
    summary: 'Get an appointment',
    access: 'records:read',
    params: idParamsSchema,
    response: appointmentSchema,
  }),
  createAppointment: defineRoute({
    method: 'POST',
    path: '/appointments',
    summary: 'Book an appointment',
    access: 'records:write',
    body: newAppointmentSchema,
    response: appointmentSchema,
  }),
  updateAppointment: defineRoute({
    method: 'PATCH',
    path: '/appointments/:id',
    summary: 'Reschedule an appointment or change its status',
    access: 'records:write',
    params: idParamsSchema,
    body: appointmentChangesSchema,
    response: appointmentSchema,
  }),
};
