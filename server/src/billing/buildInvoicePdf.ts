import type { Language } from '@sagitta/core/auth/schemas.ts';
import {
  formatAmount,
  formatTaxPct,
} from '@sagitta/core/billing/formatAmounts.ts';
import type { Invoice } from '@sagitta/core/billing/schemas.ts';
import { computeLineAmount } from '@sagitta/core/billing/totals.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import {
  createText,
  createView,
  type PdfDocument,
  type PdfNode,
  type PdfStyle,
} from '../infrastructure/pdf/pdfDocument.ts';
import { PDF_COLORS, pdfStyles } from '../infrastructure/pdf/pdfStyles.ts';
import { INVOICE_TEXTS, type InvoiceTexts } from './invoiceTexts.ts';

export function buildInvoicePdf(
  invoice: Invoice,
  language: Language,
): PdfDocument {
  const texts = INVOICE_TEXTS[language];
  const { number, status, parties } = invoice;
  const title = `${texts.invoice} ${number ?? `(${texts.statuses[status]})`}`;
  const isPayable = status === 'issued' || status === 'paid';
  return {
    title,
    language,
    letterhead: {
      name: parties.locationName,
      lines: [parties.locationAddress],
    },
    footerText: `${title} · ${parties.tenantName}`,
    watermark: isPayable ? undefined : texts.statuses[status],
    body: [
      createText(pdfStyles.title, title),
      buildDetails(invoice, texts),
      buildLineTable(invoice, texts),
      buildTotals(invoice, texts),
    ],
  };
}

function buildValueRow(
  label: string,
  value: string,
  style?: PdfStyle,
): PdfNode {
  return createView({ ...styles.valueRow, ...style }, [
    createText(style ? {} : pdfStyles.secondary, label),
    createText({}, value),
  ]);
}

function buildDetails(invoice: Invoice, texts: InvoiceTexts): PdfNode {
  const { number, date, paidOn, paymentMethod } = invoice;
  const { patient } = invoice.parties;
  const formatDate = (calendarDate: string): string =>
    new Date(calendarDate).toLocaleDateString(texts.locale, {
      dateStyle: 'long',
      timeZone: 'UTC',
    });
  return createView(styles.details, [
    createView(styles.grows, [
      createText(pdfStyles.overline, texts.billedTo),
      createText(pdfStyles.heading, formatPatientName(patient)),
      createText(pdfStyles.secondary, `${texts.mrn} ${patient.mrn}`),
    ]),
    createView(styles.sideColumn, [
      buildValueRow(number ? texts.issueDate : texts.date, formatDate(date)),
      buildValueRow(texts.status, texts.statuses[invoice.status]),
      paidOn !== null && buildValueRow(texts.paidOn, formatDate(paidOn)),
      paymentMethod !== null &&
        buildValueRow(texts.paymentMethod, texts.paymentMethods[paymentMethod]),
    ]),
  ]);
}

function buildCells(cellTexts: string[]): PdfNode[] {
  return COLUMN_STYLES.map((style, index) =>
    createText(style, cellTexts[index] ?? ''),
  );
}

function buildLineTable(
  { lines, currency }: Invoice,
  texts: InvoiceTexts,
): PdfNode {
  const { description, quantity, unitPrice, amount, locale } = texts;
  return createView({}, [
    createView(
      { ...styles.tableRow, ...pdfStyles.overline },
      buildCells([description, quantity, unitPrice, amount]),
      { fixed: true },
    ),
    ...lines.map((line) =>
      createView(
        styles.tableRow,
        buildCells([
          line.desc,
          String(line.qty),
          formatAmount(line.unitPrice, currency, locale),
          formatAmount(computeLineAmount(line), currency, locale),
        ]),
        { wrap: false },
      ),
    ),
  ]);
}

function buildTotals(invoice: Invoice, texts: InvoiceTexts): PdfNode {
  const formatMoney = (amount: string): string =>
    formatAmount(amount, invoice.currency, texts.locale);
  const taxLabel = `${texts.tax} ${formatTaxPct(invoice.taxPct, texts.locale)}%`;
  return createView(
    { ...styles.sideColumn, ...styles.totals },
    [
      buildValueRow(texts.subtotal, formatMoney(invoice.subtotal)),
      buildValueRow(taxLabel, formatMoney(invoice.taxAmount)),
      buildValueRow(texts.total, formatMoney(invoice.total), styles.total),
    ],
    { wrap: false },
  );
}

const COLUMN_STYLES: PdfStyle[] = [
  { flex: 1 },
  { width: 44, textAlign: 'right' },
  { width: 104, textAlign: 'right' },
  { width: 120, textAlign: 'right' },
];

const styles = {
  grows: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', gap: 24, marginVertical: 20 },
  sideColumn: { width: 224, gap: 3 },
  valueRow: { flexDirection: 'row', justifyContent: 'space-between' },
  tableRow: {
    flexDirection: 'row',
    paddingVertical: 7,
    borderBottomWidth: 0.5,
    borderColor: PDF_COLORS.rule,
  },
  totals: { alignSelf: 'flex-end', marginTop: 14 },
  total: {
    ...pdfStyles.heading,
    marginTop: 4,
    paddingTop: 7,
    borderTopWidth: 1,
    borderColor: PDF_COLORS.text,
  },
} satisfies Record<string, PdfStyle>;
