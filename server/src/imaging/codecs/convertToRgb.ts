import type { PixelFormat } from '../dicom/pixelFormat.ts';
import type { PaletteChannel } from '../dicom/readLuts.ts';
import type { DecodedSamples, Samples } from './decodeSamples.ts';

function applyPalette(
  samples: Samples,
  palette: PaletteChannel[],
  rgb: Uint8ClampedArray,
): void {
  for (const [channel, { firstValue, base64Values }] of palette.entries()) {
    const values = Buffer.from(base64Values, 'base64');
    for (let pixel = 0; pixel < samples.length; pixel++) {
      const index = Math.min(samples[pixel]! - firstValue, values.length - 1);
      rgb[pixel * 3 + channel] = values[Math.max(0, index)]!;
    }
  }
}

function interleaveSamples(
  { samples, isPlanar }: DecodedSamples,
  scale: number,
  output: Uint8ClampedArray,
): void {
  const pixelCount = output.length / 3;
  if (samples.length < output.length) {
    // 4:2:2 data is Y, Y, Cb, Cr for each pair of pixels.
    for (let pixel = 0; pixel < pixelCount; pixel++) {
      const pairStart = (pixel >> 1) * 4;
      output[pixel * 3] = samples[pairStart + (pixel & 1)]! * scale;
      output[pixel * 3 + 1] = samples[pairStart + 2]! * scale;
      output[pixel * 3 + 2] = samples[pairStart + 3]! * scale;
    }
  } else if (!isPlanar && scale === 1) {
    output.set(samples);
  } else {
    const [pixelStride, channelStride] = isPlanar ? [1, pixelCount] : [3, 1];
    for (let channel = 0; channel < 3; channel++) {
      for (let pixel = 0; pixel < pixelCount; pixel++) {
        output[pixel * 3 + channel] =
          samples[pixel * pixelStride + channel * channelStride]! * scale;
      }
    }
  }
}

/** Inverts the equations of PS3.3 C.7.6.3.1.2 in place. */
function convertYbrToRgb(pixels: Uint8ClampedArray, isPartial: boolean): void {
  const [lumaOffset, lumaScale, chromaScale] = isPartial
    ? [16, 255 / 219, 255 / 224]
    : [0, 1, 1];
  for (let index = 0; index < pixels.length; index += 3) {
    const luma = (pixels[index]! - lumaOffset) * lumaScale;
    const blue = (pixels[index + 1]! - 128) * chromaScale;
    const red = (pixels[index + 2]! - 128) * chromaScale;
    pixels[index] = luma + 1.402 * red;
    pixels[index + 1] = luma - 0.344136 * blue - 0.714136 * red;
    pixels[index + 2] = luma + 1.772 * blue;
  }
}

/** Returns interleaved 8-bit R, G and B. */
export function convertToRgb(
  decoded: DecodedSamples,
  { rows, columns, bitsStored, palette }: PixelFormat,
): Uint8Array {
  const { samples, photometric } = decoded;
  const rgb = new Uint8ClampedArray(rows * columns * 3);
  if (palette) {
    applyPalette(samples, palette, rgb);
  } else {
    const bitCount = Math.min(bitsStored, samples.BYTES_PER_ELEMENT * 8);
    interleaveSamples(decoded, 255 / (2 ** bitCount - 1), rgb);
    if (/^YBR_(FULL|PARTIAL)/.test(photometric)) {
      convertYbrToRgb(rgb, photometric.includes('PARTIAL'));
    }
  }
  return new Uint8Array(rgb.buffer);
}
