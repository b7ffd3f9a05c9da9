import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import { createPageSchema } from '../api/pagination.ts';
import {
  assignmentSchema,
  caseReasonSchema,
  caseSchema,
  newCaseSchema,
  priorCaseSchema,
  PRIORITIES,
} from './schemas.ts';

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
  assignCases: defineRoute({
    method: 'POST',
    path: '/cases/assign',
    summary: 'Assign or reassign cases to one reader, all or none',
    access: 'cases:manage',
    body: assignmentSchema,
  }),
  releaseCase: defineRoute({
    method: 'POST',
    path: '/cases/:id/release',
    summary: 'Return a case to the worklist, as its assignee or an admin',
    access: 'cases:release',
    params: idParamsSchema,
    body: caseReasonSchema,
  }),
  cancelCase: defineRoute({
    method: 'POST',
    path: '/cases/:id/cancel',
    summary: 'Cancel a case that is not final',
    access: 'cases:manage',
    params: idParamsSchema,
    body: caseReasonSchema,
    response: caseSchema,
  }),
  setCasePriority: defineRoute({
    method: 'PUT',
    path: '/cases/:id/priority',
    summary: 'Change the priority of an open case, and with it the deadline',
    access: 'cases:write',
    params: idParamsSchema,
    body: z.object({ priority: z.enum(PRIORITIES) }),
    response: caseSchema,
  }),
};
