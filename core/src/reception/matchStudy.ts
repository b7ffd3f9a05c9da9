// The rules of docs/receiving.md for a study that no case holds yet.
import type { Modality } from '../cases/schemas.ts';
import type { DicomPatient } from '../dicom/header.ts';
import { parsePersonNames } from '../dicom/personNames.ts';
import { newPatientSchema } from '../patients/schemas.ts';
import {
  findMismatchedFields,
  foldIdentifier,
  type PatientRecord,
} from '../uploads/demographics.ts';
import { buildPatientFields } from '../uploads/prefill.ts';
import {
  reviewPatientSchema,
  type ReviewReason,
  type ReviewResolution,
} from './schemas.ts';

interface CandidatePatient extends PatientRecord {
  id: string;
}

export interface CandidateCase {
  id: string;
  patient: CandidatePatient;
  modality: Modality;
  /** An `open` order awaits its study, and a `fulfilled` one has another. */
  state: 'open' | 'fulfilled' | 'cancelled';
  hasSameAccessionNumber: boolean;
}

export interface MatchInput {
  filePatient: DicomPatient;
  accessionNumber: string;
  modality: Modality;
  /** The location's patients who have the file's PatientID, as such or as their MRN, or its name. */
  patients: CandidatePatient[];
  /** The location's cases with the accession number, and the open orders of `patients`. */
  cases: CandidateCase[];
  /** The location's current date. */
  today: string;
}

export type StudyDestination = Exclude<
  ReviewResolution,
  { resolution: 'discard' }
>;

export type MatchResult =
  StudyDestination | { resolution: 'review'; reason: ReviewReason };

const registrableSchema = reviewPatientSchema.extend({
  externalId: newPatientSchema.shape.externalId,
});

function requestReview(reason: ReviewReason): MatchResult {
  return { resolution: 'review', reason };
}

function hasName({ name }: DicomPatient): boolean {
  return parsePersonNames(name).length > 0;
}

/** An exact PatientID precedes one in another letter case, which precedes an MRN. */
function findIdOwners({
  filePatient: { externalId },
  patients,
}: MatchInput): CandidatePatient[] {
  const isSameId = (id: string): boolean =>
    foldIdentifier(id) === foldIdentifier(externalId);
  return (
    [
      patients.filter(({ externalIds }) => externalIds.includes(externalId)),
      patients.filter(({ externalIds }) => externalIds.some(isSameId)),
      patients.filter(({ mrn }) => isSameId(mrn)),
    ].find((owners) => owners.length > 0) ?? []
  );
}

/** A study's first file may be a report, whose modality says nothing. */
function isCompatibleModality(ordered: Modality, received: Modality): boolean {
  const modalities = [ordered, received];
  return (
    ordered === received ||
    modalities.includes('OT') ||
    modalities.every((modality) => ['CR', 'DX'].includes(modality)) ||
    (['PT', 'NM'].includes(ordered) && ['CT', 'MR'].includes(received))
  );
}

/** Returns null if the accession number decides nothing. */
function matchAccessionNumber(
  { filePatient, cases }: MatchInput,
  idOwner: CandidatePatient | undefined,
): MatchResult | null {
  const numberedCases = cases.filter((item) => item.hasSameAccessionNumber);
  const activeCases = numberedCases.filter(
    ({ state }) => state !== 'cancelled',
  );
  const patient = idOwner ?? activeCases[0]?.patient;
  if (!patient || activeCases.length === 0) {
    return numberedCases.length > 0 ? requestReview('case_cancelled') : null;
  }
  if (
    activeCases.some((item) => item.patient.id !== patient.id) ||
    findMismatchedFields(filePatient, patient).length > 0
  ) {
    return requestReview('order_patient_mismatch');
  }
  if (!idOwner && !hasName(filePatient)) {
    return requestReview('incomplete_demographics');
  }
  const [order, ...otherOrders] = activeCases.filter(
    ({ state }) => state === 'open',
  );
  if (otherOrders.length > 0) return requestReview('ambiguous_order');
  return order
    ? { resolution: 'order', caseId: order.id }
    : { resolution: 'patient', patientId: patient.id };
}

function matchUnknownPatient({
  filePatient,
  patients,
  today,
}: MatchInput): MatchResult {
  const { data: patient } = registrableSchema.safeParse(
    buildPatientFields(filePatient),
  );
  if (!patient || patient.birthDate > today) {
    return requestReview('incomplete_demographics');
  }
  const hasSimilarPatient = patients.some((candidate) => {
    const fields = findMismatchedFields(filePatient, candidate);
    return !fields.includes('name') && !fields.includes('birthDate');
  });
  return hasSimilarPatient
    ? requestReview('ambiguous_patient')
    : { resolution: 'new_patient', patient };
}

/** An existing record is chosen only when two identifiers agree with it and none disagrees. */
export function matchStudy(input: MatchInput): MatchResult {
  const { filePatient, accessionNumber, modality, cases } = input;
  const [idOwner, ...otherOwners] = findIdOwners(input);
  if (otherOwners.length > 0) return requestReview('ambiguous_patient');
  if (idOwner && findMismatchedFields(filePatient, idOwner).length > 0) {
    return requestReview('demographics_mismatch');
  }
  const orderMatch = matchAccessionNumber(input, idOwner);
  if (orderMatch) return orderMatch;
  if (!idOwner) return matchUnknownPatient(input);

  if (!hasName(filePatient) && !filePatient.birthDate) {
    return requestReview('incomplete_demographics');
  }
  const mayBeOrdered =
    !accessionNumber &&
    cases.some(
      (item) =>
        item.state === 'open' &&
        item.patient.id === idOwner.id &&
        isCompatibleModality(item.modality, modality),
    );
  return mayBeOrdered
    ? requestReview('ambiguous_order')
    : { resolution: 'patient', patientId: idOwner.id };
}
