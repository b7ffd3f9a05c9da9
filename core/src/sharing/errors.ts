export const sharingErrorStatuses = {
  link_pin_required: 401,
  link_pin_incorrect: 403,
  link_unknown: 404,
  link_expired: 410,
  link_revoked: 410,
  link_locked: 410,
} as const;

export type LinkErrorCode = keyof typeof sharingErrorStatuses;
