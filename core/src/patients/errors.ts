export const patientErrorStatuses = {
  mrn_exists: 409,
  external_id_exists: 409,
  patient_location_in_use: 409,
  order_locked: 409,
} as const;
