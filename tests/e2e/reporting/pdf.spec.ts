import { readFile } from 'node:fs/promises';
import { buildTestLogo } from '../../../dev/fixtures/logos.ts';
import { signTestReport } from '../../../dev/fixtures/reports.ts';
import { readPdfPages } from '../../support/readPdf.ts';
import { getButton } from '../../support/signIn.ts';
import { expect, openApp, test } from './reportingTest.ts';

async function chooseLogo(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a logo').click();
  await (
    await fileChooser
  ).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test('staff export a report with the logo from the location’s form @phone', async ({
  page,
  tenant,
  draft,
}) => {
  await signTestReport(tenant.radiologist, draft.caseId);
  await openApp(page, tenant.admin, 'admin/locations');
  await page.getByRole('button', { name: tenant.location.name }).click();
  await chooseLogo(page, Buffer.from('not an image'));
  await expect(
    page.getByText('Choose a PNG, JPEG or WebP image'),
  ).toBeVisible();
  await chooseLogo(page, await buildTestLogo());
  await expect(page.getByLabel('Logo preview')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Logo preview')).toBeHidden();

  await openApp(page, tenant.staff, `cases/${draft.caseId}`);
  await expect(getButton(page, 'Export PDF')).toBeInViewport();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export PDF').click();
  const bytes = await readFile(await (await download).path());
  expect(await readPdfPages(bytes)).toEqual([
    expect.stringMatching(/Ada Lindqvist.*The lungs are clear/s),
  ]);
  expect(bytes.includes('/Subtype /Image')).toBe(true);
});
