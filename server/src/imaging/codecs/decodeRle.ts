import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { createDataView } from '@sagitta/core/imaging/ByteQueue.ts';
import type { PixelFormat } from '../dicom/pixelFormat.ts';

const HEADER_BYTES = 64;

/** Writes a PackBits segment to every `stride`th byte of `output`. Returns false if it ends early. */
function unpackSegment(
  segment: Uint8Array,
  output: Uint8Array,
  stride: number,
): boolean {
  let target = 0;
  for (let source = 0; source + 1 < segment.length && target < output.length;) {
    const control = segment[source++]!;
    if (control < 128) {
      const end = Math.min(source + control + 1, segment.length);
      for (; source < end; target += stride)
        output[target] = segment[source++]!;
    } else if (control > 128) {
      const value = segment[source++]!;
      const end = target + (257 - control) * stride;
      for (; target < end; target += stride) output[target] = value;
    }
  }
  return target >= output.length;
}

/** Returns little-endian samples, plane by plane. A 1-bit sample takes a byte (PS3.5 G.2). */
export function decodeRle(bytes: Uint8Array, format: PixelFormat): Uint8Array {
  const sampleBytes = Math.ceil(format.bitsAllocated / 8);
  const segmentCount = format.samplesPerPixel * sampleBytes;
  const view = createDataView(bytes);
  if (bytes.length < HEADER_BYTES || view.getUint32(0, true) !== segmentCount) {
    throw new DicomError(
      'dicom_dimensions_mismatch',
      `RLE frame does not have the expected ${segmentCount} segments`,
    );
  }
  const planeBytes = format.rows * format.columns * sampleBytes;
  const output = new Uint8Array(planeBytes * format.samplesPerPixel);
  const getOffset = (index: number): number =>
    index < segmentCount ? view.getUint32(4 + 4 * index, true) : bytes.length;
  for (let index = 0; index < segmentCount; index++) {
    const planeStart = Math.floor(index / sampleBytes) * planeBytes;
    // A sample's segments run from its most to its least significant byte.
    const byteIndex = sampleBytes - 1 - (index % sampleBytes);
    const isComplete = unpackSegment(
      bytes.subarray(getOffset(index), getOffset(index + 1)),
      output.subarray(planeStart + byteIndex, planeStart + planeBytes),
      sampleBytes,
    );
    if (!isComplete) {
      throw new DicomError(
        'dicom_truncated',
        `RLE segment ${index} is truncated`,
      );
    }
  }
  return output;
}
