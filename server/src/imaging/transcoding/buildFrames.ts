import {
  allocateFrame,
  MAX_QUANTIZED_LEVEL,
  type Frame,
} from '@sagitta/core/imaging/frameFormat.ts';
import type { FrameReference } from '@sagitta/core/imaging/frameInfo.ts';
import { convertToRgb } from '../codecs/convertToRgb.ts';
import type { DecodedSamples, Samples } from '../codecs/decodeSamples.ts';
import type { PixelFormat } from '../dicom/pixelFormat.ts';

export const PREVIEW_FACTOR = 4;

type FrameContent = Pick<
  Frame,
  'pixelType' | 'pixels' | 'exactValues' | 'minValue' | 'maxValue'
>;

/** NaN and infinite values, which pad floating-point images, are left out. */
function findValueRange(
  samples: Samples,
): Pick<Frame, 'minValue' | 'maxValue'> {
  let minValue = samples.find(Number.isFinite) ?? 0;
  let maxValue = minValue;
  for (let index = 0; index < samples.length; index++) {
    const value = samples[index]!;
    if (value < minValue && value !== -Infinity) minValue = value;
    if (value > maxValue && value !== Infinity) maxValue = value;
  }
  return { minValue, maxValue };
}

function buildGrayscaleContent(samples: Samples): FrameContent {
  const content = { ...findValueRange(samples), exactValues: null };
  if (samples instanceof Uint8Array) {
    return { ...content, pixelType: 'uint8', pixels: samples };
  }
  if (samples instanceof Uint16Array) {
    return { ...content, pixelType: 'uint16', pixels: samples };
  }
  if (samples instanceof Int16Array) {
    return { ...content, pixelType: 'int16', pixels: samples };
  }
  const { minValue, maxValue } = content;
  const scale = MAX_QUANTIZED_LEVEL / (maxValue - minValue || 1);
  const exactValues = new Float64Array(samples);
  const pixels = new Uint16Array(samples.length).map((_, index) =>
    Math.round((exactValues[index]! - minValue) * scale),
  );
  return { ...content, pixelType: 'quantized', pixels, exactValues };
}

export function buildFullFrame(
  reference: FrameReference,
  decoded: DecodedSamples,
  format: PixelFormat,
): Frame {
  const content: FrameContent = format.photometric.startsWith('MONOCHROME')
    ? buildGrayscaleContent(decoded.samples)
    : {
        pixelType: 'rgb8',
        pixels: convertToRgb(decoded, format),
        exactValues: null,
        minValue: 0,
        maxValue: 255,
      };
  const { rows, columns } = format;
  return { ...reference, ...content, rows, columns, isPreview: false };
}

function averageBlocks(
  { rows, columns }: Frame,
  source: Samples,
  target: Samples,
): void {
  const channelCount = source.length / (rows * columns);
  const isRounded = !(target instanceof Float64Array);
  let targetIndex = 0;
  for (let top = 0; top < rows; top += PREVIEW_FACTOR) {
    const bottom = Math.min(top + PREVIEW_FACTOR, rows);
    for (let left = 0; left < columns; left += PREVIEW_FACTOR) {
      const right = Math.min(left + PREVIEW_FACTOR, columns);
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

export function buildPreviewFrame(frame: Frame): Frame {
  const preview = allocateFrame({
    ...frame,
    isPreview: true,
    rows: Math.ceil(frame.rows / PREVIEW_FACTOR),
    columns: Math.ceil(frame.columns / PREVIEW_FACTOR),
  });
  averageBlocks(frame, frame.pixels, preview.pixels);
  if (frame.exactValues && preview.exactValues) {
    averageBlocks(frame, frame.exactValues, preview.exactValues);
  }
  return preview;
}
