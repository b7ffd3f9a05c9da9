export const tenantErrorStatuses = {
  last_admin: 409,
  assignee_not_permitted: 409,
  invitation_expired: 410,
  invitation_mail_failed: 502,
} as const;
