export const patientErrorStatuses = {
  mrn_exists: 409,
} as const;
