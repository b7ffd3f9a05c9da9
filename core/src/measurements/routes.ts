import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import {
  measurementInputSchema,
  measurementSchema,
  openedSeriesSchema,
} from './schemas.ts';

const measurementParamsSchema = z.object({ caseId: idSchema, id: idSchema });

export const measurementRoutes = {
  listMeasurements: defineRoute({
    method: 'GET',
    path: '/cases/:id/measurements',
    summary: "List all of a case's measurements and key images, oldest first",
    access: 'measurements:read',
    params: idParamsSchema,
    response: z.object({ items: z.array(measurementSchema) }),
  }),
  saveMeasurement: defineRoute({
    method: 'PUT',
    path: '/cases/:caseId/measurements/:id',
    summary: 'Create or replace a measurement or key image',
    access: 'measurements:write',
    params: measurementParamsSchema,
    body: measurementInputSchema,
    response: measurementSchema,
  }),
  deleteMeasurement: defineRoute({
    method: 'DELETE',
    path: '/cases/:caseId/measurements/:id',
    summary: 'Delete a measurement or key image',
    access: 'measurements:write',
    params: measurementParamsSchema,
  }),
  listOpenedSeries: defineRoute({
    method: 'GET',
    path: '/cases/:id/opened-series',
    summary: 'List the series of a case that the caller has opened',
    access: 'cases:read',
    params: idParamsSchema,
    response: z.object({ items: z.array(openedSeriesSchema) }),
  }),
  markSeriesOpened: defineRoute({
    method: 'PUT',
    path: '/series/:id/opened',
    summary: 'Record that the caller has opened a series',
    access: 'cases:read',
    params: idParamsSchema,
    body: openedSeriesSchema.pick({ frameCount: true }),
  }),
};
