import { getHighestPriority } from '../cases/getHighestPriority.ts';
import { MODALITIES, type CaseOrder, type Priority } from '../cases/schemas.ts';
import type { DicomHeader, DicomPatient } from '../dicom/header.ts';
import { formatPersonName, parsePersonNames } from '../dicom/personNames.ts';
import type { PatientSummary } from '../patients/schemas.ts';

/** RequestedProcedurePriority (0040,1003). */
const PRIORITIES_BY_CODE = new Map<string, Priority>([
  ['STAT', 'stat'],
  ['HIGH', 'urgent'],
]);

export function getRequestedPriority({
  requestedPriority,
}: Pick<DicomHeader, 'requestedPriority'>): Priority {
  return PRIORITIES_BY_CODE.get(requestedPriority.toUpperCase()) ?? 'routine';
}

/** `birthDate` is empty if the file has none. */
export function buildPatientFields(patient: DicomPatient): Pick<
  PatientSummary,
  'firstName' | 'lastName' | 'birthDate' | 'sex'
> & {
  externalId: string;
} {
  const [name] = parsePersonNames(patient.name);
  const givenNames = name ? `${name.givenName} ${name.middleName}`.trim() : '';
  return {
    firstName: name?.familyName ? givenNames : '',
    lastName: name?.familyName || givenNames,
    birthDate: patient.birthDate ?? '',
    sex: patient.sex ?? 'U',
    externalId: patient.externalId,
  };
}

/** Takes each field from the first of a study's files that has it, and the highest priority. */
export function buildOrderFields(
  headers: DicomHeader[],
): Pick<
  CaseOrder,
  | 'modality'
  | 'bodyPart'
  | 'history'
  | 'priority'
  | 'accessionNumber'
  | 'referrerName'
> {
  const findText = (getText: (header: DicomHeader) => string): string =>
    headers.map(getText).find(Boolean) ?? '';
  const modalities = new Set(headers.map((header) => header.modality));
  return {
    // A hybrid study is named for its tracer, not for the CT or MR beside it.
    modality:
      (['PT', 'NM', ...MODALITIES] as const).find((modality) =>
        modalities.has(modality),
      ) ?? 'OT',
    bodyPart:
      findText((header) => header.bodyPart).replace(
        /^([A-Z])([A-Z ]+)$/,
        (_code, initial: string, rest: string) => initial + rest.toLowerCase(),
      ) || findText((header) => header.studyDescription),
    history: findText((header) => header.history),
    priority: getHighestPriority(headers.map(getRequestedPriority)),
    accessionNumber: findText((header) => header.accessionNumber),
    referrerName: findText((header) => formatPersonName(header.referrerName)),
  };
}
