import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idSchema } from '../api/fields.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import {
  caseSchema,
  caseSummarySchema,
  worklistFilterSchema,
} from '../cases/schemas.ts';

export const worklistRoutes = {
  listCases: defineRoute({
    method: 'GET',
    path: '/cases',
    summary: "List the caller's open cases by priority, then age",
    access: 'cases:read',
    query: z.object(pageRequestShape),
    response: createPageSchema(caseSummarySchema),
  }),
  searchCases: defineRoute({
    method: 'POST',
    path: '/cases/search',
    summary: "Filter the caller's worklist",
    access: 'cases:read',
    body: worklistFilterSchema.extend(pageRequestShape),
    response: createPageSchema(caseSummarySchema),
  }),
  getNextCase: defineRoute({
    method: 'GET',
    path: '/cases/next',
    summary: "Get the caller's next case to read, without claiming it",
    access: 'cases:claim',
    query: z.object({ exceptCaseId: idSchema.optional() }),
    response: z.object({ case: caseSchema.nullable() }),
  }),
  takeNextCase: defineRoute({
    method: 'POST',
    path: '/cases/next',
    summary: "Get the caller's next case to read, claiming it if necessary",
    access: 'cases:claim',
    response: z.object({ caseId: idSchema.nullable() }),
  }),
};
