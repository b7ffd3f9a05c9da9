import { TEST_PATIENT } from '../fixtures/patients.ts';
import { getPatientAttributes } from './attributes.ts';
import {
  buildDicomFile,
  type DicomAttributes,
  type DicomFileOptions,
  type PixelArray,
} from './buildDicomFile.ts';
import { encodeRle } from './encoders/encodeRle.ts';
import {
  encodeJpegBaseline,
  encodeJpegExtended,
  encodeJpegLossless,
} from './encoders/jpegEncoders.ts';
import {
  encodeHtj2k,
  encodeJpeg2000,
  encodeJpegLs,
} from './encoders/wasmEncoders.ts';
import {
  type ImageFormat,
  SOURCE_IMAGES,
  type SourceImage,
} from './sourceImages.ts';
import { createUid, SOP_CLASS_UIDS, TRANSFER_SYNTAX_UIDS } from './uids.ts';

type ImageName = keyof typeof SOURCE_IMAGES;

interface Encoding {
  syntax: keyof typeof TRANSFER_SYNTAX_UIDS;
  imageNames: ImageName[];
  encodeFrame?: (
    frame: PixelArray,
    format: ImageFormat,
  ) => Uint8Array | Promise<Uint8Array>;
  /** The PhotometricInterpretation to which `encodeFrame` converts RGB. */
  colorSpace?: string;
  tolerance?: number;
  hasOffsetTable?: boolean;
}

export interface PixelFixture extends Pick<
  SourceImage,
  'rows' | 'columns' | 'expectedFrames'
> {
  name: string;
  transferSyntaxUid: string;
  photometricInterpretation: string;
  /** The largest difference allowed between a decoded sample and `expectedFrames`. */
  tolerance: number;
  /** Builds a file of TEST_PATIENT with fresh UIDs, unless `attributes` sets them. */
  buildFile: (attributes?: DicomAttributes) => Promise<Buffer<ArrayBuffer>>;
}

const LOSSLESS_IMAGES: ImageName[] = [
  'unsigned8',
  'unsigned12',
  'unsigned16',
  'signed12',
  'signed16',
  'monochrome1',
  'multiFrame',
  'palette',
  'rgb',
];
const NATIVE_IMAGES: ImageName[] = [
  ...LOSSLESS_IMAGES,
  'rgbPlanar',
  'rgbMultiFrame',
  'ybrFull',
  'ybrFull422',
];
const LOSSY_IMAGES: ImageName[] = ['unsigned8', 'unsigned12', 'rgb'];

/** The error that rounding and chrominance subsampling add to that of the codec. */
const COLOR_SPACE_TOLERANCES: Record<string, number> = {
  YBR_FULL: 3,
  YBR_ICT: 2,
  YBR_FULL_422: 22,
};

const ENCODINGS: Encoding[] = [
  { syntax: 'implicitLittleEndian', imageNames: NATIVE_IMAGES },
  { syntax: 'explicitLittleEndian', imageNames: NATIVE_IMAGES },
  { syntax: 'explicitBigEndian', imageNames: NATIVE_IMAGES },
  { syntax: 'deflated', imageNames: ['signed16', 'multiFrame', 'rgb'] },
  {
    syntax: 'rle',
    imageNames: [...LOSSLESS_IMAGES, 'ybrFull'],
    encodeFrame: encodeRle,
  },
  {
    syntax: 'jpegBaseline',
    imageNames: ['unsigned8', 'rgb', 'rgbMultiFrame'],
    encodeFrame: encodeJpegBaseline,
    colorSpace: 'YBR_FULL_422',
    tolerance: 2,
  },
  {
    syntax: 'jpegExtended',
    imageNames: ['unsigned12Blocks'],
    encodeFrame: encodeJpegExtended,
    tolerance: 1,
  },
  {
    syntax: 'jpegLossless',
    imageNames: ['unsigned8', 'unsigned12', 'signed16'],
    encodeFrame: (frame, format) => encodeJpegLossless(frame, format, 2),
  },
  {
    syntax: 'jpegLosslessSv1',
    imageNames: LOSSLESS_IMAGES,
    encodeFrame: (frame, format) => encodeJpegLossless(frame, format, 1),
    hasOffsetTable: false,
  },
  {
    syntax: 'jpegLsLossless',
    imageNames: LOSSLESS_IMAGES,
    encodeFrame: (frame, format) => encodeJpegLs(frame, format, 0),
    hasOffsetTable: false,
  },
  {
    syntax: 'jpegLsNearLossless',
    imageNames: LOSSY_IMAGES,
    encodeFrame: (frame, format) => encodeJpegLs(frame, format, 2),
    tolerance: 2,
  },
  {
    syntax: 'jpeg2000Lossless',
    imageNames: LOSSLESS_IMAGES,
    encodeFrame: (frame, format) => encodeJpeg2000(frame, format, true),
    colorSpace: 'YBR_RCT',
  },
  {
    syntax: 'jpeg2000',
    imageNames: LOSSY_IMAGES,
    encodeFrame: (frame, format) => encodeJpeg2000(frame, format, false),
    colorSpace: 'YBR_ICT',
    tolerance: 3,
  },
  {
    syntax: 'htj2kLossless',
    imageNames: LOSSLESS_IMAGES,
    encodeFrame: (frame, format) => encodeHtj2k(frame, format, true),
    colorSpace: 'YBR_RCT',
  },
  {
    syntax: 'htj2kLosslessRpcl',
    imageNames: ['signed16'],
    encodeFrame: (frame, format) => encodeHtj2k(frame, format, true),
  },
  {
    syntax: 'htj2k',
    imageNames: LOSSY_IMAGES,
    encodeFrame: (frame, format) => encodeHtj2k(frame, format, false),
    colorSpace: 'YBR_ICT',
    tolerance: 3,
  },
];

