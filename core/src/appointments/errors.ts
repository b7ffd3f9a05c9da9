export const appointmentErrorStatuses = {
  /** `details.nextFreeStart` is the doctor's first free slot of the same duration. */
  appointment_overlap: 409,
  appointment_has_visit: 409,
  appointment_not_active: 409,
} as const;
