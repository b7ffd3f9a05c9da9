export const tenantErrorStatuses = {} as const;
