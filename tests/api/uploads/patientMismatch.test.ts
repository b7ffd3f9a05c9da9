import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { expect } from 'vitest';
import { createUid } from '../../../dev/dicom/uids.ts';
import { setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { listAuditActions } from '../../support/listAuditActions.ts';
import { buildSlices } from './testFiles.ts';
import { listOrphanedObjects, startUpload, test } from './uploadTest.ts';

const OTHER_PATIENT = {
  firstName: 'Jan',
  lastName: 'Kowalski',
  birthDate: '1980-02-01',
  sex: 'M',
};

const buildOtherSlices = (sliceCount, options) =>
  buildSlices(sliceCount, { patient: OTHER_PATIENT, ...options });

async function resolveMismatch(upload, resolution) {
  const { mismatches } = await upload.callRoute('getPatientMismatches');
  await upload.callRoute('resolvePatientMismatch', {
    ...mismatches[0],
    resolution,
  });
}

const countFrames = async (upload) =>
  (await upload.callRoute('getManifest')).series.reduce(
    (sum, { frameCount }) => sum + frameCount,
    0,
  );

test("withholds another patient's files until an audited confirmation", async ({
  server,
  upload,
}) => {
  await upload.sendFiles(buildSlices(1));
  const files = buildOtherSlices(2);
  expect(await upload.sendFiles(files)).toMatchObject(
    Array(2).fill({ uploadStatus: 'stored', isWithheld: true }),
  );
  expect(await upload.sendFile(files[0])).toMatchObject({
    uploadStatus: 'duplicate',
    isWithheld: true,
  });
  expect(await countFrames(upload)).toBe(1);
  expect((await upload.callRoute('listStoredFiles')).files).toHaveLength(3);
  expect(await upload.callRoute('getPatientMismatches')).toMatchObject({
    record: { lastName: 'Lindqvist' },
    mismatches: [
      {
        filePatient: { name: 'Kowalski^Jan', birthDate: '1980-02-01' },
        mismatchedFields: ['name', 'birthDate', 'sex'],
        fileCount: 2,
      },
    ],
  });
  await expect(upload.callRoute('completeUpload')).rejects.toMatchObject({
    status: 409,
    code: 'patient_mismatch',
  });

  expect(
    await upload.callRoute('completeUpload', { confirmPatientMismatch: true }),
  ).toMatchObject({ status: 'unassigned', studyRevision: 1 });
  expect(await countFrames(upload)).toBe(3);
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    storedFileCount: 3,
    withheldFileCount: 0,
  });
  expect(await listAuditActions(server, upload.id)).toContain(
    'patient_mismatch_confirmed',
  );
});

test('checks late files, and lets a confirmation cover only the details that it saw', async ({
  upload,
}) => {
  await upload.sendFiles(buildSlices(1));
  await upload.callRoute('completeUpload');
  await upload.sendFiles(buildOtherSlices(1));
  expect(await upload.callRoute('getManifest')).toMatchObject({
    studyRevision: 1,
    withheldFileCount: 1,
  });
  await resolveMismatch(upload, 'confirm');
  expect(await upload.callRoute('getManifest')).toMatchObject({
    studyRevision: 2,
    withheldFileCount: 0,
  });
  expect(
    await upload.sendFiles([
      ...buildOtherSlices(1),
      ...buildSlices(1, { patient: { ...OTHER_PATIENT, firstName: 'Adam' } }),
    ]),
  ).toMatchObject([{ isWithheld: false }, { isWithheld: true }]);
});

test('deletes discarded files, and tells the reader without naming them', async ({
  server,
  upload,
}) => {
  await upload.sendFiles([...buildSlices(1), ...buildOtherSlices(1)]);
  await resolveMismatch(upload, 'discard');
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    storedFileCount: 1,
    problems: [
      { fileName: '', outcome: 'dropped', reason: 'patient_mismatch' },
    ],
  });
  expect(await listAuditActions(server, upload.id)).toContain(
    'withheld_files_discarded',
  );
  await expect.poll(() => listOrphanedObjects(server)).toEqual([]);
});

test('takes the right study after the wrong one is discarded', async ({
  upload,
}) => {
  await upload.sendFiles(
    buildOtherSlices(2, {
      studyInstanceUid: createUid(),
      attributes: { StudyDescription: 'Wrong' },
    }),
  );
  await upload.callRoute('recordOmittedFiles', {
    files: [{ fileName: 'Kowalski/IM3', reason: 'transfer_failed' }],
  });
  await resolveMismatch(upload, 'discard');
  await upload.sendFiles(buildSlices(1));
  expect(await upload.callRoute('getManifest')).toMatchObject({
    studyDescription: 'CT chest',
    missingFileCount: 0,
    series: [{ frameCount: 1 }],
  });
});

test("checks PatientID against the location's identifiers and the case's other files", async ({
  tenant,
  upload,
}) => {
  const isWithheld = async (target, patientId) =>
    (await target.sendFile(buildSlices(1, { patient: { patientId } })[0]))
      .isWithheld;
  const sameNamePatient = await createTestPatient(tenant, {
    externalId: 'P-1',
  });
  await createTestPatient(tenant, {
    externalId: 'P-2',
    locationId: tenant.otherLocation.id,
  });
  expect(await isWithheld(upload, 'p-1')).toBe(true);
  expect(await isWithheld(upload, 'P-2')).toBe(false);
  expect(await isWithheld(upload, 'P-3')).toBe(true);

  const sameNameUpload = await startUpload(tenant, {
    patientId: sameNamePatient.id,
  });
  expect(await isWithheld(sameNameUpload, 'P-2')).toBe(true);
  expect(await isWithheld(sameNameUpload, 'P-1')).toBe(false);
});

