import { expect } from 'vitest';
import { setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { createTestMember } from '../../../dev/fixtures/tenants.ts';
import { listAuditActions } from '../../support/listAuditActions.ts';
import { buildPdfObject, buildSlices } from './testFiles.ts';
import { test } from './uploadTest.ts';

const [firstSlice, ...lateSlices] = buildSlices(3);

async function completeWithColumns(server, upload, columns) {
  await upload.sendFile(firstSlice);
  await upload.callRoute('completeUpload');
  await setCaseColumns(server, upload.id, columns);
}

async function listAlertedUsers(server, caseId) {
  const rows = await server.ownerDb
    .selectFrom('notifications')
    .select('userId')
    .where((eb) => eb.and({ caseId, kind: 'images_added' }))
    .execute();
  return rows.map(({ userId }) => userId);
}

test('raises studyRevision for each late image, and alerts the assignee once', async ({
  server,
  tenant,
  upload,
}) => {
  const { radiologist } = tenant;
  await completeWithColumns(server, upload, {
    status: 'assigned',
    assigneeId: radiologist.userId,
  });
  await upload.sendFiles([firstSlice, buildPdfObject()]);
  expect(await upload.callRoute('getCase')).toMatchObject({ studyRevision: 1 });

  for (const slice of lateSlices) await upload.sendFile(slice);
  expect(await listAlertedUsers(server, upload.id)).toEqual([
    radiologist.userId,
  ]);
  const acknowledgeRevision = (studyRevision) =>
    upload.callRoute('acknowledgeImages', { studyRevision }, radiologist);
  expect(await acknowledgeRevision(2)).toMatchObject({
    status: 'assigned',
    studyRevision: 3,
    acknowledgedStudyRevision: 2,
  });
  expect(await acknowledgeRevision(1)).toMatchObject({
    acknowledgedStudyRevision: 2,
  });
  await expect(acknowledgeRevision(4)).rejects.toMatchObject({
    code: 'revision_conflict',
  });
  expect(await listAuditActions(server, upload.id)).toEqual(
    expect.arrayContaining(['images_added', 'images_acknowledged']),
  );
});

test('keeps a final case final, and audits that its new images change nothing', async ({
  server,
  tenant,
  upload,
}) => {
  await completeWithColumns(server, upload, { status: 'final' });
  await upload.sendFile(lateSlices[0]);
  expect(await listAlertedUsers(server, upload.id)).toContain(
    tenant.radiologist.userId,
  );
  expect(
    await upload.callRoute(
      'acknowledgeImages',
      { studyRevision: 2 },
      tenant.radiologist,
    ),
  ).toMatchObject({
    status: 'final',
    acknowledgedStudyRevision: 2,
  });
  expect(await listAuditActions(server, upload.id)).toContain(
    'no_change_recorded',
  );
});

test("doesn't let a colleague acknowledge for the assignee", async ({
  server,
  tenant,
  upload,
}) => {
  const colleague = await createTestMember(server, {
    tenantId: tenant.tenantId,
    role: 'radiologist',
    locationIds: [tenant.location.id],
  });
  await completeWithColumns(server, upload, {
    status: 'in_progress',
    assigneeId: tenant.radiologist.userId,
  });
  await upload.sendFile(lateSlices[0]);
  await expect(
    upload.callRoute('acknowledgeImages', { studyRevision: 2 }, colleague),
  ).rejects.toMatchObject({ status: 403 });
});
