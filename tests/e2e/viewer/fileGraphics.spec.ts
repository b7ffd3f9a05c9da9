import sharp from 'sharp';
import { addOverlayPlane } from '../../../dev/dicom/addOverlayPlane.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, test } from '../../support/browserTest.ts';
import { getOverlayItem, locateImagePixel } from '../../support/viewer.ts';
import { openViewer } from '../../support/viewerStudies.ts';

/** The display value of 40 HU in the default window. */
const GRAY = 128;
const OVERLAY = 0xe6;

async function readScreenValues(page, pixels) {
  const points = await Array.fromAsync(pixels, (pixel) =>
    locateImagePixel(page, pixel),
  );
  const { data, info } = await sharp(await page.screenshot({ scale: 'css' }))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return points.map(
    ([x, y]) =>
      data[(Math.floor(y) * info.width + Math.floor(x)) * info.channels],
  );
}

test("draws a file's shutters and overlay plane with its turned image, until details are off @desktop", async ({
  page,
  tenant,
}) => {
  const attributes = {
    ShutterShape: ['RECTANGULAR', 'CIRCULAR'],
    ShutterLeftVerticalEdge: 21,
    CenterOfCircularShutter: [30, 34],
    RadiusOfCircularShutter: 20,
  };
  const { files } = buildTestStudy({
    series: [{ sliceCount: 1, getPixelValue: () => 40, attributes }],
  });
  const { id } = await uploadTestStudy(tenant, [
    addOverlayPlane(files[0].bytes, {
      bitmap: ['###', '#..'],
      origin: [25, 37],
    }),
  ]);
  await openViewer(page, tenant.radiologist, id);
  await getOverlayItem(page, 'overlayPlane-0').waitFor();
  await page.keyboard.press('r');
  // Either side of the rectangle's edge, of the circle's and of the overlay's.
  const pixels = [
    [19, 29],
    [20, 29],
    [33, 50],
    [33, 48],
    [38, 24],
    [38, 25],
  ];
  expect(await readScreenValues(page, pixels)).toEqual([
    0,
    GRAY,
    0,
    GRAY,
    OVERLAY,
    GRAY,
  ]);
  await expect(getOverlayItem(page, 'displayShutter')).toHaveText(
    'Shutter applied',
  );
  await expect(getOverlayItem(page, 'overlayPlane')).toHaveCount(0);

  // A dark edge keeps the overlay visible on white, as in an inverted image.
  const edgePixels = [0.5, 0.55, 0.6].map((offset) => [38, 24 + offset]);
  expect(Math.min(...(await readScreenValues(page, edgePixels)))).toBeLessThan(
    GRAY,
  );

  // The last row of a reduced frame reaches beyond the image.
  await page.keyboard.type('-'.repeat(11));
  const cornerPixels = [60, 62, 64, 66, 68].map((y) => [2, y]);
  expect(await readScreenValues(page, cornerPixels)).toEqual([0, 0, 0, 0, 0]);

  await page.keyboard.type('ft');
  expect(await readScreenValues(page, pixels)).toEqual(pixels.map(() => GRAY));
  await expect(getOverlayItem(page, 'overlayPlane')).toHaveText(
    'Overlay not shown',
  );
});
