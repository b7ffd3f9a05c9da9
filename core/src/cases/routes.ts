import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import { createPageSchema } from '../api/pagination.ts';
import { caseSchema, newCaseSchema, priorCaseSchema } from './schemas.ts';

export const caseRoutes = {
  createCase: defineRoute({
    method: 'POST',
    path: '/cases',
    summary: 'Order a study: create a case that awaits images',
    access: 'cases:write',
    body: newCaseSchema,
    response: caseSchema,
  }),
  getCase: defineRoute({
    method: 'GET',
    path: '/cases/:id',
    summary: 'Get a case with its series',
    access: 'cases:read',
    params: idParamsSchema,
    response: caseSchema,
  }),
  listPriorCases: defineRoute({
    method: 'GET',
    path: '/cases/:id/priors',
    summary: "List the patient's other studies with images, newest first",
    access: 'cases:read',
    params: idParamsSchema,
    response: createPageSchema(priorCaseSchema),
  }),
  claimCase: defineRoute({
    method: 'POST',
    path: '/cases/:id/claim',
    summary:
      "Claim a case without an assignee at one of the caller's locations",
    access: 'cases:claim',
    params: idParamsSchema,
    response: caseSchema,
  }),
};
