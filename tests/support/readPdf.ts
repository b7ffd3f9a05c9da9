import { PDFiumLibrary } from '@hyzyla/pdfium';

export const TEST_PDF_FRAME = {
  title: 'Test',
  language: 'en',
  letterhead: { name: 'Northgate Imaging', lines: [] },
  footerText: 'Footer',
};

let library;

/** Passes each page of a PDF, as Chromium's PDF engine reads it, to `readPage`. */
export async function readPdfPages(bytes, readPage = (page) => page.getText()) {
  library ??= await PDFiumLibrary.init();
  const document = await library.loadDocument(new Uint8Array(bytes));
  try {
    return await Array.fromAsync(document.pages(), readPage);
  } finally {
    document.destroy();
  }
}
