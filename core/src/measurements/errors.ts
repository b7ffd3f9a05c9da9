export const measurementErrorStatuses = {
  too_many_measurements: 409,
} as const;
