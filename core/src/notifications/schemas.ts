import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/fields.ts';
import { caseSummarySchema } from '../cases/schemas.ts';

export const NOTIFICATION_KINDS = [
  'new',
  'urgent',
  'pending',
  'images_added',
  'preliminary_signed',
  'final_signed',
  'addendum_signed',
  'entered_in_error',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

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
