import { mock } from 'node:test';
import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestCase } from '../../../dev/fixtures/cases.ts';
import {
  expect,
  openApp,
  openSection,
  test,
} from '../../support/browserTest.ts';
import { unlockThroughUi } from '../../support/signIn.ts';
import {
  chooseFiles,
  startUpload,
  uploadStudy,
  waitForUploadCompletion,
} from '../../support/uploadSteps.ts';
import { clickButton, getCase, getCaseFiles, limitUploads } from './support.ts';

/** Starts from a case, and loses the connection after 5 of 12 files. */
async function startInterruptedUpload(page, tenant) {
  const { id: caseId } = await createTestCase(tenant);
  const { files } = buildTestStudy();
  const link = await limitUploads(page, 5);
  await openApp(page, tenant.staff, `upload?caseId=${caseId}`);
  await chooseFiles(page, files);
  expect(await startUpload(page)).toBe(caseId);
  await expect(page.getByText('5 of 12 files')).toBeVisible();
  await expect(page.getByText('Waiting for the connection')).toBeVisible();
  return { caseId, files, link };
}

test('resumes by itself after a dropped connection and a server restart @phone', async ({
  page,
  server,
  tenant,
}) => {
  const { caseId, link } = await startInterruptedUpload(page, tenant);
  await clickButton(page, 'Back');
  await openSection(page, 'Worklist');
  await expect(page.getByRole('article')).toContainText('Uploading');

  await server.restartServer(async () => {
    link.allowedCount = Infinity;
    await clickButton(page, 'Upload paused');
    const refusal = page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith('/stored-files'),
    );
    await clickButton(page, 'Try again');
    await refusal;
  });
  await waitForUploadCompletion(page);
  expect(await getCaseFiles(tenant.staff, caseId)).toMatchObject({
    storedFileCount: 12,
    problems: [],
  });
  expect((await getCase(tenant.staff, caseId)).status).toBe('unassigned');
});

test('says that the server cannot store files, and resumes once it can @phone', async ({
  page,
  server,
  tenant,
}) => {
  const { id: caseId } = await createTestCase(tenant);
  await openApp(page, tenant.staff, `upload?caseId=${caseId}`);
  await chooseFiles(page, buildTestStudy().files.slice(0, 1));
  const writeBlob = mock.method(server.blobStore, 'writeBlob', () =>
    Promise.reject(Object.assign(new Error(), { code: 'ENOSPC' })),
  );
  try {
    await startUpload(page);
    await expect(
      page.getByText('The server can’t store files right now'),
    ).toBeVisible();
  } finally {
    writeBlob.mock.restore();
  }
  await waitForUploadCompletion(page);
  expect((await getCase(tenant.staff, caseId)).status).toBe('unassigned');
});

test('asks before a reload, and then sends only what is missing @desktop', async ({
  page,
  tenant,
}) => {
  const { caseId, files, link } = await startInterruptedUpload(page, tenant);
  await expect
    .poll(() => getCaseFiles(tenant.staff, caseId))
    .toMatchObject({ storedFileCount: 5, missingFileCount: 7 });
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  await page.reload();
  expect(dialogTypes).toEqual(['beforeunload']);

  link.allowedCount = Infinity;
  await clickButton(page, 'Upload study');
  expect(
    await uploadStudy(page, files, () =>
      expect(page.getByText('This study already has a case')).toBeVisible(),
    ),
  ).toBe(caseId);
  expect(link.sentNames.toSorted()).toEqual(files.map(({ name }) => name));
  expect(await getCaseFiles(tenant.staff, caseId)).toMatchObject({
    storedFileCount: 12,
    problems: [],
  });
});

test('finishes unseen in another organisation and behind the lock @desktop', async ({
  page,
  tenant,
}) => {
  await tenant.staff.api.callRoute(tenantRoutes.createTenant, {
    body: {
      name: 'Harbour Radiology',
      location: { name: 'Quayside', timezone: 'Europe/London' },
    },
  });
  const { caseId, link } = await startInterruptedUpload(page, tenant);
  await openSection(page, 'Settings');
  await expect(
    page.getByRole('button', { name: 'Upload paused' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Switch organisation' }).click();
  await page.getByRole('radio', { name: 'Harbour Radiology' }).click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upload paused' })).toHaveCount(
    0,
  );

  await tenant.staff.api.callRoute(authRoutes.lockSession);
  await expect(
    page.getByRole('button', { name: 'Unlock', exact: true }),
  ).toBeVisible();
  link.allowedCount = Infinity;
  await expect
    .poll(() => getCase(tenant.admin, caseId), { timeout: 60_000 })
    .toMatchObject({ status: 'unassigned' });
  await unlockThroughUi(page);
  await expect(page.getByText(/CT Chest|Lindqvist/)).toHaveCount(0);
});

test('names a truncated file, waits for a decision, and tells the reader @phone', async ({
  page,
  tenant,
}) => {
  const { files } = buildTestStudy({ series: [{}] });
  files[1].bytes = files[1].bytes.subarray(0, -100);
  await openApp(page, tenant.staff, 'upload');
  await chooseFiles(page, files);
  const caseId = await startUpload(page);
  await expect(
    page.getByRole('article', { name: files[1].name }),
  ).toContainText('The file is incomplete');
  await clickButton(page, 'Finish without 1 file');
  expect((await getCase(tenant.staff, caseId)).status).toBe('uploading');
  await clickButton(page, 'Leave out');
  await waitForUploadCompletion(page);

  await openApp(page, tenant.radiologist, `cases/${caseId}/viewer`);
  await clickButton(page, '1 file is missing or can’t be shown');
  await expect(page.getByRole('dialog')).toContainText(
    `The file is incomplete${files[1].name}`,
  );
});
