import sharp from 'sharp';
import { buildDicomFile } from '../../../dev/dicom/buildDicomFile.ts';
import { buildTestStudy } from '../../../dev/dicom/buildTestStudy.ts';
import { createUid } from '../../../dev/dicom/uids.ts';
import { buildTextPdf } from '../../../dev/fixtures/attachments.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { expect, openApp, test } from '../../support/browserTest.ts';
import { chooseFiles } from '../../support/uploadSteps.ts';
import { clickButton } from './support.ts';

/** The lowest red, green and blue in the image of that name. */
async function readChannelMinima(page, name) {
  const image = page.locator(`img[alt="${name}"]`);
  await image.waitFor({ state: 'attached' });
  return image.evaluate(async (element) => {
    await element.decode();
    const context = new OffscreenCanvas(600, 600).getContext('2d');
    context.drawImage(element, 0, 0, 600, 600);
    const minima = [255, 255, 255, 255];
    context.getImageData(0, 0, 600, 600).data.forEach((value, index) => {
      minima[index % 4] = Math.min(minima[index % 4], value);
    });
    return minima.slice(0, 3);
  });
}

test("attaches a PDF and a photo, and draws them and the study's own PDF in place", async ({
  page,
  tenant,
  isMobile,
}) => {
  const { files, studyInstanceUid } = buildTestStudy({ series: [{}] });
  const encapsulatedPdf = buildDicomFile({
    attributes: {
      SOPClassUID: '1.2.840.10008.5.1.4.1.1.104.1',
      SOPInstanceUID: createUid(),
      StudyInstanceUID: studyInstanceUid,
      DocumentTitle: 'Outside report',
      EncapsulatedDocument: new Uint8Array(buildTextPdf([['Outside report']])),
    },
  });
  const { id } = await uploadTestStudy(tenant, [...files, encapsulatedPdf]);
  await openApp(page, tenant.staff, `cases/${id}`);
  if (!isMobile) await page.getByRole('tab', { name: 'Details' }).click();
  const attachFile = (name, bytes) =>
    chooseFiles(page, [{ name, bytes }], 'Add a PDF or photo');
  const expectMinima = (name, minima) =>
    expect
      .poll(() => readChannelMinima(page, name).catch(String))
      .toEqual(minima);

  await attachFile('Letter.pdf', Buffer.from('<html></html>'));
  await expect(page.getByText('This file isn’t a PDF')).toBeVisible();

  await attachFile('Request.pdf', buildTextPdf([[''], ['Second page']]));
  await page.getByRole('button', { name: /^Request\.pdf/ }).click();
  await expectMinima('Request.pdf, Page 1 of 2', [255, 255, 255]);
  await clickButton(page, 'Next page');
  await expectMinima('Request.pdf, Page 2 of 2', [0, 0, 0]);
  await clickButton(page, 'All documents');

  const photo = sharp({
    create: { width: 40, height: 30, channels: 3, background: '#c86432' },
  });
  await attachFile('Form.png', await photo.png().toBuffer());
  await page.getByRole('button', { name: /^Form\.png/ }).click();
  await expectMinima('Form.png', [200, 100, 50]);
  await clickButton(page, 'All documents');
  await clickButton(page, 'Remove Form.png');
  await clickButton(page, 'Remove');
  await expect(page.getByText('Form.png')).toHaveCount(0);

  await page.getByRole('button', { name: 'Outside report' }).click();
  await expectMinima('Outside report, Page 1 of 1', [0, 0, 0]);
});
