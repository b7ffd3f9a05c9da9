import {
  allocateFrame,
  type Frame,
} from '@sagitta/core/imaging/frameFormat.ts';

/**
 * Averages blocks of `factor` x `factor` pixels, for display only. Skipping
 * pixels instead could hide a microcalcification.
 */
export function reduceFrame(frame: Frame, factor: number): Frame {
  if (factor === 1) return frame;
  const { rows, columns, pixels } = frame;
  const reduced = allocateFrame({
    ...frame,
    pixelType: frame.pixelType === 'quantized' ? 'uint16' : frame.pixelType,
    rows: Math.ceil(rows / factor),
    columns: Math.ceil(columns / factor),
  });
  const channelCount = frame.pixelType === 'rgb8' ? 3 : 1;
  let outputIndex = 0;
  for (let top = 0; top < rows; top += factor) {
    const bottom = Math.min(rows, top + factor);
    for (let left = 0; left < columns; left += factor) {
      const right = Math.min(columns, left + factor);
      for (let channel = 0; channel < channelCount; channel++) {
        let sum = 0;
        for (let y = top; y < bottom; y++) {
          for (let x = left; x < right; x++)
            sum += pixels[(y * columns + x) * channelCount + channel]!;
        }
        reduced.pixels[outputIndex++] = Math.round(
          sum / ((bottom - top) * (right - left)),
        );
      }
    }
  }
  return reduced;
}
