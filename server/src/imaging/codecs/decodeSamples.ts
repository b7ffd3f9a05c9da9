import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import type { PixelFormat, PixelLayout } from '../dicom/pixelFormat.ts';
import {
  readCodestreamInfo,
  verifyCodestreamSize,
  type CodestreamInfo,
} from './codestreamInfo.ts';
import { decodeLosslessJpeg } from './decodeLosslessJpeg.ts';
import { decodeRle } from './decodeRle.ts';
import { decodeWithWasm } from './decodeWithWasm.ts';
import {
  clearSignFlag,
  extractCompleteTiles,
  hasColorTransform,
} from './jpeg2000Markers.ts';
import { labelJpegAsRgb } from './jpegSegments.ts';

type Cells = Uint8Array | Uint16Array | Uint32Array;
export type Samples =
  Cells | Int16Array | Int32Array | Float32Array | Float64Array;

/** A frame's stored values, with the colour model that the codec left them in. */
export interface DecodedSamples {
  samples: Samples;
  photometric: string;
  isPlanar: boolean;
}

/** Takes `bitCount` bits from `highBit` down, which drops overlays kept in the other bits. */
function extractBits(
  cells: Cells,
  bitCount: number,
  highBit: number,
  isSigned: boolean,
): Samples {
  const SignedArray = cells instanceof Uint32Array ? Int32Array : Int16Array;
  let values: Samples = cells;
  if (isSigned) {
    // There is no signed 8-bit pixel type. Wider cells are converted in place.
    values =
      cells instanceof Uint8Array
        ? new Int16Array(cells.length)
        : new SignedArray(cells.buffer as ArrayBuffer);
  }
  if (
    bitCount >= values.BYTES_PER_ELEMENT * 8 &&
    values.buffer === cells.buffer
  )
    return values;
  const leftShift = 31 - highBit;
  const rightShift = 32 - bitCount;
  for (let index = 0; index < cells.length; index++) {
    const aligned = cells[index]! << leftShift;
    values[index] = isSigned ? aligned >> rightShift : aligned >>> rightShift;
  }
  return values;
}

function readNativeSamples(
  bytes: Uint8Array,
  bitOffset: number,
  layout: PixelLayout,
): Samples {
  const { bitsAllocated, frameBitCount } = layout;
  if (bitsAllocated === 1) {
    return new Uint8Array(frameBitCount).map((_, index) => {
      const bitIndex = bitOffset + index;
      return (bytes[bitIndex >>> 3]! >> (bitIndex & 7)) & 1;
    });
  }
  // The copy is aligned for any sample size.
  const { buffer } = new Uint8Array(
    bytes.subarray(bitOffset / 8, (bitOffset + frameBitCount) / 8),
  );
  if (layout.isFloat) {
    return bitsAllocated === 32
      ? new Float32Array(buffer)
      : new Float64Array(buffer);
  }
  const WideArray = bitsAllocated === 16 ? Uint16Array : Uint32Array;
  const cells =
    bitsAllocated === 8 ? new Uint8Array(buffer) : new WideArray(buffer);
  return extractBits(cells, layout.bitsStored, layout.highBit, layout.isSigned);
}

async function decodeCells(
  codestream: Uint8Array,
  info: CodestreamInfo,
): Promise<{ cells: Cells; isPlanar: boolean }> {
  const { codec, precision } = info;
  if (codec === 'jpegLossless') {
    return { cells: decodeLosslessJpeg(codestream, info), isPlanar: false };
  }
  if (info.isSigned && precision <= 8) {
    // The JPEG 2000 decoders clamp one-byte samples at 0.
    const { bytes } = await decodeWithWasm(codec, clearSignFlag(codestream));
    const offset = 2 ** (precision - 1);
    return {
      cells: new Uint16Array(bytes).map((value) => value - offset),
      isPlanar: false,
    };
  }
  const { bytes, isPlanar } = await decodeWithWasm(codec, codestream);
  return {
    cells: precision > 8 ? new Uint16Array(bytes.buffer) : bytes,
    isPlanar,
  };
}

async function decodeCodestream(
  bytes: Uint8Array,
  format: PixelFormat,
): Promise<DecodedSamples> {
  const info = readCodestreamInfo(bytes);
  if (!info || info.precision > 16) {
    throw new DicomError('dicom_invalid', 'codestream has no supported header');
  }
  verifyCodestreamSize(info, format);
  const { codec } = info;
  const isColor = info.samplesPerPixel === 3;
  let { photometric } = format;
  let codestream = bytes.subarray(info.offset);
  if (codec === 'jpeg2000' || codec === 'htj2k') {
    codestream = extractCompleteTiles(codestream);
    if (isColor && hasColorTransform(codestream)) photometric = 'RGB';
  } else if (isColor && (codec === 'jpeg' || codec === 'jpeg12Bit')) {
    if (photometric === 'RGB') codestream = labelJpegAsRgb(codestream);
    photometric = 'RGB';
  }

  const { cells, isPlanar } = await decodeCells(codestream, info);
  if (cells.length !== info.rows * info.columns * info.samplesPerPixel) {
    throw new DicomError(
      'dicom_invalid',
      `${codec} gave ${cells.length} samples`,
    );
  }
  // Where the signs agree, no bit is dropped: a lossy codec can overshoot BitsStored.
  const bitCount =
    info.isSigned === format.isSigned
      ? cells.BYTES_PER_ELEMENT * 8
      : format.bitsStored;
  const samples = extractBits(cells, bitCount, bitCount - 1, format.isSigned);
  return { samples, photometric, isPlanar };
}

/** `bitOffset` is where an uncompressed frame starts in `bytes`, which may be overwritten. */
export async function decodeSamples(
  bytes: Uint8Array,
  bitOffset: number,
  layout: PixelLayout,
): Promise<DecodedSamples> {
  const { compression, photometric, isPlanar, swapBytes } = layout;
  if (compression === 'codestream') return decodeCodestream(bytes, layout);
  if (compression === 'rle') {
    const planes = decodeRle(bytes, layout);
    const samples =
      layout.bitsAllocated === 1
        ? planes
        : readNativeSamples(planes, 0, layout);
    return { samples, photometric, isPlanar: true };
  }
  const words = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (swapBytes === 2) words.swap16();
  if (swapBytes === 4) words.swap32();
  if (swapBytes === 8) words.swap64();
  return {
    samples: readNativeSamples(words, bitOffset, layout),
    photometric,
    isPlanar,
  };
}
