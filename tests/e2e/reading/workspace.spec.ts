import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { signTestReport } from '../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { clickButton } from '../../support/patientForm.ts';
import {
  chooseBestTemplate,
  getReportEditor,
  getSignedReport,
  typeInSection,
} from '../../support/reportSteps.ts';
import { getViewport, waitForLosslessFrame } from '../../support/viewer.ts';
import { dragMouse } from '../../support/viewerGestures.ts';

test('keeps history, report and a prior beside the images @desktop', async ({
  page,
  tenant,
}) => {
  const priorFiles = buildTestStudy({
    attributes: { StudyDate: '20190305' },
  }).files;
  const { id: priorId, patientId } = await uploadTestStudy(tenant, priorFiles);
  await signTestReport(tenant.radiologist, priorId, {
    bodyHtml: '<h2>Impression</h2><p>An 8 mm nodule.</p>',
  });
  const { id } = await uploadTestStudy(tenant, undefined, {
    patientId,
    history: 'Nodule follow-up',
  });
  await openApp(page, tenant.radiologist, `cases/${id}`);
  await clickButton(page, 'Claim and start report');
  await chooseBestTemplate(page);
  await typeInSection(page, 'Findings', ' Now 14 mm.');
  await expect(page.getByRole('note')).toContainText('Nodule follow-up');

  await clickButton(page, 'Mark key image');
  await page.getByRole('tab', { name: 'Priors (1)' }).click();
  await expect(page.getByRole('article')).toContainText('5 Mar 2019');
  await clickButton(page, 'Show report');
  await expect(getSignedReport(page)).toContainText('An 8 mm nodule.');
  await clickButton(page, 'Compare');
  await waitForLosslessFrame(page, { viewportNumber: 2 });
  await expect(getViewport(page, 2)).toContainText('Prior study');
  await page.getByRole('tab', { name: 'Report' }).click();
  await expect(getReportEditor(page)).toContainText('Now 14 mm.');
  await expect(page).toHaveURL(new RegExp(`/cases/${id}$`));

  const warnings = page.getByRole('dialog').getByRole('alert');
  await clickButton(page, 'Sign');
  await expect(warnings).toContainText(/no comparison.*CT Chest, 5 Mar 2019/);
  await clickButton(page, 'Close');
  await clickButton(page, 'Compared with CT Chest, 5 Mar 2019');
  await clickButton(page, 'Compared with CT Chest, 5 Mar 2019');
  await expect(getReportEditor(page)).toContainText(
    'ComparisonCT Chest, 5 Mar 2019.Findings',
  );
  await clickButton(page, /^Insert \(series/);
  await expect(getReportEditor(page)).toContainText('Now 14 mm. (series');
  await clickButton(page, 'Sign');
  await expect(warnings).toContainText(
    'still the template’s: “Normal CT of the chest.”',
  );
  await expect(warnings).not.toContainText('no comparison');
  await clickButton(page, 'Close');

  const handle = page.getByRole('slider', { name: 'Panel width' });
  const { x } = await handle.boundingBox();
  await dragMouse(page, [x + 5, 400], [x - 95, 400]);
  await handle.press('ArrowLeft');
  await page.reload();
  await expect(page.getByRole('complementary')).toHaveCSS('width', '560px');
});
