import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import type {
  ReviewResolution,
  StudyReview,
} from '@sagitta/core/reception/schemas.ts';
import { findMismatchedFields } from '@sagitta/core/uploads/demographics.ts';
import type { QueryState } from '../../../services/api/getVisibleData.ts';
import { usePatientQuery } from '../../../services/patientService.ts';
import { useOpenOrdersQuery } from '../../../services/receptionService.ts';

type PatientMatch = StudyReview['patients'][number];

/** An open order, the case that has the study's other files, or a patient for a new case. */
export interface Candidate extends PatientMatch {
  /** The order's id, or else the patient's. */
  id: string;
  order?: CaseSummary;
}

export function getCandidateKind({
  order,
}: Candidate): 'openOrder' | 'existingCase' | 'newCase' {
  if (!order) return 'newCase';
  return order.hasImages ? 'existingCase' : 'openOrder';
}

export function buildResolution({
  order,
  patient,
}: Candidate): ReviewResolution {
  return order
    ? { resolution: 'order', caseId: order.id }
    : { resolution: 'patient', patientId: patient.id };
}

function listSuggestedCandidates({
  orders,
  patients,
}: StudyReview): Candidate[] {
  return [
    ...orders.map(({ order, mismatchedFields }) => ({
      id: order.id,
      order,
      mismatchedFields,
      patient: patients.find(({ patient }) => patient.id === order.patientId)
        ?.patient ?? { ...order.patient, externalIds: [] },
    })),
    ...patients.map((match) => ({ ...match, id: match.patient.id })),
  ];
}

/** The server's suggestions, then `foundPatient` with their open orders. */
export function useCandidates(
  review: StudyReview,
  foundPatient: PatientSummary | undefined,
): { candidates: Candidate[]; pendingQuery?: QueryState<unknown> } {
  const patientQuery = usePatientQuery(foundPatient?.id);
  const ordersQuery = useOpenOrdersQuery(foundPatient?.mrn, review.locationId);
  const candidates = listSuggestedCandidates(review);
  if (!foundPatient) return { candidates };
  if (!patientQuery.data) return { candidates, pendingQuery: patientQuery };
  if (!ordersQuery.data) return { candidates, pendingQuery: ordersQuery };

  const patient = {
    ...patientQuery.data,
    externalIds: patientQuery.data.identifiers
      .filter(({ locationId }) => locationId === review.locationId)
      .map(({ externalId }) => externalId),
  };
  const match = {
    patient,
    mismatchedFields: findMismatchedFields(review.filePatient, patient),
  };
  const foundCandidates = [
    ...ordersQuery.data
      .filter((order) => order.patientId === patient.id && !order.hasImages)
      .map((order) => ({ ...match, id: order.id, order })),
    { ...match, id: patient.id },
  ].filter(({ id }) => !candidates.some((other) => other.id === id));
  return { candidates: [...candidates, ...foundCandidates] };
}
