import { CSV_CONTENT_TYPE, defineRoute } from '../api/defineRoute.ts';
import { languageSchema } from '../auth/schemas.ts';
import {
  dashboardSchema,
  statisticsFilterSchema,
  statisticsSchema,
} from './schemas.ts';

export const dashboardRoutes = {
  getDashboard: defineRoute({
    method: 'GET',
    path: '/dashboard',
    summary: "Count the caller's cases, with their turnaround over 7 days",
    access: 'cases:read',
    response: dashboardSchema,
  }),
  getStatistics: defineRoute({
    method: 'GET',
    path: '/dashboard/statistics',
    summary: 'Get volume and turnaround by day, location and radiologist',
    access: 'cases:read',
    query: statisticsFilterSchema,
    response: statisticsSchema,
  }),
  exportStatistics: defineRoute({
    method: 'GET',
    path: '/dashboard/statistics/export',
    summary: 'Export the same statistics as CSV',
    access: 'cases:read',
    query: statisticsFilterSchema.extend({
      language: languageSchema,
    }),
    responseContentType: CSV_CONTENT_TYPE,
  }),
};
