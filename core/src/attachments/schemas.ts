import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/fields.ts';

export const ATTACHMENT_CONTENT_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
] as const;
export type AttachmentContentType = (typeof ATTACHMENT_CONTENT_TYPES)[number];

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_ATTACHMENT_PIXELS = 110_000_000;
export const MAX_CASE_ATTACHMENTS = 50;

export const attachmentSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  /** Empty if the sender gave none. */
  fileName: z.string(),
  /** Found from the content, whatever the name or the request claimed. */
  contentType: z.enum(ATTACHMENT_CONTENT_TYPES),
  byteCount: z.int(),
  createdAt: timestampSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;
