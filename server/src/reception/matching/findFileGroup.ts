import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import {
  isPatientOfGroup,
  mergeDemographics,
} from '@sagitta/core/reception/groupHeaders.ts';
import { getDemographicsKey } from '@sagitta/core/uploads/demographics.ts';
import { lockCase } from '../../cases/caseUpdates.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { StudyRecord } from '../../uploads/StudyRecord.ts';
import type { FileGroup } from '../fileGroups.ts';
import { lockMatching } from './destinations.ts';
import type { ReceivedStudy } from '../receivedStudies.ts';

/** Whether the group's case takes `patient` too. A member's confirmation extends to a file that only states less. */
async function tryAcceptPatient(
  context: TenantContext,
  { caseId, headers }: FileGroup,
  patient: DicomPatient,
): Promise<boolean> {
  if (!caseId) return true;
  const groupPatients = headers.map((header) => header.patient);
  const record = await StudyRecord.loadRecord(
    context,
    await lockCase(context, caseId),
    [...groupPatients, patient],
  );
  const isAccepted = (filePatient: DicomPatient): boolean =>
    record.findMismatchedFields(filePatient).length === 0;
  if (isAccepted(patient)) return true;
  const addsField =
    getDemographicsKey(mergeDemographics(groupPatients)) !==
    getDemographicsKey(mergeDemographics([...groupPatients, patient]));
  if (addsField || !groupPatients.every(isAccepted)) return false;
  record.setConfirmation(patient, true);
  await record.saveRecord(context);
  return true;
}

/** Holds `lockMatching` if it finds none. */
export async function findFileGroup(
  context: TenantContext,
  { locationId }: ReceivedStudy,
  activeGroups: FileGroup[],
  patient: DicomPatient,
): Promise<FileGroup | undefined> {
  const key = getDemographicsKey(patient);
  const identicalGroup = activeGroups.find(({ headers }) =>
    headers.some((header) => getDemographicsKey(header.patient) === key),
  );
  if (identicalGroup) return identicalGroup;
  await lockMatching(context, locationId);
  const [group, ...otherGroups] = activeGroups.filter(({ headers }) =>
    isPatientOfGroup(headers, patient),
  );
  return group &&
    otherGroups.length === 0 &&
    (await tryAcceptPatient(context, group, patient))
    ? group
    : undefined;
}
