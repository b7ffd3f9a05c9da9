import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import {
  MAX_UNREAD_BATCH_SIZE,
  messageSchema,
  newMessageSchema,
  unreadCountSchema,
} from './schemas.ts';

export const messageRoutes = {
  listMessages: defineRoute({
    method: 'GET',
    path: '/cases/:id/messages',
    summary: "List a case's messages, newest first",
    access: 'cases:read',
    params: idParamsSchema,
    query: z.object(pageRequestShape),
    response: createPageSchema(messageSchema),
  }),
  sendMessage: defineRoute({
    method: 'POST',
    path: '/cases/:id/messages',
    summary: "Add a message to a case's chat",
    access: 'cases:read',
    params: idParamsSchema,
    body: newMessageSchema,
    response: messageSchema,
  }),
  markMessagesRead: defineRoute({
    method: 'POST',
    path: '/cases/:id/messages/read',
    summary: "Record that the caller has read a case's messages up to one",
    access: 'cases:read',
    params: idParamsSchema,
    body: messageSchema.pick({ sequence: true }),
  }),
  countUnreadMessages: defineRoute({
    method: 'POST',
    path: '/messages/unread-counts',
    summary:
      "Count the caller's unread messages in those of the cases that have any",
    access: 'cases:read',
    body: z.object({
      caseIds: z.array(idSchema).min(1).max(MAX_UNREAD_BATCH_SIZE),
    }),
    response: z.object({ items: z.array(unreadCountSchema) }),
  }),
};
