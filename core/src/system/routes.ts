import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Check that the database and the blob store answer',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getOpenApiDocument: defineRoute({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI description of this API',
    access: 'public',
    response: z.looseObject({ openapi: z.string() }),
  }),
};
