import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';

export const PATIENT_ID = 'PID-1001';

/** A small study of `TEST_PATIENT`, with `PATIENT_ID`. */
export function buildStudy(
  attributes = {},
  { sliceCount = 2, series, ...options } = {},
) {
  return buildTestStudy({
    ...options,
    attributes: { PatientID: PATIENT_ID, AccessionNumber: '', ...attributes },
    series: [{ sliceCount, rows: 8, columns: 8, ...series }],
  });
}
