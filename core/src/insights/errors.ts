export const insightErrorStatuses = { analysis_not_configured: 501 } as const;
