import { crc32 } from 'node:zlib';
import { createRandom } from '../createRandom.ts';
import { clampValue, interpolateLinearly } from '../geometry/polygon.ts';

// Every image here is square, and `size` is its side in pixels.

export const MAX_STORED_VALUE = 4095;

const NOISE_SIZE = 512;

/** A separable three-tap blur, in place. `weight` is that of each neighbour. */
export function blurImage(
  values: Float32Array,
  size: number,
  weight: number,
): Float32Array {
  const centerWeight = 1 - 2 * weight;
  const previousRow = values.slice(0, size);
  for (let rowStart = size; rowStart < values.length - size; rowStart += size) {
    for (let column = 0; column < size; column++) {
      const index = rowStart + column;
      const value = values[index]!;
      values[index] =
        centerWeight * value +
        weight * (previousRow[column]! + values[index + size]!);
      previousRow[column] = value;
    }
    let previous = values[rowStart]!;
    for (let index = rowStart + 1; index < rowStart + size - 1; index++) {
      const value = values[index]!;
      values[index] =
        centerWeight * value + weight * (previous + values[index + 1]!);
      previous = value;
    }
  }
  return values;
}

/** Bilinear resampling that keeps the field of view. */
export function resizeImage(
  values: Float32Array,
  size: number,
  outputSize: number,
): Float32Array {
  const output = new Float32Array(outputSize ** 2);
  const positions = Float64Array.from({ length: outputSize }, (_, index) =>
    clampValue(((index + 0.5) * size) / outputSize - 0.5, 0, size - 1.001),
  );
  for (let row = 0; row < outputSize; row++) {
    const y = positions[row]!;
    for (let column = 0; column < outputSize; column++) {
      const x = positions[column]!;
      const index = (y | 0) * size + (x | 0);
      const upper = interpolateLinearly(
        values[index]!,
        values[index + 1]!,
        x - (x | 0),
      );
      const lower = interpolateLinearly(
        values[index + size]!,
        values[index + size + 1]!,
        x - (x | 0),
      );
      output[row * outputSize + column] = interpolateLinearly(
        upper,
        lower,
        y - (y | 0),
      );
    }
  }
  return output;
}

/** Spatially correlated noise with a standard deviation of 1. */
function createNoiseTexture(): Float32Array {
  const random = createRandom('noise');
  // blurImage leaves the border as it is, so the border is cropped.
  const paddedSize = NOISE_SIZE + 2;
  const padded = blurImage(
    new Float32Array(paddedSize ** 2).map(() => random() - random()),
    paddedSize,
    0.22,
  );
  const texture = new Float32Array(NOISE_SIZE ** 2);
  for (let row = 0; row < NOISE_SIZE; row++) {
    const start = (row + 1) * paddedSize + 1;
    texture.set(padded.subarray(start, start + NOISE_SIZE), row * NOISE_SIZE);
  }
  const deviation = Math.sqrt(
    texture.reduce((sum, value) => sum + value * value, 0) / texture.length,
  );
  return texture.map((value) => value / deviation);
}

const NOISE_TEXTURE = createNoiseTexture();

/** Returns `values` minus `intercept` as 12-bit samples, with noise that depends on `seed`. */
export function quantizeWithNoise(
  values: Float32Array,
  {
    intercept,
    noiseDeviation,
    seed,
  }: { intercept: number; noiseDeviation: number; seed: string },
): Uint16Array {
  const samples = new Uint16Array(values.length);
  const indexMask = NOISE_TEXTURE.length - 1;
  const offset = crc32(seed) & indexMask;
  for (let index = 0; index < values.length; index++) {
    const noise = noiseDeviation * NOISE_TEXTURE[(index + offset) & indexMask]!;
    samples[index] = clampValue(
      values[index]! - intercept + noise + 0.5,
      0,
      MAX_STORED_VALUE,
    );
  }
  return samples;
}
