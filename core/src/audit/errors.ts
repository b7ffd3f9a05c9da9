export const auditErrorStatuses = { audit_export_too_large: 422 } as const;
