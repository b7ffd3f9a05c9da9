import { createCipheriv, createDecipheriv } from 'node:crypto';
import type { ByteRange, ByteSource } from './BlobStore.ts';

// AES-256-GCM in the STREAM construction (Hoang, Reyhanitabar, Rogaway and
// Vizár, 2015). Each segment is followed by its tag. The nonce holds the segment
// index and a last-segment flag, so reordering and truncation are detected.
// A key must encrypt one object only.

export const SEGMENT_BYTES = 64 * 1024;
const TAG_BYTES = 16;
const ENCRYPTED_SEGMENT_BYTES = SEGMENT_BYTES + TAG_BYTES;
const SEGMENTS_PER_WRITE = 16;

function buildNonce(segmentIndex: number, isLastSegment: boolean): Buffer {
  const nonce = Buffer.alloc(12);
  nonce.writeUInt32BE(segmentIndex, 7);
  nonce.writeUInt8(isLastSegment ? 1 : 0, 11);
  return nonce;
}

/** Yields full segments, then a last one, which is empty only if `source` is. Copies nothing. */
async function* splitIntoSegments(
  source: ByteSource,
  segmentBytes: number,
): AsyncGenerator<{ parts: Uint8Array[]; isLast: boolean }> {
  let parts: Uint8Array[] = [];
  let bufferedBytes = 0;
  for await (let chunk of source) {
    while (bufferedBytes + chunk.length > segmentBytes) {
      const head = chunk.subarray(0, segmentBytes - bufferedBytes);
      if (head.length > 0) parts.push(head);
      yield { parts, isLast: false };
      chunk = chunk.subarray(head.length);
      parts = [];
      bufferedBytes = 0;
    }
    parts.push(chunk);
    bufferedBytes += chunk.length;
  }
  yield { parts, isLast: true };
}

export async function* encryptStream(
  key: Uint8Array,
  plaintext: ByteSource,
): AsyncGenerator<Buffer> {
  const output: Buffer[] = [];
  let segmentIndex = 0;
  for await (const segment of splitIntoSegments(plaintext, SEGMENT_BYTES)) {
    const nonce = buildNonce(segmentIndex++, segment.isLast);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    for (const part of segment.parts) output.push(cipher.update(part));
    output.push(cipher.final(), cipher.getAuthTag());
    if (segment.isLast || segmentIndex % SEGMENTS_PER_WRITE === 0) {
      yield Buffer.concat(output.splice(0));
    }
  }
}

/** Yields `range` of a plaintext of `byteCount` bytes, each segment only after its tag is verified. */
export async function* decryptRange(
  key: Buffer,
  byteCount: number,
  range: ByteRange,
  readCiphertext: (range: ByteRange) => ByteSource,
): AsyncGenerator<Buffer> {
  if (range.start < 0 || range.start > range.end || range.end > byteCount) {
    throw new RangeError(
      `range ${range.start}..${range.end} is invalid for byteCount ${byteCount}`,
    );
  }
  if (range.start === range.end) return;
  const segmentCount = Math.ceil(byteCount / SEGMENT_BYTES);
  const endIndex = Math.ceil(range.end / SEGMENT_BYTES);
  let segmentIndex = Math.floor(range.start / SEGMENT_BYTES);
  const ciphertext = readCiphertext({
    start: segmentIndex * ENCRYPTED_SEGMENT_BYTES,
    end: Math.min(endIndex * SEGMENT_BYTES, byteCount) + endIndex * TAG_BYTES,
  });

  const segments = splitIntoSegments(ciphertext, ENCRYPTED_SEGMENT_BYTES);
  for await (const { parts } of segments) {
    const bytes = parts.length === 1 ? parts[0]! : Buffer.concat(parts);
    const nonce = buildNonce(segmentIndex, segmentIndex === segmentCount - 1);
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plaintext = decipher.update(bytes.subarray(0, -TAG_BYTES));
    decipher.final();
    const offset = segmentIndex++ * SEGMENT_BYTES;
    yield plaintext.subarray(
      Math.max(0, range.start - offset),
      range.end - offset,
    );
  }
  if (segmentIndex < endIndex) {
    throw new Error(`ciphertext ends before segment ${segmentIndex}`);
  }
}