test('moves a case to the patient of its withheld files, and releases them', async ({
  server,
  tenant,
  upload,
}) => {
  await upload.sendFiles(buildOtherSlices(2));
  const { id: patientId } = await createTestPatient(tenant, OTHER_PATIENT);
  expect(
    await upload.callRoute('moveCase', { patientId }, tenant.admin),
  ).toMatchObject({ patientId, series: [{ frameCount: 2 }] });
  const events = await server.ownerDb
    .selectFrom('auditEvents')
    .select('patientId')
    .where((eb) => eb.and({ entityId: upload.id, action: 'case_moved' }))
    .execute();
  expect(new Set(events.map((event) => event.patientId))).toEqual(
    new Set([upload.patientId, patientId]),
  );
});

test('moves stored files to a contradicting patient only with a confirmation', async ({
  tenant,
  upload,
}) => {
  await upload.sendFiles(buildSlices(1));
  const { id: patientId } = await createTestPatient(tenant, OTHER_PATIENT);
  await expect(
    upload.callRoute('moveCase', { patientId }, tenant.admin),
  ).rejects.toMatchObject({ code: 'patient_mismatch' });
  expect(await upload.callRoute('getCase')).toMatchObject({
    patientId: upload.patientId,
  });
  expect(
    await upload.callRoute(
      'moveCase',
      { patientId, confirmPatientMismatch: true },
      tenant.admin,
    ),
  ).toMatchObject({ patientId });
});

test("moves neither a signed case, nor a case to another location's patient", async ({
  server,
  tenant,
  upload,
}) => {
  const moveToNewPatient = async (fields) =>
    upload.callRoute(
      'moveCase',
      { patientId: (await createTestPatient(tenant, fields)).id },
      tenant.admin,
    );
  await expect(
    moveToNewPatient({ locationId: tenant.otherLocation.id }),
  ).rejects.toMatchObject({
    fields: { locationId: 'patient_not_at_location' },
  });
  for (const status of ['preliminary', 'final']) {
    await setCaseColumns(server, upload.id, { status });
    await expect(moveToNewPatient()).rejects.toMatchObject({
      code: 'invalid_case_status',
    });
  }
});

test("offers a study's case, patients and open orders from its own location", async ({
  tenant,
}) => {
  const person = {
    firstName: 'Seán',
    lastName: "O'Brien",
    birthDate: '1975-06-07',
    sex: 'M',
  };
  const patient = await createTestPatient(tenant, person);
  const sameNamePatient = await createTestPatient(tenant, {
    ...person,
    lastName: 'OBrien',
    birthDate: '1999-01-01',
  });
  const idOwner = await createTestPatient(tenant, {
    ...OTHER_PATIENT,
    externalId: 'X9',
  });
  await createTestPatient(tenant, { ...person, lastName: 'Murphy' });
  await createTestPatient(tenant, {
    ...person,
    locationId: tenant.otherLocation.id,
  });
  const orderByAccession = await startUpload(tenant, {
    accessionNumber: 'ACC-77',
  });
  const orderOfPatient = await startUpload(tenant, { patientId: patient.id });
  const studyInstanceUid = createUid();
  const findMatches = (location) =>
    tenant.admin.api.callRoute(uploadRoutes.findStudyMatches, {
      body: {
        locationId: location.id,
        studyInstanceUid,
        accessionNumber: 'acc-77',
        patient: { ...person, name: 'OBRIEN^SEAN', externalId: 'X9' },
      },
    });
  expect(await findMatches(tenant.location)).toMatchObject({
    existingCase: null,
    patients: [
      { patient: { id: patient.id }, mismatchedFields: [] },
      { patient: { id: sameNamePatient.id }, mismatchedFields: ['birthDate'] },
      { patient: { id: idOwner.id }, mismatchedFields: ['name', 'birthDate'] },
    ],
    openOrders: [{ id: orderByAccession.id }, { id: orderOfPatient.id }],
  });

  await orderOfPatient.sendFiles(
    buildSlices(1, { studyInstanceUid, patient: person }),
  );
  expect(await findMatches(tenant.location)).toMatchObject({
    existingCase: { id: orderOfPatient.id },
    openOrders: [{ id: orderByAccession.id }],
  });
  expect(await findMatches(tenant.otherLocation)).toMatchObject({
    existingCase: null,
    openOrders: [],
  });
});

test("releases files once the patient's record is corrected", async ({
  server,
  upload,
}) => {
  await upload.sendFiles(buildOtherSlices(1));
  await server.ownerDb
    .updateTable('patients')
    .set(OTHER_PATIENT)
    .where('id', '=', upload.patientId)
    .execute();
  expect(await upload.callRoute('completeUpload')).toMatchObject({
    status: 'unassigned',
  });
});

test('lists a confirmed file that conflicts with a stored one', async ({
  server,
  upload,
}) => {
  const [stored] = buildSlices(1);
  const series = {
    attributes: { SOPInstanceUID: stored.sopInstanceUid },
    getPixelValue: () => 7,
  };
  await upload.sendFiles(buildOtherSlices(1, { series }));
  await upload.sendFile(stored);
  await resolveMismatch(upload, 'confirm');
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    storedFileCount: 1,
    byteCount: stored.bytes.length,
    problems: [{ reason: 'instance_conflict' }],
  });
  await expect.poll(() => listOrphanedObjects(server)).toEqual([]);
});
