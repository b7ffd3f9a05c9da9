import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import {
  saveTestDraft,
  signTestReport,
} from '../../../dev/fixtures/reports.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { DEMO_FINDING_TEXT } from '../../../dev/standIns/FakeImageAnalyzer.ts';
import {
  chooseBestTemplate,
  getReportEditor,
  getSignedReport,
  signReport,
} from '../../support/reportSteps.ts';
import { getButton } from '../../support/signIn.ts';
import { getOverlayItem, getViewport } from '../../support/viewer.ts';
import { expect, openApp, SCRIPT_TEXT, test } from './adapterTest.ts';

async function openAiPanel(page) {
  if (page.viewportSize().width >= 1200)
    await page.getByRole('tab', { name: /^AI/ }).click();
  const panel = page.getByRole('region', { name: 'AI support' });
  await expect(panel).toContainText('gives no medical advice');
  return panel;
}

test('inserts the AI draft and signs Final', async ({ page, tenant }) => {
  const { api } = tenant.radiologist;
  const params = await uploadTestStudy(tenant);
  await api.callRoute(caseRoutes.claimCase, { params });
  await openApp(page, tenant.radiologist, `cases/${params.id}`);
  await expect(await openAiPanel(page)).toContainText('9 of 12 images');
  expect((await api.callRoute(caseRoutes.getCase, { params })).status).toBe(
    'assigned',
  );

  await page.getByRole('button', { name: /Use the matching template/ }).click();
  const editor = getReportEditor(page);
  await expect(editor).toContainText('Impression');
  await expect(editor).not.toContainText('Demo');
  await getButton(page, 'Insert AI draft').click();
  await expect(editor.locator('mark[data-ai-suggested]')).toHaveText(
    DEMO_FINDING_TEXT,
  );

  await signReport(page);
  await expect(getSignedReport(page)).toContainText(
    `AI-suggested${DEMO_FINDING_TEXT}`,
  );
  await expect(editor).toBeHidden();
  const { status, uploadedAt, finalizedAt } = await api.callRoute(
    caseRoutes.getCase,
    { params },
  );
  expect(status).toBe('final');
  expect(Date.parse(finalizedAt)).toBeGreaterThan(Date.parse(uploadedAt));
});

test('jumps to a finding’s frame and box, and keeps its markup as text', async ({
  page,
  tenant,
  replaceAdapters,
  isMobile,
}) => {
  const findings = [
    {
      imageIndex: 5,
      text: SCRIPT_TEXT,
      box: [0.2, 0.2, 0.3, 0.3],
      confidence: 0.7,
    },
  ];
  replaceAdapters({
    imageAnalyzer: {
      analyzeImages: async () => ({ model: SCRIPT_TEXT, findings }),
    },
  });
  const params = await uploadTestStudy(tenant);
  await tenant.radiologist.api.callRoute(caseRoutes.claimCase, { params });
  await openApp(page, tenant.radiologist, `cases/${params.id}`);
  const panel = await openAiPanel(page);
  await panel.getByRole('button', { name: /Series 2 · Image 4/ }).click();
  await expect(getViewport(page)).toContainText('Image 4 / 4');
  await expect(getOverlayItem(page, 'finding-0')).toBeVisible();

  if (isMobile) await page.goBack();
  await getButton(page, 'Insert AI draft').click();
  await chooseBestTemplate(page);
  await expect(getReportEditor(page)).toContainText(SCRIPT_TEXT);
  await signReport(page);
  await expect(getSignedReport(page)).toContainText(SCRIPT_TEXT);
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
});

test('shows a missing analyzer, a failure, an empty result and late images @desktop', async ({
  page,
  tenant,
  replaceAdapters,
}) => {
  replaceAdapters({ imageAnalyzer: null });
  const { files } = buildTestStudy({ series: [{ sliceCount: 5 }] });
  const { id } = await uploadTestStudy(tenant, files.slice(1));
  await openApp(page, tenant.radiologist, `cases/${id}`);
  await expect(await openAiPanel(page)).toContainText(
    'isn’t set up on this server',
  );

  const { promise, reject } = Promise.withResolvers();
  promise.catch(() => undefined);
  replaceAdapters({ imageAnalyzer: { analyzeImages: () => promise } });
  await page.reload();
  const panel = await openAiPanel(page);
  await getButton(panel, 'Analyse').click();
  await expect(panel).toContainText('Analysing');
  reject(new Error('model is down'));
  await expect(panel).toContainText('The analysis failed');

  replaceAdapters({
    imageAnalyzer: {
      analyzeImages: async () => ({ model: 'm', findings: [] }),
    },
  });
  await getButton(panel, 'Try again').click();
  await expect(panel).toContainText(/3 of 4 images.*That rules nothing out/);
  await expect(panel).not.toContainText(/normal/i);

  await uploadFiles(tenant.staff.api, id, files.slice(0, 1));
  await expect(panel).toContainText('More images arrived after this analysis');
  await getButton(panel, 'Analyse again').click();
  await expect(panel).toContainText('3 of 5 images');
  await expect(panel).not.toContainText('More images');
});

test('opens the suggested prior, asks before a template replaces text, and hides from staff @desktop', async ({
  page,
  tenant,
}) => {
  const { id: priorId, patientId } = await uploadTestStudy(tenant);
  await signTestReport(tenant.radiologist, priorId);
  const { id } = await uploadTestStudy(tenant, undefined, { patientId });
  await saveTestDraft(tenant.radiologist, id);
  await openApp(page, tenant.radiologist, `cases/${id}`);
  await openAiPanel(page);
  await page
    .getByRole('button', { name: /View beside the prior study/ })
    .click();
  await expect(getViewport(page, 2)).toBeVisible();
  await page.getByRole('button', { name: /Use the matching template/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /keep/i }).click();
  await expect(getReportEditor(page)).toContainText(
    /Technique.*The lungs are clear\./,
  );

  await openApp(page, tenant.staff, `cases/${id}`);
  await expect(page.getByRole('tab', { name: 'Details' })).toBeVisible();
  await expect(page.getByRole('tab', { name: /^AI/ })).toBeHidden();
});
