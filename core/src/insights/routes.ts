import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import { insightSchema } from './schemas.ts';

export const insightRoutes = {
  getInsight: defineRoute({
    method: 'GET',
    path: '/cases/:id/insight',
    summary: "Get a case's AI insight, or null if it has none",
    access: 'insights:read',
    params: idParamsSchema,
    response: z.object({
      insight: insightSchema.nullable(),
      /** Whether this server has an image analyzer. */
      isConfigured: z.boolean(),
    }),
  }),
  requestAnalysis: defineRoute({
    method: 'POST',
    path: '/cases/:id/insight',
    summary:
      'Analyse a case again, unless its insight is pending or up to date',
    access: 'insights:read',
    params: idParamsSchema,
  }),
};
