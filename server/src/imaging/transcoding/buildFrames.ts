import {
  MAX_QUANTIZED_LEVEL,
  PREVIEW_FACTOR,
  type Frame,
} from '@sagitta/core/imaging/frame.ts';
import type { FrameReference } from '@sagitta/core/imaging/frameInfo.ts';
import { reduceFrame } from '@sagitta/core/imaging/reduceFrame.ts';
import { convertToRgb } from '../codecs/convertToRgb.ts';
import type { DecodedSamples, Samples } from '../codecs/decodeSamples.ts';
import type { PixelFormat } from '../dicom/pixelFormat.ts';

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

export function buildPreviewFrame(frame: Frame): Frame {
  return { ...reduceFrame(frame, PREVIEW_FACTOR), isPreview: true };
}
