import type { billingRoutes } from '@sagitta/core/billing/routes.ts';
import type { InvoiceSummary } from '@sagitta/core/billing/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { iteratePages } from '../infrastructure/database/pagination.ts';
import type { RouteCall } from '../infrastructure/http/implementRoute.ts';
import {
  sendCsv,
  type CsvCell,
  type CsvRow,
} from '../infrastructure/http/sendCsv.ts';
import { buildInvoicePdf } from './buildInvoicePdf.ts';
import { getInvoice } from './invoiceQueries.ts';
import { INVOICE_TEXTS, type InvoiceTexts } from './invoiceTexts.ts';
import { recordInvoiceEvent } from './recordInvoiceEvent.ts';
import { searchInvoices } from './searchInvoices.ts';

type Routes = typeof billingRoutes;

export async function exportInvoicePdf({
  services: { database, pdfRenderer },
  member,
  params,
  query,
  response,
}: RouteCall<Routes['exportInvoicePdf']>): Promise<void> {
  const document = await database.runInTenantTransaction(
    member,
    async (context) => {
      const invoice = await getInvoice(context, params.id);
      await recordInvoiceEvent(context, 'invoice_pdf_exported', invoice);
      return buildInvoicePdf(invoice, query.language);
    },
  );
  const bytes = await pdfRenderer.renderPdf(document);
  response.attachment(`${document.title}.pdf`).send(bytes);
}

export async function exportInvoices({
  services: { database },
  member,
  body: { language, ...filter },
  response,
}: RouteCall<Routes['exportInvoices']>): Promise<void> {
  const { query, ...details } = filter;
  await database.runInTenantTransaction(member, (context) =>
    recordAuditEvent(context, 'invoices_exported', { details }),
  );
  const columns = buildCsvColumns(INVOICE_TEXTS[language]);

  async function* generateRows(): AsyncGenerator<CsvRow> {
    const invoices = iteratePages((page) =>
      database.runInTenantTransaction(member, (context) =>
        searchInvoices(context, { ...filter, ...page }),
      ),
    );
    for await (const invoice of invoices) {
      yield columns.map(([, getCell]) => getCell(invoice));
    }
  }

  await sendCsv(response, {
    fileName: 'invoices.csv',
    header: columns.map(([title]) => title),
    rows: generateRows(),
  });
}

function buildCsvColumns(
  texts: InvoiceTexts,
): [title: string, getCell: (invoice: InvoiceSummary) => CsvCell][] {
  return [
    [texts.number, ({ number }) => number],
    [texts.date, ({ date }) => date],
    [texts.status, ({ status }) => texts.statuses[status]],
    [texts.location, ({ parties }) => parties.locationName],
    [texts.patient, ({ parties }) => formatPatientName(parties.patient)],
    [texts.mrn, ({ parties }) => parties.patient.mrn],
    [texts.currency, ({ currency }) => currency],
    [texts.subtotal, ({ subtotal }) => ({ decimal: subtotal })],
    [`${texts.tax} %`, ({ taxPct }) => ({ decimal: taxPct })],
    [texts.tax, ({ taxAmount }) => ({ decimal: taxAmount })],
    [texts.total, ({ total }) => ({ decimal: total })],
    [texts.paidOn, ({ paidOn }) => paidOn],
    [
      texts.paymentMethod,
      ({ paymentMethod }) =>
        paymentMethod && texts.paymentMethods[paymentMethod],
    ],
  ];
}
