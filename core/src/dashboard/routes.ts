import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { timestampSchema } from '../api/fields.ts';
import { CASE_STATUSES } from '../cases/status.ts';

export const dashboardSchema = z.object({
  /** Open cases by status. A status without cases is absent. */
  openCaseCounts: z.partialRecord(z.enum(CASE_STATUSES), z.int()),
  /** STAT and urgent cases that nobody has started to read. */
  urgentWaitingCount: z.int(),
  /** Start of the 7 days that the next two fields cover. */
  periodStart: timestampSchema,
  finalizedCount: z.int(),
  meanTurnaroundMinutes: z.number().nullable(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardRoutes = {
  getDashboard: defineRoute({
    method: 'GET',
    path: '/dashboard',
    summary: "Count the caller's cases and their mean turnaround",
    access: 'cases:read',
    response: dashboardSchema,
  }),
};
