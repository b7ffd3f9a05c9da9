import type { Frame } from '@sagitta/core/imaging/frame.ts';
import type { LookupTable } from '@sagitta/core/imaging/lookupTable.ts';
import type { Bounds } from '../geometry/points.ts';

/** RGBA as one little-endian word. */
const OPAQUE = 0xff << 24;
/** The number of 16-bit samples, which also exceeds any image's number of columns. */
const WORD_COUNT = 0x10000;

// V8 compiles a loop over constant arrays to half the instructions.
const colorsBySample = new Int32Array(WORD_COUNT);
const rowSamples = new Uint16Array(WORD_COUNT);
const rowColors = new Int32Array(WORD_COUNT);

function loadGrayLevels({ firstValue, values }: LookupTable): void {
  for (let index = 0; index < values.length; index++) {
    colorsBySample[(firstValue + index) & 0xffff] =
      OPAQUE | (values[index]! * 0x010101);
  }
}

function convertGrayRow(samples: Frame['pixels']): void {
  rowSamples.set(samples);
  for (let x = 0, { length } = samples; x < length; x++) {
    rowColors[x] = colorsBySample[rowSamples[x]!]!;
  }
}

function convertRgbRow(
  samples: Frame['pixels'],
  { firstValue, values }: LookupTable,
): void {
  for (let x = 0, index = 0; index < samples.length; x++, index += 3) {
    rowColors[x] =
      OPAQUE |
      values[samples[index]! - firstValue]! |
      (values[samples[index + 1]! - firstValue]! << 8) |
      (values[samples[index + 2]! - firstValue]! << 16);
  }
}

/** Writes the RGBA words of a region of a frame to `output`, row by row. */
export function applyLookupTable(
  { pixels, columns, pixelType }: Frame,
  table: LookupTable,
  { left, top, right, bottom }: Bounds,
  output: Int32Array,
): void {
  const isColor = pixelType === 'rgb8';
  const outputRow = rowColors.subarray(0, right - left);
  if (!isColor) loadGrayLevels(table);
  for (let y = top; y < bottom; y++) {
    const start = y * columns + left;
    const end = y * columns + right;
    if (isColor) convertRgbRow(pixels.subarray(start * 3, end * 3), table);
    else convertGrayRow(pixels.subarray(start, end));
    output.set(outputRow, (y - top) * outputRow.length);
  }
}
