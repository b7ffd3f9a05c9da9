export const appointmentErrorStatuses = {} as const;
