import { gzipSync } from 'node:zlib';
import type { Response } from 'express';

const MIN_COMPRESSED_LENGTH = 1024;
/** About 2 ms of gzip. The `compression` middleware takes a longer body. */
const MAX_SYNCHRONOUS_LENGTH = 192 * 1024;

/** Compresses on the main thread, because in Node's thread pool a response would wait behind the uploads' disk syncs. */
export function sendJson(response: Response, value: unknown): void {
  const text = JSON.stringify(value);
  const isCompressed =
    text.length >= MIN_COMPRESSED_LENGTH &&
    text.length <= MAX_SYNCHRONOUS_LENGTH &&
    response.req.acceptsEncodings('gzip');
  if (isCompressed) response.set('Content-Encoding', 'gzip');
  response
    .type('json')
    .send(isCompressed ? gzipSync(text, { level: 4 }) : text);
}
