import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/fields.ts';
import { accessSchema } from '../tenants/access.ts';
import { instantSchema } from '../time/calendarDates.ts';

export const availabilitySchema = z.object({
  isAvailable: z.boolean(),
  /** When an available reader goes off duty. */
  offDutyAt: timestampSchema.nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;

export const offDutyTimeSchema = z.object({ offDutyAt: instantSchema });

export const availabilityUpdateSchema = availabilitySchema
  .extend({ offDutyAt: instantSchema.nullable().default(null) })
  .refine(({ isAvailable, offDutyAt }) => isAvailable || offDutyAt === null, {
    path: ['offDutyAt'],
  });

/** An active member who signs reports. */
const readerSchema = accessSchema.extend({
  ...availabilitySchema.shape,
  userId: idSchema,
  displayName: z.string(),
  assignedCount: z.int(),
  inProgressCount: z.int(),
});
export type Reader = z.infer<typeof readerSchema>;

export const coverageSchema = z.object({
  /** Available readers first, then by load. */
  readers: z.array(readerSchema),
  /** The locations that have no available reader. */
  uncoveredLocations: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type Coverage = z.infer<typeof coverageSchema>;
