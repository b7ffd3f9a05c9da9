export const patientErrorStatuses = {
  mrn_exists: 409,
  external_id_exists: 409,
} as const;
