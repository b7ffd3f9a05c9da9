import { billingRoutes } from '@sagitta/core/billing/routes.ts';
import type {
  Invoice,
  InvoiceFilter,
  InvoiceSummary,
} from '@sagitta/core/billing/schemas.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { keepPreviousData, type QueryMeta } from '@tanstack/react-query';
import { useLanguage } from '../store/preferencesStore.ts';
import { callApi } from './api/client.ts';
import {
  createMutationHook,
  useApiQuery,
  usePagedQuery,
  useRecordQuery,
  type ApiQuery,
  type PagedQuery,
} from './api/hooks.ts';
import { setRouteData } from './api/queryClient.ts';
import { useFileDownload, type FileDownload } from './api/useFileDownload.ts';

type Routes = typeof billingRoutes;

const meta: QueryMeta = { refetchOn: ['invoice:updated', 'patient:updated'] };

const mutationOptions = {
  invalidates: [
    billingRoutes.getInvoice,
    billingRoutes.searchInvoices,
    billingRoutes.listOutstandingTotals,
    patientRoutes.listTimeline,
  ],
  onSuccess(invoice: Invoice): void {
    setRouteData(
      billingRoutes.getInvoice,
      { params: { id: invoice.id } },
      invoice,
    );
  },
};

export function useInvoicesQuery(
  filter: InvoiceFilter,
): PagedQuery<InvoiceSummary> {
  return usePagedQuery(
    billingRoutes.searchInvoices,
    { body: filter },
    { meta, keepsPreviousRows: filter.visitId === undefined },
  );
}

export function useOutstandingTotalsQuery(
  filter: Omit<InvoiceFilter, 'status'>,
): ApiQuery<Routes['listOutstandingTotals']> {
  return useApiQuery(
    billingRoutes.listOutstandingTotals,
    { body: filter },
    { meta, placeholderData: keepPreviousData },
  );
}

/** Idle without `invoiceId`. */
export function useInvoiceQuery(
  invoiceId: string | undefined,
): ApiQuery<Routes['getInvoice']> {
  return useRecordQuery(billingRoutes.getInvoice, invoiceId, { meta });
}

/** Idle without `visitId`. Never cached, because a form reads it only once. */
export function useInvoiceDefaultsQuery(
  visitId: string | undefined,
): ApiQuery<Routes['getInvoiceDefaults']> {
  return useApiQuery(
    billingRoutes.getInvoiceDefaults,
    { query: { visitId: visitId ?? '' } },
    { enabled: visitId !== undefined, gcTime: 0 },
  );
}

export function fetchInvoice(id: string): Promise<Invoice> {
  return callApi(billingRoutes.getInvoice, { params: { id } });
}

export const useCreateInvoiceMutation = createMutationHook(
  billingRoutes.createInvoice,
  mutationOptions,
);

export const useUpdateInvoiceMutation = createMutationHook(
  billingRoutes.updateInvoice,
  mutationOptions,
);

export function useInvoiceCsvDownload(filter: InvoiceFilter): FileDownload {
  const language = useLanguage();
  return useFileDownload(
    billingRoutes.exportInvoices,
    { body: { ...filter, language } },
    'invoices.csv',
  );
}

export function useInvoicePdfDownload({
  id,
  number,
}: InvoiceSummary): FileDownload {
  const language = useLanguage();
  return useFileDownload(
    billingRoutes.exportInvoicePdf,
    { params: { id }, query: { language } },
    `${number ?? 'invoice'}.pdf`,
  );
}
