// From its second image on, a series is committed by append_images.
import { MAX_CASE_FILES } from '@sagitta/core/uploads/limits.ts';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { createUid } from '../../../dev/dicom/uids.ts';
import { setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { uploadFile } from '../../../dev/fixtures/studies.ts';
import { createTestMember } from '../../../dev/fixtures/tenants.ts';
import { buildImage, buildSlices } from './testFiles.ts';
import { test as uploadTest } from './uploadTest.ts';

const test = uploadTest.extend({
  /** The remaining files of a series of which two are stored. */
  files: async ({ upload }, use) => {
    const files = buildSlices(5);
    for (const file of files.splice(0, 2)) await upload.sendFile(file);
    await use(files);
  },
});

test('commits each further image without opening a transaction, and counts it', async ({
  server,
  upload,
  files,
}) => {
  const readTotals = () =>
    server.ownerDb
      .selectFrom('studies')
      .select(['fileCount', 'byteCount'])
      .where('caseId', '=', upload.id)
      .executeTakeFirst();
  const { byteCount } = await readTotals();
  const runInTransaction = vi.spyOn(
    server.services.database,
    'runInTransaction',
  );
  await Promise.all(files.map(upload.sendFile));
  expect(runInTransaction.mock.calls.filter(([{ userId }]) => userId)).toEqual(
    [],
  );
  expect(await readTotals()).toEqual({
    fileCount: 5,
    byteCount: files.reduce((sum, { bytes }) => sum + bytes.length, byteCount),
  });
  expect((await upload.callRoute('getManifest')).series).toMatchObject([
    { frameCount: 5 },
  ]);
});

test('stores one of several simultaneous copies', async ({ upload, files }) => {
  const results = await Promise.all(
    Array(4).fill(files[0]).map(upload.sendFile),
  );
  expect(results.map(({ uploadStatus }) => uploadStatus).sort()).toEqual([
    'duplicate',
    'duplicate',
    'duplicate',
    'stored',
  ]);
});

test("takes the study's date and description from a later image if the first lacks them", async ({
  upload,
}) => {
  const SeriesInstanceUID = createUid();
  await upload.sendFile(buildImage({ SeriesInstanceUID }));
  await upload.sendFile(
    buildImage({
      SeriesInstanceUID,
      StudyDate: '20260115',
      StudyDescription: 'Hand',
    }),
  );
  expect(await upload.callRoute('getManifest')).toMatchObject({
    studyDate: '2026-01-15',
    studyDescription: 'Hand',
  });
});

test('makes a series diagnostic when its first diagnostic image is resent after a failed commit', async ({
  server,
  upload,
}) => {
  const SeriesInstanceUID = createUid();
  await upload.sendFile(
    buildImage({ SeriesInstanceUID, ImageType: ['LOCALIZER'] }),
  );
  const file = buildImage({ SeriesInstanceUID });
  await sql`
    CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON instances
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION reject_modification()
  `.execute(server.ownerDb);
  await expect(upload.sendFile(file)).rejects.toMatchObject({ status: 500 });
  await sql`DROP TRIGGER fail_commit ON instances`.execute(server.ownerDb);

  await upload.sendFile(file);
  expect((await upload.callRoute('getManifest')).series).toMatchObject([
    { kind: 'diagnostic', frameCount: 2 },
  ]);
});

test('removes the omission of an image that arrives', async ({
  upload,
  files: [file],
}) => {
  await upload.callRoute('recordOmittedFiles', {
    files: [{ fileName: file.name, reason: 'transfer_failed' }],
  });
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    missingFileCount: 1,
  });
  await upload.sendFile(file);
  expect(await upload.callRoute('getCaseFiles')).toMatchObject({
    missingFileCount: 0,
  });
});

test("withholds an image once the patient's record contradicts it", async ({
  server,
  upload,
  files,
}) => {
  await server.ownerDb
    .updateTable('patients')
    .set({ birthDate: '1901-01-01' })
    .where('id', '=', upload.patientId)
    .execute();
  expect(await upload.sendFile(files[0])).toMatchObject({ isWithheld: true });
});

test('announces an image that arrives after the completion', async ({
  upload,
  files,
}) => {
  await upload.callRoute('completeUpload');
  await upload.sendFile(files[0]);
  expect(await upload.callRoute('completeUpload')).toMatchObject({
    studyRevision: 2,
  });
});

test('refuses an image for a cancelled case', async ({
  server,
  upload,
  files,
}) => {
  await setCaseColumns(server, upload.id, { status: 'cancelled' });
  await expect(upload.sendFile(files[0])).rejects.toMatchObject({
    code: 'invalid_case_status',
  });
});

test("refuses an image beyond the case's file limit", async ({
  server,
  upload,
  files,
}) => {
  await server.ownerDb
    .updateTable('studies')
    .set({ fileCount: MAX_CASE_FILES - 1 })
    .where('caseId', '=', upload.id)
    .execute();
  await upload.sendFile(files[0]);
  await expect(upload.sendFile(files[1])).rejects.toMatchObject({
    code: 'case_too_large',
  });
});

test('refuses an image from a member of no location of the case', async ({
  server,
  tenant,
  upload,
  files,
}) => {
  const { api } = await createTestMember(server, {
    tenantId: tenant.tenantId,
    role: 'staff',
    locationIds: [],
  });
  await expect(uploadFile(api, upload.id, files[0])).rejects.toMatchObject({
    status: 404,
  });
  expect((await upload.callRoute('listStoredFiles')).files).toHaveLength(2);
});
