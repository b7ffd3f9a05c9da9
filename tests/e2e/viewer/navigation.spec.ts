import { countReactCommits } from '../../../dev/fixtures/countReactCommits.ts';
import { expect, test } from '../../support/browserTest.ts';
import {
  dragOnImage,
  getOverlayItem,
  getViewport,
  locateImagePixel,
  openSeries,
  readDisplayValues,
  runViewerCommand,
  waitForLosslessFrame,
} from '../../support/viewer.ts';
import {
  dragMouse,
  dragPointer,
  dragTwoFingers,
  getViewportCenter,
  moveFingers,
  openTouchscreen,
  pinchViewport,
} from '../../support/viewerGestures.ts';
import {
  getExpectedValue,
  openTestStudy,
} from '../../support/viewerStudies.ts';

const PIXEL = [40, 20];

async function expectPixelAt(page, pixel, [x, y]) {
  const [actualX, actualY] = await locateImagePixel(page, pixel);
  expect(Math.hypot(actualX - x, actualY - y)).toBeLessThan(2.5);
}

test('scrolls, zooms, windows, pans and scrubs by touch @phone', async ({
  page,
  tenant,
}) => {
  await openTestStudy(page, tenant, [{ sliceCount: 8 }]);
  const [x, y] = await getViewportCenter(page);
  await dragPointer(page, [x, y], [x, y + 120]);
  await waitForLosslessFrame(page, { imageNumber: 4 });
  expect(await readDisplayValues(page, [PIXEL])).toEqual([
    getExpectedValue(PIXEL, 3),
  ]);

  const anchor = await locateImagePixel(page, PIXEL);
  await dragTwoFingers(page, [-150, -30]);
  await expect(getOverlayItem(page, 'window')).toHaveText('W 200 L 0');
  await expectPixelAt(page, PIXEL, anchor);
  expect(await readDisplayValues(page, [PIXEL])).toEqual([
    getExpectedValue(PIXEL, 3, { center: 0, width: 200 }),
  ]);

  const [otherX] = await locateImagePixel(page, [30, 20]);
  await pinchViewport(page, 2, anchor);
  await expectPixelAt(page, PIXEL, anchor);
  await expectPixelAt(page, [30, 20], [2 * otherX - anchor[0], anchor[1]]);
  await expect(getViewport(page)).toContainText(/Image 4 \/ 8.*W 200 L 0/);

  await runViewerCommand(page, 'Pan');
  await dragPointer(page, [x, y], [x - 30, y + 60]);
  await expectPixelAt(page, PIXEL, [anchor[0] - 30, anchor[1] + 60]);
  await runViewerCommand(page, 'Window and level');
  await dragPointer(page, [x, y], [x, y + 60]);
  await expect(getOverlayItem(page, 'window')).toHaveText('W 200 L 40');

  await page.getByRole('button', { name: /^(Claim and )?report$/i }).click();
  await expect(getViewport(page)).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getViewport(page)).toContainText(/Image 4 \/ 8.*W 200 L 40/);

  await page.setViewportSize({ width: 320, height: 640 });
  await expect(page.getByRole('button', { name: 'More tools' })).toBeInViewport(
    { ratio: 1 },
  );

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('heading', { level: 1 })).toBeHidden();
  await waitForLosslessFrame(page, { imageNumber: 4 });
  const track = await getViewport(page).getByRole('slider').boundingBox();
  await dragPointer(
    page,
    [track.x, track.y + 100],
    [track.x, track.y + track.height - 5],
  );
  await waitForLosslessFrame(page, { imageNumber: 8 });
});

test('keeps the meaning that a gesture started with @phone', async ({
  page,
  tenant,
}) => {
  await openTestStudy(page, tenant, [{ sliceCount: 8 }]);
  const zoomText = await getOverlayItem(page, 'zoom').textContent();
  const sendTouch = await openTouchscreen(page);
  await sendTouch('touchStart', [[100, 300]]);
  await moveFingers(sendTouch, [[100, 300]], [[100, 340]]);
  await sendTouch('touchStart', [
    [100, 340],
    [200, 340],
  ]);
  await moveFingers(
    sendTouch,
    [
      [100, 340],
      [200, 340],
    ],
    [
      [100, 380],
      [300, 380],
    ],
  );
  await sendTouch('touchEnd');
  await expect(getViewport(page)).toContainText(
    `Image 3 / 8${zoomText}W 400 L 40`,
  );

  // A pinch that turns into a two-finger drag, and then loses a finger.
  await sendTouch('touchStart', [
    [150, 300],
    [200, 300],
  ]);
  await moveFingers(
    sendTouch,
    [
      [150, 300],
      [200, 300],
    ],
    [
      [125, 300],
      [225, 300],
    ],
  );
  await moveFingers(
    sendTouch,
    [
      [125, 300],
      [225, 300],
    ],
    [
      [125, 400],
      [225, 400],
    ],
  );
  await sendTouch('touchEnd', [null, [225, 400]]);
  await moveFingers(sendTouch, [[125, 400]], [[125, 520]]);
  await sendTouch('touchEnd');
  await expect(getOverlayItem(page, 'zoom')).not.toHaveText(zoomText);
  await expect(getViewport(page)).toContainText(/Image 3 \/ 8.*W 400 L 40/);
});

