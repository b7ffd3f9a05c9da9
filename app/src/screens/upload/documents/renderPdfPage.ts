import type { Bytes } from '../../../upload/files/SourceFile.ts';

export interface PdfPage {
  png: Bytes;
  pageNumber: number;
  pageCount: number;
}

/** About 220 dpi on A4, which stays legible at full zoom. */
const PAGE_WIDTH_PX = 1800;

/** For the browser. PDF.js is a chunk of its own, loaded with the first PDF. */
export async function renderPdfPage(
  bytes: Bytes,
  pageNumber: number,
): Promise<PdfPage> {
  const { getDocumentProxy, renderPageAsImage } = await import('unpdf');
  // PDF.js detaches the buffer that it is given.
  const pdf = await getDocumentProxy(bytes.slice());
  try {
    const png = await renderPageAsImage(pdf, pageNumber, {
      width: PAGE_WIDTH_PX,
    });
    return { png: new Uint8Array(png), pageNumber, pageCount: pdf.numPages };
  } finally {
    await pdf.loadingTask.destroy();
  }
}
