import {
  createTestMeasurement,
  getFrameReference,
} from '../../../dev/fixtures/measurements.ts';
import {
  createAssignedCase,
  saveTestDraft,
} from '../../../dev/fixtures/reports.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import {
  chooseBestTemplate,
  focusSection,
  getReportEditor,
  getSignedReport,
  signReport,
  typeInSection,
} from '../../support/reportSteps.ts';
import { getButton } from '../../support/signIn.ts';
import { waitForLosslessFrame } from '../../support/viewer.ts';
import {
  expect,
  openApp,
  pasteIntoEditor,
  saveDraft,
  test,
  waitForSaveStatus,
} from './reportingTest.ts';

test('inserts macros and moves through their fields @phone', async ({
  page,
  draft,
}) => {
  await draft.openEditor(page);
  await focusSection(page, 'Findings');
  await getButton(page, 'Macros').click();
  await getButton(page, 'New macro').click();
  await page.getByLabel('Shortcut').fill('nod');
  await page
    .getByLabel('Text', { exact: true })
    .fill('Nodule of [size] mm in the [lobe].');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: /^\.nod/ }).click();
  await expect(getReportEditor(page)).toContainText('[size]');
  await page.keyboard.type('8');
  await page.keyboard.press('Tab');
  await page.keyboard.type('lingula');

  await typeInSection(page, 'Impression', ' .nod <5');
  await getButton(page, 'Next field').click();
  await page.keyboard.type('apex');
  await page.keyboard.press('Tab');
  await expect(getReportEditor(page)).not.toBeFocused();
  await waitForSaveStatus(page, 'Saved');
  expect(await draft.getServerHtml()).toBe(
    '<h2>Findings</h2><p>The lungs are clear. Nodule of 8 mm in the lingula.</p>' +
      '<h2>Impression</h2><p>No acute abnormality. Nodule of &lt;5 mm in the apex.</p>',
  );
});

test('keeps the cursor during a visit to the viewer, and inserts a measurement @phone', async ({
  page,
  tenant,
}) => {
  const { api } = tenant.radiologist;
  const { id } = await uploadTestStudy(tenant);
  await saveTestDraft(tenant.radiologist, id);
  await createTestMeasurement(
    api,
    id,
    await getFrameReference(api, id, { seriesIndex: 1, imageIndex: 2 }),
  );
  const measurement = '25.0 mm (series 2, image 3)';
  await openApp(page, tenant.radiologist, `cases/${id}/report`);
  await getButton(page, `Insert ${measurement}`).click();
  await typeInSection(page, 'Impression', ' Cyst.');
  await page.keyboard.press('ArrowLeft');

  await getButton(page, 'Open viewer').click();
  await waitForLosslessFrame(page);
  await getButton(page, 'Back').click();
  await expect(getReportEditor(page)).toBeFocused();
  await page.keyboard.type(' of');
  await getButton(page, `Insert ${measurement}`).click();
  await expect(getReportEditor(page).locator('p')).toHaveText([
    'The lungs are clear.',
    measurement,
    `No acute abnormality. Cyst of ${measurement}.`,
  ]);
});

