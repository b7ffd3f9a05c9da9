import { PDF_RENDER_TIMEOUT_MS } from '@sagitta/core/api/pdfLimits.ts';
import { createWorkerPool } from '../createWorkerPool.ts';
import { ApiError } from '../http/ApiError.ts';
import type { PdfDocument } from './pdfDocument.ts';

const THREAD_COUNT = 2;
const MAX_QUEUE_SIZE = 100;

/** Renders PDFs on worker threads, so that layout never blocks other requests. */
export class PdfRenderer {
  readonly #pool = createWorkerPool<PdfDocument, Uint8Array>(
    new URL('pdfWorker.ts', import.meta.url),
    {
      maxThreads: THREAD_COUNT,
      idleTimeout: 600_000,
      // From a limit of 2 GB, V8 lets a heap grow to four times its live size before it collects.
      resourceLimits: {
        maxOldGenerationSizeMb: 1024,
        maxYoungGenerationSizeMb: 24,
      },
    },
  );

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
