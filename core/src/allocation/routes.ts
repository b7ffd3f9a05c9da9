import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import {
  availabilitySchema,
  availabilityUpdateSchema,
  coverageSchema,
} from './schemas.ts';

export const allocationRoutes = {
  getCoverage: defineRoute({
    method: 'GET',
    path: '/coverage',
    summary: "Get each reader's load, and the locations without a reader",
    access: 'cases:manage',
    response: coverageSchema,
  }),
  getOwnAvailability: defineRoute({
    method: 'GET',
    path: '/me/availability',
    summary: 'Get whether the caller is on duty',
    access: 'cases:claim',
    response: availabilitySchema,
  }),
  setAvailability: defineRoute({
    method: 'PUT',
    path: '/readers/:id/availability',
    summary:
      "Put a reader on or off duty. `id` is a user id: the caller's own, unless they are an admin",
    access: 'cases:release',
    params: idParamsSchema,
    body: availabilityUpdateSchema,
    response: availabilitySchema,
  }),
};
