export const receptionErrorStatuses = {
  not_acceptable: 406,
  review_closed: 409,
  order_not_open: 409,
  unsupported_media_type: 415,
} as const;
