export const caseErrorStatuses = {
  case_already_claimed: 409,
  invalid_case_status: 409,
} as const;
