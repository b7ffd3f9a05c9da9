import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';

const probeDefinition = {
  method: 'GET',
  access: 'public',
  // Anonymous requests from a load balancer's network must not fail its probes.
  rateClass: 'bulk',
  response: z.object({ status: z.literal('ok') }),
} as const;

export const systemRoutes = {
  getHealth: defineRoute({
    ...probeDefinition,
    path: '/health',
    summary: 'Check that the database and the blob store answer',
  }),
  getLiveness: defineRoute({
    ...probeDefinition,
    path: '/health/live',
    summary: 'Check that the process answers',
  }),
  getReadiness: defineRoute({
    ...probeDefinition,
    path: '/health/ready',
    summary:
      "Check that the process reaches the database and isn't shutting down",
  }),
  getOpenApiDocument: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI description of this API',
    access: 'public',
    response: z.looseObject({ openapi: z.string() }),
  }),
};
