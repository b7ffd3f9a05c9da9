import { z } from 'zod';
import { dateSchema } from '../api/fields.ts';
import { SEXES } from '../patients/schemas.ts';
import { truncateText } from '../text/truncateText.ts';
import type { DataSet } from './DataSet.ts';
import { DicomError } from './DicomError.ts';
import type { FileMeta } from './fileMeta.ts';
import type { Keyword } from './tags.ts';

/** Four times what VRs LO and UI allow, and enough for the three groups of a PN. */
const MAX_VALUE_LENGTH = 256;
export const headerTextSchema = z.string().max(MAX_VALUE_LENGTH);

/** The patient as a file states it. An absent value is empty or null. */
export const dicomPatientSchema = z.object({
  /** With the `^` and `=` separators of VR PN. */
  name: headerTextSchema,
  /** PatientID (0010,0020): the centre's own ID. */
  externalId: headerTextSchema,
  birthDate: dateSchema.nullable(),
  sex: z.enum(SEXES).nullable(),
});
export type DicomPatient = z.infer<typeof dicomPatientSchema>;

export interface DicomHeader {
  transferSyntaxUid: string;
  sopClassUid: string;
  sopInstanceUid: string;
  patient: DicomPatient;
  patientIdIssuer: string;
  studyInstanceUid: string;
  studyDate: string | null;
  studyTime: string | null;
  studyDescription: string;
  accessionNumber: string;
  referrerName: string;
  history: string;
  requestedPriority: string;
  seriesInstanceUid: string;
  seriesNumber: number | null;
  seriesDescription: string;
  modality: string;
  bodyPart: string;
  /** Null for an object that isn't an image. */
  bitsAllocated: number | null;
}

/** Accepts the dots of ACR-NEMA dates too. */
function parseDate(text: string): string | null {
  const date = text.replace(/^(\d{4})\D?(\d\d)\D?(\d\d)$/, '$1-$2-$3');
  return date >= '1800' && dateSchema.safeParse(date).success ? date : null;
}

function parseTime(text: string): string | null {
  const [, hours, minutes = '00', seconds = '00'] =
    /^([01]\d|2[0-3]):?([0-5]\d)?:?([0-5]\d)?/.exec(text) ?? [];
  return hours ? `${hours}:${minutes}:${seconds}` : null;
}

/** Where a scanner copies the order from its modality worklist. */
function findRequestItem(dataSet: DataSet): DataSet | undefined {
  try {
    return dataSet.getItems('RequestAttributesSequence')[0];
  } catch (error) {
    // The images are readable without it.
    if (error instanceof DicomError) return undefined;
    throw error;
  }
}

export function buildDicomHeader(
  meta: FileMeta,
  dataSet: DataSet,
): DicomHeader {
  const getText = (keyword: Keyword, vr?: 'PN', source = dataSet): string =>
    truncateText(source.getText(keyword, vr), MAX_VALUE_LENGTH);
  const request = findRequestItem(dataSet);
  const getRequestText = (keyword: Keyword): string =>
    getText(keyword) || getText(keyword, undefined, request);
  const sopInstanceUid = getText('SOPInstanceUID') || meta.sopInstanceUid;
  const studyInstanceUid = getText('StudyInstanceUID');
  if (!sopInstanceUid || !studyInstanceUid) {
    throw new DicomError(
      'dicom_invalid',
      `${sopInstanceUid ? 'StudyInstanceUID' : 'SOPInstanceUID'} is missing`,
    );
  }
  const sexCode = getText('PatientSex').toUpperCase()[0];
  const seriesNumber = dataSet.getNumber('SeriesNumber');
  return {
    transferSyntaxUid: meta.transferSyntaxUid,
    sopClassUid: getText('SOPClassUID') || meta.sopClassUid,
    sopInstanceUid,
    patient: {
      name: getText('PatientName', 'PN').replace(/=+$/, ''),
      externalId: getText('PatientID'),
      birthDate: parseDate(getText('PatientBirthDate')),
      sex: SEXES.find((sex) => sex === sexCode) ?? null,
    },
    patientIdIssuer: getText('IssuerOfPatientID'),
    studyInstanceUid,
    studyDate: parseDate(getText('StudyDate')),
    studyTime: parseTime(getText('StudyTime')),
    studyDescription: getText('StudyDescription'),
    accessionNumber: getText('AccessionNumber'),
    referrerName: getText('ReferringPhysicianName', 'PN'),
    history:
      dataSet.getText('AdditionalPatientHistory', 'LT') ||
      getRequestText('ReasonForTheRequestedProcedure') ||
      getText('ReasonForStudy'),
    requestedPriority: getRequestText('RequestedProcedurePriority'),
    seriesInstanceUid: getText('SeriesInstanceUID') || sopInstanceUid,
    // VR IS is a signed 32-bit integer.
    seriesNumber:
      seriesNumber === ((seriesNumber ?? 0) | 0) ? seriesNumber : null,
    seriesDescription: getText('SeriesDescription'),
    modality: getText('Modality').toUpperCase(),
    bodyPart: getText('BodyPartExamined'),
    bitsAllocated: dataSet.getBinaryNumber('BitsAllocated'),
  };
}
