import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createTestLink } from '../../../dev/fixtures/sharing.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { createSecondTenant } from '../../../dev/fixtures/tenants.ts';
import { assignTestCases } from '../../../dev/fixtures/worklist.ts';
import {
  expect,
  openApp,
  openSection,
  test,
} from '../../support/browserTest.ts';
import { getField, unlockThroughUi } from '../../support/signIn.ts';
import {
  goToImage,
  readDisplayValues,
  waitForLosslessFrame,
} from '../../support/viewer.ts';
import { getExpectedValue } from '../../support/viewerStudies.ts';

const FRAME_URL = /frame-batch|first-frame/;
const PIXEL = [40, 20];

/** The result waits until the page has received `frameCount` more frames in batches. */
function watchFrames(page) {
  let receivedCount = 0;
  let expectedCount = 0;
  page.on('response', (response) => {
    if (response.ok() && response.url().endsWith('/frame-batch'))
      receivedCount += response.request().postDataJSON().frames.length;
  });
  return (frameCount) =>
    expect.poll(() => receivedCount).toBe((expectedCount += frameCount));
}

async function listViewRecords({ ownerDb }, { tenantId }) {
  const events = await ownerDb
    .selectFrom('auditEvents')
    .select('action')
    .where('tenantId', '=', tenantId)
    .where('action', 'in', ['study_opened', 'study_prefetched'])
    .orderBy('action')
    .execute();
  const openings = await ownerDb
    .selectFrom('openedSeries')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .execute();
  return [
    ...openings.map(() => 'series opened'),
    ...events.map(({ action }) => action),
  ];
}

test('prefetches the next case unseen, and records the view when it is opened @desktop', async ({
  page,
  server,
  tenant,
}) => {
  await uploadTestStudy(tenant);
  const waitForFrames = watchFrames(page);
  await openApp(page, tenant.radiologist, 'worklist');
  await waitForFrames(5);
  expect(await listViewRecords(server, tenant)).toEqual(['study_prefetched']);
  await expect(page.getByRole('article')).toContainText('Unassigned');

  await page.route(FRAME_URL, (route) => route.abort());
  await page.getByText('CT Chest').click();
  await waitForLosslessFrame(page);
  await goToImage(page, 5);
  expect(await readDisplayValues(page, [PIXEL])).toEqual([
    getExpectedValue(PIXEL, 4),
  ]);
  await expect
    .poll(() => listViewRecords(server, tenant))
    .toEqual(['series opened', 'study_opened', 'study_prefetched']);
});

test('hides a prefetched case whose view cannot be recorded @desktop', async ({
  page,
  tenant,
}) => {
  await uploadTestStudy(tenant);
  const waitForFrames = watchFrames(page);
  await openApp(page, tenant.radiologist, 'worklist');
  await waitForFrames(5);
  await page.route('**/manifest', (route) => route.abort());
  await page.getByText('CT Chest').click();
  await expect(page.getByText('can’t reach the server')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(0);
});

test('drops a prefetch for late images, lost access, a lock and a tenant switch @desktop', async ({
  page,
  server,
  tenant,
}) => {
  const { otherRadiologist: reader, radiologist } = tenant;
  await createSecondTenant(server, reader);
  const [lateFile, ...files] = buildTestStudy({
    series: [{ sliceCount: 4 }],
  }).files;
  const { id } = await uploadTestStudy(tenant, files);
  await assignTestCases(tenant, [id], reader);
  const waitForFrames = watchFrames(page);
  await openApp(page, reader, 'worklist');
  await waitForFrames(3);

  // A frame that was still cached wouldn't be requested again.
  await uploadFiles(tenant.staff.api, id, [lateFile]);
  await waitForFrames(4);

  await Promise.all([
    page.waitForResponse(
      async (response) =>
        response.url().endsWith('/cases/next') &&
        (await response.json()).case === null,
    ),
    assignTestCases(tenant, [id], radiologist),
  ]);
  await assignTestCases(tenant, [id], reader);
  await waitForFrames(4);

  await reader.api.callRoute(authRoutes.lockSession);
  await expect(getField(page, 'Password')).toBeFocused();
  await unlockThroughUi(page);
  await waitForFrames(4);

  for (const name of [/Night Readers/, /Meridian/]) {
    await openSection(page, 'Settings');
    await page.getByRole('button', { name: 'Switch organisation' }).click();
    await page.getByRole('radio', { name }).click();
    await expect(
      page.getByRole('heading', { name: 'Dashboard' }),
    ).toBeVisible();
  }
  await waitForFrames(4);
});

test('prefetches nothing on a metered connection, and keeps what arrived before it @desktop', async ({
  page,
  context,
  tenant,
}) => {
  await uploadTestStudy(tenant);
  const session = await context.newCDPSession(page);
  async function setDataSaver(dataSaverEnabled) {
    await session.send('Emulation.setDataSaverOverride', { dataSaverEnabled });
    await page.evaluate(() =>
      navigator.connection.dispatchEvent(new Event('change')),
    );
  }
  await setDataSaver(true);
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await openApp(page, tenant.radiologist, 'worklist');
  await expect(page.getByText('CT Chest')).toBeVisible();
  // An idle app loads this chunk well after it would have started to prefetch.
  await expect.poll(() => urls.join()).toMatch(/charts-\w+\.js/);
  expect(
    urls.filter((url) => /cases\/next|manifest|frame-batch/.test(url)),
  ).toEqual([]);

  const waitForFrames = watchFrames(page);
  await setDataSaver(false);
  await waitForFrames(5);
  const nextCaseResponse = page.waitForResponse(/cases\/next/);
  await setDataSaver(true);
  await nextCaseResponse;
  await page.route(FRAME_URL, (route) => route.abort());
  await page.getByText('CT Chest').click();
  await waitForLosslessFrame(page);
});

test('requests the first frame before the app or the link page has started @desktop', async ({
  page,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant);
  const { url } = await createTestLink(tenant.staff, id);
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  for (const [heldUrl, openPage] of [
    ['**/_expo/**', () => openApp(page, tenant.radiologist, `cases/${id}`)],
    ['**/link-page/*', () => page.goto(url)],
  ]) {
    const firstFrame = page.waitForResponse('**/first-frame');
    await page.route(heldUrl, (route) =>
      firstFrame.then(() => route.continue()),
    );
    await page.route('**/frame-batch', (route) => route.abort());
    await openPage();
    await waitForLosslessFrame(page);
    expect(
      urls.splice(0).filter((url) => url.endsWith('/first-frame')),
    ).toHaveLength(1);
  }
});

test('stays unlocked although the page requested its first frame behind the lock @desktop', async ({
  page,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant);
  await openApp(page, tenant.radiologist, `cases/${id}/viewer`);
  await waitForLosslessFrame(page);
  // The tab is closed, and reopened after the idle period.
  const url = page.url();
  await page.goto(new URL('/health', url).href);
  await page.evaluate(() => localStorage.setItem('sagitta.activity', '1'));
  await tenant.radiologist.api.callRoute(authRoutes.lockSession);
  await page.goto(url);
  await unlockThroughUi(page);
  await waitForLosslessFrame(page);
  await expect(getField(page, 'Password')).toHaveCount(0);
});
