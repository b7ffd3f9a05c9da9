import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import {
  findMismatchedFields,
  type DemographicField,
} from '@sagitta/core/uploads/demographics.ts';
import type { StudyMatches } from '@sagitta/core/uploads/schemas.ts';
import type { UploadTarget } from '../queue/types.ts';
import type { SelectedStudy } from './groupStudies.ts';

/** Where a study's files go. Without `caseSummary`, a case is created for them. */
export interface Destination {
  key: string;
  kind:
    | 'existingCase'
    | 'openOrder'
    | 'matchedPatient'
    | 'otherPatient'
    | 'newPatient';
  patient?: PatientSummary;
  caseSummary?: CaseSummary;
  mismatchedFields: DemographicField[];
}

type Study = Pick<SelectedStudy, 'patient' | 'order'>;

/** Until its first file arrives, the server takes a queued study's case for an open order. */
export function applyQueuedUploads(
  matches: StudyMatches,
  studyInstanceUid: string,
  targets: UploadTarget[],
): StudyMatches {
  const getQueuedStudyUid = ({ id }: CaseSummary): string | undefined =>
    targets.find(({ caseSummary }) => caseSummary.id === id)?.studyInstanceUid;
  return {
    ...matches,
    existingCase:
      matches.openOrders.find(
        (order) => getQueuedStudyUid(order) === studyInstanceUid,
      ) ?? matches.existingCase,
    openOrders: matches.openOrders.filter((order) => !getQueuedStudyUid(order)),
  };
}

/** Best first. A study that has a case can go nowhere else. */
export function listDestinations(
  study: Study,
  { existingCase, openOrders, patients }: StudyMatches,
  otherPatient?: PatientSummary,
): Destination[] {
  function createDestination(
    kind: Destination['kind'],
    key: string,
    patient?: PatientSummary,
    caseSummary?: CaseSummary,
  ): Destination {
    // Only the server's matches are compared with the centre's patient IDs too.
    const mismatchedFields = patient
      ? (patients.find((match) => match.patient.id === patient.id)
          ?.mismatchedFields ??
        findMismatchedFields(study.patient, { ...patient, externalIds: [] }))
      : [];
    return { kind, key, patient, caseSummary, mismatchedFields };
  }

  if (existingCase) {
    return [
      createDestination(
        'existingCase',
        existingCase.id,
        existingCase.patient,
        existingCase,
      ),
    ];
  }
  return [
    ...openOrders.map((order) =>
      createDestination('openOrder', order.id, order.patient, order),
    ),
    ...patients.map(({ patient }) =>
      createDestination('matchedPatient', patient.id, patient),
    ),
    createDestination('newPatient', 'newPatient'),
    createDestination('otherPatient', 'otherPatient', otherPatient),
  ];
}

function getOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/**
 * Preselects only what is beyond doubt, and otherwise leaves the choice to the user.
 * `patientId` is the patient from whose record the upload was started.
 */
export function findDefaultDestination(
  { patient, order }: Study,
  destinations: Destination[],
  patientId?: string,
): Destination | undefined {
  const listKind = (kind: Destination['kind']): Destination[] =>
    destinations.filter(
      (destination) =>
        destination.kind === kind &&
        (!patientId || destination.patient?.id === patientId),
    );
  const isConsistent = ({ mismatchedFields }: Destination): boolean =>
    mismatchedFields.length === 0;
  if (destinations[0]?.kind === 'existingCase') return destinations[0];

  const orders = listKind('openOrder');
  const patients = listKind('matchedPatient');
  const accessionNumber = order.accessionNumber.toLowerCase();
  const numberedOrder = orders
    .filter(isConsistent)
    .find(
      ({ caseSummary }) =>
        accessionNumber &&
        caseSummary?.accessionNumber.toLowerCase() === accessionNumber,
    );
  if (numberedOrder) return numberedOrder;
  if (orders.length + patients.length === 0)
    return destinations.find(
      ({ kind }) => kind === (patientId ? 'otherPatient' : 'newPatient'),
    );

  // A name alone, or an ID alone, doesn't identify a person.
  const isIdentified = Boolean(patient.name && patient.birthDate);
  const match = patientId
    ? patients[0]
    : getOnlyItem(isIdentified ? patients.filter(isConsistent) : []);
  const likelyOrders = orders.filter(
    ({ caseSummary }) =>
      caseSummary?.patientId === match?.key &&
      caseSummary?.modality === order.modality,
  );
  if (likelyOrders.length === 0) return match;
  return getOnlyItem(
    likelyOrders.filter(
      ({ caseSummary }) =>
        caseSummary?.bodyPart.toLowerCase() === order.bodyPart.toLowerCase(),
    ),
  );
}
