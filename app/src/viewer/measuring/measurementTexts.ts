import type {
  FrameInfo,
  PixelSpacing,
} from '@sagitta/core/imaging/frameInfo.ts';
import type {
  Measurement,
  PixelValues,
} from '@sagitta/core/measurements/schemas.ts';
import { clampValue } from '../geometry/points.ts';
import type { TranslateText } from '../Viewer.ts';
import {
  computeAngle,
  computeEllipseArea,
  computeLength,
  getSpacingAt,
} from './measurementGeometry.ts';

/** RescaleType (0028,1054) and Units (0054,1001). */
const UNIT_SYMBOLS: Record<string, string> = {
  BQML: 'Bq/ml',
  GML: 'g/ml',
  NONE: '',
};

/** Avoids Intl.NumberFormat, which is a native call on Hermes, because it runs on every frame. */
export function formatDecimal(
  translateText: TranslateText,
  value: number,
  fractionDigits: number,
): string {
  return value
    .toFixed(fractionDigits)
    .replace(/^-(?=[0.]+$)/, '')
    .replace('.', () => translateText('decimalSeparator'));
}

/** Keeps three significant digits of a fractional value, since PET and ADC values can be tiny. */
export function formatModalityValue(
  translateText: TranslateText,
  value: number,
): string {
  const fractionDigits = Number.isInteger(value)
    ? 0
    : clampValue(2 - Math.floor(Math.log10(Math.abs(value))), 0, 9);
  return formatDecimal(translateText, value, fractionDigits);
}

function formatQuantity(
  translateText: TranslateText,
  { valueUnit }: FrameInfo,
  value: number,
): string {
  const symbol = valueUnit && (UNIT_SYMBOLS[valueUnit] ?? valueUnit);
  const text =
    valueUnit === 'HU'
      ? formatDecimal(translateText, value, Number.isInteger(value) ? 0 : 1)
      : formatModalityValue(translateText, value);
  return symbol ? `${text} ${symbol}` : text;
}

export function formatPixel(
  translateText: TranslateText,
  info: FrameInfo,
  values: PixelValues,
): string {
  return 'rgb' in values
    ? `RGB ${values.rgb.join(' ')}`
    : formatQuantity(translateText, info, values.mean);
}

/** Says of a size on a projection whether the file corrects it for magnification. */
export function qualifySize(
  translateText: TranslateText,
  size: string,
  spacing: PixelSpacing | null,
): string {
  if (spacing?.source === 'detector')
    return translateText('atDetector', { size });
  if (spacing?.source === 'calibrated')
    return translateText('calibrated', { size });
  return size;
}

/** A measurement's results, one per line. A key image and an unfinished angle have none. */
export function formatMeasurementLines(
  translateText: TranslateText,
  info: FrameInfo,
  {
    kind,
    points,
    pixelValues,
  }: Pick<Measurement, 'kind' | 'points' | 'pixelValues'>,
): string[] {
  if (kind === 'probe')
    return pixelValues ? [formatPixel(translateText, info, pixelValues)] : [];
  const [first, second, third] = points;
  if (!first || !second) return [];
  if (kind === 'angle') {
    return third
      ? [
          `${formatDecimal(translateText, computeAngle(info, first, second, third), 1)}°`,
        ]
      : [];
  }
  const spacing = getSpacingAt(info, points);
  const formatSize = (size: number, exponent = ''): string =>
    qualifySize(
      translateText,
      `${formatDecimal(translateText, size, size < 1 ? 2 : 1)} ${spacing ? 'mm' : 'px'}${exponent}`,
      spacing,
    );
  if (kind === 'distance')
    return [formatSize(computeLength(first, second, spacing))];
  const statistics =
    pixelValues && 'mean' in pixelValues
      ? (['mean', 'standardDeviation'] as const).map((name) =>
          translateText(name, {
            value: formatQuantity(translateText, info, pixelValues[name]),
          }),
        )
      : [];
  return [
    ...statistics,
    translateText('area', {
      value: formatSize(computeEllipseArea(first, second, spacing), '²'),
    }),
  ];
}
