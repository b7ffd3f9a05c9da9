import { getHighestPriority } from '@sagitta/core/cases/getHighestPriority.ts';
import { isCaseOpen } from '@sagitta/core/cases/status.ts';
import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import type { NewPatient } from '@sagitta/core/patients/schemas.ts';
import {
  buildReceivedOrder,
  getGroupPatient,
  type GroupHeaders,
} from '@sagitta/core/reception/groupHeaders.ts';
import type { StudyDestination } from '@sagitta/core/reception/matchStudy.ts';
import {
  findMismatchedFields,
  foldIdentifier,
} from '@sagitta/core/uploads/demographics.ts';
import { lockCase, updateCase, type CaseRow } from '../../cases/caseUpdates.ts';
import { createCase } from '../../cases/createCase.ts';
import { acquireTransactionLock } from '../../infrastructure/database/acquireTransactionLock.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { ApiError } from '../../infrastructure/http/ApiError.ts';
import { addExternalId } from '../../patients/addExternalId.ts';
import { createPatient } from '../../patients/createPatient.ts';
import { getPatient, suggestMrn } from '../../patients/patientQueries.ts';
import { recordPatientChange } from '../../patients/recordPatientChange.ts';
import type { ReceivedStudy } from '../receivedStudies.ts';
import { applyOrderFields } from './applyOrderFields.ts';
import { findCandidates, type Candidates } from './candidates.ts';

/** VR LO. */
const MAX_EXTERNAL_ID_LENGTH = 64;

/** Keeps two studies from registering one patient twice or taking one order. It follows the study's lock. */
export function lockMatching(
  context: TenantContext,
  locationId: string,
): Promise<void> {
  return acquireTransactionLock(context, `matching:${locationId}`);
}

/** The file's PatientID, unless it already identifies a patient of the location. */
function getUnusedExternalId(
  { externalId }: DicomPatient,
  { patients }: Candidates,
): string | undefined {
  const isUsed = patients
    .flatMap(({ patient }) => [patient.mrn, ...patient.externalIds])
    .some((id) => foldIdentifier(id) === foldIdentifier(externalId));
  return isUsed || externalId.length > MAX_EXTERNAL_ID_LENGTH
    ? undefined
    : externalId;
}

async function registerPatient(
  context: TenantContext,
  fields: Omit<NewPatient, 'mrn'>,
): Promise<string> {
  for (;;) {
    const { mrn } = await suggestMrn(context, fields.locationId);
    try {
      return (await createPatient(context, { ...fields, mrn })).id;
    } catch (error) {
      // A concurrent registration took the number.
      if (!(error instanceof ApiError && error.code === 'mrn_exists'))
        throw error;
    }
  }
}

/** Lets the patient's next study match. The ID of a file that states another person is that person's. */
async function saveExternalId(
  context: TenantContext,
  { patientId, locationId }: CaseRow,
  filePatient: DicomPatient,
): Promise<void> {
  const record = { ...(await getPatient(context, patientId)), externalIds: [] };
  if (findMismatchedFields(filePatient, record).length > 0) return;
  const { externalId } = filePatient;
  await addExternalId(context, { patientId, locationId, externalId });
  await recordPatientChange(context, 'patient_updated', {
    id: patientId,
    locationIds: [locationId],
  });
}

async function findOrCreateCase(
  context: TenantContext,
  { locationId }: ReceivedStudy,
  headers: GroupHeaders,
  destination: StudyDestination,
  candidates: Candidates,
): Promise<{ caseId: string; isCaseCreated: boolean }> {
  if (destination.resolution === 'order') {
    return { caseId: destination.caseId, isCaseCreated: false };
  }
  const patientId =
    destination.resolution === 'patient'
      ? destination.patientId
      : await registerPatient(context, {
          ...destination.patient,
          locationId,
          externalId: getUnusedExternalId(getGroupPatient(headers), candidates),
        });
  const ownCases = candidates.cases.filter(
    (item) => item.patientId === patientId && item.state !== 'cancelled',
  );
  const studyCase = ownCases.find(({ hasSameStudy }) => hasSameStudy);
  if (studyCase) return { caseId: studyCase.id, isCaseCreated: false };

  const order = buildReceivedOrder(headers);
  // A scanner can split one order into several studies, each as urgent as the order.
  const priorities = ownCases
    .filter((item) => item.hasSameAccessionNumber && isCaseOpen(item.status))
    .map(({ priority }) => priority)
    .concat(order.priority);
  const { id } = await createCase(context, {
    ...order,
    priority: getHighestPriority(priorities),
    patientId,
    locationId,
  });
  return { caseId: id, isCaseCreated: true };
}

/** Locks the destination's case and reserves it for the study. The caller holds `lockMatching`. */
export async function claimDestination(
  context: TenantContext,
  study: ReceivedStudy,
  headers: GroupHeaders,
  destination: StudyDestination,
): Promise<{ caseId: string; isCaseCreated: boolean }> {
  const { locationId, studyInstanceUid } = study;
  const candidates = await findCandidates(context, locationId, headers);
  const claim = await findOrCreateCase(
    context,
    study,
    headers,
    destination,
    candidates,
  );
  const lockedCase = await lockCase(context, claim.caseId);
  if (
    lockedCase.locationId !== locationId ||
    lockedCase.status === 'cancelled' ||
    lockedCase.isEnteredInError ||
    (lockedCase.studyInstanceUid ?? studyInstanceUid) !== studyInstanceUid
  ) {
    throw new ApiError(
      'order_not_open',
      'case is cancelled or entered in error, is of another location or has another study',
    );
  }
  await applyOrderFields(
    context,
    await updateCase(context, lockedCase, { studyInstanceUid }),
    buildReceivedOrder([]),
    buildReceivedOrder(headers),
    claim.isCaseCreated,
  );
  const filePatient = getGroupPatient(headers);
  if (
    destination.resolution !== 'new_patient' &&
    getUnusedExternalId(filePatient, candidates)
  ) {
    await saveExternalId(context, lockedCase, filePatient);
  }
  return claim;
}
