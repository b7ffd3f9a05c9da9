import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import { recordEntrySchema } from './recordEntries.ts';
import {
  duplicateLookupSchema,
  newPatientRequestSchema,
  patientFilterSchema,
  patientListItemSchema,
  patientSchema,
  patientUpdateSchema,
} from './schemas.ts';

const patientPageSchema = createPageSchema(patientListItemSchema);

export const patientRoutes = {
  listPatients: defineRoute({
    method: 'GET',
    path: '/patients',
    summary: 'List patients by name',
    access: 'records:read',
    query: z.object(pageRequestShape),
    response: patientPageSchema,
  }),
  searchPatients: defineRoute({
    method: 'POST',
    path: '/patients/search',
    summary: 'Find patients, best matches first and then by name',
    access: 'records:read',
    body: patientFilterSchema.extend(pageRequestShape),
    response: patientPageSchema,
  }),
  findDuplicatePatients: defineRoute({
    method: 'POST',
    path: '/patients/duplicates',
    summary: "Find the caller's patients with the same name and birth date",
    access: 'records:write',
    body: duplicateLookupSchema,
    response: patientPageSchema,
  }),
  suggestMrn: defineRoute({
    method: 'GET',
    path: '/patients/next-mrn',
    summary: "Suggest the next free MRN with a location's prefix",
    access: 'records:write',
    query: z.object({ locationId: idSchema }),
    response: z.object({ mrn: z.string() }),
  }),
  createPatient: defineRoute({
    method: 'POST',
    path: '/patients',
    summary: 'Register a patient at a location',
    access: 'records:write',
    body: newPatientRequestSchema,
    response: patientSchema,
  }),
  getPatient: defineRoute({
    method: 'GET',
    path: '/patients/:id',
    summary: 'Open a patient, which is audited',
    access: 'records:read',
    params: idParamsSchema,
    response: patientSchema,
  }),
  listTimeline: defineRoute({
    method: 'GET',
    path: '/patients/:id/timeline',
    summary: "List a patient's records of every kind, newest first",
    access: 'records:read',
    params: idParamsSchema,
    query: z.object(pageRequestShape),
    response: createPageSchema(recordEntrySchema),
  }),
  updatePatient: defineRoute({
    method: 'PATCH',
    path: '/patients/:id',
    summary: 'Edit a patient',
    access: 'records:write',
    params: idParamsSchema,
    body: patientUpdateSchema,
    response: patientSchema,
  }),
  linkPatient: defineRoute({
    method: 'POST',
    path: '/patients/:id/locations',
    summary: 'Link a patient to another location',
    access: 'patients:link',
    params: idParamsSchema,
    body: z.object({ locationId: idSchema }),
    response: patientSchema,
  }),
  unlinkPatient: defineRoute({
    method: 'DELETE',
    path: '/patients/:id/locations/:locationId',
    summary: 'Unlink a patient from a location that has no records of them',
    access: 'patients:link',
    params: idParamsSchema.extend({ locationId: idSchema }),
    response: patientSchema,
  }),
};
