import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, test } from '../../support/browserTest.ts';
import {
  corpusManifest,
  getCorpusFile,
  getCorpusStudy,
  hasCorpus,
  listCorpusFiles,
} from '../../support/corpus.ts';
import {
  dragOnImage,
  getOverlayItem,
  getViewport,
  goToImage,
  openSeries,
  readDisplayValues,
  runViewerCommand,
  waitForLosslessFrame,
} from '../../support/viewer.ts';
import {
  dragPointer,
  getViewportCenter,
} from '../../support/viewerGestures.ts';
import { openViewer } from '../../support/viewerStudies.ts';

test.skip(!hasCorpus, 'DICOM_CORPUS_DIRECTORY is not set');

/** A colour frame is compared by its red channel. A frame without a window has no expected values. */
async function expectDisplayValues(
  page,
  { frames: [frame], samplesPerPixel, photometric, tolerance },
) {
  const isColor = samplesPerPixel === 3 || photometric === 'PALETTE COLOR';
  const expectedValues = isColor
    ? frame.probes.map((probe) => probe[2][0])
    : frame.displayValues;
  if (!expectedValues) return;
  const values = await readDisplayValues(page, frame.probes);
  const errors = values.map((value, index) =>
    Math.abs(value - expectedValues[index]),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(
    isColor ? tolerance : frame.displayTolerance,
  );
}

/** Steps through the active series, and returns the position that the overlay gives each image. */
function readPositions(page, imageCount) {
  return getViewport(page).evaluate(async (viewport, imageCount) => {
    const positions = [];
    for (let index = 0; index < imageCount; index++) {
      viewport.dispatchEvent(
        new KeyboardEvent('keydown', {
          key: index ? 'ArrowDown' : 'Home',
          bubbles: true,
        }),
      );
      await new Promise(requestAnimationFrame);
      positions.push(
        Number(
          viewport
            .querySelector('[data-overlay=position]')
            .textContent.split(' ')[1],
        ),
      );
    }
    return positions;
  }, imageCount);
}

/** By position in the direction of InstanceNumber; where positions repeat, volume by volume. */
function getExpectedOrder({
  displayOrder,
  hasDuplicatePositions,
  instanceNumberOrder,
}) {
  if (hasDuplicatePositions)
    return displayOrder.toSorted((a, b) => a.instanceNumber - b.instanceNumber);
  return instanceNumberOrder === 'reversed'
    ? displayOrder.toReversed()
    : displayOrder;
}

for (const study of corpusManifest.studies) {
  test(`opens ${study.path} with its slices in order and the expected pixels @desktop`, async ({
    page,
    tenant,
  }) => {
    const { id } = await uploadTestStudy(tenant, listCorpusFiles(study.series));
    await openViewer(page, tenant.radiologist, id);
    for (const series of study.series) {
      await openSeries(
        page,
        `${series.number} · ${series.description ?? series.modality} ·`,
      );
      await expect(getOverlayItem(page, 'imageNumber')).toHaveText(
        `Image 1 / ${series.frameCount}`,
      );
      const files = getExpectedOrder(series);
      if (files.length > 1) {
        // The overlay signs a sagittal position like x, which is against the slice normal.
        const sign = series.description.includes('sag') ? -1 : 1;
        expect(await readPositions(page, files.length)).toEqual(
          files.map((file) => expect.closeTo(sign * file.slicePosition, 0.9)),
        );
      }
      for (const sample of series.samples) {
        await goToImage(
          page,
          files.findIndex(({ path }) => path === sample.path) + 1,
        );
        await expectDisplayValues(page, sample);
      }
    }
  });
}

for (const name of [
  'cr-jpeg-2000-monochrome1',
  'ct-localizer-non-square',
  'us-jpeg-lossless-8-bit',
  'sc-voi-lut',
]) {
  test(`displays and measures ${name} @phone`, async ({ page, tenant }) => {
    const instance = corpusManifest.instances.find(
      ({ path }) => path === `instances/${name}.dcm`,
    );
    const { id } = await uploadTestStudy(tenant, [getCorpusFile(instance)]);
    await openViewer(page, tenant.radiologist, id);
    await expectDisplayValues(page, instance);
    await runViewerCommand(page, 'Distance');
    await dragOnImage(page, [320, 200], [470, 400]);
    const { row, column } = instance.pixelSpacing ?? { row: 1, column: 1 };
    await expect(getViewport(page)).toContainText(
      `${Math.hypot(150 * column, 200 * row).toFixed(1)} ${instance.pixelSpacing ? 'mm' : 'px'}`,
    );
  });
}

test('scrolls the two chest CTs together from the level that the reader links', async ({
  page,
  tenant,
  isMobile,
}) => {
  const { patientId } = await uploadTestStudy(
    tenant,
    listCorpusFiles(getCorpusStudy('ct-chest-prior').series),
  );
  const { id } = await uploadTestStudy(
    tenant,
    listCorpusFiles(getCorpusStudy('ct-chest-current').series),
    { patientId },
  );
  await openViewer(page, tenant.radiologist, id);
  await openSeries(page, /alongside/);
  await waitForLosslessFrame(page, { viewportNumber: 2 });
  await expect(getViewport(page, 1)).toContainText(
    /^Current study28 Sept? 1986/,
  );
  await expect(getViewport(page, 2)).toContainText(
    /^Prior study30 Mar 1986.*CHEST ROUTINE/,
  );

  await goToImage(page, 4);
  await page
    .getByRole('button', { name: 'Scroll together from these slices' })
    .click();
  await goToImage(page, 12);
  await waitForLosslessFrame(page, { viewportNumber: 1, imageNumber: 9 });
  const [x, y] = await getViewportCenter(page);
  await dragPointer(page, [x, y - 100], [x, y + (isMobile ? 100 : 280)]);
  await waitForLosslessFrame(page, { viewportNumber: 2, imageNumber: 22 });
  await waitForLosslessFrame(page, { viewportNumber: 1, imageNumber: 19 });

  await runViewerCommand(page, 'Layout');
  await page.getByRole('button', { name: /^Four images/ }).click();
  await expect(getViewport(page, 3)).toContainText('Topogram');
  await expect(getOverlayItem(page, 'reference-0', 3)).toBeAttached();
  await expect(getOverlayItem(page, 'reference-1', 3)).not.toBeAttached();
  await page.getByRole('button', { name: 'Close comparison' }).click();
  await expect(page.getByText('Prior study', { exact: true })).toBeHidden();
});
