import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { getFrameReference } from '../../../dev/fixtures/measurements.ts';
import { createTestPatient } from '../../../dev/fixtures/patients.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import {
  dragOnImage,
  getViewport,
  readCanvasColors,
  readDisplayValues,
  runViewerCommand,
  waitForLosslessFrame,
} from '../../support/viewer.ts';
import {
  getExpectedValue,
  openTestStudy,
  openViewer,
} from '../../support/viewerStudies.ts';

const PIXEL = [40, 20];

test('shows a frame that cannot load as black with a retry, and redraws after a lost context @phone', async ({
  page,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant);
  const { instanceId } = await getFrameReference(tenant.admin.api, id, {
    imageIndex: 1,
  });
  await page.route('**/frame-batch', (route) =>
    route.request().postData().includes(instanceId)
      ? route.abort()
      : route.continue(),
  );
  await openViewer(page, tenant.radiologist, id);
  await page.keyboard.press('ArrowDown');
  await expect(getViewport(page).getByRole('alert')).toContainText(
    'You may be offline',
  );
  await expect(getViewport(page)).toContainText('Image 2 / 5');
  expect(await readCanvasColors(page, [PIXEL])).toEqual([[0, 0, 0]]);
  await getViewport(page).getByRole('button', { name: 'Try again' }).click();
  await page.unrouteAll();
  await waitForLosslessFrame(page, { imageNumber: 2 });
  expect(await readDisplayValues(page, [PIXEL])).toEqual([
    getExpectedValue(PIXEL, 1),
  ]);

  const colors = await readCanvasColors(page, [PIXEL]);
  await getViewport(page)
    .locator('canvas')
    .evaluate((canvas) => {
      canvas.getContext('2d').reset();
      canvas.dispatchEvent(new Event('contextrestored'));
    });
  expect(await readCanvasColors(page, [PIXEL])).toEqual(colors);
});

test('labels a preview and refuses to measure it @desktop', async ({
  page,
  tenant,
}) => {
  const { promise: isReleased, resolve: releaseFrames } =
    Promise.withResolvers();
  await page.route('**/frame-batch', async (route) => {
    if (route.request().postDataJSON().quality === 'full') await isReleased;
    await route.continue();
  });
  const { files } = buildTestStudy({
    attributes: { Modality: 'DX' },
    series: [
      { rows: 1024, columns: 1024, sliceCount: 1, getPixelValue: () => 140 },
    ],
  });
  const { id } = await uploadTestStudy(tenant, files);
  await openApp(page, tenant.radiologist, `cases/${id}/viewer`);
  await expect(getViewport(page)).toContainText('Preview – not for measuring');
  expect(await readCanvasColors(page, [[500, 500]])).toEqual([[192, 192, 192]]);
  await runViewerCommand(page, 'Distance');
  await dragOnImage(page, [100, 100], [222, 100]);
  releaseFrames();
  await waitForLosslessFrame(page);
  await expect(getViewport(page)).not.toContainText(/Preview|61\.0 mm/);
});

test('blanks the second window when the case changes, then follows it @desktop', async ({
  page,
  context,
  tenant,
}) => {
  const patient = await createTestPatient(tenant, {
    firstName: 'Omar',
    lastName: 'Haddad',
  });
  const nextCase = await uploadTestStudy(
    tenant,
    buildTestStudy({ series: [{ getPixelValue: () => 140 }] }).files,
    { patientId: patient.id },
  );
  const firstCase = await openTestStudy(page, tenant);
  const [secondWindow] = await Promise.all([
    context.waitForEvent('page'),
    runViewerCommand(page, 'Open in a second window'),
  ]);
  await expect(getViewport(secondWindow)).toContainText(
    firstCase.patient.lastName,
  );

  const { promise: isReleased, resolve: releaseCase } = Promise.withResolvers();
  await secondWindow.route(`**/cases/${nextCase.id}`, (route) =>
    isReleased.then(() => route.continue()),
  );
  const nextUrl = page.url().replace(firstCase.id, nextCase.id);
  await page.getByRole('tab', { name: 'Worklist' }).click();
  await expect(
    secondWindow.getByText('Open a case in the main window'),
  ).toBeVisible();
  await page.goto(nextUrl);
  await expect(secondWindow.getByRole('progressbar')).toBeVisible();
  await expect(secondWindow.locator('canvas')).toHaveCount(0);
  releaseCase();
  await waitForLosslessFrame(secondWindow);
  await expect(getViewport(secondWindow)).toContainText('Omar Haddad');
  expect(await readDisplayValues(secondWindow, [PIXEL])).toEqual([192]);
  await page.close();
  await expect(secondWindow.locator('canvas')).toHaveCount(0);
});

test('blanks the second window when the main tab crashes @desktop', async ({
  page,
  context,
  tenant,
}) => {
  // A pop-up would share the main tab's process and crash with it.
  const mainTab = await context.newPage();
  await openTestStudy(mainTab, tenant);
  await page.addInitScript(() => (window.name = 'sagitta-images'));
  await page.goto(new URL('/app/images', mainTab.url()).href);
  await waitForLosslessFrame(page);
  const session = await context.newCDPSession(mainTab);
  const crashEvent = mainTab.waitForEvent('crash');
  // The crashed process never answers the command.
  session.send('Page.crash').catch(() => {});
  await crashEvent;
  await expect(page.getByText('Open a case in the main window')).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(0);
});
