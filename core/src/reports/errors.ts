export const reportErrorStatuses = {
  not_assignee: 403,
  draft_conflict: 409,
  report_final: 409,
  report_not_final: 409,
  images_not_acknowledged: 409,
  too_many_macros: 409,
  too_many_templates: 409,
  report_empty: 400,
  report_too_large: 413,
} as const;