test.describe('editor', { tag: '@desktop' }, () => {
  test('cleans text pasted from Word, and formats text', async ({
    page,
    draft,
  }) => {
    await draft.saveHtml('<h2>Findings</h2><p></p><h2>Impression</h2><p></p>');
    await draft.openEditor(page);
    await focusSection(page, 'Findings');
    await pasteIntoEditor(
      page,
      'text/html',
      `<style>p{color:red}</style><p class=MsoNormal><span style='font:20pt Arial;color:red'>Nodes <b>&lt;5 mm</b>, 2 cm<sup>3</sup><o:p></o:p></span></p>
      <p style='mso-list:l0 level1 lfo1'><![if !supportLists]><span style='mso-list:Ignore'>2.&nbsp;</span><![endif]>Stable</p>`,
    );
    await focusSection(page, 'Impression');
    await getButton(page, 'Bulleted list').click();
    await page.keyboard.type('T2 *and* R2\n');
    await getButton(page, 'Bold').click();
    await expect(getButton(page, 'Bold')).toHaveAttribute(
      'aria-pressed',
      'true',
    );
    await page.keyboard.type('Urgent');
    await saveDraft(page);
    expect(await draft.getServerHtml()).toBe(
      '<h2>Findings</h2><p>Nodes <strong>&lt;5 mm</strong>, 2 cm<sup>3</sup></p><ol start="2"><li>Stable</li></ol>' +
        '<h2>Impression</h2><ul><li>T2 *and* R2</li><li><strong>Urgent</strong></li></ul>',
    );
  });

  test('labels AI-suggested text until its words are edited', async ({
    page,
    draft,
  }) => {
    await draft.saveHtml(
      '<h2>Findings</h2><p><mark data-ai-suggested>Nodule.</mark></p><p><mark data-ai-suggested>Effusion.</mark></p>',
    );
    await draft.openEditor(page);
    const suggestions = getReportEditor(page).locator('[data-ai-suggested]');
    expect(
      await suggestions
        .first()
        .evaluate(
          (mark) => getComputedStyle(mark.parentElement, '::before').content,
        ),
    ).toBe('"AI-suggested"');
    await typeInSection(page, 'Findings', '\nMine.');
    await expect(suggestions).toHaveText(['Nodule.', 'Effusion.']);
    await saveDraft(page);

    await focusSection(page, 'Findings');
    await page.keyboard.press('Backspace');
    await expect(suggestions).toHaveText(['Effusion.']);
    await page.keyboard.press('ControlOrMeta+z');
    await expect(suggestions).toHaveText(['Nodule.', 'Effusion.']);
  });

  test('refuses a report past the size limit, and keeps its text', async ({
    page,
    draft,
  }) => {
    await draft.openEditor(page);
    await focusSection(page, 'Findings');
    await pasteIntoEditor(
      page,
      'text/plain',
      `${'No change. '.repeat(20_000)}Last words.`,
    );
    await getButton(page, 'Save draft').click();
    await expect(page.getByRole('alert')).toContainText(
      'longer than the limit',
    );
    await page.reload();
    await expect(getReportEditor(page)).toContainText('Last words.');

    await getReportEditor(page).press('ControlOrMeta+a');
    await page.keyboard.type('Short.');
    await saveDraft(page);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('changes the template at once, or after a question if text was typed', async ({
    page,
    draft,
  }) => {
    const changeTemplate = async (name) => {
      await page.getByRole('button', { name: 'Change template' }).click();
      await page.getByRole('searchbox').fill(name);
      await page.getByRole('dialog').getByRole('button', { name }).click();
    };
    await draft.saveHtml('<h2>Findings</h2><p></p>');
    await draft.openEditor(page);
    await changeTemplate('CT head');
    await typeInSection(page, 'Comparison', ' Typed.');
    await changeTemplate('MR brain');
    await expect(page.getByRole('dialog')).toContainText(
      'You have written in: Comparison.',
    );
    await getButton(page, 'Keep my text').click();
    await expect(getReportEditor(page)).toContainText(
      /None\. Typed\..*Normal MRI of the brain\./,
    );
  });
});

test.describe('without the Content Security Policy', () => {
  test.use({ bypassCSP: true });

  test('never runs script from a template, an order or the clipboard @desktop', async ({
    page,
    context,
    server,
    tenant,
  }) => {
    const payload = '<img src=x onerror="recordScriptRun()">';
    let runCount = 0;
    await context.exposeFunction('recordScriptRun', () => runCount++);
    await openApp(page, tenant.admin, 'admin');
    await page.getByRole('button', { name: 'Report templates' }).click();
    await getButton(page, 'New template').click();
    await page.getByLabel('Name', { exact: true }).fill('CT sinuses');
    await page.getByLabel('Body parts').fill('sinuses');
    await page.getByLabel('Default text').first().fill(`${payload}\n{history}`);
    await getButton(page, 'Save').click();
    await expect(
      page.getByRole('article').filter({ hasText: 'CT sinuses' }),
    ).toBeVisible();

    const { id } = await createAssignedCase(server, tenant, {
      bodyPart: 'Sinuses',
      history: payload,
    });
    await openApp(page, tenant.radiologist, `cases/${id}/report`);
    await chooseBestTemplate(page);
    await focusSection(page, 'Impression');
    await pasteIntoEditor(
      page,
      'text/html',
      `<p>Cl${payload}<script>recordScriptRun()</script></p>`,
    );
    await pasteIntoEditor(
      page,
      'text/html',
      `<p data-pm-slice="1 1 []">ear.${payload}</p>`,
    );
    await signReport(page);
    await expect(getSignedReport(page)).toContainText(
      `${payload}${payload}ImpressionClear.`,
    );
    expect(runCount).toBe(0);
  });
});
