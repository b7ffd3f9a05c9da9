import { MAX_QUANTIZED_LEVEL, type Frame, type FrameHeader } from './frame.ts';
import type { FrameInfo, Lut, VoiWindow } from './frameInfo.ts';

/** The value-of-interest transform: a window, or one of the file's VOI LUTs. */
export type Voi = VoiWindow | Lut;

type ModalityInfo = Pick<FrameInfo, 'rescale' | 'modalityLut'>;
type ValueRange = Pick<FrameHeader, 'pixelType' | 'minValue' | 'maxValue'>;

/** The display value of a sample is `values[sample - firstValue]`. */
export interface LookupTable {
  firstValue: number;
  values: Uint8Array;
}

const SOFT_TISSUE_WINDOW: VoiWindow = {
  center: 40,
  width: 400,
  function: 'LINEAR',
};

export function isVoiWindow(voi: Voi): voi is VoiWindow {
  return 'center' in voi;
}

/** Inputs outside a LUT take its first or last entry (PS3.3 C.11.1.1). */
function applyLut({ firstValue, values }: Lut, input: number): number {
  const index = Math.round(input) - firstValue;
  return values[Math.max(0, Math.min(values.length - 1, index))]!;
}

export function convertToModalityValue(
  { modalityLut, rescale }: ModalityInfo,
  storedValue: number,
): number {
  return modalityLut
    ? applyLut(modalityLut, storedValue)
    : storedValue * rescale.slope + rescale.intercept;
}

/** The value of a grayscale frame at column `x` and row `y`, in modality units. */
export function getModalityValue(
  frame: Frame,
  info: ModalityInfo,
  x: number,
  y: number,
): number {
  const storedValues = frame.exactValues ?? frame.pixels;
  return convertToModalityValue(info, storedValues[y * frame.columns + x]!);
}

function createRangeWindow(first: number, last: number): VoiWindow {
  const width = Math.abs(last - first) || 1;
  const center = Math.min(first, last) + width / 2;
  return { center, width, function: 'LINEAR_EXACT' };
}

/** The window that a drag starts from. For a VOI LUT, it spans the LUT's inputs. */
export function convertToWindow(voi: Voi): VoiWindow {
  return isVoiWindow(voi)
    ? voi
    : createRangeWindow(voi.firstValue, voi.firstValue + voi.values.length - 1);
}

/**
 * The file's first window, else its first VOI LUT. Without either: soft tissue
 * for Hounsfield units, all 256 levels for 8-bit data, else the frame's range.
 */
export function getDefaultVoi(frame: ValueRange, info: FrameInfo): Voi {
  const fileVoi = info.windows[0] ?? info.voiLuts[0];
  if (fileVoi) return fileVoi;
  const isEightBit = frame.pixelType === 'uint8' || frame.pixelType === 'rgb8';
  if (info.valueUnit === 'HU' && !isEightBit) return SOFT_TISSUE_WINDOW;
  const isBinary = frame.pixelType === 'uint8' && frame.maxValue <= 1;
  const [first, last] =
    isEightBit && !isBinary ? [0, 255] : [frame.minValue, frame.maxValue];
  return createRangeWindow(
    convertToModalityValue(info, first),
    convertToModalityValue(info, last),
  );
}

/** Maps a modality value to 0..255, unclamped (PS3.3 C.11.2.1.2 and C.11.2.1.3). */
function createVoiFunction(voi: Voi): (value: number) => number {
  if (!isVoiWindow(voi)) {
    const scale = 255 / (2 ** voi.bitsPerEntry - 1);
    return (value) => applyLut(voi, value) * scale;
  }
  if (voi.function === 'SIGMOID') {
    const { center, width } = voi;
    return (value) => 255 / (1 + Math.exp((-4 * (value - center)) / width));
  }
  // LINEAR is undefined below a width of 1, which fractional values need.
  const isExact = voi.function === 'LINEAR_EXACT' || voi.width < 1;
  const center = isExact ? voi.center : voi.center - 0.5;
  const width = isExact ? voi.width : voi.width - 1;
  if (width <= 0) return (value) => (value > center ? 255 : 0);
  return (value) => ((value - center) / width + 0.5) * 255;
}

const monotonicityByLut = new WeakMap<Lut, boolean>();

/** Null stands for a rescale, which is monotonic like every window. */
function isMonotonic(lut: Lut | null): boolean {
  if (!lut) return true;
  if (!monotonicityByLut.has(lut)) {
    const { values } = lut;
    const { length } = values;
    const direction = values[length - 1]! < values[0]! ? -1 : 1;
    let index = 1;
    while (
      index < length &&
      (values[index]! - values[index - 1]!) * direction >= 0
    )
      index++;
    monotonicityByLut.set(lut, index >= length);
  }
  return monotonicityByLut.get(lut)!;
}

/**
 * Fills the entries between two known ones by bisection. With 256 levels, 65,536
 * entries take about 2,000 calls of `computeEntry`, which a phone can afford per frame.
 */
function fillMonotonicRange(
  values: Uint8Array,
  firstIndex: number,
  lastIndex: number,
  computeEntry: (index: number) => number,
): void {
  if (lastIndex - firstIndex < 2) return;
  if (values[firstIndex] === values[lastIndex]) {
    values.fill(values[firstIndex]!, firstIndex, lastIndex);
    return;
  }
  const middleIndex = (firstIndex + lastIndex) >> 1;
  values[middleIndex] = computeEntry(middleIndex);
  fillMonotonicRange(values, firstIndex, middleIndex, computeEntry);
  fillMonotonicRange(values, middleIndex, lastIndex, computeEntry);
}

/**
 * Builds the table from `frame.pixels` to 8-bit display values. It spans only
 * the frame's range, about 4,000 entries for CT, so a window drag can rebuild it
 * on every move. For `rgb8` it applies to each channel. `isInverted` is the
 * reader's choice, on top of the file's own polarity.
 */
export function buildLookupTable(
  frame: ValueRange,
  info: ModalityInfo & Pick<FrameInfo, 'isMinimumWhite'>,
  voi: Voi,
  isInverted = false,
): LookupTable {
  const { minValue, maxValue } = frame;
  const isQuantized = frame.pixelType === 'quantized';
  const lastIndex = isQuantized ? MAX_QUANTIZED_LEVEL : maxValue - minValue;
  const step = isQuantized ? (maxValue - minValue) / lastIndex : 1;
  const applyVoi = createVoiFunction(voi);
  const inversionMask = info.isMinimumWhite === isInverted ? 0 : 255;
  const values = new Uint8Array(lastIndex + 1);
  function computeEntry(index: number): number {
    const level = applyVoi(
      convertToModalityValue(info, minValue + index * step),
    );
    return (level <= 0 ? 0 : level >= 255 ? 255 : level + 0.5) ^ inversionMask;
  }
  if (isMonotonic(info.modalityLut) && (isVoiWindow(voi) || isMonotonic(voi))) {
    values[0] = computeEntry(0);
    values[lastIndex] = computeEntry(lastIndex);
    fillMonotonicRange(values, 0, lastIndex, computeEntry);
  } else {
    for (let index = 0; index <= lastIndex; index++) {
      values[index] = computeEntry(index);
    }
  }
  return { firstValue: isQuantized ? 0 : minValue, values };
}
