export const INVOICE_STATUSES = ['draft', 'issued', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/** The statuses in which an invoice can be saved, by its current status. */
export const NEXT_INVOICE_STATUSES: Record<
  InvoiceStatus,
  readonly InvoiceStatus[]
> = {
  draft: ['draft', 'issued', 'paid', 'void'],
  issued: ['issued', 'paid', 'void'],
  paid: [],
  void: [],
};

export function isInvoiceLocked(status: InvoiceStatus): boolean {
  return NEXT_INVOICE_STATUSES[status].length === 0;
}