test('answers the wheel, three buttons and keys without rendering React @desktop', async ({
  page,
  tenant,
}) => {
  const getCommitCount = await countReactCommits(page);
  await openTestStudy(page, tenant);
  const [x, y] = await getViewportCenter(page);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 100);
  await waitForLosslessFrame(page, { imageNumber: 2 });
  await dragMouse(page, [x, y], [x, y + 80]);
  await page.keyboard.press('ArrowUp');
  await waitForLosslessFrame(page, { imageNumber: 3 });
  await dragMouse(page, [x, y], [x + 150, y + 30], 'right');
  await expect(getOverlayItem(page, 'window')).toHaveText('W 800 L 80');
  const anchor = await locateImagePixel(page, PIXEL);
  await dragMouse(page, [x, y], [x + 25, y - 35], 'middle');
  await expectPixelAt(page, PIXEL, [anchor[0] + 25, anchor[1] - 35]);
  await page.keyboard.press('3');
  expect(await readDisplayValues(page, [PIXEL])).toEqual([
    getExpectedValue(PIXEL, 2, { center: -600, width: 1500 }),
  ]);

  // A late response can render the screen during one attempt.
  await expect(async () => {
    const commitCount = await getCommitCount();
    await dragMouse(page, [x, y], [x + 10, y + 10], 'right');
    for (const [key, imageNumber] of [
      ['End', 5],
      ['Home', 1],
    ]) {
      await page.keyboard.press(key);
      await waitForLosslessFrame(page, { imageNumber });
    }
    expect(commitCount).toBeGreaterThan(0);
    expect(await getCommitCount()).toBe(commitCount);
  }).toPass({ timeout: 20_000 });

  await page.keyboard.press('?');
  await expect(
    page.getByRole('dialog', { name: 'Mouse and keyboard' }),
  ).toContainText('Subdural');
  await page.keyboard.press('Escape');
  await page.keyboard.press('ArrowRight');
  await expect(getOverlayItem(page, 'series')).toHaveText('2 · Axial lung');
  await page.keyboard.press('c');
  await expect(getOverlayItem(page, 'imageNumber')).not.toHaveText(
    'Image 1 / 4',
  );
});

test('displays MONOCHROME1, mixed sizes and a rescale per slice @desktop', async ({
  page,
  tenant,
}) => {
  const sharedSeries = {
    SeriesInstanceUID: '2.25.77',
    SeriesDescription: 'Mixed',
  };
  await openTestStudy(page, tenant, [
    { sliceCount: 1, attributes: { PhotometricInterpretation: 'MONOCHROME1' } },
    { sliceCount: 1, attributes: sharedSeries },
    {
      sliceCount: 1,
      rows: 31,
      columns: 97,
      pixelSpacing: [2, 2],
      attributes: {
        ...sharedSeries,
        InstanceNumber: 2,
        ImagePositionPatient: [0, 0, 2],
      },
    },
    {
      description: 'Rescaled',
      getPixelValue: () => 100,
      attributes: (index) => ({
        RescaleSlope: index + 0.5,
        RescaleIntercept: -110,
      }),
    },
  ]);
  const expectedValue = getExpectedValue(PIXEL, 0);
  expect(await readDisplayValues(page, [PIXEL])).toEqual([255 - expectedValue]);
  await runViewerCommand(page, 'Invert');
  expect(await readDisplayValues(page, [PIXEL])).toEqual([expectedValue]);
  await runViewerCommand(page, 'Reset');
  expect(await readDisplayValues(page, [PIXEL])).toEqual([255 - expectedValue]);

  await openSeries(page, 'Rescaled');
  // -60, 40 and 140 HU under the window 40/400.
  for (const [index, value] of [64, 128, 192].entries()) {
    await waitForLosslessFrame(page, { imageNumber: index + 1 });
    expect(await readDisplayValues(page, [PIXEL])).toEqual([value]);
    await page.keyboard.press('ArrowDown');
  }

  await openSeries(page, 'Mixed');
  expect(await readDisplayValues(page, [[63, 63]])).toEqual([
    getExpectedValue([63, 63], 0),
  ]);
  await page.keyboard.press('ArrowDown');
  await waitForLosslessFrame(page, { imageNumber: 2 });
  expect(await readDisplayValues(page, [[96, 30]])).toEqual([
    getExpectedValue([96, 30], 0),
  ]);
  await runViewerCommand(page, 'Distance');
  await dragOnImage(page, [10, 10], [80, 10]);
  await expect(getViewport(page)).toContainText('140.0 mm');
});
