import { z } from 'zod';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  searchQuerySchema,
  timestampSchema,
} from '../api/fields.ts';
import { revisionSchema } from '../api/revisions.ts';
import { caseSummarySchema } from '../cases/schemas.ts';
import { patientSummarySchema } from '../patients/schemas.ts';
import {
  createDecimalInputSchema,
  createIntegerInputSchema,
} from '../text/numberInput.ts';
import { calendarDateSchema } from '../time/calendarDates.ts';
import { INVOICE_STATUSES, type InvoiceStatus } from './status.ts';
import {
  computeInvoiceTotals,
  MONEY_DECIMALS,
  padMoneyDecimals,
  TAX_DECIMALS,
} from './totals.ts';

export const MAX_INVOICE_LINES = 200;
/** Keeps a total within the 15 digits that Intl.NumberFormat prints exactly from a number. */
const MAX_SUBTOTAL = 999_999_999_999;

export const PAYMENT_METHODS = [
  'card',
  'cash',
  'transfer',
  'insurance',
  'other',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const invoiceLineSchema = z.object({
  desc: z.string(),
  qty: z.int(),
  unitPrice: z.string(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** Who bills whom. Current for a draft, and as issued afterwards. */
const invoicePartiesSchema = z.object({
  patient: patientSummarySchema,
  tenantName: z.string(),
  locationName: z.string(),
  locationAddress: z.string(),
});
export type InvoiceParties = z.infer<typeof invoicePartiesSchema>;

export const invoiceSummarySchema = z.object({
  id: idSchema,
  visitId: idSchema,
  patientId: idSchema,
  locationId: idSchema,
  parties: invoicePartiesSchema,
  /** Null until the invoice is issued. */
  number: z.string().nullable(),
  status: z.enum(INVOICE_STATUSES),
  /** The location's date of issue; until then, of creation. */
  date: dateSchema,
  currency: z.string(),
  subtotal: z.string(),
  taxPct: z.string(),
  taxAmount: z.string(),
  total: z.string(),
  issuedAt: timestampSchema.nullable(),
  paidOn: dateSchema.nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  revision: z.int(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  lines: z.array(invoiceLineSchema),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const linePriceSchema = z.object({
  qty: createIntegerInputSchema(1, 9999),
  unitPrice: createDecimalInputSchema({
    min: 0,
    max: 999_999_999.99,
    maxDecimals: MONEY_DECIMALS,
    unitPattern: /^\p{Sc}|(\p{Sc}|zł)$/iu,
  }).transform(padMoneyDecimals),
});

export const taxPctSchema = createDecimalInputSchema({
  min: 0,
  max: 30,
  maxDecimals: TAX_DECIMALS,
  unitPattern: /%$/,
});

export const paymentSchema = z.object({
  paidOn: calendarDateSchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
});
export type Payment = z.infer<typeof paymentSchema>;

const invoiceFieldsSchema = z.object({
  lines: z
    .array(linePriceSchema.extend({ desc: createRequiredTextSchema(200) }))
    .min(1)
    .max(MAX_INVOICE_LINES)
    .refine(
      (lines) =>
        Number(computeInvoiceTotals(lines, '0').subtotal) <= MAX_SUBTOTAL,
      { error: 'total_too_big', when: ({ issues }) => issues.length === 0 },
    ),
  taxPct: taxPctSchema,
  status: z.enum(INVOICE_STATUSES).optional(),
  // Required with the status `paid`, and ignored otherwise.
  ...paymentSchema.partial().shape,
});
export type InvoiceFields = z.infer<typeof invoiceFieldsSchema>;

/** Validates the payment fields only while the form shows them. */
export const invoiceFormSchema = z.discriminatedUnion('status', [
  invoiceFieldsSchema.extend({
    ...paymentSchema.shape,
    status: z.literal('paid'),
  }),
  invoiceFieldsSchema
    .pick({ lines: true, taxPct: true })
    .extend({ status: z.enum(INVOICE_STATUSES).exclude(['paid']) }),
]) as z.ZodType<InvoiceFields, InvoiceFormValues>;

export type InvoiceFormValues = Pick<
  z.input<typeof invoiceFieldsSchema>,
  'lines' | 'taxPct'
> & { status: InvoiceStatus } & Partial<Record<keyof Payment, string>>;

export const invoiceDefaultsSchema = z.object({
  /** Those ordered at the visit. */
  studies: z.array(caseSummarySchema.pick({ modality: true, bodyPart: true })),
  /** The last price of each description on the location's recent invoices. */
  prices: z.array(invoiceLineSchema.omit({ qty: true })),
  /** That of the location's latest invoice. */
  taxPct: z.string(),
});
export type InvoiceDefaults = z.infer<typeof invoiceDefaultsSchema>;

export const newInvoiceSchema = invoiceFieldsSchema.extend({
  id: idSchema.optional(),
  visitId: idSchema,
});
export type NewInvoice = z.infer<typeof newInvoiceSchema>;

export const invoiceChangesSchema = invoiceFieldsSchema
  .partial()
  .extend({ revision: revisionSchema });
export type InvoiceChanges = z.infer<typeof invoiceChangesSchema>;

export const invoiceFilterSchema = z.object({
  /** Matches the invoice number, or the patient's name or MRN. */
  query: searchQuerySchema.optional(),
  status: z.enum(INVOICE_STATUSES).optional(),
  locationId: idSchema.optional(),
  visitId: idSchema.optional(),
  /** Inclusive limits of `date`. */
  fromDate: calendarDateSchema.optional(),
  toDate: calendarDateSchema.optional(),
});
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>;

/** The issued, unpaid invoices of one currency. */
export const outstandingTotalSchema = z.object({
  currency: z.string(),
  total: z.string(),
  invoiceCount: z.int(),
});
export type OutstandingTotal = z.infer<typeof outstandingTotalSchema>;
