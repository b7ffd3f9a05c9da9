import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import { patientSchema } from '../patients/schemas.ts';

/** For records made by mistake. */
export const correctionRoutes = {
  deletePatient: defineRoute({
    method: 'DELETE',
    path: '/patients/:id',
    summary: "Delete a patient who has no records from the caller's locations",
    access: 'records:write',
    params: idParamsSchema,
  }),
  deleteAppointment: defineRoute({
    method: 'DELETE',
    path: '/appointments/:id',
    summary: 'Delete an appointment that has no visit',
    access: 'records:write',
    params: idParamsSchema,
  }),
  deleteVisit: defineRoute({
    method: 'DELETE',
    path: '/visits/:id',
    summary: 'Delete a visit that has no case or invoice',
    access: 'records:write',
    params: idParamsSchema,
  }),
  deleteCase: defineRoute({
    method: 'DELETE',
    path: '/cases/:id',
    summary: 'Delete a case that is only an order',
    access: 'cases:write',
    params: idParamsSchema,
  }),
  deleteInvoice: defineRoute({
    method: 'DELETE',
    path: '/invoices/:id',
    summary: 'Delete a draft invoice',
    access: 'billing:manage',
    params: idParamsSchema,
  }),
  mergePatients: defineRoute({
    method: 'POST',
    path: '/patients/:id/merge',
    summary: "Move a duplicate's records to this patient, and remove it",
    access: 'patients:merge',
    params: idParamsSchema,
    body: z.object({ duplicateId: idSchema }),
    response: patientSchema,
  }),
};
