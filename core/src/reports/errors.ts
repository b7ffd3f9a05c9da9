export const reportErrorStatuses = {} as const;
