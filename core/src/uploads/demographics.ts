import type { DicomPatient } from '../dicom/header.ts';
import { parsePersonNames, type PersonName } from '../dicom/personNames.ts';
import type { PatientSummary } from '../patients/schemas.ts';
import { foldText } from '../text/foldText.ts';

export const DEMOGRAPHIC_FIELDS = [
  'name',
  'birthDate',
  'sex',
  'externalId',
] as const;
export type DemographicField = (typeof DEMOGRAPHIC_FIELDS)[number];

export interface PatientRecord extends Pick<
  PatientSummary,
  'mrn' | 'firstName' | 'lastName' | 'birthDate' | 'sex'
> {
  /** The patient's PatientIDs at the location that sends the files. */
  externalIds: string[];
}

function splitIntoFoldedWords(text: string): string[] {
  const folded = foldText(text.replace(/['’ʼ`´]/g, ''));
  return folded.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** A hyphenated given name is one name: Min-Jun isn't Min. */
function splitGivenNames(text: string): string[] {
  return splitIntoFoldedWords(text.replace(/-/g, ''));
}

/**
 * The order of the names doesn't matter, nor do spaces and hyphens. Given names
 * that only one side has, after those that both have, are no contradiction.
 */
function isSameName(name: PersonName, record: PatientRecord): boolean {
  const family = splitIntoFoldedWords(name.familyName);
  const given = splitGivenNames(`${name.givenName} ${name.middleName}`);
  const recordFamily = splitIntoFoldedWords(record.lastName).join('');
  const recordGiven = splitGivenNames(record.firstName);
  const fullName = [...family, ...given].join('');
  return (
    fullName === recordFamily + recordGiven.join('') ||
    fullName === recordGiven.join('') + recordFamily ||
    (family.join('') === recordFamily &&
      given.every((word, index) => word === (recordGiven[index] ?? word)))
  );
}

export function foldIdentifier(identifier: string): string {
  return identifier.trim().toLowerCase();
}

/** The fields in which a file contradicts a record. A value that either side lacks contradicts nothing. */
export function findMismatchedFields(
  patient: DicomPatient,
  record: PatientRecord,
): DemographicField[] {
  const names = parsePersonNames(patient.name);
  const sexes = [patient.sex ?? 'U', record.sex];
  const knownIds = ['', record.mrn, ...record.externalIds].map(foldIdentifier);
  const isMismatched: Record<DemographicField, boolean> = {
    name: names.length > 0 && !names.some((name) => isSameName(name, record)),
    birthDate: (patient.birthDate ?? record.birthDate) !== record.birthDate,
    sex: !sexes.includes('U') && sexes[0] !== sexes[1],
    externalId:
      record.externalIds.length > 0 &&
      !knownIds.includes(foldIdentifier(patient.externalId)),
  };
  return DEMOGRAPHIC_FIELDS.filter((field) => isMismatched[field]);
}

/** Equal for files that state the same patient, letter case, accents and `^` aside. */
export function getDemographicsKey(patient: DicomPatient): string {
  return JSON.stringify([
    splitIntoFoldedWords(patient.name).join(' '),
    foldIdentifier(patient.externalId),
    patient.birthDate,
    patient.sex,
  ]);
}
