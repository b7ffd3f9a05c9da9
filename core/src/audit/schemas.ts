import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/fields.ts';
import { patientSummarySchema } from '../patients/schemas.ts';
import { AUDIT_ACTIONS } from './actions.ts';

/** An Excel sheet holds 1,048,576 rows. */
export const MAX_EXPORTED_AUDIT_EVENTS = 1_000_000;

const REFUSAL_REASONS = [
  'missing_permission',
  'hidden_record',
  'deactivated',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

const fieldValueSchema = z
  .union([z.string(), z.number(), z.boolean(), z.array(z.string())])
  .nullable();
export type FieldValue = z.infer<typeof fieldValueSchema>;

const fieldChangeSchema = z.object({
  field: z.string(),
  /** Absent when the record was created. */
  before: fieldValueSchema.optional(),
  after: fieldValueSchema,
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const refusalSchema = z.object({
  reason: z.enum(REFUSAL_REASONS),
  /** The method and path pattern, or a socket event. */
  route: z.string(),
  permission: z.string(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const auditEventSchema = z.object({
  id: idSchema,
  at: timestampSchema,
  action: z.enum(AUDIT_ACTIONS),
  /** Null when the server acted on its own. */
  userId: idSchema.nullable(),
  userName: z.string().nullable(),
  userEmail: z.string().nullable(),
  patient: patientSummarySchema.nullable(),
  entityId: idSchema.nullable(),
  /** The study, member, location or invited address that the action concerns. */
  entityName: z.string().nullable(),
  /** The values of the field `locations` are names. */
  changes: z.array(fieldChangeSchema),
  refusal: refusalSchema.nullable(),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditFilterSchema = z.object({
  userId: idSchema.optional(),
  patientId: idSchema.optional(),
  action: z.enum(AUDIT_ACTIONS).optional(),
  /** Inclusive. */
  since: timestampSchema.optional(),
  /** Exclusive. */
  until: timestampSchema.optional(),
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;
