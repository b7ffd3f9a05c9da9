import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import { createPageSchema } from '../api/pagination.ts';
import {
  doctorChangesSchema,
  doctorSchema,
  doctorUsageSchema,
  newDoctorSchema,
} from './schemas.ts';

export const doctorRoutes = {
  listDoctors: defineRoute({
    method: 'GET',
    path: '/doctors',
    summary: "List the doctors of the caller's locations, archived ones too",
    access: 'records:read',
    response: createPageSchema(doctorSchema),
  }),
  getDoctor: defineRoute({
    method: 'GET',
    path: '/doctors/:id',
    summary: 'Get a doctor',
    access: 'records:read',
    params: idParamsSchema,
    response: doctorSchema,
  }),
  getDoctorUsage: defineRoute({
    method: 'GET',
    path: '/doctors/:id/usage',
    summary: 'Find whether records name a doctor',
    access: 'doctors:manage',
    params: idParamsSchema,
    response: doctorUsageSchema,
  }),
  createDoctor: defineRoute({
    method: 'POST',
    path: '/doctors',
    summary: 'Add a doctor',
    access: 'doctors:manage',
    body: newDoctorSchema,
    response: doctorSchema,
  }),
  updateDoctor: defineRoute({
    method: 'PATCH',
    path: '/doctors/:id',
    summary: 'Edit, archive or restore a doctor',
    access: 'doctors:manage',
    params: idParamsSchema,
    body: doctorChangesSchema,
    response: doctorSchema,
  }),
  removeDoctor: defineRoute({
    method: 'DELETE',
    path: '/doctors/:id',
    summary: 'Delete a doctor, or archive one who has visits or appointments',
    access: 'doctors:manage',
    params: idParamsSchema,
    response: z.object({ isArchived: z.boolean() }),
  }),
};
