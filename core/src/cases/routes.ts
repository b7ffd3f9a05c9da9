import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import { caseSchema, newCaseSchema } from './schemas.ts';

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
