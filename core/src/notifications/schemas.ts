import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/fields.ts';
import { caseSummarySchema } from '../cases/schemas.ts';
import { NOTIFICATION_KINDS } from './kinds.ts';

/** It concerns a case, a study that needs review or, with neither id, a location's gateway. */
export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  caseId: idSchema.nullable(),
  studyReviewId: idSchema.nullable(),
  priority: caseSummarySchema.shape.priority,
  /** These four are null without a case. */
  caseStatus: caseSummarySchema.shape.status.nullable(),
  patient: caseSummarySchema.shape.patient.nullable(),
  modality: caseSummarySchema.shape.modality.nullable(),
  bodyPart: z.string().nullable(),
  /** Null for a case. */
  locationName: z.string().nullable(),
  /** Of a study that needs review, with the separators of VR PN. */
  filePatientName: z.string().nullable(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type CaseNotification = z.infer<typeof notificationSchema>;

/** What a tap on a notification opens. */
export const alertTargetSchema = z.object({
  notificationId: idSchema,
  tenantId: idSchema,
  caseId: idSchema.nullish(),
  studyReviewId: idSchema.nullish(),
  /** A string, so that an app still opens a kind that a newer server has added. */
  kind: z.string().optional(),
});
export type AlertTarget = z.infer<typeof alertTargetSchema>;

/** A notification without patient data, for sockets, push and the lock screen. */
export const alertSchema = alertTargetSchema.extend({
  kind: notificationSchema.shape.kind,
  priority: notificationSchema.shape.priority,
  caseStatus: notificationSchema.shape.caseStatus,
  createdAt: timestampSchema,
  /** The recipient is off duty in that tenant. */
  isSilenced: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const unreadAlertSchema = alertSchema.extend({
  tenantName: z.string(),
});
export type UnreadAlert = z.infer<typeof unreadAlertSchema>;
