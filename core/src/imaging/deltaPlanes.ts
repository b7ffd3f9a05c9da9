// The body of a version 1 frame. A sample is stored as its difference from the
// previous one, zigzag-coded so that small differences of either sign are small
// numbers. A range from `start` up to `end` predicts its first sample from 0.
import { createDataView } from './ByteQueue.ts';
import { countPixelBytes, type Frame, type Words } from './frame.ts';

/** Low bytes go to the first half of `planes`, and high bytes to the second. */
export function encodeWordPlanes(
  words: Words,
  planes: Uint8Array,
  start: number,
  end: number,
): void {
  const highOffset = words.length;
  let previous = 0;
  for (let index = start; index < end; index++) {
    const value = words[index]!;
    const delta = ((value - previous) << 16) >> 16;
    const zigzag = (delta << 1) ^ (delta >> 15);
    planes[index] = zigzag;
    planes[highOffset + index] = zigzag >> 8;
    previous = value;
  }
}

export function decodeWordPlanes(
  planes: Uint8Array,
  words: Words,
  start: number,
  end: number,
): void {
  const highOffset = words.length;
  let value = 0;
  for (let index = start; index < end; index++) {
    const zigzag = planes[index]! | (planes[highOffset + index]! << 8);
    value = (value + ((zigzag >> 1) ^ -(zigzag & 1))) & 0xffff;
    words[index] = value;
  }
}

/** One byte needs no zigzag: deflate codes each byte value on its own. */
function encodeBytePlane(
  bytes: Uint8Array,
  plane: Uint8Array,
  start: number,
  end: number,
): void {
  let previous = 0;
  for (let index = start; index < end; index++) {
    plane[index] = bytes[index]! - previous;
    previous = bytes[index]!;
  }
}

function decodeBytePlane(
  plane: Uint8Array,
  bytes: Uint8Array,
  start: number,
  end: number,
): void {
  let value = 0;
  for (let index = start; index < end; index++) {
    value += plane[index]!;
    bytes[index] = value;
  }
}

/** The planes are G, R - G and B - G, so the last two are zero wherever the image is gray. */
function encodeRgbPlanes(
  rgb: Uint8Array,
  planes: Uint8Array,
  start: number,
  end: number,
): void {
  const pixelCount = rgb.length / 3;
  let previousGreen = 0;
  let previousRed = 0;
  let previousBlue = 0;
  for (let index = start; index < end; index++) {
    const green = rgb[index * 3 + 1]!;
    const red = rgb[index * 3]! - green;
    const blue = rgb[index * 3 + 2]! - green;
    planes[index] = green - previousGreen;
    planes[pixelCount + index] = red - previousRed;
    planes[2 * pixelCount + index] = blue - previousBlue;
    previousGreen = green;
    previousRed = red;
    previousBlue = blue;
  }
}

function decodeRgbPlanes(
  planes: Uint8Array,
  rgb: Uint8Array,
  start: number,
  end: number,
): void {
  const pixelCount = rgb.length / 3;
  let green = 0;
  let red = 0;
  let blue = 0;
  for (let index = start; index < end; index++) {
    green += planes[index]!;
    red += planes[pixelCount + index]!;
    blue += planes[2 * pixelCount + index]!;
    rgb[index * 3] = red + green;
    rgb[index * 3 + 1] = green;
    rgb[index * 3 + 2] = blue + green;
  }
}

export function encodeDeltaPlanes(frame: Frame): Uint8Array {
  const { rows, columns, pixels, exactValues } = frame;
  const planes = new Uint8Array(countPixelBytes(frame));
  for (let start = 0; start < rows * columns; start += columns) {
    if (!(pixels instanceof Uint8Array)) {
      encodeWordPlanes(pixels, planes, start, start + columns);
    } else if (frame.pixelType === 'rgb8') {
      encodeRgbPlanes(pixels, planes, start, start + columns);
    } else {
      encodeBytePlane(pixels, planes, start, start + columns);
    }
  }
  const view = createDataView(planes.subarray(pixels.byteLength));
  exactValues?.forEach((value, index) =>
    view.setFloat64(index * 8, value, true),
  );
  return planes;
}

/** Returns a function that decodes the row of `frame` whose first pixel has the index `start`. */
export function createPlaneRowDecoder(
  planes: Uint8Array,
  { columns, pixelType, pixels, exactValues }: Frame,
): (start: number) => void {
  const view = createDataView(planes.subarray(pixels.byteLength));
  return (start) => {
    const end = start + columns;
    if (!(pixels instanceof Uint8Array)) {
      decodeWordPlanes(planes, pixels, start, end);
    } else if (pixelType === 'rgb8') {
      decodeRgbPlanes(planes, pixels, start, end);
    } else {
      decodeBytePlane(planes, pixels, start, end);
    }
    if (!exactValues) return;
    for (let index = start; index < end; index++) {
      exactValues[index] = view.getFloat64(index * 8, true);
    }
  };
}
