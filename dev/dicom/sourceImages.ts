import type { DicomAttributes, PixelArray } from './buildDicomFile.ts';

export interface ImageFormat {
  rows: number;
  columns: number;
  samplesPerPixel: 1 | 3;
  bitsStored: number;
  isSigned: boolean;
  photometricInterpretation: string;
}

export interface SourceImage extends ImageFormat {
  /** Interleaved samples in `photometricInterpretation`, one array per frame. */
  frames: PixelArray[];
  /** Stored values of a grayscale image, or interleaved 8-bit RGB of a colour image. */
  expectedFrames: PixelArray[];
  attributes?: DicomAttributes;
}

// Not square and not multiples of a JPEG block, to expose stride and padding errors.
const ROWS = 35;
const COLUMNS = 42;

/** A smooth pattern from 0 to 1 that differs by channel and frame and has no symmetry. */
function getPatternValue(x: number, y: number, phase: number): number {
  return 0.5 + 0.5 * Math.sin(x / 9 + y / 14 + phase);
}

function createImage(
  overrides: Partial<ImageFormat>,
  { frameCount = 1, blockSize = 1 } = {},
): SourceImage {
  const format: ImageFormat = {
    rows: ROWS,
    columns: COLUMNS,
    samplesPerPixel: 1,
    bitsStored: 8,
    isSigned: false,
    photometricInterpretation: 'MONOCHROME2',
    ...overrides,
  };
  const { bitsStored, isSigned, samplesPerPixel } = format;
  const minimum = isSigned ? -(2 ** (bitsStored - 1)) : 0;
  const UnsignedArray = bitsStored > 8 ? Uint16Array : Uint8Array;
  const frames = Array.from({ length: frameCount }, (_, frameIndex) =>
    new (isSigned ? Int16Array : UnsignedArray)(
      ROWS * COLUMNS * samplesPerPixel,
    ).map((_value, index) => {
      const pixelIndex = Math.floor(index / samplesPerPixel);
      const x = pixelIndex % COLUMNS;
      const y = Math.floor(pixelIndex / COLUMNS);
      const phase = 2 * (index % samplesPerPixel) + 0.7 * frameIndex;
      const value = getPatternValue(
        x - (x % blockSize),
        y - (y % blockSize),
        phase,
      );
      return minimum + Math.round(value * (2 ** bitsStored - 1));
    }),
  );
  return { ...format, frames, expectedFrames: frames };
}

/** PS3.3 C.7.6.3.1.2. */
function convertToYbr(image: SourceImage): SourceImage {
  const frames = image.frames.map((rgb) => {
    const ybr = new Uint8ClampedArray(rgb.length);
    for (let index = 0; index < rgb.length; index += 3) {
      const [red = 0, green = 0, blue = 0] = rgb.subarray(index, index + 3);
      ybr[index] = 0.299 * red + 0.587 * green + 0.114 * blue;
      ybr[index + 1] = -0.1687 * red - 0.3313 * green + 0.5 * blue + 128;
      ybr[index + 2] = 0.5 * red - 0.4187 * green - 0.0813 * blue + 128;
    }
    return new Uint8Array(ybr);
  });
  return { ...image, frames, photometricInterpretation: 'YBR_FULL' };
}

/** Stores each pair of pixels as Y, Y, Cb, Cr, with the first pixel's chrominance. */
function subsampleChrominance(image: SourceImage): SourceImage {
  const frames = image.frames.map((ybr) => {
    const subsampled = new Uint8Array((ybr.length * 2) / 3);
    for (let index = 0; index < ybr.length; index += 6) {
      const [y1 = 0, cb = 0, cr = 0, y2 = 0] = ybr.subarray(index, index + 4);
      subsampled.set([y1, y2, cb, cr], (index * 2) / 3);
    }
    return subsampled;
  });
  return { ...image, frames, photometricInterpretation: 'YBR_FULL_422' };
}

function convertToPlanar(image: SourceImage): SourceImage {
  const frames = image.frames.map((frame) =>
    Uint8Array.from(
      [0, 1, 2].flatMap((channel) =>
        [...frame].filter((_, index) => index % 3 === channel),
      ),
    ),
  );
  return { ...image, frames, attributes: { PlanarConfiguration: 1 } };
}

function getPaletteColor(index: number): number[] {
  return [index, 255 - index, (index * 3) % 256];
}

function addPalette(image: SourceImage): SourceImage {
  const attributes: DicomAttributes = {};
  for (const [channel, name] of ['Red', 'Green', 'Blue'].entries()) {
    attributes[`${name}PaletteColorLookupTableDescriptor`] = [256, 0, 16];
    attributes[`${name}PaletteColorLookupTableData`] = new Uint16Array(256).map(
      (_, index) => getPaletteColor(index)[channel]! * 0x101,
    );
  }
  return {
    ...image,
    attributes,
    photometricInterpretation: 'PALETTE COLOR',
    expectedFrames: image.frames.map((frame) =>
      Uint8Array.from([...frame].flatMap(getPaletteColor)),
    ),
  };
}

const RGB_FORMAT = {
  samplesPerPixel: 3,
  photometricInterpretation: 'RGB',
} as const;
const RGB_IMAGE = createImage(RGB_FORMAT);

export const SOURCE_IMAGES = {
  unsigned8: createImage({}),
  unsigned12: createImage({ bitsStored: 12 }),
  unsigned12Blocks: createImage({ bitsStored: 12 }, { blockSize: 8 }),
  unsigned16: createImage({ bitsStored: 16 }),
  signed12: createImage({ bitsStored: 12, isSigned: true }),
  signed16: createImage({ bitsStored: 16, isSigned: true }),
  monochrome1: createImage({
    bitsStored: 10,
    photometricInterpretation: 'MONOCHROME1',
  }),
  multiFrame: createImage({ bitsStored: 12 }, { frameCount: 3 }),
  palette: addPalette(createImage({})),
  rgb: RGB_IMAGE,
  rgbPlanar: convertToPlanar(RGB_IMAGE),
  rgbMultiFrame: createImage(RGB_FORMAT, { frameCount: 3 }),
  ybrFull: convertToYbr(RGB_IMAGE),
  ybrFull422: subsampleChrominance(convertToYbr(RGB_IMAGE)),
} satisfies Record<string, SourceImage>;
