import {
  linePriceSchema,
  taxPctSchema,
  type InvoiceFormValues,
} from './schemas.ts';
import { computeInvoiceTotals, type InvoiceTotals } from './totals.ts';

const linePricesSchema = linePriceSchema.array();

/** The totals of a form, leaving out lines without a price yet. Null while a number is invalid. */
export function computeTypedTotals(
  values: Pick<InvoiceFormValues, 'lines' | 'taxPct'>,
): InvoiceTotals | null {
  const { data: lines } = linePricesSchema.safeParse(
    values.lines.filter(({ unitPrice }) => unitPrice !== ''),
  );
  const { data: taxPct } = taxPctSchema.safeParse(values.taxPct || 0);
  return lines && taxPct ? computeInvoiceTotals(lines, taxPct) : null;
}
