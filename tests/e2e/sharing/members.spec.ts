import { stat } from 'node:fs/promises';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { buildSlices } from '../../api/uploads/testFiles.ts';
import {
  expect,
  openApp,
  openSection,
  test,
} from '../../support/browserTest.ts';

test('shares a case with a radiologist of another location, and withdraws it @phone', async ({
  page,
  tenant,
  openSecondBrowser,
}) => {
  const { id } = await uploadTestStudy(tenant);
  const recipientPage = await openSecondBrowser();
  await openApp(recipientPage, tenant.otherRadiologist);
  await openSection(recipientPage, 'Shared');
  await expect(
    recipientPage.getByText('share with you will appear'),
  ).toBeVisible();

  await openApp(page, tenant.staff, `cases/${id}/share`);
  await page.getByRole('button', { name: 'Share with a colleague' }).click();
  await page.getByText(tenant.otherRadiologist.email).click();
  await recipientPage.getByText(/^Shared by/).click();
  await expect(
    recipientPage.getByRole('heading', { name: 'Ada Lindqvist' }),
  ).toBeVisible();
  await expect(
    recipientPage.getByRole('button', { name: /^(Share|Open patient.*)$/ }),
  ).toHaveCount(0);

  await page.getByRole('button', { name: 'Stop sharing with' }).click();
  await expect(recipientPage.getByText('Ada Lindqvist')).toHaveCount(0);
});

test('downloads the study without leaving the app @desktop', async ({
  page,
  tenant,
}) => {
  const files = buildSlices(2);
  const { id } = await uploadTestStudy(tenant, files);
  await openApp(page, tenant.staff, `cases/${id}/share`);
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download study' }).click();
  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe('study.zip');
  expect((await stat(await download.path())).size).toBeGreaterThan(
    files[0].bytes.length + files[1].bytes.length,
  );
  await expect(page).toHaveURL(/\/share$/);
});
