import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/fields.ts';
import { caseSummarySchema } from '../cases/schemas.ts';
import { NOTIFICATION_KINDS } from './kinds.ts';

export const notificationSchema = caseSummarySchema
  .pick({ patient: true, modality: true, bodyPart: true, priority: true })
  .extend({
    id: idSchema,
    kind: z.enum(NOTIFICATION_KINDS),
    caseId: idSchema,
    read: z.boolean(),
    createdAt: timestampSchema,
  });
export type CaseNotification = z.infer<typeof notificationSchema>;

/** What a tap on a notification opens. */
export const alertTargetSchema = z.object({
  notificationId: idSchema,
  tenantId: idSchema,
  caseId: idSchema,
});
export type AlertTarget = z.infer<typeof alertTargetSchema>;

/** A notification without patient data, for sockets, push and the lock screen. */
export const alertSchema = alertTargetSchema.extend({
  kind: notificationSchema.shape.kind,
  priority: notificationSchema.shape.priority,
  createdAt: timestampSchema,
  /** The recipient is off duty in that tenant. */
  isSilenced: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const unreadAlertSchema = alertSchema.extend({
  tenantName: z.string(),
  caseStatus: caseSummarySchema.shape.status,
});
export type UnreadAlert = z.infer<typeof unreadAlertSchema>;
