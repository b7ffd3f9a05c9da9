/** Second bytes of the markers in ITU-T T.81 table B.1 and T.87 table C.1. */
export const JPEG_MARKERS = {
  baselineFrame: 0xc0,
  extendedFrame: 0xc1,
  progressiveFrame: 0xc2,
  losslessFrame: 0xc3,
  huffmanTables: 0xc4,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  restartInterval: 0xdd,
  jfif: 0xe0,
  adobe: 0xee,
  jpegLsFrame: 0xf7,
} as const;

export interface JpegSegment {
  marker: number;
  /** Without the length field. */
  payload: Uint8Array;
  end: number;
}

/** Lists the complete marker segments from `offset` through the next scan header. */
export function readJpegSegments(bytes: Uint8Array, offset = 2): JpegSegment[] {
  const segments: JpegSegment[] = [];
  while (offset + 4 <= bytes.length) {
    const marker = bytes[offset + 1]!;
    // Fill bytes, and the padding that some encoders leave between segments.
    if (bytes[offset] !== 0xff || marker === 0xff || marker === 0) {
      offset++;
      continue;
    }
    const end = offset + 2 + ((bytes[offset + 2]! << 8) | bytes[offset + 3]!);
    if (marker === JPEG_MARKERS.endOfImage || end > bytes.length) break;
    segments.push({ marker, payload: bytes.subarray(offset + 4, end), end });
    if (marker === JPEG_MARKERS.startOfScan) break;
    offset = end;
  }
  return segments;
}

/** libjpeg ignores a shorter Adobe segment. */
const ADOBE_PAYLOAD_BYTES = 12;
/** An Adobe segment whose colour transform is 0, "none". */
const NO_TRANSFORM_SEGMENT = Buffer.from(
  'ffee000e41646f626500640000000000',
  'hex',
);

/**
 * libjpeg takes three unlabelled components for YCbCr. This labels them as RGB,
 * unless a marker or subsampling shows that the DICOM header is the wrong one.
 */
export function labelJpegAsRgb(bytes: Uint8Array): Uint8Array {
  const isLabelled = readJpegSegments(bytes).some(
    ({ marker, payload }) =>
      marker === JPEG_MARKERS.jfif ||
      (marker === JPEG_MARKERS.adobe &&
        payload.length >= ADOBE_PAYLOAD_BYTES) ||
      (marker <= JPEG_MARKERS.progressiveFrame && payload[7] !== payload[10]),
  );
  return isLabelled
    ? bytes
    : Buffer.concat([
        bytes.subarray(0, 2),
        NO_TRANSFORM_SEGMENT,
        bytes.subarray(2),
      ]);
}
