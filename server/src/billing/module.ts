import { billingRoutes } from '@sagitta/core/billing/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { getInvoiceDefaults } from './getInvoiceDefaults.ts';
import { exportInvoicePdf, exportInvoices } from './invoiceExports.ts';
import { getInvoice } from './invoiceQueries.ts';
import { createInvoice, updateInvoice } from './invoiceUpdates.ts';
import { listOutstandingTotals, searchInvoices } from './searchInvoices.ts';

export const billingModule: DomainModule = {
  routes: [
    implementTenantRoute(billingRoutes.listInvoices, (context, { query }) =>
      searchInvoices(context, query),
    ),
    implementTenantRoute(billingRoutes.searchInvoices, (context, { body }) =>
      searchInvoices(context, body),
    ),
    implementTenantRoute(
      billingRoutes.listOutstandingTotals,
      (context, { body }) =>
        listOutstandingTotals(context, body).then(createSinglePage),
    ),
    implementTenantRoute(billingRoutes.getInvoice, (context, { params }) =>
      getInvoice(context, params.id),
    ),
    implementTenantRoute(
      billingRoutes.getInvoiceDefaults,
      (context, { query }) => getInvoiceDefaults(context, query.visitId),
    ),
    implementTenantRoute(billingRoutes.createInvoice, (context, { body }) =>
      createInvoice(context, body),
    ),
    implementTenantRoute(
      billingRoutes.updateInvoice,
      (context, { params, body }) => updateInvoice(context, params.id, body),
    ),
    implementRoute(billingRoutes.exportInvoices, exportInvoices),
    implementRoute(billingRoutes.exportInvoicePdf, exportInvoicePdf),
  ],
};
