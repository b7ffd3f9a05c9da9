import { z } from 'zod';
import { CSV_CONTENT_TYPE, defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import { languageSchema } from '../auth/schemas.ts';
import {
  invoiceChangesSchema,
  invoiceDefaultsSchema,
  invoiceFilterSchema,
  invoiceSchema,
  invoiceSummarySchema,
  newInvoiceSchema,
  outstandingTotalSchema,
} from './schemas.ts';

export const billingRoutes = {
  listInvoices: defineRoute({
    method: 'GET',
    path: '/invoices',
    summary: 'List invoices, newest first',
    access: 'billing:manage',
    query: invoiceFilterSchema.omit({ query: true }).extend(pageRequestShape),
    response: createPageSchema(invoiceSummarySchema),
  }),
  searchInvoices: defineRoute({
    method: 'POST',
    path: '/invoices/search',
    summary: 'Filter and search invoices, newest first',
    access: 'billing:manage',
    body: invoiceFilterSchema.extend(pageRequestShape),
    response: createPageSchema(invoiceSummarySchema),
  }),
  listOutstandingTotals: defineRoute({
    method: 'POST',
    path: '/invoices/outstanding',
    summary: 'Sum the issued, unpaid invoices of a filter, per currency',
    access: 'billing:manage',
    body: invoiceFilterSchema.omit({ status: true }),
    response: createPageSchema(outstandingTotalSchema),
  }),
  exportInvoices: defineRoute({
    method: 'POST',
    path: '/invoices/export',
    summary: 'Export the invoices of a filter as CSV',
    access: 'billing:manage',
    body: invoiceFilterSchema.extend({ language: languageSchema }),
    responseContentType: CSV_CONTENT_TYPE,
  }),
  getInvoice: defineRoute({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Get an invoice with its lines',
    access: 'billing:manage',
    params: idParamsSchema,
    response: invoiceSchema,
  }),
  exportInvoicePdf: defineRoute({
    method: 'GET',
    path: '/invoices/:id/pdf',
    summary: 'Export an invoice as PDF',
    access: 'billing:manage',
    params: idParamsSchema,
    query: z.object({ language: languageSchema }),
    responseContentType: 'application/pdf',
  }),
  getInvoiceDefaults: defineRoute({
    method: 'GET',
    path: '/invoices/defaults',
    summary: "Get what prefills a visit's invoice",
    access: 'billing:manage',
    query: z.object({ visitId: idSchema }),
    response: invoiceDefaultsSchema,
  }),
  createInvoice: defineRoute({
    method: 'POST',
    path: '/invoices',
    summary: 'Create an invoice for a visit',
    access: 'billing:manage',
    body: newInvoiceSchema,
    response: invoiceSchema,
  }),
  updateInvoice: defineRoute({
    method: 'PATCH',
    path: '/invoices/:id',
    summary: 'Edit, issue, mark as paid or void an invoice',
    access: 'billing:manage',
    params: idParamsSchema,
    body: invoiceChangesSchema,
    response: invoiceSchema,
  }),
};
