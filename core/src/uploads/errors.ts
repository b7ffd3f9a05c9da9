export const uploadErrorStatuses = {} as const;
