import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import {
  criticalResultSchema,
  newCriticalResultSchema,
  pendingResultSchema,
  phoneCallSchema,
} from './schemas.ts';

export const criticalResultRoutes = {
  flagCriticalResult: defineRoute({
    method: 'POST',
    path: '/cases/:id/critical-results',
    summary: 'Flag a finding that the centre must acknowledge',
    access: 'criticalResults:flag',
    params: idParamsSchema,
    body: newCriticalResultSchema,
    response: criticalResultSchema,
  }),
  listCriticalResults: defineRoute({
    method: 'GET',
    path: '/cases/:id/critical-results',
    summary: "List all of a case's critical results, oldest first",
    access: 'cases:read',
    params: idParamsSchema,
    response: z.object({ items: z.array(criticalResultSchema) }),
  }),
  listPendingResults: defineRoute({
    method: 'GET',
    path: '/critical-results/pending',
    summary: 'List the oldest 100 unacknowledged results that await the caller',
    access: 'cases:read',
    response: z.object({ items: z.array(pendingResultSchema) }),
  }),
  acknowledgeCriticalResult: defineRoute({
    method: 'POST',
    path: '/critical-results/:id/acknowledge',
    summary: 'Confirm that the caller has received a critical result',
    access: 'criticalResults:acknowledge',
    params: idParamsSchema,
    response: criticalResultSchema,
  }),
  recordPhoneCall: defineRoute({
    method: 'POST',
    path: '/critical-results/:id/calls',
    summary: 'Record who was told by phone, which also acknowledges the result',
    access: 'cases:read',
    params: idParamsSchema,
    body: phoneCallSchema,
    response: criticalResultSchema,
  }),
};
