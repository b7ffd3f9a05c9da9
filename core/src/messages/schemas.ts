import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../api/fields.ts';
import { measurementSchema } from '../measurements/schemas.ts';
import { ROLES } from '../tenants/permissions.ts';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_UNREAD_BATCH_SIZE = 200;

/** A frame of the message's case, and the window that its author saw it in. */
const messageFrameSchema = measurementSchema.pick({
  instanceId: true,
  frameNumber: true,
  window: true,
});
export type MessageFrame = z.infer<typeof messageFrameSchema>;

const messageContentSchema = z.object({
  text: createTextSchema(MAX_MESSAGE_LENGTH),
  frame: messageFrameSchema.nullable().default(null),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

export const newMessageSchema = messageContentSchema
  .extend({ id: idSchema.optional() })
  .refine(({ text, frame }) => text !== '' || frame !== null, {
    path: ['text'],
    error: 'required',
  });
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messageSchema = messageContentSchema.extend({
  id: idSchema,
  caseId: idSchema,
  /** Counts the case's messages from 1, in commit order and without gaps. */
  sequence: z.int32().min(1),
  authorId: idSchema,
  authorName: z.string(),
  authorRole: z.enum(ROLES),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const unreadCountSchema = z.object({
  caseId: idSchema,
  unreadCount: z.int(),
});
export type UnreadCount = z.infer<typeof unreadCountSchema>;
