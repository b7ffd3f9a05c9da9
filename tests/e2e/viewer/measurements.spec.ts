import { measurementRoutes } from '@sagitta/core/measurements/routes.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import {
  createTestMeasurement,
  getFrameReference,
  seedInsight,
} from '../../../dev/fixtures/measurements.ts';
import { uploadFiles, uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, test } from '../../support/browserTest.ts';
import {
  dragOnImage,
  getOverlayItem,
  getViewport,
  goToImage,
  locateImagePixel,
  openSeries,
  runViewerCommand,
  waitForLosslessFrame,
} from '../../support/viewer.ts';
import { openTestStudy, openViewer } from '../../support/viewerStudies.ts';

const PROJECTION = {
  PixelSpacing: undefined,
  ImageOrientationPatient: undefined,
  ImagePositionPatient: undefined,
};

async function listSaved({ radiologist }, id) {
  return (
    await radiologist.api.callRoute(measurementRoutes.listMeasurements, {
      params: { id },
    })
  ).items;
}

const expectLabel = (page, text) =>
  expect(getViewport(page).getByText(text, { exact: true })).toBeVisible();

test('measures and pans by keyboard @desktop', async ({ page, tenant }) => {
  await openTestStudy(page, tenant);
  async function pressKeys(...keys) {
    for (const key of keys.flat()) await page.keyboard.press(key);
  }
  // At 1:1, a step is 10 pixels of 0.5 mm.
  await pressKeys('o', 'd', 'm', 'ArrowUp', 'ArrowUp', 'Enter');
  await pressKeys(
    Array(3).fill('ArrowLeft'),
    Array(4).fill('ArrowDown'),
    'Enter',
  );
  await expectLabel(page, '25.0 mm');

  const [x, y] = await locateImagePixel(page, [0, 0]);
  await pressKeys('p', 'ArrowRight', 'Shift+ArrowUp');
  expect(await locateImagePixel(page, [0, 0])).toEqual([x + 10, y - 1]);

  await pressKeys('Escape', 'ArrowDown');
  await waitForLosslessFrame(page, { imageNumber: 2 });
  await expect(getOverlayItem(page, 'crosshair')).toHaveCount(0);
});

test('measures known lengths, or says why they are not millimetres in the patient', async ({
  page,
  tenant,
}) => {
  const region = {
    RegionSpatialFormat: 1,
    RegionDataType: 1,
    RegionLocationMinX0: 8,
    RegionLocationMinY0: 8,
    RegionLocationMaxX1: 45,
    RegionLocationMaxY1: 55,
    PhysicalUnitsXDirection: 3,
    PhysicalUnitsYDirection: 3,
    PhysicalDeltaX: 0.03,
    PhysicalDeltaY: 0.03,
  };
  const radiograph = {
    Modality: 'DX',
    ImagerPixelSpacing: [0.2, 0.2],
    ImageLaterality: 'L',
    ViewPosition: 'AP',
    LossyImageCompression: '01',
  };
  const series = [
    { description: 'Isotropic', expected: '25.0 mm' },
    // 30 columns of 0.4 mm and 40 rows of 0.125 mm are 12 and 5 mm.
    {
      description: 'Oblong',
      pixelSpacing: [0.125, 0.4],
      keys: 'rh-',
      expected: '13.0 mm',
    },
    {
      description: 'Uncalibrated',
      attributes: PROJECTION,
      expected: '50.0 px',
    },
    {
      description: 'Radiograph',
      attributes: { ...PROJECTION, ...radiograph },
      expected: '10.0 mm at detector',
    },
    {
      description: 'Fiducial',
      attributes: { ...PROJECTION, ...radiograph, PixelSpacing: [0.16, 0.16] },
      expected: '8.0 mm calibrated',
    },
    {
      description: 'Ultrasound',
      attributes: {
        ...PROJECTION,
        Modality: 'US',
        SequenceOfUltrasoundRegions: [region],
      },
      expected: '15.0 mm',
    },
  ];
  await openTestStudy(
    page,
    tenant,
    series.map((options) => ({ ...options, sliceCount: 1 })),
  );
  await runViewerCommand(page, 'Distance');
  for (const { description, keys = '', expected } of series) {
    await openSeries(page, description);
    await page.keyboard.type(keys);
    await dragOnImage(page, [10, 10], [40, 50]);
    await expectLabel(page, expected);
  }
  await dragOnImage(page, [35, 20], [55, 20]);
  await expectLabel(page, '20.0 px');
  await openSeries(page, 'Radiograph');
  await expectLabel(page, 'L AP');
  await expectLabel(page, 'Lossy compression');
  await expect(getOverlayItem(page, 'leftLetter')).toBeHidden();
});

