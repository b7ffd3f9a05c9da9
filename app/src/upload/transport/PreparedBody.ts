import type { chooseTransportEncoding } from '@sagitta/core/uploads/transport.ts';

export type TransportEncoding = ReturnType<typeof chooseTransportEncoding>;

export interface BodyRequest {
  url: string;
  headers: Record<string, string>;
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/**
 * A file's request body, held outside the JavaScript heap. Preparing it apart from
 * sending it tells a file that can't be read from a connection that fails.
 */
export interface PreparedBody {
  encoding: TransportEncoding;
  /** Of the original file, in hexadecimal. */
  sha256: string;
  /** Resolves for any HTTP status. */
  postBody: (request: BodyRequest) => Promise<{ status: number; body: string }>;
  releaseBody?: () => void;
}
