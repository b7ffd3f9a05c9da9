import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { createDataView } from '@sagitta/core/imaging/ByteQueue.ts';
import type { PixelFormat } from '../dicom/pixelFormat.ts';
import { JPEG_MARKERS, readJpegSegments } from './jpegSegments.ts';

type CodecName =
  'jpeg' | 'jpeg12Bit' | 'jpegLossless' | 'jpegLs' | 'jpeg2000' | 'htj2k';

export interface CodestreamInfo {
  codec: CodecName;
  rows: number;
  columns: number;
  samplesPerPixel: number;
  precision: number;
  isSigned: boolean;
  /** Where the codestream starts, after any JP2 boxes. */
  offset: number;
}

const JPEG_START = Buffer.of(0xff, JPEG_MARKERS.startOfImage, 0xff);
/** The SOC and SIZ markers (ITU-T T.800 A.4.1). */
const JPEG_2000_START = Buffer.from('ff4fff51', 'hex');
const JP2_SIGNATURE = Buffer.from('0000000c6a502020', 'hex');
/** A bit of Rsiz (ITU-T T.814 A.2). */
const HIGH_THROUGHPUT_FLAG = 0x4000;

const CODECS_BY_FRAME_MARKER = new Map<number, CodecName>([
  [JPEG_MARKERS.baselineFrame, 'jpeg'],
  [JPEG_MARKERS.extendedFrame, 'jpeg'],
  [JPEG_MARKERS.progressiveFrame, 'jpeg'],
  [JPEG_MARKERS.losslessFrame, 'jpegLossless'],
  [JPEG_MARKERS.jpegLsFrame, 'jpegLs'],
]);

function hasPrefix(bytes: Uint8Array, prefix: Buffer): boolean {
  return prefix.equals(bytes.subarray(0, prefix.length));
}

export function isCodestreamStart(bytes: Uint8Array): boolean {
  return [JPEG_START, JPEG_2000_START, JP2_SIGNATURE].some((prefix) =>
    hasPrefix(bytes, prefix),
  );
}

function readJpegInfo(bytes: Uint8Array): CodestreamInfo | null {
  for (const { marker, payload } of readJpegSegments(bytes)) {
    const codec = CODECS_BY_FRAME_MARKER.get(marker);
    if (!codec || payload.length < 6) continue;
    const view = createDataView(payload);
    const precision = view.getUint8(0);
    return {
      codec: codec === 'jpeg' && precision > 8 ? 'jpeg12Bit' : codec,
      rows: view.getUint16(1),
      columns: view.getUint16(3),
      samplesPerPixel: view.getUint8(5),
      precision,
      isSigned: false,
      offset: 0,
    };
  }
  return null;
}

/** Reads the SIZ segment (ITU-T T.800 A.5.1). */
function readJpeg2000Info(bytes: Uint8Array): CodestreamInfo | null {
  const offset = Buffer.from(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length,
  ).indexOf(JPEG_2000_START);
  if (offset < 0 || offset + 43 > bytes.length) return null;
  const view = createDataView(bytes.subarray(offset));
  return {
    codec: view.getUint16(6) & HIGH_THROUGHPUT_FLAG ? 'htj2k' : 'jpeg2000',
    columns: view.getUint32(8) - view.getUint32(16),
    rows: view.getUint32(12) - view.getUint32(20),
    samplesPerPixel: view.getUint16(40),
    precision: (view.getUint8(42) & 0x7f) + 1,
    isSigned: view.getUint8(42) >= 0x80,
    offset,
  };
}

/** Null if `bytes` don't start with the complete header of a supported process. */
export function readCodestreamInfo(bytes: Uint8Array): CodestreamInfo | null {
  return hasPrefix(bytes, JPEG_START)
    ? readJpegInfo(bytes)
    : readJpeg2000Info(bytes);
}

export function verifyCodestreamSize(
  info: CodestreamInfo,
  format: PixelFormat,
): void {
  const [actual, expected] = [info, format].map(
    ({ columns, rows, samplesPerPixel }) =>
      `${columns}x${rows}x${samplesPerPixel}`,
  );
  if (actual === expected) return;
  throw new DicomError(
    'dicom_dimensions_mismatch',
    `header declares ${expected} samples, but the codestream has ${actual}`,
  );
}
