import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import type { ElementHeader } from '@sagitta/core/dicom/elements.ts';
import { TAGS } from '@sagitta/core/dicom/tags.ts';
import type { Compression } from '@sagitta/core/dicom/transferSyntaxes.ts';
import { MAX_FRAMES_PER_INSTANCE } from '@sagitta/core/imaging/frameInfo.ts';
import { readPalette, type PaletteChannel } from './readLuts.ts';

/** A stitched full-spine radiograph has about 30 million. */
const MAX_FRAME_SAMPLES = 2 ** 27;
const MAX_INSTANCE_SAMPLES = 2 ** 34;

const SAMPLE_COUNTS = new Map([
  ['MONOCHROME1', 1],
  ['MONOCHROME2', 1],
  ['PALETTE COLOR', 1],
  ['RGB', 3],
  ['YBR_FULL', 3],
  ['YBR_FULL_422', 3],
  ['YBR_PARTIAL_422', 3],
  ['YBR_ICT', 3],
  ['YBR_RCT', 3],
]);

/** The Image Pixel module (PS3.3 C.7.6.3). */
export interface PixelFormat {
  rows: number;
  columns: number;
  frameCount: number;
  samplesPerPixel: number;
  photometric: string;
  isPlanar: boolean;
  bitsAllocated: number;
  bitsStored: number;
  highBit: number;
  isSigned: boolean;
  isFloat: boolean;
  /** The size of the words whose bytes are reversed, or 1 in little endian. */
  swapBytes: number;
  palette: PaletteChannel[] | null;
}

/** What it takes to find and decode any frame of a stored file. */
export interface PixelLayout extends PixelFormat {
  compression: Compression;
  /** Encapsulated data: the offset of each frame's first item, then the end of the last. */
  frameOffsets: number[] | null;
  /** The size of a frame that isn't compressed. */
  frameBitCount: number;
}

export function readPixelFormat(
  dataSet: DataSet,
  pixelElement: ElementHeader,
): PixelFormat {
  const rows = dataSet.getBinaryNumber('Rows');
  const columns = dataSet.getBinaryNumber('Columns');
  const bitsAllocated = dataSet.getBinaryNumber('BitsAllocated');
  const frameCount = dataSet.getNumber('NumberOfFrames') || 1;
  if (!rows || !columns || !bitsAllocated || frameCount !== frameCount >>> 0) {
    throw new DicomError(
      'dicom_dimensions_mismatch',
      `Rows ${rows}, Columns ${columns}, BitsAllocated ${bitsAllocated} and NumberOfFrames ${frameCount} describe no image`,
    );
  }
  const samplesPerPixel = dataSet.getBinaryNumber('SamplesPerPixel') || 1;
  const photometric =
    dataSet.getText('PhotometricInterpretation').toUpperCase() ||
    (samplesPerPixel === 3 ? 'RGB' : 'MONOCHROME2');
  const bitsStored = Math.min(
    dataSet.getBinaryNumber('BitsStored') || bitsAllocated,
    bitsAllocated,
  );
  const highBit = dataSet.getBinaryNumber('HighBit') ?? 0;
  const isSigned = dataSet.getBinaryNumber('PixelRepresentation') === 1;
  const wordBytes = Math.max(
    bitsAllocated / 8,
    pixelElement.vr === 'OW' ? 2 : 1,
  );
  return {
    rows,
    columns,
    frameCount,
    samplesPerPixel,
    photometric,
    isPlanar: dataSet.getBinaryNumber('PlanarConfiguration') === 1,
    bitsAllocated,
    bitsStored,
    highBit:
      highBit >= bitsStored && highBit < bitsAllocated
        ? highBit
        : bitsStored - 1,
    isSigned,
    isFloat: pixelElement.tag !== TAGS.PixelData,
    swapBytes: dataSet.encoding.isLittleEndian ? 1 : wordBytes,
    palette:
      photometric === 'PALETTE COLOR' ? readPalette(dataSet, isSigned) : null,
  };
}

/** Uncompressed 4:2:2 data has two samples per pixel (PS3.3 C.7.6.3.1.2). */
export function getFrameBitCount(format: PixelFormat): number {
  const sampleCount = format.photometric.endsWith('_422')
    ? 2
    : format.samplesPerPixel;
  return format.rows * format.columns * sampleCount * format.bitsAllocated;
}

export function isSupportedFormat(
  format: PixelFormat,
  compression: Compression,
): boolean {
  const { bitsAllocated, photometric } = format;
  const isDepthSupported =
    compression === 'codestream'
      ? bitsAllocated <= 16
      : (format.isFloat ? [32, 64] : [1, 8, 16, 32]).includes(bitsAllocated);
  return (
    isDepthSupported &&
    SAMPLE_COUNTS.get(photometric) === format.samplesPerPixel &&
    (photometric !== 'PALETTE COLOR' || format.palette !== null)
  );
}

export function isWithinSizeLimits(format: PixelFormat): boolean {
  const { rows, columns, samplesPerPixel, frameCount } = format;
  const sampleCount = rows * columns * samplesPerPixel;
  return (
    sampleCount <= MAX_FRAME_SAMPLES &&
    sampleCount * frameCount <= MAX_INSTANCE_SAMPLES &&
    frameCount <= MAX_FRAMES_PER_INSTANCE
  );
}
