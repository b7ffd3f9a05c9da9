export const logoErrorStatuses = { logo_unsupported: 415 } as const;
