export const imagingErrorStatuses = {
  frame_undisplayable: 422,
} as const;
