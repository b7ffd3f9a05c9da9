import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { searchQuerySchema } from '../api/fields.ts';
import { createPageSchema } from '../api/pagination.ts';
import { searchResultSchema } from './schemas.ts';

export const searchRoutes = {
  searchRecords: defineRoute({
    method: 'POST',
    path: '/search',
    summary:
      'Find the best few patients, doctors, cases, visits, appointments and invoices',
    access: 'records:read',
    body: z.object({ query: searchQuerySchema }),
    response: createPageSchema(searchResultSchema),
  }),
};
