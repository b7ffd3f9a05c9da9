import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import type {
  MismatchResolution,
  PatientMismatches,
} from '@sagitta/core/uploads/schemas.ts';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import {
  publishCaseUpdate,
  updateCase,
  type CaseRow,
} from '../cases/caseUpdates.ts';
import { enqueueObjectDeletion } from '../imaging/deleteObjectsJob.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { addStoredFiles, RELEASE_BATCH_SIZE } from './addStoredFiles.ts';
import { insertOmissions } from './omittedFiles.ts';
import type { ReceivedFile } from './receiveFile.ts';
import { StudyRecord } from './StudyRecord.ts';

// These functions run inside runWithLockedCase.

type Mismatch = PatientMismatches['mismatches'][number];

export async function getPatientMismatches(
  context: TenantContext,
  lockedCase: CaseRow,
): Promise<PatientMismatches> {
  const { db, tenantId } = context;
  const groups = await db
    .selectFrom('withheldFiles')
    .select((eb) => [
      'mismatchId',
      sql<DicomPatient>`min(patient::text)::json`.as('filePatient'),
      eb.fn.countAll<number>().as('fileCount'),
    ])
    .where((eb) => eb.and({ tenantId, caseId: lockedCase.id }))
    .groupBy('mismatchId')
    .orderBy('fileCount', 'desc')
    .orderBy('mismatchId')
    .execute();
  const patients = groups.map(({ filePatient }) => filePatient);
  const study = await StudyRecord.loadRecord(context, lockedCase, patients);
  return {
    record: study.patientRecord,
    mismatches: groups.map((group) => ({
      ...group,
      mismatchedFields: study.findMismatchedFields(group.filePatient),
    })),
  };
}

/** Removes a group's files from `withheld_files` and from the case's totals, batch by batch. */
async function* takeWithheldFiles(
  context: TenantContext,
  lockedCase: CaseRow,
  mismatchId: string,
): AsyncGenerator<ReceivedFile[]> {
  const { db, tenantId } = context;
  const isOfGroup = { tenantId, caseId: lockedCase.id, mismatchId };
  for (;;) {
    const batch = db
      .selectFrom('withheldFiles')
      .select('sha256')
      .where((eb) => eb.and(isOfGroup))
      .orderBy('createdAt')
      .limit(RELEASE_BATCH_SIZE);
    const rows = await db
      .deleteFrom('withheldFiles')
      .where((eb) => eb.and(isOfGroup))
      .where(sql<boolean>`sha256 = ANY (ARRAY${batch})`)
      .returning(['receivedFile', 'createdAt'])
      .$castTo<{ receivedFile: ReceivedFile; createdAt: string }>()
      .execute();
    if (rows.length === 0) return;
    const files = rows
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
      .map(({ receivedFile }) => receivedFile);
    const study = await StudyRecord.loadRecord(context, lockedCase, []);
    study.fileCount -= files.length;
    study.byteCount -= files.reduce((sum, file) => sum + file.byteCount, 0);
    await study.saveRecord(context);
    yield files;
  }
}

/** Adds a group's files to the case, as if they arrived now. */
export async function confirmMismatch(
  context: TenantContext,
  lockedCase: CaseRow,
  { mismatchId, filePatient, mismatchedFields, fileCount }: Mismatch,
): Promise<void> {
  const study = await StudyRecord.loadRecord(context, lockedCase, []);
  study.setConfirmation(filePatient, true);
  await study.saveRecord(context);
  for await (const files of takeWithheldFiles(
    context,
    lockedCase,
    mismatchId,
  )) {
    await addStoredFiles(context, lockedCase, files);
  }
  await recordAuditEvent(context, 'patient_mismatch_confirmed', {
    entityId: lockedCase.id,
    patientId: lockedCase.patientId,
    details: { mismatchedFields, fileCount },
  });
}

async function discardMismatch(
  context: TenantContext,
  lockedCase: CaseRow,
  { mismatchId, mismatchedFields, fileCount }: Mismatch,
): Promise<void> {
  const study = await StudyRecord.loadRecord(context, lockedCase, []);
  // With nothing left, they were the wrong study, and the case lacks none of its own files.
  const isWholeStudy = study.fileCount === fileCount;
  for await (const files of takeWithheldFiles(
    context,
    lockedCase,
    mismatchId,
  )) {
    await enqueueObjectDeletion(context, files);
    if (isWholeStudy) continue;
    await insertOmissions(
      context,
      lockedCase.id,
      // No file name: it may identify the other patient.
      files.map(({ header: { sopInstanceUid } }) => ({
        fileName: '',
        sopInstanceUid,
        reason: 'patient_mismatch',
      })),
    );
  }
  if (isWholeStudy) {
    await updateCase(context, lockedCase, { studyInstanceUid: null });
    await context.db
      .deleteFrom('omittedFiles')
      .where((eb) =>
        eb.and({ tenantId: context.tenantId, caseId: lockedCase.id }),
      )
      .execute();
  }
  await recordAuditEvent(context, 'withheld_files_discarded', {
    entityId: lockedCase.id,
    patientId: lockedCase.patientId,
    details: { mismatchedFields, fileCount },
  });
}

/** Does nothing for a group that is already resolved, so a retry is harmless. */
export async function resolvePatientMismatch(
  context: TenantContext,
  lockedCase: CaseRow,
  { mismatchId, resolution }: MismatchResolution,
): Promise<void> {
  const { mismatches } = await getPatientMismatches(context, lockedCase);
  const mismatch = mismatches.find((group) => group.mismatchId === mismatchId);
  if (!mismatch) return;
  const resolveMismatch =
    resolution === 'confirm' ? confirmMismatch : discardMismatch;
  await resolveMismatch(context, lockedCase, mismatch);
  await publishCaseUpdate(context, lockedCase);
}

/**
 * Releases the groups that contradict nothing any more, since the record was
 * corrected or the case moved. Returns the others.
 */
export async function releaseMatchingFiles(
  context: TenantContext,
  lockedCase: CaseRow,
): Promise<Mismatch[]> {
  // One at a time, because a released group's PatientID can contradict the next one's.
  for (;;) {
    const { mismatches } = await getPatientMismatches(context, lockedCase);
    const group = mismatches.find(
      ({ mismatchedFields }) => mismatchedFields.length === 0,
    );
    if (!group) return mismatches;
    await confirmMismatch(context, lockedCase, group);
  }
}
