import type { Frame } from '@sagitta/core/imaging/frame.ts';
import type { FrameInfo } from '@sagitta/core/imaging/frameInfo.ts';
import { getModalityValue } from '@sagitta/core/imaging/lookupTable.ts';
import type { PixelValues } from '@sagitta/core/measurements/schemas.ts';
import { clampValue, getBounds, type Point } from '../geometry/points.ts';

type ModalityInfo = Pick<FrameInfo, 'rescale' | 'modalityLut'>;

export function readPixel(
  frame: Frame,
  info: ModalityInfo,
  point: Point,
): PixelValues | null {
  const x = clampValue(Math.floor(point[0]), 0, frame.columns - 1);
  const y = clampValue(Math.floor(point[1]), 0, frame.rows - 1);
  if (frame.pixelType === 'rgb8') {
    const offset = (y * frame.columns + x) * 3;
    return { rgb: [...frame.pixels.subarray(offset, offset + 3)] };
  }
  const mean = getModalityValue(frame, info, x, y);
  return Number.isFinite(mean) ? { mean, standardDeviation: 0 } : null;
}

/** The mean and population standard deviation of the pixels whose centres lie in the ellipse. */
export function readEllipse(
  frame: Frame,
  info: ModalityInfo,
  corners: Point[],
): PixelValues | null {
  if (frame.pixelType === 'rgb8') return null;
  const { left, top, right, bottom } = getBounds(corners);
  const centerX = (left + right) / 2;
  let count = 0;
  let mean = 0;
  let squaredDeviations = 0;
  for (let y = Math.ceil(top - 0.5); y + 0.5 <= bottom; y++) {
    const offsetY = (2 * (y + 0.5) - top - bottom) / (bottom - top);
    const halfWidth = (centerX - left) * Math.sqrt(1 - offsetY ** 2);
    for (
      let x = Math.ceil(centerX - halfWidth - 0.5);
      x + 0.5 <= centerX + halfWidth;
      x++
    ) {
      const value = getModalityValue(frame, info, x, y);
      if (!Number.isFinite(value)) continue;
      // Welford's update, which keeps its precision when the mean is large.
      const deviation = value - mean;
      mean += deviation / ++count;
      squaredDeviations += deviation * (value - mean);
    }
  }
  return count > 0
    ? { mean, standardDeviation: Math.sqrt(squaredDeviations / count) }
    : null;
}
