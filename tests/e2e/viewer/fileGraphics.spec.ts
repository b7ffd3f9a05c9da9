import sharp from 'sharp';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, test } from '../../support/browserTest.ts';
import {
  buildShutteredSlice,
  GRAY,
  SHUTTER_PIXELS,
} from '../../support/buildShutteredSlice.ts';
import { getOverlayItem, locateImagePixel } from '../../support/viewer.ts';
import { openViewer } from '../../support/viewerStudies.ts';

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
  const { id } = await uploadTestStudy(tenant, [
    buildShutteredSlice(['###', '#..']),
  ]);
  await openViewer(page, tenant.radiologist, id);
  await getOverlayItem(page, 'overlayPlane-0').waitFor();
  await page.keyboard.press('r');
  // The last two are either side of the overlay's edge.
  const pixels = [...SHUTTER_PIXELS, [38, 24], [38, 25]];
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
