import { getPatientAttributes } from '../../../dev/dicom/attributes.ts';
import { buildDicomFile } from '../../../dev/dicom/buildDicomFile.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createUid, SOP_CLASS_UIDS } from '../../../dev/dicom/uids.ts';
import { TEST_PATIENT } from '../../../dev/fixtures/patients.ts';

/** Every file of this module is of this study, unless a test says otherwise. */
export const STUDY_UID = createUid('test files');
export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

/** The files of one small CT series. */
export function buildSlices(sliceCount, { series, ...study } = {}) {
  return buildTestStudy({
    studyInstanceUid: STUDY_UID,
    ...study,
    series: [{ sliceCount, rows: 8, columns: 8, ...series }],
  }).files;
}

function getCommonAttributes(SOPClassUID) {
  return {
    ...getPatientAttributes(TEST_PATIENT),
    SOPClassUID,
    SOPInstanceUID: createUid(),
    StudyInstanceUID: STUDY_UID,
    SeriesInstanceUID: createUid(),
  };
}

/** An unsigned grayscale image of 2x2 pixels, unless `attributes` say otherwise. */
export function buildImage(
  attributes = {},
  options = { pixelData: new Uint16Array(4) },
) {
  const { BitsAllocated = 16, BitsStored = BitsAllocated } = attributes;
  return buildDicomFile({
    ...options,
    attributes: {
      ...getCommonAttributes(SOP_CLASS_UIDS.secondaryCapture),
      Modality: 'OT',
      Rows: 2,
      Columns: 2,
      SamplesPerPixel: 1,
      PhotometricInterpretation: 'MONOCHROME2',
      BitsAllocated,
      BitsStored,
      HighBit: BitsStored - 1,
      PixelRepresentation: 0,
      ...attributes,
    },
  });
}

export function buildPdfObject(transferSyntaxUid) {
  return buildDicomFile({
    transferSyntaxUid,
    attributes: {
      ...getCommonAttributes('1.2.840.10008.5.1.4.1.1.104.1'),
      Modality: 'DOC',
      DocumentTitle: 'Request form',
      EncapsulatedDocument: new Uint8Array(PDF_BYTES),
      MIMETypeOfEncapsulatedDocument: 'application/pdf',
    },
  });
}
