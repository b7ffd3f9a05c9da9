import { readFile } from 'node:fs/promises';
import { createText } from '@sagitta/server/infrastructure/pdf/pdfDocument.ts';
import sharp from 'sharp';
import { expect, test } from '../../support/browserTest.ts';
import { readPdfPages, TEST_PDF_FRAME } from '../../support/readPdf.ts';

const NAMES = [
  ['noto-sans-arabic', 'arabic', 'الأنصاري'],
  ['noto-sans-arabic', 'arabic', 'مُحَمَّد'],
  ['noto-sans-hebrew', 'hebrew', 'דָּוִד'],
  ['noto-sans', 'devanagari', 'क्षितिज'],
  ['noto-sans-thai', 'thai', 'น้ำทิพย์'],
  ['noto-sans-bengali', 'bengali', 'চট্টোপাধ্যায়'],
  ['noto-sans-tamil', 'tamil', 'கோபாலகிருஷ்ணன்'],
  ['noto-sans-khmer', 'khmer', 'ស្រីពៅ'],
];

/** Whether each pixel of the trimmed and resized image is dark. */
async function readInkMask(png) {
  const pixels = await sharp(png)
    .trim()
    .resize(200, 60, { fit: 'fill' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  return Array.from(pixels, (value) => value < 128);
}

test(
  'a PDF draws complex scripts as the browser does',
  { tag: '@desktop' },
  async ({ browser, server }) => {
    // The `page` fixture may inherit the app's Content-Security-Policy, which blocks these fonts.
    await using page = await browser.newPage();
    for (const [fontId, subset, name] of NAMES) {
      const font = await readFile(
        new URL(
          import.meta.resolve(
            `@fontsource-variable/${fontId}/files/${fontId}-${subset}-wght-normal.woff2`,
          ),
        ),
        'base64',
      );
      await page.setContent(`
      <style>@font-face { font-family: ${subset}; src: url(data:font/woff2;base64,${font}) }</style>
      <p style="font: 120px ${subset}; text-rendering: geometricPrecision">${name}</p>`);
      const expected = await readInkMask(await page.screenshot());

      const pdf = await server.services.pdfRenderer.renderPdf({
        ...TEST_PDF_FRAME,
        body: [createText({ fontSize: 40, marginTop: 60 }, name)],
      });
      const [{ data, width, height }] = await readPdfPages(pdf, (pdfPage) =>
        pdfPage.render({ scale: 3, render: 'bitmap' }),
      );
      const actual = await readInkMask(
        await sharp(data, { raw: { width, height, channels: 4 } })
          .extract({ left: 0, top: 330, width, height: 500 })
          .png()
          .toBuffer(),
      );

      const sharedCount = actual.filter(
        (isDark, index) => isDark && expected[index],
      ).length;
      const unionCount = actual.filter(
        (isDark, index) => isDark || expected[index],
      ).length;
      expect(sharedCount / unionCount, name).toBeGreaterThan(0.8);
    }
  },
);
