export type DicomErrorCode =
  'dicom_truncated' | 'dicom_invalid' | 'dicom_dimensions_mismatch';

/** A defect of a file. The message holds tags and sizes, never a text value. */
export class DicomError extends Error {
  readonly code: DicomErrorCode;

  constructor(code: DicomErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
