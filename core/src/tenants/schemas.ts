import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  phoneInputSchema,
  timestampSchema,
  timezoneSchema,
} from '../api/fields.ts';
import { revisionSchema } from '../api/revisions.ts';
import { LANGUAGES, languageSchema } from '../auth/schemas.ts';
import { createIntegerInputSchema } from '../text/numberInput.ts';
import { MINUTES_PER_DAY } from '../time/durations.ts';
import { accessSchema } from './access.ts';
import { COUNTRY_CODES, CURRENCY_CODES } from './currencies.ts';
import { ROLES } from './permissions.ts';

export const INVITATION_LIFETIME_DAYS = 7;

function createCodeSchema(codes: string[]): z.ZodString {
  return z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => codes.includes(code));
}

/** If given, a change is refused unless it is the record's current revision. */
const expectedRevisionShape = { revision: revisionSchema.optional() };

export const tenantSchema = z.object({
  id: idSchema,
  name: z.string(),
  pendingThresholdHours: z.int(),
  /** Turnaround targets, from the upload to the final report. */
  statTargetMinutes: z.int(),
  urgentTargetMinutes: z.int(),
  routineTargetMinutes: z.int(),
  isAutoAllocationEnabled: z.boolean(),
  /** ISO 4217 code. */
  currency: z.string(),
  /** The language of the default templates and of AI findings. */
  reportLanguage: z.enum(LANGUAGES),
  isSetupDismissed: z.boolean(),
  createdAt: timestampSchema,
  revision: z.int(),
});
export type Tenant = z.infer<typeof tenantSchema>;

const targetMinutesSchema = createIntegerInputSchema(1, 30 * MINUTES_PER_DAY);

export const tenantSettingsSchema = z.object({
  name: createRequiredTextSchema(120),
  pendingThresholdHours: createIntegerInputSchema(1, 720),
  statTargetMinutes: targetMinutesSchema,
  urgentTargetMinutes: targetMinutesSchema,
  routineTargetMinutes: targetMinutesSchema,
  isAutoAllocationEnabled: z.boolean(),
  currency: createCodeSchema(CURRENCY_CODES),
  reportLanguage: tenantSchema.shape.reportLanguage,
});

export const tenantChangesSchema = tenantSettingsSchema
  .extend({ isSetupDismissed: z.boolean(), ...expectedRevisionShape })
  .partial();
export type TenantChanges = z.infer<typeof tenantChangesSchema>;

export const setupProgressSchema = z.object({
  hasLocationDetails: z.boolean(),
  hasTeam: z.boolean(),
  hasDoctor: z.boolean(),
  hasPatient: z.boolean(),
  hasStudy: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;

export const locationSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  /** ISO 3166-1 alpha-2 code. Phone numbers typed without a country code use it. */
  country: z.string().nullable(),
  address: z.string(),
  afterHoursPhone: z.string().nullable(),
  mrnPrefix: z.string(),
  logoId: idSchema.nullable(),
  revision: z.int(),
});
export type Location = z.infer<typeof locationSchema>;

export const locationFieldsSchema = z.object({
  name: createRequiredTextSchema(120),
  timezone: timezoneSchema,
  country: createCodeSchema(COUNTRY_CODES),
  address: createTextSchema(500).optional(),
  afterHoursPhone: phoneInputSchema,
  mrnPrefix: createTextSchema(12)
    .regex(/^([\p{L}\p{N}][\p{L}\p{M}\p{N}./_-]*)?$/u, 'invalid_mrn_prefix')
    .optional(),
  logoId: idSchema.nullish(),
});

export const newLocationSchema = locationFieldsSchema
  .partial({ country: true })
  .extend({ id: idSchema.optional() });
export type NewLocation = z.infer<typeof newLocationSchema>;

export const locationChangesSchema = locationFieldsSchema
  .extend(expectedRevisionShape)
  .partial();
export type LocationChanges = z.infer<typeof locationChangesSchema>;

export const newTenantSchema = z.object({
  id: idSchema.optional(),
  name: tenantSettingsSchema.shape.name,
  location: newLocationSchema.pick({
    name: true,
    timezone: true,
    country: true,
  }),
  /** Whether the creator also reads and signs. */
  canSignReports: z.boolean().default(false),
});
export type NewTenant = z.infer<typeof newTenantSchema>;

/** A membership as its own user sees it. */
export const ownMembershipSchema = accessSchema.extend({
  id: idSchema,
  tenantId: idSchema,
  tenantName: z.string(),
});
export type OwnMembership = z.infer<typeof ownMembershipSchema>;

export const membershipSchema = accessSchema.extend({
  id: idSchema,
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  active: z.boolean(),
  revision: z.int(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipChangesSchema = accessSchema
  .extend({ active: z.boolean(), ...expectedRevisionShape })
  .partial();
export type MembershipChanges = z.infer<typeof membershipChangesSchema>;

export const invitationSchema = accessSchema.extend({
  id: idSchema,
  email: z.string(),
  inviterName: z.string(),
  expiresAt: timestampSchema,
  isExpired: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const newInvitationSchema = z.object({
  id: idSchema.optional(),
  email: emailSchema,
  role: accessSchema.shape.role,
  locationIds: accessSchema.shape.locationIds.default([]),
  canSignReports: z.boolean().optional(),
  /** The language of the e-mail. */
  language: languageSchema,
});
export type NewInvitation = z.infer<typeof newInvitationSchema>;
export type InvitationLanguage = NewInvitation['language'];

/** An invitation as its addressee sees it. */
export const ownInvitationSchema = z.object({
  tenantId: idSchema,
  tenantName: z.string(),
  role: z.enum(ROLES),
  inviterName: z.string(),
  inviterEmail: z.string(),
});
export type OwnInvitation = z.infer<typeof ownInvitationSchema>;
