import { allocateFrame, type Frame } from './frame.ts';

type Samples = Frame['pixels'] | Float64Array;

function averageBlocks(
  { rows, columns }: Frame,
  factor: number,
  source: Samples,
  target: Samples,
): void {
  const channelCount = source.length / (rows * columns);
  const isRounded = !(target instanceof Float64Array);
  let targetIndex = 0;
  for (let top = 0; top < rows; top += factor) {
    const bottom = Math.min(top + factor, rows);
    for (let left = 0; left < columns; left += factor) {
      const right = Math.min(left + factor, columns);
      for (let channel = 0; channel < channelCount; channel++) {
        let sum = 0;
        for (let y = top; y < bottom; y++) {
          for (let x = left; x < right; x++) {
            sum += source[(y * columns + x) * channelCount + channel]!;
          }
        }
        const mean = sum / ((bottom - top) * (right - left));
        target[targetIndex++] = isRounded ? Math.round(mean) : mean;
      }
    }
  }
}

/**
 * Averages blocks of `factor` x `factor` pixels, for display only. Skipping
 * pixels instead could hide a microcalcification.
 */
export function reduceFrame(frame: Frame, factor: number): Frame {
  if (factor === 1) return frame;
  const reduced = allocateFrame({
    ...frame,
    rows: Math.ceil(frame.rows / factor),
    columns: Math.ceil(frame.columns / factor),
  });
  averageBlocks(frame, factor, frame.pixels, reduced.pixels);
  if (frame.exactValues && reduced.exactValues) {
    averageBlocks(frame, factor, frame.exactValues, reduced.exactValues);
  }
  return reduced;
}
