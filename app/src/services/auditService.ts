import { auditRoutes } from '@sagitta/core/audit/routes.ts';
import type { AuditEvent, AuditFilter } from '@sagitta/core/audit/schemas.ts';
import { usePagedQuery, type PagedQuery } from './api/hooks.ts';
import { invalidateRoutes } from './api/queryClient.ts';
import { useFileDownload, type FileDownload } from './api/useFileDownload.ts';

const { searchAuditEvents, exportAuditEvents } = auditRoutes;

export function useAuditEventsQuery(body: AuditFilter): PagedQuery<AuditEvent> {
  return usePagedQuery(
    searchAuditEvents,
    { body },
    { keepsPreviousRows: true, meta: { refetchOn: ['tenant:updated'] } },
  );
}

export function useAuditExportMutation(body: AuditFilter): FileDownload {
  return useFileDownload(exportAuditEvents, { body }, 'audit-log.csv', () =>
    invalidateRoutes(searchAuditEvents),
  );
}
