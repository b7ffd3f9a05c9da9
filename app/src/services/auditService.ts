import { auditRoutes } from '@sagitta/core/audit/routes.ts';
import type { AuditEvent, AuditFilter } from '@sagitta/core/audit/schemas.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '../utils/toasts.ts';
import { fetchBinary } from './api/fetchBinary.ts';
import { usePagedQuery, type PagedQuery } from './api/hooks.ts';
import { invalidateRoutes } from './api/queryClient.ts';
import { saveFile } from './platform/saveFile';

const { searchAuditEvents, exportAuditEvents } = auditRoutes;

export function useAuditEventsQuery(body: AuditFilter): PagedQuery<AuditEvent> {
  return usePagedQuery(
    searchAuditEvents,
    { body },
    { keepsPreviousRows: true, meta: { refetchOn: ['tenant:updated'] } },
  );
}

export function useAuditExportMutation(
  body: AuditFilter,
): UseMutationResult<void, Error, void> {
  const mutation = useMutation({
    async mutationFn() {
      const bytes = await fetchBinary(exportAuditEvents, { body });
      const contentType = exportAuditEvents.responseContentType;
      await saveFile({ bytes, name: 'audit-log.csv', contentType });
    },
    onError: (error): void => showErrorToast(error, () => mutation.mutate()),
    onSettled: () => invalidateRoutes(searchAuditEvents),
  });
  return mutation;
}
