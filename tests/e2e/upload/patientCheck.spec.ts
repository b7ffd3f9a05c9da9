import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase, setCaseColumns } from '../../../dev/fixtures/cases.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { listAuditActions } from '../../support/listAuditActions.ts';
import {
  chooseFiles,
  startUpload,
  uploadStudy,
  waitForUploadCompletion,
} from '../../support/uploadSteps.ts';
import { clickButton, getCase, getCaseFiles } from './support.ts';

const OTHER_PATIENT = { lastName: 'Lindgren', birthDate: '1961-04-28' };

async function uploadMismatchedStudy(page, tenant) {
  const { id } = await createTestCase(tenant);
  await openApp(page, tenant.staff, `upload?caseId=${id}`);
  await chooseFiles(page, buildTestStudy({ patient: OTHER_PATIENT }).files);
  await expect(
    page.getByText('The files differ in: name, date of birth'),
  ).toBeVisible();
  return startUpload(page);
}

test("withholds another patient's files until they are compared and confirmed @phone", async ({
  page,
  server,
  tenant,
}) => {
  const caseId = await uploadMismatchedStudy(page, tenant);
  await expect(
    page.getByText('Waiting for you to check the patient'),
  ).toBeVisible();
  for (const name of [
    'Name · different. In the files: Ada Lindgren. In the record: Ada Lindqvist',
    'Date of birth · different. In the files: 28 Apr 1961. In the record: 23 Apr 1961',
    'Sex. In the files: Female. In the record: Female',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  expect(await getCase(tenant.radiologist, caseId)).toMatchObject({
    status: 'uploading',
    series: [],
  });
  await expect(
    page.getByRole('button', { name: 'Confirm patient' }),
  ).toBeDisabled();

  await page.getByRole('checkbox').click();
  await clickButton(page, 'Confirm patient');
  await waitForUploadCompletion(page);
  expect(await getCase(tenant.radiologist, caseId)).toMatchObject({
    status: 'unassigned',
    series: { length: 3 },
  });
  expect(await listAuditActions(server, caseId)).toContain(
    'patient_mismatch_confirmed',
  );
});

test('leaves the case free for the right study after a discard @desktop', async ({
  page,
  tenant,
}) => {
  const caseId = await uploadMismatchedStudy(page, tenant);
  await clickButton(page, 'Discard files');
  await clickButton(page.getByRole('dialog'), 'Discard files');
  await expect(page.getByText('None of these files were added')).toBeVisible();

  await clickButton(page, 'Upload study');
  expect(await uploadStudy(page, buildTestStudy({ series: [{}] }).files)).toBe(
    caseId,
  );
  expect(await getCaseFiles(tenant.staff, caseId)).toMatchObject({
    storedFileCount: 3,
    withheldFileCount: 0,
    problems: [],
  });
});

test('lets an admin move a case to the patient whom its files name @desktop', async ({
  page,
  tenant,
}) => {
  const { id } = await uploadTestStudy(
    tenant,
    buildTestStudy({ patient: OTHER_PATIENT, series: [{}] }).files,
  );
  const patient = await createTestPatient(tenant, OTHER_PATIENT);
  await openApp(page, tenant.admin, `cases/${id}`);
  await clickButton(page, 'Case actions');
  await page.getByText('Move to another patient').click();
  await page
    .getByRole('dialog')
    .getByLabel(/^Patient/)
    .click();
  await page.getByRole('button', { name: patient.mrn }).click();
  await expect(
    page.getByRole('group', {
      name: 'Name. In the files: Ada Lindgren. In the record: Ada Lindgren',
    }),
  ).toBeVisible();
  await clickButton(page, 'Move case');
  await expect(
    page.getByRole('heading', { name: 'Ada Lindgren' }),
  ).toBeVisible();
  expect((await getCase(tenant.admin, id)).patientId).toBe(patient.id);
});

test('has the reader acknowledge late images, and record no change after Final @phone', async ({
  page,
  server,
  tenant,
}) => {
  const { files } = buildTestStudy({ series: [{}] });
  const { id } = await uploadTestStudy(tenant, [files[0]]);
  await setCaseColumns(server, id, {
    status: 'in_progress',
    assigneeId: tenant.radiologist.userId,
  });
  await uploadFiles(tenant.staff.api, id, [files[1]]);
  await openApp(page, tenant.radiologist, `cases/${id}/viewer`);
  const notice = page.getByRole('button', { name: 'New images have arrived' });
  await notice.click();
  await clickButton(page, 'I have reviewed them');
  await expect(page.getByText('New images have arrived')).toHaveCount(0);

  await setCaseColumns(server, id, {
    status: 'final',
    finalizedAt: new Date().toISOString(),
  });
  await uploadFiles(tenant.staff.api, id, [files[2]]);
  await notice.click();
  await clickButton(page, 'Record no change');
  await clickButton(
    page.getByRole('dialog', { name: 'The report stands as signed?' }),
    'Record no change',
  );
  await expect(page.getByText('New images have arrived')).toHaveCount(0);
  expect(await listAuditActions(server, id)).toEqual(
    expect.arrayContaining(['images_acknowledged', 'no_change_recorded']),
  );
});
