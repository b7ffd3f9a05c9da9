import type { ErrorResponse } from '@sagitta/core/api/errors.ts';
import { VERSION_2_CONTENT_TYPE } from '@sagitta/core/imaging/frameFormat.ts';
import { LINK_PATHS } from '@sagitta/core/sharing/rules.ts';
import type {
  FirstFrameRequest,
  FrameRequest,
  FrameTransport,
} from '../viewer/loading/FrameTransport.ts';

declare global {
  interface Window {
    /** Started by the page's inline script, unless the link needs a PIN. */
    firstFrameResponse?: Promise<Response>;
  }
}

/** Since the last byte, not since the start: the connection may be slow. */
const STALL_TIMEOUT_MS = 30_000;
const CLOSURE_CODES = [
  'link_expired',
  'link_revoked',
  'link_locked',
  'link_unknown',
] as const;

/** Why a link will never open again. */
export type ClosureCode = (typeof CLOSURE_CODES)[number];
type ChunkHandler = (chunk: Uint8Array<ArrayBuffer>) => void;

export function isClosureCode(code: string | undefined): code is ClosureCode {
  return CLOSURE_CODES.some((closureCode) => closureCode === code);
}

/** A 4xx response. Any other failure may pass. */
export class RefusalError extends Error {
  readonly code: string;
  readonly details: ErrorResponse['error']['details'];

  constructor({ error }: ErrorResponse) {
    super(error.message);
    this.code = error.code;
    this.details = error.details;
  }
}

export class LinkClient implements FrameTransport {
  readonly #token: string;
  readonly #onClosed: (code: ClosureCode) => void;
  #bearerToken: string;

  constructor(token: string, onClosed: (code: ClosureCode) => void) {
    this.#token = token;
    this.#bearerToken = token;
    this.#onClosed = onClosed;
  }

  async unlockLink(pin: string): Promise<void> {
    const { bearerToken } = await this.fetchJson<{ bearerToken: string }>(
      LINK_PATHS.unlock,
      { token: this.#token, pin },
    );
    this.#bearerToken = bearerToken;
  }

  async fetchBytes(
    path: string,
    body?: object,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const chunks: BlobPart[] = [];
    await this.#streamResponse(path, body, (chunk) => chunks.push(chunk));
    return new Uint8Array(await new Blob(chunks).arrayBuffer());
  }

  async fetchJson<Result>(path: string, body?: object): Promise<Result> {
    const bytes = await this.fetchBytes(path, body);
    return JSON.parse(new TextDecoder().decode(bytes)) as Result;
  }

  streamFirstFrame(
    _request: FirstFrameRequest,
    onChunk: ChunkHandler,
    signal: AbortSignal,
  ): Promise<void> {
    return this.#streamResponse(
      LINK_PATHS.firstFrame,
      undefined,
      onChunk,
      signal,
      window.firstFrameResponse,
    );
  }

  streamFrames(
    { seriesId, ...body }: FrameRequest,
    onChunk: ChunkHandler,
    signal: AbortSignal,
  ): Promise<void> {
    return this.#streamResponse(
      `${LINK_PATHS.series}/${seriesId}/frame-batch`,
      body,
      onChunk,
      signal,
    );
  }

  isTransientError(error: unknown): boolean {
    return !(error instanceof RefusalError);
  }

  async #streamResponse(
    path: string,
    body: object | undefined,
    onChunk: ChunkHandler,
    signal?: AbortSignal,
    startedResponse?: Promise<Response>,
  ): Promise<void> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    signal?.addEventListener('abort', abortRequest);
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    // `startedResponse` was requested without the controller's signal.
    const abortRejection = new Promise<never>((_resolve, reject) => {
      controller.signal.onabort = () =>
        reject(new Error(`request for ${path} was aborted`));
    });
    try {
      const request =
        startedResponse ??
        fetch(path, {
          method: body ? 'POST' : 'GET',
          headers: {
            Accept: `${VERSION_2_CONTENT_TYPE}, */*;q=0.5`,
            Authorization: `Bearer ${this.#bearerToken}`,
            'Content-Type': 'application/json',
          },
          body: JSON.stringify(body),
          signal: controller.signal,
        });
      const response = await Promise.race([request, abortRejection]);
      if (response.status >= 500 || !response.body)
        throw new Error(`server answered ${response.status}`);
      if (!response.ok) {
        const error = new RefusalError(
          (await response.json()) as ErrorResponse,
        );
        if (isClosureCode(error.code)) this.#onClosed(error.code);
        throw error;
      }
      const output = new WritableStream<Uint8Array<ArrayBuffer>>({
        write(chunk) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
          onChunk(chunk);
        },
      });
      await response.body.pipeTo(output, { signal: controller.signal });
    } finally {
      clearTimeout(stallTimer);
    }
  }
}
