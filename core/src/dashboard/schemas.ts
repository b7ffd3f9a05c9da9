import { z } from 'zod';
import { dateSchema, idSchema, timezoneSchema } from '../api/fields.ts';
import { CASE_STATUSES } from '../cases/status.ts';

const MAX_STATISTICS_DAY_COUNT = 92;

/** Turnaround is `finalizedAt` minus `uploadedAt`. The figures are null without a final case. */
const turnaroundSchema = z.object({
  finalizedCount: z.int(),
  meanTurnaroundMinutes: z.number().nullable(),
  medianTurnaroundMinutes: z.number().nullable(),
  p90TurnaroundMinutes: z.number().nullable(),
  /** The fraction that was final by `dueAt`. */
  onTimeRate: z.number().nullable(),
});
export type Turnaround = z.infer<typeof turnaroundSchema>;

/** Turnaround and `cancelledCount` cover the last 7 days. */
export const dashboardSchema = turnaroundSchema.extend({
  /** A status without cases is absent. */
  openCaseCounts: z.partialRecord(z.enum(CASE_STATUSES), z.int()),
  /** STAT and urgent cases that nobody has started to read. */
  urgentWaitingCount: z.int(),
  overdueCount: z.int(),
  cancelledCount: z.int(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const statisticsFilterSchema = z.object({
  /** Calendar days in `timezone`, ending with today. */
  dayCount: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_STATISTICS_DAY_COUNT)
    .default(14),
  timezone: timezoneSchema.default('UTC'),
  locationId: idSchema.optional(),
  radiologistId: idSchema.optional(),
});
export type StatisticsFilter = z.infer<typeof statisticsFilterSchema>;

const turnaroundGroupSchema = turnaroundSchema.extend({
  id: idSchema,
  name: z.string(),
});
export type TurnaroundGroup = z.infer<typeof turnaroundGroupSchema>;

export const statisticsSchema = z.object({
  /** Every day of the period, oldest first. */
  days: z.array(turnaroundSchema.extend({ date: dateSchema })),
  locations: z.array(turnaroundGroupSchema),
  /** Everyone for an admin, only the caller for a radiologist, and empty for staff. */
  radiologists: z.array(turnaroundGroupSchema),
});
export type Statistics = z.infer<typeof statisticsSchema>;
