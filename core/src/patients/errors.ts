export const patientErrorStatuses = {
  mrn_exists: 409,
  external_id_exists: 409,
  order_locked: 409,
} as const;
