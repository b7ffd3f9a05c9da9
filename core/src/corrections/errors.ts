export const correctionErrorStatuses = {
  patient_has_records: 409,
  visit_has_records: 409,
  case_has_content: 409,
  invoice_not_draft: 409,
} as const;
