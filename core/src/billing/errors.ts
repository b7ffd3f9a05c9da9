export const billingErrorStatuses = {
  invoice_locked: 409,
  invoice_already_issued: 409,
} as const;
