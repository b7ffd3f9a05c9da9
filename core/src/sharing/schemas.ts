import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/fields.ts';
import { caseSummarySchema, MODALITIES } from '../cases/schemas.ts';
import { seriesSchema } from '../imaging/series.ts';
import { patientSummarySchema } from '../patients/schemas.ts';
import { ROLES } from '../tenants/permissions.ts';
import { createIntegerInputSchema } from '../text/numberInput.ts';
import { DEFAULT_LINK_HOURS, MAX_LINK_HOURS } from './rules.ts';

export const newShareLinkSchema = z.object({
  caseId: idSchema,
  expiresInHours: createIntegerInputSchema(1, MAX_LINK_HOURS).default(
    DEFAULT_LINK_HOURS,
  ),
  includeReport: z.boolean().default(false),
  /** Shows the series with `mayShowIdentifiers` even while the link shows no report. */
  includeIdentifyingSeries: z.boolean().default(false),
  hasPin: z.boolean().default(false),
});
export type NewShareLink = z.infer<typeof newShareLinkSchema>;

/** The server keeps only hashes of the token and the PIN, so it returns them once. */
export const createdShareLinkSchema = z.object({
  id: idSchema,
  url: z.string(),
  pin: z.string().nullable(),
  expiresAt: timestampSchema,
});
export type CreatedShareLink = z.infer<typeof createdShareLinkSchema>;

/** Null for a member whom the caller may not know: another centre's staff. */
const memberNameSchema = z.string().nullable();

export const shareLinkSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  case: caseSummarySchema,
  status: z.enum(['active', 'locked', 'expired', 'revoked']),
  revoked: z.boolean(),
  includeReport: z.boolean(),
  includeIdentifyingSeries: z.boolean(),
  hasPin: z.boolean(),
  creatorName: memberNameSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  openCount: z.int(),
  lastOpenedAt: timestampSchema.nullable(),
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const caseAccessGrantSchema = z.object({
  id: idSchema,
  recipientName: memberNameSchema,
  creatorName: memberNameSchema,
  createdAt: timestampSchema,
});
export type CaseAccessGrant = z.infer<typeof caseAccessGrantSchema>;

export const receivedGrantSchema = caseAccessGrantSchema.extend({
  case: caseSummarySchema,
});
export type ReceivedGrant = z.infer<typeof receivedGrantSchema>;

export const grantRecipientSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
});
export type GrantRecipient = z.infer<typeof grantRecipientSchema>;

const linkedReportSchema = z.object({
  patient: patientSummarySchema.pick({ mrn: true, birthDate: true }),
  bodyHtml: z.string(),
  signerName: z.string(),
  signedAt: timestampSchema,
  locationTimezone: z.string(),
  /** Newest first. */
  addenda: z.array(
    z.object({
      text: z.string(),
      signerName: z.string(),
      createdAt: timestampSchema,
    }),
  ),
});
export type LinkedReport = z.infer<typeof linkedReportSchema>;

/** What the holder of a link learns of its case. */
export const linkedCaseSchema = z.object({
  /** Initials, unless `report` is set. */
  patientName: z.string(),
  modality: z.enum(MODALITIES),
  bodyPart: z.string(),
  locationName: z.string(),
  series: z.array(seriesSchema),
  /** Left out of `series`, because their pixels may name the patient. */
  withheldSeries: z.array(
    seriesSchema.pick({
      seriesNumber: true,
      description: true,
      modality: true,
    }),
  ),
  includeReport: z.boolean(),
  /** Null until the report is final. */
  report: linkedReportSchema.nullable(),
  /** Changes with the images, the report and its addenda. */
  revision: z.string(),
  expiresAt: timestampSchema,
  /** By the server's clock. */
  remainingMs: z.number(),
});
export type LinkedCase = z.infer<typeof linkedCaseSchema>;
