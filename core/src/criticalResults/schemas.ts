import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../api/fields.ts';
import { caseSchema } from '../cases/schemas.ts';

export const ESCALATION_DELAY_MINUTES = 15;
export const MAX_PENDING_RESULTS = 100;
const MAX_RECIPIENT_NAME_LENGTH = 200;

const CRITICAL_RESULT_KINDS = ['critical_result', 'findings_changed'] as const;
export type CriticalResultKind = (typeof CRITICAL_RESULT_KINDS)[number];

const COMMUNICATION_METHODS = ['app', 'phone'] as const;
export type CommunicationMethod = (typeof COMMUNICATION_METHODS)[number];

export const newCriticalResultSchema = z.object({
  id: idSchema.optional(),
  finding: createRequiredTextSchema(1000),
  /** Who has just been told by phone. Unless it is empty, no alert is raised. */
  recipientName: createTextSchema(MAX_RECIPIENT_NAME_LENGTH).default(''),
});
export type NewCriticalResult = z.infer<typeof newCriticalResultSchema>;

export const phoneCallSchema = z.object({
  id: idSchema.optional(),
  recipientName: createRequiredTextSchema(MAX_RECIPIENT_NAME_LENGTH),
  /** The server's time if absent. */
  calledAt: timestampSchema.optional(),
});
export type PhoneCall = z.infer<typeof phoneCallSchema>;

const communicationSchema = z.object({
  id: idSchema,
  method: z.enum(COMMUNICATION_METHODS),
  recipientName: z.string(),
  recorderName: z.string(),
  communicatedAt: timestampSchema,
});
export type Communication = z.infer<typeof communicationSchema>;

export const criticalResultSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  kind: z.enum(CRITICAL_RESULT_KINDS),
  /** Empty for `findings_changed`, which has `reportVersion` instead. */
  finding: z.string(),
  reportVersion: z.int().nullable(),
  authorId: idSchema,
  authorName: z.string(),
  createdAt: timestampSchema,
  escalatedAt: timestampSchema.nullable(),
  acknowledgedAt: timestampSchema.nullable(),
  /** Oldest first. */
  communications: z.array(communicationSchema),
});
export type CriticalResult = z.infer<typeof criticalResultSchema>;

/** What identifies the study, and who can be called about it. */
const caseContactSchema = caseSchema.pick({
  id: true,
  patient: true,
  modality: true,
  bodyPart: true,
  assigneeId: true,
  locationId: true,
  locationName: true,
  locationTimezone: true,
  referrerName: true,
  referrerPhone: true,
});
export type CaseContact = z.infer<typeof caseContactSchema>;

export const pendingResultSchema = criticalResultSchema.extend({
  caseContact: caseContactSchema,
});
export type PendingResult = z.infer<typeof pendingResultSchema>;
