import { CSV_CONTENT_TYPE, defineRoute } from '../api/defineRoute.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import { auditEventSchema, auditFilterSchema } from './schemas.ts';

export const auditRoutes = {
  searchAuditEvents: defineRoute({
    method: 'POST',
    path: '/audit-events/search',
    summary: 'Filter the audit log, newest first',
    access: 'audit:read',
    body: auditFilterSchema.extend(pageRequestShape),
    response: createPageSchema(auditEventSchema),
  }),
  exportAuditEvents: defineRoute({
    method: 'POST',
    path: '/audit-events/export',
    summary: 'Export the filtered audit log as CSV',
    access: 'audit:read',
    body: auditFilterSchema,
    responseContentType: CSV_CONTENT_TYPE,
  }),
};
