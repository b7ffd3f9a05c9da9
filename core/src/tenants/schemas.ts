import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  timezoneSchema,
} from '../api/fields.ts';
import { ROLES } from './permissions.ts';

export const tenantSchema = z.object({
  id: idSchema,
  name: z.string(),
  pendingThresholdHours: z.int(),
  /** ISO 4217 code. */
  currency: z.string(),
});
export type Tenant = z.infer<typeof tenantSchema>;

export const locationSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  /** ISO 3166-1 alpha-2 code. Phone numbers typed without a country code use it. */
  country: z.string().nullable(),
  address: z.string(),
  afterHoursPhone: z.string().nullable(),
  mrnPrefix: z.string(),
});
export type Location = z.infer<typeof locationSchema>;

/** A membership as its own user sees it. */
export const ownMembershipSchema = z.object({
  id: idSchema,
  tenantId: idSchema,
  tenantName: z.string(),
  role: z.enum(ROLES),
  locationIds: z.array(idSchema),
  canSignReports: z.boolean(),
});
export type OwnMembership = z.infer<typeof ownMembershipSchema>;

export const newTenantSchema = z.object({
  id: idSchema.optional(),
  name: createRequiredTextSchema(120),
  location: z.object({
    name: createRequiredTextSchema(120),
    timezone: timezoneSchema,
  }),
});
export type NewTenant = z.infer<typeof newTenantSchema>;
