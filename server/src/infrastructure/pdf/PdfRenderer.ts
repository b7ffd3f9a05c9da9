import { PDF_RENDER_TIMEOUT_MS } from '@sagitta/core/api/pdfLimits.ts';
import { Piscina } from 'piscina';
import { ApiError } from '../http/ApiError.ts';
import type { PdfDocument } from './pdfDocument.ts';

const THREAD_COUNT = 2;
const MAX_QUEUE_SIZE = 100;

/** Renders PDFs on worker threads, so that layout never blocks other requests. */
export class PdfRenderer {
  readonly #pool = new Piscina<PdfDocument, Uint8Array>({
    filename: new URL('pdfWorker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: 600_000,
  });

  constructor() {
    // Emitted when an idle thread fails. The pool replaces it.
    this.#pool.on('error', () => undefined);
  }

  /** Call it outside a transaction, which would hold a connection meanwhile. */
  async renderPdf(document: PdfDocument): Promise<Buffer> {
    if (this.#pool.queueSize >= MAX_QUEUE_SIZE) {
      throw new ApiError(
        'service_unavailable',
        `${MAX_QUEUE_SIZE} PDFs are already queued`,
      );
    }
    const signal = AbortSignal.timeout(PDF_RENDER_TIMEOUT_MS);
    return Buffer.from(await this.#pool.run(document, { signal }));
  }

  [Symbol.asyncDispose](): Promise<void> {
    return this.#pool.destroy();
  }
}
