import {
  createImage,
  createText,
} from '@sagitta/server/infrastructure/pdf/pdfDocument.ts';
import { PdfRenderer } from '@sagitta/server/infrastructure/pdf/PdfRenderer.ts';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { readPdfPages, TEST_PDF_FRAME } from '../../support/readPdf.ts';

const renderer = new PdfRenderer();
afterAll(() => renderer[Symbol.asyncDispose]());

const renderBody = (body, fields) =>
  renderer.renderPdf({ ...TEST_PDF_FRAME, body, ...fields });

test('holds names in every script as text, and marks a character without a font', async () => {
  const names = [
    'Łukasz Żółć-Zieliński',
    'Nguyễn Thị Hạnh',
    'Γιώργος Παπαδόπουλος',
    'Олена Шевченко',
    'Արամ Խաչատրյան',
    'ნინო ბერიძე',
    'አበበ ቢቂላ',
    '王小明',
    '張國榮',
    '𠮷田さくら',
    '김민준',
  ];
  const [text] = await readPdfPages(
    await renderBody(
      [...names, '≤5\u200e😀'].map((name) =>
        createText({}, name.normalize('NFD')),
      ),
    ),
  );
  for (const name of [...names, '≤5\ufffd']) {
    // PDFium infers a space at some changes of font.
    expect(text.replaceAll(' ', '')).toContain(name.replaceAll(' ', ''));
  }
});

test('repeats the page header, watermark and page number, and splits no word', async () => {
  const png = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'grey' },
  })
    .png()
    .toBuffer();
  const paragraph = createText(
    {},
    'śródpiersiowych, '.repeat(40),
    createText({ fontStyle: 'italic', fontWeight: 600 }, 'end'),
  );
  const pages = await readPdfPages(
    await renderBody(
      [createImage({ width: 80 }, png), ...Array(8).fill(paragraph)],
      {
        letterhead: {
          name: 'Northgate Imaging',
          lines: ['1 High St\r\nLeeds'],
          logo: png,
        },
        pageHeader: createText({}, 'Ada Lindqvist'),
        watermark: 'Preliminary',
      },
    ),
  );
  expect(pages.map((text) => text.includes('Northgate'))).toEqual([
    true,
    false,
  ]);
  pages.forEach((text, index) => {
    for (const part of [
      'Ada Lindqvist',
      'PRELIMINARY',
      `Page ${index + 1} of 2`,
    ]) {
      expect(text).toContain(part);
    }
  });
  expect(pages.join().match(/śródpiersiowych,/g)).toHaveLength(320);
});
