import type { DicomHeader } from '../dicom/header.ts';
import {
  EXPLICIT_BIG_ENDIAN,
  EXPLICIT_LITTLE_ENDIAN,
  IMPLICIT_LITTLE_ENDIAN,
} from '../dicom/transferSyntaxes.ts';
import { decodeWordPlanes, encodeWordPlanes } from '../imaging/deltaPlanes.ts';

/** Optional request headers of `uploadFile`, beside `Content-Encoding: gzip`. */
export const UPLOAD_HEADERS = {
  /** The file's path within the selection, through `encodeURIComponent`. */
  fileName: 'X-File-Name',
  /** SHA-256 of the original file in hexadecimal. Required with `transform`. */
  sha256: 'X-File-Sha256',
  /** `DELTA_TRANSFORM`, if each block went through `encodeTransportBlock`. */
  transform: 'X-File-Transform',
} as const;

export const DELTA_TRANSFORM = 'delta16';

/** Every block of a file but the last has exactly this size. */
export const TRANSPORT_BLOCK_BYTES = 1024 * 1024;

/** `delta16` means the transform and then gzip. Compressed pixel data gains from neither. */
export function chooseTransportEncoding({
  transferSyntaxUid,
  bitsAllocated,
}: Pick<DicomHeader, 'transferSyntaxUid' | 'bitsAllocated'>):
  typeof DELTA_TRANSFORM | 'gzip' | 'identity' {
  switch (transferSyntaxUid) {
    case IMPLICIT_LITTLE_ENDIAN:
    case EXPLICIT_LITTLE_ENDIAN:
      return bitsAllocated === 16 ? DELTA_TRANSFORM : 'gzip';
    case EXPLICIT_BIG_ENDIAN:
      return 'gzip';
    default:
      return 'identity';
  }
}

/** Reversible for any bytes, and keeps their length. An odd last byte stays as it is. */
export function encodeTransportBlock(
  block: Uint8Array,
): Uint8Array<ArrayBuffer> {
  const planes = new Uint8Array(block);
  const words = new Uint16Array(planes.buffer.slice(0, block.length & ~1));
  encodeWordPlanes(words, planes, 0, words.length);
  return planes;
}

export function decodeTransportBlock(
  planes: Uint8Array,
): Uint8Array<ArrayBuffer> {
  const block = new Uint8Array(planes);
  const words = new Uint16Array(block.buffer, 0, block.length >> 1);
  decodeWordPlanes(planes, words, 0, words.length);
  return block;
}
