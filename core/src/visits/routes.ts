import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import { caseSchema, caseSummarySchema } from '../cases/schemas.ts';
import {
  newOrderSchema,
  newVisitSchema,
  orderUpdateSchema,
  visitSchema,
  visitSummarySchema,
  visitUpdateSchema,
} from './schemas.ts';

export const visitRoutes = {
  listVisits: defineRoute({
    method: 'GET',
    path: '/visits',
    summary: "List the visits at the caller's locations, newest first",
    access: 'records:read',
    query: z.object({ locationId: idSchema.optional(), ...pageRequestShape }),
    response: createPageSchema(visitSummarySchema),
  }),
  createVisit: defineRoute({
    method: 'POST',
    path: '/visits',
    summary: 'Record a visit',
    access: 'records:write',
    body: newVisitSchema,
    response: visitSchema,
  }),
  getVisit: defineRoute({
    method: 'GET',
    path: '/visits/:id',
    summary: 'Get a visit',
    access: 'records:read',
    params: idParamsSchema,
    response: visitSchema,
  }),
  updateVisit: defineRoute({
    method: 'PATCH',
    path: '/visits/:id',
    summary: 'Edit a visit',
    access: 'records:write',
    params: idParamsSchema,
    body: visitUpdateSchema,
    response: visitSchema,
  }),
  listVisitCases: defineRoute({
    method: 'GET',
    path: '/visits/:id/cases',
    summary: 'List the studies ordered from a visit',
    access: 'cases:read',
    params: idParamsSchema,
    response: createPageSchema(caseSummarySchema),
  }),
  orderStudy: defineRoute({
    method: 'POST',
    path: '/visits/:id/cases',
    summary: 'Order a study from a visit',
    access: 'cases:write',
    params: idParamsSchema,
    body: newOrderSchema,
    response: caseSchema,
  }),
  updateOrder: defineRoute({
    method: 'PUT',
    path: '/cases/:id/order',
    summary: "Edit a case's order, until the case is final or cancelled",
    access: 'cases:write',
    params: idParamsSchema,
    body: orderUpdateSchema,
    response: caseSchema,
  }),
};
