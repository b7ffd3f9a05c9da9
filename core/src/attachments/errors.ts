export const attachmentErrorStatuses = {
  too_many_attachments: 409,
  attachment_too_large: 413,
  attachment_type_unsupported: 415,
  attachment_damaged: 422,
} as const;
