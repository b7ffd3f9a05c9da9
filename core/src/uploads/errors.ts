export const uploadErrorStatuses = {
  /** The body was damaged on its way. Sending it again may succeed. */
  upload_corrupted: 400,
  instance_conflict: 409,
  study_mismatch: 409,
  patient_mismatch: 409,
  upload_has_no_images: 409,
  upload_incomplete: 409,
  case_too_large: 413,
  dicom_truncated: 422,
  dicom_invalid: 422,
  dicom_dimensions_mismatch: 422,
} as const;
