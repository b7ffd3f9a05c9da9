import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import {
  createAssignedCase,
  saveTestDraft,
} from '../../../dev/fixtures/reports.ts';
import { DEMO_TRANSCRIPT } from '../../../dev/standIns/FakeTranscriber.ts';
import {
  focusSection,
  getReportEditor,
  typeInSection,
} from '../../support/reportSteps.ts';
import { getButton } from '../../support/signIn.ts';
import { expect, SCRIPT_TEXT, test } from './adapterTest.ts';

test.use({ permissions: ['microphone'] });

async function startDictation(page) {
  await getButton(page, 'Dictate').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00)\d\d \/ 5:00$/);
}

/** Goes to `path` without loading the page again. */
function navigateInApp(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
}

test('puts the transcript, as text, where the cursor was when recording began', async ({
  page,
  draft,
  replaceAdapters,
}) => {
  const recordings = [];
  replaceAdapters({
    transcriber: {
      transcribeAudio: async (audio) => recordings.push(audio) && SCRIPT_TEXT,
    },
  });
  await draft.openEditor(page);
  await page.evaluate(() => {
    window.MediaRecorder = class extends MediaRecorder {
      start() {
        super.start();
        window.bitRate = this.audioBitsPerSecond;
      }
    };
  });
  await focusSection(page, 'Impression');
  await startDictation(page);
  await expect(page.getByRole('meter')).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await typeInSection(page, 'Findings', ' Typed.');
  await getButton(page, 'Stop dictating').click();

  await expect(getReportEditor(page).locator('p')).toHaveText([
    'The lungs are clear. Typed.',
    `No acute abnormality. ${SCRIPT_TEXT}`,
  ]);
  if (!test.info().project.use.isMobile)
    await expect(getReportEditor(page)).toBeFocused();
  await expect.poll(draft.getServerHtml).toContain('&lt;script&gt;');
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
  expect(await page.evaluate(() => window.bitRate)).toBe(24_000);
  expect(recordings.map(({ name, size }) => [name, size > 1000])).toEqual([
    ['recording.webm', true],
  ]);
});

test('keeps the recording through failures and a reload, and retries it @phone', async ({
  page,
  draft,
  replaceAdapters,
}) => {
  const recordings = [];
  async function transcribeAudio(audio) {
    if (recordings.push(await audio.bytes()) === 1)
      throw new Error('model is down');
    return 'No effusion.';
  }
  replaceAdapters({ transcriber: { transcribeAudio } });
  await draft.openEditor(page);
  await focusSection(page, 'Impression');
  await startDictation(page);
  await getButton(page, 'Stop dictating').click();
  await expect(page.getByText('couldn’t transcribe it')).toBeVisible();
  await getButton(page, 'Sign').click();
  await expect(
    page.getByText('Finish or discard your dictation'),
  ).toBeVisible();

  await page.route('**/transcribe', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('couldn’t transcribe it')).toBeHidden();
  await expect(page.getByText(/Your recording .* is kept/)).toBeVisible();
  await page.reload();
  await getButton(page, 'Try again').click();
  await expect(getReportEditor(page).locator('p')).toHaveText([
    'The lungs are clear.',
    'No acute abnormality. No effusion.',
  ]);
  expect(recordings[1]).toEqual(recordings[0]);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('dictation');
});

test('stops on leaving, and never inserts into another case @desktop', async ({
  page,
  server,
  tenant,
  draft,
  replaceAdapters,
}) => {
  const { promise, resolve } = Promise.withResolvers();
  replaceAdapters({ transcriber: { transcribeAudio: () => promise } });
  const otherCase = await createAssignedCase(server, tenant);
  await saveTestDraft(
    tenant.radiologist,
    otherCase.id,
    '<p>Other patient.</p>',
  );
  await draft.openEditor(page);
  await startDictation(page);

  const response = page.waitForResponse('**/transcribe');
  await navigateInApp(page, `cases/${otherCase.id}/report`);
  await expect(getReportEditor(page)).toHaveText('Other patient.');
  resolve('Dictated words.');
  await (await response).finished();
  await getReportEditor(page).press('End');
  await expect(getReportEditor(page)).toHaveText('Other patient.');
  await navigateInApp(page, draft.path);
  await expect(getReportEditor(page)).toContainText('Dictated words.');
});

test('transcribes what was said before the microphone was lost @desktop', async ({
  page,
  context,
  draft,
}) => {
  await draft.openEditor(page);
  await startDictation(page);
  // The browser then ends the microphone's tracks, as it does when it is unplugged.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await expect(getReportEditor(page)).toContainText(DEMO_TRANSCRIPT);
});

test('keeps a recording within reach after its case is cancelled @desktop', async ({
  page,
  tenant,
  draft,
}) => {
  await draft.openEditor(page);
  await page.route('**/transcribe', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await startDictation(page);
  await getButton(page, 'Stop dictating').click();
  await expect(page.getByText('is kept on this device')).toBeVisible();
  await page.unroute('**/transcribe');
  await tenant.admin.api.callRoute(caseRoutes.cancelCase, {
    params: { id: draft.caseId },
    body: { reason: 'Sent twice' },
  });
  const banner = getButton(page, 'Some of your report text wasn’t sent');
  await expect(banner).toBeVisible();

  await page.goto(`${tenant.admin.api.url}/app/worklist`);
  await banner.click();
  await getButton(page, 'Show the transcript').click();
  await expect(page.getByRole('dialog')).toContainText(DEMO_TRANSCRIPT);
  await getButton(page, 'Discard').click();
  await getButton(page.getByLabel(/^Discard/), 'Discard').click();
  await expect(banner).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('dictation');
});

test('discards on request, and stops by itself after 5 minutes @desktop', async ({
  page,
  draft,
}) => {
  await page.clock.install();
  await draft.openEditor(page);
  await startDictation(page);
  await getButton(page, 'Discard recording').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Discard recording')).toBeHidden();

  await startDictation(page);
  await page.clock.fastForward('05:00');
  await expect(page.getByText('stopped at the 5-minute limit')).toBeVisible();
  await expect(getReportEditor(page).locator('p')).toHaveText([
    'The lungs are clear.',
    DEMO_TRANSCRIPT,
    'No acute abnormality.',
  ]);
});

test('says so on a server without a transcriber @desktop', async ({
  page,
  draft,
  replaceAdapters,
}) => {
  replaceAdapters({ transcriber: null });
  await draft.openEditor(page);
  await getButton(page, 'Dictation isn’t set up on this server.').click();
  await expect(page.getByText('Dictation isn’t set up')).toBeVisible();
  await expect(getButton(page, 'Dictate')).toBeHidden();
});

test('hides the button while the microphone is denied, and typing works @phone', async ({
  page,
  context,
  draft,
}) => {
  // Granting a list of permissions denies all others.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await draft.openEditor(page);
  await typeInSection(page, 'Findings', ' Typed.');
  await expect.poll(draft.getServerHtml).toContain('clear. Typed.');
  await expect(getButton(page, 'Dictate')).toBeHidden();

  await context.grantPermissions(['microphone']);
  await expect(getButton(page, 'Dictate')).toBeVisible();
});