async function encodePixelData(
  image: SourceImage,
  { syntax, encodeFrame, hasOffsetTable }: Encoding,
): Promise<Omit<DicomFileOptions, 'attributes'>> {
  if (!encodeFrame) {
    const samples = image.frames.flatMap((frame) => [...frame]);
    return {
      pixelData:
        image.bitsStored > 8
          ? Uint16Array.from(samples)
          : Uint8Array.from(samples),
    };
  }
  const frames = await Array.fromAsync(image.frames, (frame) =>
    encodeFrame(frame, image),
  );
  // RLE allows one fragment per frame only (PS3.5 A.4.2).
  if (frames.length === 1 || syntax === 'rle') {
    return { encapsulatedFrames: frames.map((frame) => [frame]) };
  }
  return {
    encapsulatedFrames: frames.map((frame) => {
      const evenOffset = 2 * Math.floor(frame.length / 4);
      return [frame.subarray(0, evenOffset), frame.subarray(evenOffset)];
    }),
    hasOffsetTable,
  };
}

function getImageAttributes(image: SourceImage): DicomAttributes {
  return {
    ...getPatientAttributes(TEST_PATIENT),
    SOPClassUID: SOP_CLASS_UIDS.secondaryCapture,
    SOPInstanceUID: createUid(),
    StudyInstanceUID: createUid(),
    SeriesInstanceUID: createUid(),
    Modality: 'OT',
    Rows: image.rows,
    Columns: image.columns,
    NumberOfFrames: image.frames.length > 1 ? image.frames.length : undefined,
    SamplesPerPixel: image.samplesPerPixel,
    PlanarConfiguration: image.samplesPerPixel === 3 ? 0 : undefined,
    BitsAllocated: image.bitsStored > 8 ? 16 : 8,
    BitsStored: image.bitsStored,
    HighBit: image.bitsStored - 1,
    PixelRepresentation: Number(image.isSigned),
    ...image.attributes,
  };
}

function createFixture(encoding: Encoding, imageName: ImageName): PixelFixture {
  const image = SOURCE_IMAGES[imageName];
  const name = `${encoding.syntax}-${imageName}`;
  const transferSyntaxUid = TRANSFER_SYNTAX_UIDS[encoding.syntax];
  const photometricInterpretation =
    image.photometricInterpretation === 'RGB'
      ? (encoding.colorSpace ?? 'RGB')
      : image.photometricInterpretation;
  return {
    name,
    transferSyntaxUid,
    photometricInterpretation,
    rows: image.rows,
    columns: image.columns,
    expectedFrames: image.expectedFrames,
    tolerance:
      (encoding.tolerance ?? 0) +
      (COLOR_SPACE_TOLERANCES[photometricInterpretation] ?? 0),
    buildFile: async (attributes) =>
      buildDicomFile({
        transferSyntaxUid,
        attributes: {
          ...getImageAttributes(image),
          SeriesDescription: name,
          PhotometricInterpretation: photometricInterpretation,
          LossyImageCompression: encoding.tolerance ? '01' : undefined,
          ...attributes,
        },
        ...(await encodePixelData(image, encoding)),
      }),
  };
}

/** One fixture for each pair of transfer syntax and pixel format. */
export const PIXEL_FIXTURES: PixelFixture[] = ENCODINGS.flatMap((encoding) =>
  encoding.imageNames.map((imageName) => createFixture(encoding, imageName)),
);
