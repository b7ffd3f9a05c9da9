import { defineRoute } from '../api/defineRoute.ts';
import { newPatientSchema, patientSummarySchema } from './schemas.ts';

export const patientRoutes = {
  createPatient: defineRoute({
    method: 'POST',
    path: '/patients',
    summary: 'Register a patient at a location',
    access: 'records:write',
    body: newPatientSchema,
    response: patientSummarySchema,
  }),
};
