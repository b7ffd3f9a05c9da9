import type { FrameReference } from './frameInfo.ts';

export const MAX_QUANTIZED_LEVEL = 0xffff;
/** A pixel of a preview is the mean of a block with this many rows and columns. */
export const PREVIEW_FACTOR = 4;

/** `quantized` is 32-bit or floating-point data; see `Frame.exactValues`. */
const PIXEL_LAYOUTS = {
  uint8: { ArrayType: Uint8Array, channelCount: 1, byteCount: 1 },
  uint16: { ArrayType: Uint16Array, channelCount: 1, byteCount: 2 },
  int16: { ArrayType: Int16Array, channelCount: 1, byteCount: 2 },
  rgb8: { ArrayType: Uint8Array, channelCount: 3, byteCount: 3 },
  quantized: { ArrayType: Uint16Array, channelCount: 1, byteCount: 2 + 8 },
};

export interface FrameHeader extends FrameReference {
  pixelType: keyof typeof PIXEL_LAYOUTS;
  isPreview: boolean;
  rows: number;
  columns: number;
  /** The range of the full frame's stored values, in a preview too. */
  minValue: number;
  maxValue: number;
}

export type Words = Uint16Array | Int16Array;

export interface Frame extends FrameHeader {
  /** Stored values row by row; R, G and B per pixel for `rgb8`. */
  pixels: Uint8Array | Words;
  /**
   * The stored values of a `quantized` frame. Its `pixels` are for display
   * only: 65,536 levels from `minValue` to `maxValue`.
   */
  exactValues: Float64Array | null;
}

/** `pixelBuffer`, if given, must have the size of `pixels`. */
export function allocateFrame(
  header: FrameHeader,
  pixelBuffer?: ArrayBuffer,
): Frame {
  const { ArrayType, channelCount } = PIXEL_LAYOUTS[header.pixelType];
  const pixelCount = header.rows * header.columns;
  return {
    ...header,
    pixels: pixelBuffer
      ? new ArrayType(pixelBuffer)
      : new ArrayType(pixelCount * channelCount),
    exactValues:
      header.pixelType === 'quantized' ? new Float64Array(pixelCount) : null,
  };
}

/** The size of `pixels` and `exactValues` together. */
export function countPixelBytes({
  rows,
  columns,
  pixelType,
}: FrameHeader): number {
  return rows * columns * PIXEL_LAYOUTS[pixelType].byteCount;
}
