import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import {
  createAssignedCase,
  saveTestDraft,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { TEST_PASSWORD } from '../../../dev/fixtures/users.ts';
import {
  getReportEditor,
  getSignedReport,
  openSigningDialog,
  signReport,
  submitSigningPassword,
  typeInSection,
} from '../../support/reportSteps.ts';
import { expect, openApp, saveDraft, test } from './reportingTest.ts';

test('signs a normal report without typing, then an addendum', async ({
  page,
  server,
  tenant,
}) => {
  const params = await createAssignedCase(server, tenant, {
    history: 'Cough for <2 weeks.',
  });
  const getCase = () =>
    tenant.staff.api.callRoute(caseRoutes.getCase, { params });
  await openApp(page, tenant.radiologist, `cases/${params.id}/report`);
  await page.getByRole('button', { name: 'Blank report' }).click();
  await expect(getReportEditor(page)).toHaveText(
    'Clinical historyCough for <2 weeks.FindingsImpression',
  );
  await page.getByRole('button', { name: 'Change template' }).click();
  await page.getByRole('button', { name: 'CT chest' }).first().click();
  expect(await getCase()).toMatchObject({ status: 'in_progress' });

  const dialog = await openSigningDialog(page);
  await expect(dialog.getByLabel('Password', { exact: true })).toBeFocused();
  await expect(dialog.getByRole('alert')).toHaveCount(0);
  await submitSigningPassword(page, 'incorrect');
  await expect(dialog.getByRole('alert')).toContainText('password');
  await submitSigningPassword(page);

  const report = getSignedReport(page);
  await expect(report).toContainText(
    /Version 1.*Cough for <2 weeks\..*Normal CT of the chest\.Signed by Amara Okafor/,
  );
  await expect(getReportEditor(page)).toHaveCount(0);
  expect(await getCase()).toMatchObject({
    status: 'final',
    finalizedAt: expect.any(String),
  });
  const [, originalText] = (await report.textContent()).split('Export PDF');

  await page.getByRole('button', { name: 'Add addendum' }).click();
  await page.getByLabel('Addendum text').fill('A granuloma of <3 mm.');
  await page.reload();
  await expect(page.getByLabel('Addendum text')).toHaveValue(
    'A granuloma of <3 mm.',
  );
  await page.getByRole('button', { name: 'Sign addendum' }).click();
  await submitSigningPassword(page);
  await expect(report).toContainText(
    /Version 2.*A granuloma of <3 mm\..*Clinical history/,
  );
  await expect(report).toContainText(originalText);
});

test('shows staff each signed version and never the draft @desktop', async ({
  page,
  tenant,
  draft,
  openSecondBrowser,
}) => {
  const staffPage = await openSecondBrowser();
  await openApp(staffPage, tenant.staff, draft.path);
  await expect(
    staffPage.getByText('The report hasn’t been signed yet.'),
  ).toBeVisible();

  await draft.openEditor(page);
  const dialog = await openSigningDialog(page);
  await dialog.getByLabel('Password', { exact: true }).press('Escape');
  await expect(dialog).toBeHidden();
  await openSigningDialog(page);
  await dialog.getByRole('radio', { name: 'Preliminary' }).click();
  await expect(dialog.getByLabel('Password', { exact: true })).toBeFocused();
  await page.keyboard.type(`${TEST_PASSWORD}\n`);
  await expect(dialog).toBeHidden();
  await typeInSection(page, 'Findings', ' Revised.');
  await saveDraft(page);
  await expect(getSignedReport(staffPage, 'Preliminary')).toContainText(
    'The lungs are clear.Impression',
  );

  await signReport(page);
  await expect(getSignedReport(staffPage)).toContainText(
    'The lungs are clear. Revised.',
  );
  await expect(
    staffPage.getByRole('button', { name: 'Add addendum' }),
  ).toHaveCount(0);
});

test('warns without blocking, but refuses unacknowledged images @phone', async ({
  page,
  tenant,
}) => {
  const [lateFile, ...files] = buildTestStudy().files;
  const { id } = await uploadTestStudy(tenant, files, { bodyPart: 'Left hip' });
  await saveTestDraft(
    tenant.radiologist,
    id,
    '<h2>Findings</h2><p>Right hip: [size]. Normal prostate.</p><p><mark data-ai-suggested>Cyst.</mark></p><h2>Impression</h2><p></p>',
  );
  await openApp(page, tenant.radiologist, `cases/${id}/report`);
  const dialog = await openSigningDialog(page);
  await expect(dialog).toContainText(
    /impression is empty.*\[size\].*order says left.*sex: prostate.*AI-suggested text.*haven’t opened: .*Axial bone/,
  );

  await uploadFiles(tenant.staff.api, id, [lateFile]);
  await submitSigningPassword(page);
  await expect(dialog).toContainText('acknowledge them before you sign');
  const acknowledgeButton = dialog.getByRole('alert').getByRole('button');
  await acknowledgeButton.click();
  await expect(acknowledgeButton).toBeHidden();
  await submitSigningPassword(page);
  await expect(getSignedReport(page)).toContainText('AI-suggestedCyst.');
});

test('withdraws a report that was entered in error @desktop', async ({
  page,
  tenant,
  draft,
}) => {
  await signTestReport(tenant.radiologist, draft.caseId);
  await openApp(page, tenant.radiologist, draft.path);
  await page.getByRole('button', { name: 'Add addendum' }).click();
  await page
    .getByLabel('Addendum text')
    .fill('These are another patient’s images.');
  await page.getByRole('checkbox', { name: 'Entered in error' }).click();
  await page.getByRole('button', { name: 'Sign addendum' }).click();
  await expect(page.getByRole('dialog')).toContainText('This can’t be undone.');
  await submitSigningPassword(page);
  await expect(page.getByText('This report has been withdrawn.')).toBeVisible();
});
