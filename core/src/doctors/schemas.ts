import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  phoneInputSchema,
} from '../api/fields.ts';
import { revisionSchema } from '../api/revisions.ts';

export const doctorSchema = z.object({
  id: idSchema,
  name: z.string(),
  specialty: z.string(),
  phone: z.string().nullable(),
  /** Only those that are also the caller's. */
  locationIds: z.array(idSchema),
  userId: idSchema.nullable(),
  isArchived: z.boolean(),
  revision: z.int(),
});
export type Doctor = z.infer<typeof doctorSchema>;

export const doctorFieldsSchema = z.object({
  name: createRequiredTextSchema(200),
  specialty: createTextSchema(120).optional(),
  phone: phoneInputSchema,
  locationIds: z.array(idSchema).min(1).max(1000),
  userId: idSchema.nullish(),
});
export type DoctorFields = z.infer<typeof doctorFieldsSchema>;

/** `locationIds` defaults to the caller's only location. */
export const newDoctorSchema = doctorFieldsSchema
  .partial({ locationIds: true })
  .extend({
    id: idSchema.optional(),
  });
export type NewDoctor = z.infer<typeof newDoctorSchema>;

export const doctorChangesSchema = doctorFieldsSchema.partial().extend({
  isArchived: z.boolean().optional(),
  revision: revisionSchema.optional(),
});
export type DoctorChanges = z.infer<typeof doctorChangesSchema>;

export const doctorUsageSchema = z.object({
  /** Whether any visit or appointment names the doctor. */
  hasHistory: z.boolean(),
  upcomingAppointmentCount: z.int(),
});
export type DoctorUsage = z.infer<typeof doctorUsageSchema>;

/** Whether new appointments and visits at the location may name the doctor. */
export function isDoctorActiveAt(doctor: Doctor, locationId: string): boolean {
  return !doctor.isArchived && doctor.locationIds.includes(locationId);
}
