import { openSection } from '../../support/browserTest.ts';
import { getReportEditor } from '../../support/reportSteps.ts';
import { getButton } from '../../support/signIn.ts';
import { blockSaves, expect, openApp, test } from './reportingTest.ts';

const EDITOR_URL = /TipTapEditor-\w+\.js/;
const SECONDARY_URL = /secondaryScreens-\w+\.js/;

test('serves each first script precompressed and immutable @desktop', async ({
  server,
}) => {
  for (const pagePath of ['/app/', '/s/unknown']) {
    const html = await (await fetch(server.url + pagePath)).text();
    const scriptPaths = [...html.matchAll(/<script[^>]* src="([^"]+)"/g)];
    expect(scriptPaths).not.toEqual([]);
    for (const [, scriptPath] of scriptPaths) {
      const texts = new Set();
      for (const [accepted, expectedEncoding] of [
        ['gzip, br', 'br'],
        ['gzip', 'gzip'],
        ['identity', null],
      ]) {
        const response = await fetch(server.url + scriptPath, {
          headers: { 'Accept-Encoding': accepted },
        });
        expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
        expect(response.headers.get('Cache-Control')).toContain('immutable');
        texts.add(await response.text());
      }
      expect(texts.size).toBe(1);
      // The editor, the charts, the time zones and the phone metadata.
      expect(
        /ProseMirror-|rulesColor|rawOffsetInMinutes|country_calling_codes/.exec(
          [...texts][0],
        )?.[0],
      ).toBeUndefined();
    }
  }
});

test('keeps an unsent draft while the editor fails to load, and retries @desktop', async ({
  page,
  draft,
}) => {
  await draft.openEditor(page);
  await blockSaves(page);
  const failedSave = page.waitForEvent(
    'requestfailed',
    (request) => request.method() === 'PUT',
  );
  await getReportEditor(page).fill('Small left effusion.');
  await failedSave;

  await page.route(EDITOR_URL, (route) => route.fulfill({ status: 404 }));
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await Promise.all([
    page.waitForEvent('load'),
    getButton(page, 'Reload Sagitta').click(),
  ]);
  const failure = page.getByRole('status').filter({ hasText: 'didn’t load' });
  await expect(failure).toBeVisible();
  await page.unroute(EDITOR_URL);
  await getButton(failure, 'Try again').click();
  await expect(getReportEditor(page)).toHaveText('Small left effusion.');
});

test('retries a screen that fails to load @phone', async ({ page, tenant }) => {
  await page.route(SECONDARY_URL, (route) => route.abort());
  await openApp(page, tenant.staff, 'patients');
  await expect(page.getByText('didn’t load')).toBeVisible();
  await page.unroute(SECONDARY_URL);
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Patients' })).toBeVisible();
});

test('preloads the other screens when idle, so that they open offline @desktop', async ({
  page,
  context,
  tenant,
}) => {
  const download = page.waitForEvent('requestfinished', (request) =>
    SECONDARY_URL.test(request.url()),
  );
  await openApp(page, tenant.staff, 'worklist');
  await download;
  await context.setOffline(true);
  await openSection(page, 'Patients');
  await expect(page.getByRole('heading', { name: 'Patients' })).toBeVisible();
});
