export const imagingErrorStatuses = {} as const;
