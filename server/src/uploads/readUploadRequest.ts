import { createUnzip } from 'node:zlib';
import {
  decodeTransportBlock,
  DELTA_TRANSFORM,
  TRANSPORT_BLOCK_BYTES,
  UPLOAD_HEADERS,
} from '@sagitta/core/uploads/transport.ts';
import type { Request } from 'express';
import { ByteReader, inflateStream } from '../imaging/dicom/ByteReader.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { IncomingFile } from './receiveFile.ts';

async function* reverseTransform(
  source: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  await using reader = new ByteReader(source);
  for (;;) {
    const block = await reader.readBytes(TRANSPORT_BLOCK_BYTES);
    if (block.length === 0) return;
    yield decodeTransportBlock(block);
  }
}

function createHeaderError(name: string, expectation: string): ApiError {
  return new ApiError('malformed_request', `${name} must be ${expectation}`);
}

function readFileName(request: Request): string {
  try {
    return decodeURIComponent(request.get(UPLOAD_HEADERS.fileName) ?? '');
  } catch {
    throw createHeaderError(UPLOAD_HEADERS.fileName, 'percent-encoded UTF-8');
  }
}

/** Undoes the request's content encoding and transport transform as it is read. */
export function readUploadRequest(request: Request): IncomingFile {
  const encoding = request.get('Content-Encoding')?.toLowerCase() ?? 'identity';
  const transform = request.get(UPLOAD_HEADERS.transform);
  const sha256 = request.get(UPLOAD_HEADERS.sha256)?.toLowerCase();
  // A form's envelope hides the preamble, so its file would be skipped with status 200.
  if (request.is('multipart')) {
    throw createHeaderError(
      'Content-Type',
      'that of one raw file, not multipart',
    );
  }
  if (!['identity', 'gzip', 'deflate'].includes(encoding)) {
    throw createHeaderError('Content-Encoding', 'gzip, deflate or absent');
  }
  if (transform && (transform !== DELTA_TRANSFORM || !sha256)) {
    throw createHeaderError(
      UPLOAD_HEADERS.transform,
      `${DELTA_TRANSFORM}, with ${UPLOAD_HEADERS.sha256}`,
    );
  }
  // The socket has to outlive an early refusal, which is sent on it.
  let chunks: AsyncIterable<Uint8Array> = request.iterator({
    destroyOnReturn: false,
  });
  if (encoding !== 'identity') {
    chunks = inflateStream(
      chunks,
      createUnzip({ chunkSize: 256 * 1024 }),
      () => new ApiError('upload_corrupted', `body is not valid ${encoding}`),
    );
  }
  return {
    fileName: readFileName(request),
    chunks: transform ? reverseTransform(chunks) : chunks,
    sha256,
    byteCount:
      encoding === 'identity' ? Number(request.get('Content-Length') ?? 0) : 0,
  };
}

/** A browser reads an early refusal only after it has sent the whole body. */
export function discardBody(request: Request): void {
  // resume() alone is ignored while an inflater's last read is pending.
  request.on('data', () => undefined).resume();
}