test('saves, edits, lists and jumps to measurements and key images @phone', async ({
  page,
  tenant,
}) => {
  const { id } = await openTestStudy(page, tenant);
  await openSeries(page, /Axial lung.*Not opened/);
  await goToImage(page, 3);
  await runViewerCommand(page, 'Pixel value');
  await page.mouse.click(...(await locateImagePixel(page, [30, 8])));
  await runViewerCommand(page, 'Angle');
  await expectLabel(page, '-42 HU');
  await dragOnImage(page, [50, 56], [30, 56]);
  await page.mouse.click(...(await locateImagePixel(page, [42, 44])));
  await expect(getViewport(page)).toContainText(/4(4\.[7-9]|5\.[0-3])°/);
  await runViewerCommand(page, 'Elliptical region');
  await dragOnImage(page, [10, 20], [25, 29]);
  await dragOnImage(page, [25, 29], [31, 31]);
  // The values are a plane, so their mean is the value at the centre, [20.5, 25.5].
  await expectLabel(page, 'Mean -43.5 HU');
  await expectLabel(page, 'Area 45.4 mm²');

  await page.getByRole('button', { name: 'Edit label' }).click();
  await page
    .getByRole('textbox', { name: 'Label' })
    .pressSequentially('Hilar 1');
  await page.keyboard.press('Enter');
  await expectLabel(page, 'Hilar 1');
  await expect(getOverlayItem(page, 'leftLetter')).toHaveText('R');
  await expect(getOverlayItem(page, 'window')).toHaveText('W 400 L 40');
  await runViewerCommand(page, 'Window presets');
  await page.getByRole('button', { name: /^Lung/ }).click();
  await runViewerCommand(page, 'Mark key image');
  await expect
    .poll(async () =>
      (await listSaved(tenant, id))
        .map(({ kind, label }) => label || kind)
        .sort(),
    )
    .toEqual(['Hilar 1', 'angle', 'key_image', 'probe']);

  await page.reload();
  await waitForLosslessFrame(page);
  await runViewerCommand(page, 'Measurements and key images');
  await page
    .getByRole('button', { name: 'Delete measurement' })
    .first()
    .click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page
    .getByRole('button', { name: /^Key image.*Series 2 · Image 3/ })
    .click();
  await expect(getViewport(page)).toContainText(
    /Hilar 1.*Key image.*Axial lung.*Image 3 \/ 4.*W 1500 L -600/,
  );
  await expect.poll(() => listSaved(tenant, id)).toHaveLength(3);
  await openSeries(page, /Axial lung.*4 images$/);
});

test('shows a failed save, and completes it even after a reload @desktop', async ({
  page,
  tenant,
}) => {
  const { id } = await openTestStudy(page, tenant);
  await page.route('**/measurements/*', (route) => route.abort());
  await runViewerCommand(page, 'Distance');
  await dragOnImage(page, [10, 10], [40, 50]);
  const notice = page.getByText('1 measurement isn’t saved');
  await expect(notice).toBeVisible();
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(notice).toBeVisible();
  await expectLabel(page, '25.0 mm');
  await page.unrouteAll();
  await expect(notice).toBeHidden();
  expect(await listSaved(tenant, id)).toHaveLength(1);
});

test("lets staff measure without saving, and hides the reader's work @phone", async ({
  page,
  tenant,
}) => {
  const { id } = await uploadTestStudy(tenant);
  const { api } = tenant.radiologist;
  await createTestMeasurement(api, id, await getFrameReference(api, id));
  await openViewer(page, tenant.staff, id);
  await runViewerCommand(page, 'Distance');
  await dragOnImage(page, [10, 30], [34, 30]);
  await expectLabel(page, '12.0 mm');
  await runViewerCommand(page, 'Measurements and key images');
  await expect(page.getByRole('dialog')).toContainText('Not saved');
  await expect(page.getByText('25.0 mm')).toBeHidden();
  expect(await listSaved(tenant, id)).toHaveLength(1);
});

test('keeps the slice, its measurement and its AI box through transforms and a late slice @desktop', async ({
  page,
  server,
  tenant,
}) => {
  const { files } = buildTestStudy({ series: [{ pixelSpacing: [0.5, 0.25] }] });
  const { id } = await uploadTestStudy(tenant, files.slice(1));
  const { api } = tenant.radiologist;
  const frame = await getFrameReference(api, id);
  await createTestMeasurement(api, id, { ...frame, label: 'Aorta' });
  const finding = {
    ...frame,
    text: 'Nodule',
    box: [20.5 / 64, 24.5 / 64, 8 / 64, 12 / 64],
    confidence: 0.9,
  };
  await seedInsight(server, {
    tenantId: tenant.tenantId,
    caseId: id,
    findings: [finding],
  });
  await openViewer(page, tenant.radiologist, id);
  const findingBox = getOverlayItem(page, 'finding-0');
  await expect(findingBox).toBeHidden();
  await page.getByRole('button', { name: 'AI overlay' }).click();

  for (const [key, leftLetter] of [
    ['+', 'R'],
    ['h', 'L'],
    ['r', 'P'],
    ['v', 'P'],
    ['r', 'L'],
  ]) {
    await page.keyboard.press(key);
    const [x1, y1] = await locateImagePixel(page, [20, 24]);
    const [x2, y2] = await locateImagePixel(page, [28, 36]);
    expect(
      await findingBox.evaluate((path) =>
        path.getBoundingClientRect().toJSON(),
      ),
    ).toMatchObject({
      left: expect.closeTo(Math.min(x1, x2), 0),
      top: expect.closeTo(Math.min(y1, y2), 0),
      right: expect.closeTo(Math.max(x1, x2), 0),
      bottom: expect.closeTo(Math.max(y1, y2), 0),
    });
    await expect(getOverlayItem(page, 'leftLetter')).toHaveText(leftLetter);
  }

  await uploadFiles(tenant.staff.api, id, files.slice(0, 1));
  await expect(getViewport(page)).toContainText(
    /Aorta.*AI 1 · 90%.*Image 2 \/ 3/,
  );
  await goToImage(page, 1);
  await expect(getViewport(page)).not.toContainText(/Aorta|AI 1/);
});
