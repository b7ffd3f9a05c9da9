import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import { attachmentSchema } from './schemas.ts';

export const attachmentRoutes = {
  listAttachments: defineRoute({
    method: 'GET',
    path: '/cases/:id/attachments',
    summary: "List a case's attachments, oldest first",
    access: 'cases:read',
    params: idParamsSchema,
    response: z.object({ items: z.array(attachmentSchema) }),
  }),
  addAttachment: defineRoute({
    method: 'POST',
    path: '/cases/:id/attachments',
    summary:
      'Attach a PDF or a photo to a case; the same content is attached once',
    access: 'cases:write',
    params: idParamsSchema,
    bodyContentType: 'application/octet-stream',
    response: attachmentSchema,
  }),
  getAttachmentContent: defineRoute({
    method: 'GET',
    path: '/attachments/:id/content',
    summary: "Get an attachment's file",
    access: 'cases:read',
    params: idParamsSchema,
    responseContentType: 'application/octet-stream',
  }),
  removeAttachment: defineRoute({
    method: 'DELETE',
    path: '/attachments/:id',
    summary: 'Remove an attachment from its case',
    access: 'cases:write',
    params: idParamsSchema,
  }),
};
