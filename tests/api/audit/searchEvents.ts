import { auditRoutes } from '@sagitta/core/audit/routes.ts';

export async function searchEvents({ admin }, body) {
  const page = await admin.api.callRoute(auditRoutes.searchAuditEvents, {
    body,
  });
  return page.items;
}
