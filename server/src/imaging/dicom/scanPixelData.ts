import { crc32 } from 'node:zlib';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import {
  readElementHeader,
  UNDEFINED_LENGTH,
} from '@sagitta/core/dicom/elements.ts';
import { TAGS } from '@sagitta/core/dicom/tags.ts';
import type { Compression } from '@sagitta/core/dicom/transferSyntaxes.ts';
import {
  isCodestreamStart,
  readCodestreamInfo,
  verifyCodestreamSize,
} from '../codecs/codestreamInfo.ts';
import { decodeRle } from '../codecs/decodeRle.ts';
import type { ByteReader } from './ByteReader.ts';
import {
  getFrameBitCount,
  type PixelFormat,
  type PixelLayout,
} from './pixelFormat.ts';

const ITEM_ENCODING = { isExplicitVr: false, isLittleEndian: true };
const CODESTREAM_HEADER_BYTES = 4096;
/** A larger RLE frame is checked when it is transcoded, off the event loop. */
const MAX_CHECKED_RLE_BYTES = 4 * 1024 * 1024;
/** Ends JPEG, JPEG-LS and JPEG 2000 alike, and can't occur in their coded data. */
const END_MARKER = Buffer.of(0xff, 0xd9);

/** Consumes a value, and returns its CRC-32 continued from `checksum`. */
export async function skipValue(
  reader: ByteReader,
  valueLength: number,
  checksum = 0,
  visitChunk?: (chunk: Uint8Array) => void,
): Promise<number> {
  const end = reader.position + valueLength;
  const isComplete = await reader.skipBytes(valueLength, (chunk) => {
    checksum = crc32(chunk, checksum);
    visitChunk?.(chunk);
  });
  if (isComplete) return checksum;
  throw new DicomError(
    'dicom_truncated',
    `file is truncated ${end - reader.position} bytes before the end of a value`,
  );
}

/** Returns the length of the next item, or null at the end of the sequence. */
async function readItemLength(reader: ByteReader): Promise<number | null> {
  const item = readElementHeader(await reader.readBytes(8), ITEM_ENCODING);
  if (!item) {
    throw new DicomError('dicom_truncated', 'file is truncated in PixelData');
  }
  if (item.tag === TAGS.SequenceDelimitationItem) return null;
  if (item.tag === TAGS.Item) return item.valueLength;
  throw new DicomError(
    'dicom_invalid',
    `PixelData has no item at offset ${reader.position - 8}`,
  );
}

/** Notices the end marker of a codestream, also where it spans two chunks. */
class EndMarkerDetector {
  hasEnded = false;
  #lastByte: number | undefined;

  readonly visitChunk = (chunk: Uint8Array): void => {
    const bytes = Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length);
    this.hasEnded ||=
      (this.#lastByte === END_MARKER[0] && bytes[0] === END_MARKER[1]) ||
      bytes.includes(END_MARKER);
    this.#lastByte = bytes.at(-1);
  };
}

/**
 * Finds each frame by its start marker. Offset tables, basic or extended, are
 * not consulted: they may be empty, and are wrong in some files.
 */
async function scanFragments(
  reader: ByteReader,
  format: PixelFormat,
  compression: Compression | null,
): Promise<{ frameOffsets: number[]; checksum: number }> {
  await skipValue(reader, (await readItemLength(reader)) ?? 0);
  const frameOffsets: number[] = [];
  let checksum = 0;
  let detector: EndMarkerDetector | undefined;
  const addFrameBoundary = (): void => {
    if (detector?.hasEnded === false) {
      throw new DicomError(
        'dicom_truncated',
        `codestream of frame ${frameOffsets.length} is truncated`,
      );
    }
    frameOffsets.push(reader.position - 8);
  };

  for (let length; (length = await readItemLength(reader)) !== null;) {
    if (length === 0) continue;
    if (compression === 'codestream') {
      const head = await reader.peekBytes(
        Math.min(length, CODESTREAM_HEADER_BYTES),
      );
      if (!detector || isCodestreamStart(head)) {
        addFrameBoundary();
        detector = new EndMarkerDetector();
        const info = readCodestreamInfo(head);
        if (info) verifyCodestreamSize(info, format);
      }
    } else if (compression) {
      addFrameBoundary();
      const byteCount = Math.max(length, getFrameBitCount(format) / 8);
      if (compression === 'rle' && byteCount <= MAX_CHECKED_RLE_BYTES) {
        decodeRle(await reader.peekBytes(length), format);
      } else {
        // RLE turns 2 bytes into at most 128.
        verifyByteCount(format, 1, length * (compression === 'rle' ? 64 : 1));
      }
    }
    if (frameOffsets.length > format.frameCount) break;
    checksum = await skipValue(reader, length, checksum, detector?.visitChunk);
  }
  if (compression && frameOffsets.length !== format.frameCount) {
    throw new DicomError(
      'dicom_dimensions_mismatch',
      `NumberOfFrames is ${format.frameCount}, but ${frameOffsets.length} frames were found`,
    );
  }
  addFrameBoundary();
  return { frameOffsets, checksum };
}

function verifyByteCount(
  format: PixelFormat,
  frameCount: number,
  byteCount: number,
  maxPaddingBytes = Infinity,
): void {
  const expected = Math.ceil((getFrameBitCount(format) * frameCount) / 8);
  if (byteCount >= expected && byteCount - expected <= maxPaddingBytes) return;
  throw new DicomError(
    'dicom_dimensions_mismatch',
    `${frameCount} frames of ${format.columns}x${format.rows} need ${expected} bytes, but PixelData yields ${byteCount}`,
  );
}

/**
 * Consumes the value of PixelData and checks that it backs `format`. With
 * `compression` null, it checks only that the value is complete.
 */
export async function scanPixelData(
  reader: ByteReader,
  valueLength: number,
  declaredFormat: PixelFormat,
  compression: Compression | null,
): Promise<{ layout: PixelLayout | null; checksum: number }> {
  const format = { ...declaredFormat };
  const { frameCount } = format;
  // Decompressors often keep the 4:2:2 label on data that they upsampled.
  if (
    format.photometric === 'YBR_FULL_422' &&
    valueLength >= (getFrameBitCount(format) / 8) * 1.5 * frameCount
  ) {
    format.photometric = 'YBR_FULL';
  }
  const frameBitCount = getFrameBitCount(format);
  const isEncapsulated = valueLength === UNDEFINED_LENGTH;
  if (compression && !isEncapsulated) {
    // Padding is common, but a whole further frame would be hidden from the reader.
    const maxPaddingBytes = Math.max(1, frameBitCount / 8 - 1);
    verifyByteCount(format, frameCount, valueLength, maxPaddingBytes);
  }
  const { frameOffsets, checksum } = isEncapsulated
    ? await scanFragments(reader, format, compression)
    : { frameOffsets: null, checksum: await skipValue(reader, valueLength) };
  return {
    layout: compression && {
      ...format,
      compression,
      frameOffsets,
      frameBitCount,
    },
    checksum,
  };
}
