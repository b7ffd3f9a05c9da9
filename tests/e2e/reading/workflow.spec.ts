import {
  buildTestStudy,
  getTestPixelValue,
} from '../../../dev/dicom/buildTestStudy.ts';
import { expect, test } from '../../support/browserTest.ts';
import {
  getCorpusPath,
  getCorpusStudy,
  hasCorpus,
} from '../../support/corpus.ts';
import { clickButton, getTextbox } from '../../support/patientForm.ts';
import {
  chooseFiles,
  startUpload,
  uploadStudy,
  waitForUploadCompletion,
} from '../../support/uploadSteps.ts';
import {
  dragOnImage,
  dragTwoFingers,
  getOverlayItem,
  getViewport,
  goToImage,
  openSeries,
  pinchViewport,
  readDisplayValues,
  runViewerCommand,
  waitForLosslessFrame,
} from '../../support/viewer.ts';
import {
  dragMouse,
  dragPointer,
  getViewportCenter,
} from '../../support/viewerGestures.ts';
import {
  addPatient,
  claimAndOpenViewer,
  matchDisplayValue,
  readWindow,
  signAndReadReport,
  signInBothUsers,
} from './steps.ts';

test('takes a synthetic CT from upload to a signed report', async ({
  page,
  openSecondBrowser,
  server,
  mailbox,
  tenant,
  isMobile,
}) => {
  const reader = await signInBothUsers({
    page,
    openSecondBrowser,
    server,
    mailbox,
    tenant,
  });
  await addPatient(
    page,
    {
      'First name': 'Ada',
      'Last name': 'Lindqvist',
      'Date of birth': '23/04/1961',
    },
    'Female',
  );

  await test.step('upload with one foreign and one truncated file', async () => {
    const { files } = buildTestStudy();
    const truncatedFile = {
      name: 'cut.dcm',
      bytes: files.pop().bytes.subarray(0, -500),
    };
    await chooseFiles(page, [
      ...files,
      truncatedFile,
      { name: 'notes.txt', bytes: Buffer.from('notes') },
    ]);
    await startUpload(page);
    await page.getByRole('button', { name: /without/ }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Leave out' })
      .click();
    await waitForUploadCompletion(page);
    for (const name of ['cut.dcm', 'notes.txt']) {
      await expect(
        page.getByText(name).filter({ visible: true }).first(),
      ).toBeVisible();
    }
    await page.goto(`${server.url}/app`);
  });

  await claimAndOpenViewer(reader, [
    'Axial soft tissue',
    'Axial lung',
    'Axial bone',
  ]);
  const [x, y] = await getViewportCenter(reader);
  const pixels = [
    [24, 24],
    [32, 30],
    [40, 40],
  ];
  const expectPixels = async (sliceIndex, window) =>
    expect(await readDisplayValues(reader, pixels)).toEqual(
      pixels.map((pixel) =>
        matchDisplayValue(getTestPixelValue(...pixel, sliceIndex), window),
      ),
    );
  await expectPixels(0, { center: 40, width: 400 });

  await test.step('scroll', async () => {
    if (isMobile) await dragPointer(reader, [x, y - 150], [x, y + 150]);
    else {
      await reader.mouse.move(x, y);
      for (let step = 0; step < 4; step++) await reader.mouse.wheel(0, 100);
    }
    await waitForLosslessFrame(reader, { imageNumber: 5 });
    await expectPixels(4, { center: 40, width: 400 });
  });

  await test.step('window and zoom', async () => {
    const zoom = getOverlayItem(reader, 'zoom');
    const initialZoom = await zoom.textContent();
    if (isMobile) {
      await dragTwoFingers(reader, [60, 20]);
      await pinchViewport(reader, 1.5);
    } else {
      await runViewerCommand(reader, 'Window and level');
      await dragMouse(reader, [x, y], [x + 60, y + 20]);
      await runViewerCommand(reader, 'Zoom');
      await dragMouse(reader, [x, y], [x, y - 40]);
    }
    await expect(zoom).not.toHaveText(initialZoom);
    const window = await readWindow(reader);
    expect(window.width).toBeGreaterThan(400);
    await expectPixels(4, window);
  });

  await runViewerCommand(reader, 'Distance');
  await dragOnImage(reader, [24, 24], [36, 40]);
  await expect(getViewport(reader)).toContainText('10.0 mm');

  await signAndReadReport(
    reader,
    page,
    'A 10 mm nodule; the others are <5 mm.',
  );
});

test('takes a real CT and PET from upload to a signed report', async ({
  page,
  openSecondBrowser,
  server,
  mailbox,
  tenant,
}) => {
  test.skip(!hasCorpus, 'DICOM_CORPUS_DIRECTORY is not set');
  const study = getCorpusStudy('ct-pet-chest');
  const seriesNames = ['SCOUT', 'PET AC', 'CT IMAGES'];
  const allSeries = seriesNames.map((name) =>
    study.series.find(({ description }) => description === name),
  );
  const reader = await signInBothUsers({
    page,
    openSecondBrowser,
    server,
    mailbox,
    tenant,
  });
  await addPatient(
    page,
    { 'Last name': study.patientName, 'Date of birth': '01/01/1950' },
    'Male',
  );
  await uploadStudy(
    page,
    allSeries.flatMap(({ displayOrder }) =>
      displayOrder.map(({ path }) => getCorpusPath(path)),
    ),
    async () => {
      await page.getByRole('button', { name: 'Modality' }).click();
      await clickButton(page, 'CT – Computed tomography');
      await getTextbox(page, 'Body part').fill('Chest');
    },
  );
  await page.goto(`${server.url}/app`);

  await claimAndOpenViewer(reader, seriesNames);
  for (const { description, displayOrder, samples, frameCount } of allSeries) {
    await openSeries(reader, description);
    const files = displayOrder.toSorted(
      (a, b) => a.instanceNumber - b.instanceNumber,
    );
    for (const { path, frames } of samples) {
      const imageNumber = files.findIndex((file) => file.path === path) + 1;
      await goToImage(reader, imageNumber);
      await expect(getOverlayItem(reader, 'imageNumber')).toHaveText(
        `Image ${imageNumber} / ${frameCount}`,
      );
      const [{ probes, displayValues, displayTolerance }] = frames;
      // PET has no window of its own, so its values go through the one on screen.
      const window = await readWindow(reader);
      expect(await readDisplayValues(reader, probes), path).toEqual(
        displayValues?.map((value) =>
          expect.closeTo(value, -Math.log10(2 * displayTolerance + 1)),
        ) ?? probes.map(([, , value]) => matchDisplayValue(value, window)),
      );
    }
  }

  const { row, column } = allSeries[2].samples[0].pixelSpacing;
  await runViewerCommand(reader, 'Distance');
  await dragOnImage(reader, [150, 200], [270, 360]);
  await expect(getViewport(reader)).toContainText(
    `${Math.hypot(120 * column, 160 * row).toFixed(1)} mm`,
  );

  await signAndReadReport(reader, page, 'FDG-avid mass in the lung.');
});
