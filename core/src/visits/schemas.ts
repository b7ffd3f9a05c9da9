import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../api/fields.ts';
import { revisionSchema } from '../api/revisions.ts';
import { caseOrderSchema } from '../cases/schemas.ts';
import { patientSummarySchema } from '../patients/schemas.ts';
import { instantSchema } from '../time/calendarDates.ts';

export const visitSummarySchema = z.object({
  id: idSchema,
  patientId: idSchema,
  patient: patientSummarySchema,
  doctorId: idSchema,
  doctorName: z.string(),
  locationId: idSchema,
  locationName: z.string(),
  locationTimezone: z.string(),
  date: timestampSchema,
  reason: z.string(),
});
export type VisitSummary = z.infer<typeof visitSummarySchema>;

export const visitSchema = visitSummarySchema.extend({
  notes: z.string(),
  revision: z.int(),
});
export type Visit = z.infer<typeof visitSchema>;

export const visitFieldsSchema = z.object({
  patientId: idSchema,
  locationId: idSchema,
  doctorId: idSchema,
  date: instantSchema,
  reason: createRequiredTextSchema(500),
  notes: createTextSchema(10_000).optional(),
});
export type VisitFormValues = z.input<typeof visitFieldsSchema>;

export const newVisitSchema = visitFieldsSchema.extend({
  id: idSchema.optional(),
  /** The appointment that led to the visit. It is marked as arrived. */
  appointmentId: idSchema.optional(),
});
export type NewVisit = z.infer<typeof newVisitSchema>;

/** The patient and the location are fixed, because cases and invoices depend on them. */
export const visitUpdateSchema = visitFieldsSchema
  .omit({ patientId: true, locationId: true })
  .partial()
  .extend({ revision: revisionSchema.optional() });
export type VisitUpdate = z.infer<typeof visitUpdateSchema>;

/** An empty `accessionNumber` is generated. */
export const newOrderSchema = caseOrderSchema.extend({
  id: idSchema.optional(),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

/** An empty `accessionNumber` keeps the current one. */
export const orderUpdateSchema = caseOrderSchema.extend({
  revision: revisionSchema,
});
export type OrderUpdate = z.infer<typeof orderUpdateSchema>;
