import { getModalityValue } from '@sagitta/core/imaging/lookupTable.ts';
import { expandSegments } from '@sagitta/server/imaging/dicom/readLuts.ts';
import { expect } from 'vitest';
import { encodeRle } from '../../../dev/dicom/encoders/encodeRle.ts';
import {
  encodeJpeg2000,
  encodeJpegLs,
} from '../../../dev/dicom/encoders/wasmEncoders.ts';
import { TRANSFER_SYNTAX_UIDS } from '../../../dev/dicom/uids.ts';
import { buildImage } from '../uploads/testFiles.ts';
import {
  fetchBatch,
  fetchFrame,
  fetchRenderedFrame,
  uploadSeries,
} from './frameRequests.ts';
import { test } from './sharedTenantTest.ts';

const FORMAT = {
  rows: 2,
  columns: 2,
  samplesPerPixel: 1,
  bitsStored: 16,
  isSigned: false,
};
const WORDS = Uint16Array.of(1, 2, 300, 40_000);
const RAMP = Array.from({ length: 64 * 64 }, (_, index) => (index % 256) - 128);
const RAMP_FORMAT = { ...FORMAT, rows: 64, columns: 64, isSigned: true };
const RAMP_ATTRIBUTES = { Rows: 64, Columns: 64, PixelRepresentation: 1 };

const parseHex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const buildNative = (attributes, pixelData, syntax) =>
  buildImage(attributes, {
    pixelData,
    transferSyntaxUid: TRANSFER_SYNTAX_UIDS[syntax],
  });
const buildCompressed = (attributes, syntax, ...encapsulatedFrames) =>
  buildImage(attributes, {
    transferSyntaxUid: TRANSFER_SYNTAX_UIDS[syntax],
    encapsulatedFrames,
    hasOffsetTable: false,
  });

function insertBeforePixelData(file, hex) {
  const offset = file.indexOf(parseHex('e07f1000'));
  return Buffer.concat([
    file.subarray(0, offset),
    parseHex(hex),
    file.subarray(offset),
  ]);
}

/** 2x2 at 8 bits. The Huffman codes 00, 01 and 10 are the categories 0, 1 and 2. */
function buildLosslessJpeg(scanHex) {
  const tables = `ffc4 0016 00 0003${'00'.repeat(14)} 000102`;
  const codestream = parseHex(
    `ffd8 ffc3 000b 08 0002 0002 01 011100 ${tables} ${scanHex} ffd9`,
  );
  return buildCompressed({ BitsAllocated: 8 }, 'jpegLossless', [codestream]);
}

const jpegLsFrame = encodeJpegLs(WORDS, FORMAT, 0);
const rampCodestream = encodeJpeg2000(Int16Array.from(RAMP), RAMP_FORMAT, true);

test.for([
  [
    '1-bit frames that start inside a byte',
    buildNative(
      { BitsAllocated: 1, Rows: 1, Columns: 5, NumberOfFrames: 2 },
      Uint8Array.of(0b110_01101, 0b10),
    ),
    [
      [1, 0, 1, 1, 0],
      [0, 1, 1, 0, 1],
    ],
  ],
  [
    '1-bit RLE',
    buildCompressed({ BitsAllocated: 1 }, 'rle', [
      encodeRle(Uint8Array.of(1, 0, 0, 1), FORMAT),
    ]),
    [[1, 0, 0, 1]],
  ],
  [
    'frames of odd length',
    buildNative(
      { BitsAllocated: 8, Rows: 1, Columns: 1, NumberOfFrames: 3 },
      Uint8Array.of(7, 8, 9),
    ),
    [[7], [8], [9]],
  ],
  [
    '8-bit frames in big-endian words',
    buildNative(
      { BitsAllocated: 8, Rows: 1, Columns: 3, NumberOfFrames: 2 },
      Uint16Array.of(0x0201, 0x0403, 0x0605),
      'explicitBigEndian',
    ),
    [
      [1, 2, 3],
      [4, 5, 6],
    ],
  ],
  [
    'signed 8-bit data',
    buildNative(
      { BitsAllocated: 8, PixelRepresentation: 1 },
      Int8Array.of(-128, -1, 0, 127),
    ),
    [[-128, -1, 0, 127]],
  ],
  [
    'unsigned data under an overlay bit',
    buildNative({ BitsStored: 12 }, Uint16Array.of(0x8001, 0x1fff, 2, 3)),
    [[1, 4095, 2, 3]],
  ],
  [
    'signed data under an overlay bit',
    buildNative(
      { BitsStored: 12, PixelRepresentation: 1 },
      Uint16Array.of(0x8001, 0x0fff, 0x1800, 3),
    ),
    [[1, -1, -2048, 3]],
  ],
  [
    'data that ends at HighBit 15',
    buildNative(
      { BitsStored: 12, HighBit: 15 },
      Uint16Array.of(0x0010, 0xfff1, 0x0020, 0),
    ),
    [[1, 4095, 2, 0]],
  ],
  [
    'unsigned 32-bit data',
    buildNative(
      { BitsAllocated: 32 },
      Uint32Array.of(0, 1, 70_000, 2 ** 32 - 1),
    ),
    [[0, 1, 70_000, 2 ** 32 - 1]],
  ],
  [
    'signed 32-bit data',
    buildNative(
      { BitsAllocated: 32, PixelRepresentation: 1 },
      Int32Array.of(-70_000, -1, 0, 2 ** 31 - 1),
    ),
    [[-70_000, -1, 0, 2 ** 31 - 1]],
  ],
  [
    '64-bit floats',
    buildNative({
      BitsAllocated: 64,
      DoubleFloatPixelData: Float64Array.of(0.1, -1e30, NaN, 3),
    }),
    [[0.1, -1e30, NaN, 3]],
  ],
  [
    '16-bit RGB',
    buildNative(
      {
        Rows: 1,
        Columns: 1,
        SamplesPerPixel: 3,
        PhotometricInterpretation: 'RGB',
      },
      Uint16Array.of(0xffff, 0x8080, 0),
    ),
    [[255, 128, 0]],
  ],
  [
    'upsampled data that is still labelled YBR_FULL_422',
    buildNative(
      {
        Rows: 1,
        BitsAllocated: 8,
        SamplesPerPixel: 3,
        PhotometricInterpretation: 'YBR_FULL_422',
      },
      Uint8Array.of(76, 85, 255, 9, 128, 128),
    ),
    [[254, 0, 0, 9, 9, 9]],
  ],
  [
    'YBR_PARTIAL_422',
    buildNative(
      {
        Rows: 1,
        BitsAllocated: 8,
        SamplesPerPixel: 3,
        PhotometricInterpretation: 'YBR_PARTIAL_422',
      },
      Uint8Array.of(16, 235, 128, 128),
    ),
    [[0, 0, 0, 255, 255, 255]],
  ],
  [
    'encapsulated uncompressed data',
    buildImage(
      {},
      {
        transferSyntaxUid: '1.2.840.10008.1.2.1.98',
        encapsulatedFrames: [[new Uint8Array(WORDS.buffer)]],
      },
    ),
    [[...WORDS]],
  ],
  [
    'frames after an Extended Offset Table',
    insertBeforePixelData(
      buildCompressed({}, 'jpegLsLossless', [jpegLsFrame]),
      'e07f0100 4f560000 08000000 0000000000000000',
    ),
    [[...WORDS]],
  ],
  [
    'frames with differing numbers of fragments',
    buildCompressed(
      { NumberOfFrames: 2 },
      'jpegLsLossless',
      [
        jpegLsFrame.subarray(0, 4),
        jpegLsFrame.subarray(4, 20),
        jpegLsFrame.subarray(20),
      ],
      [jpegLsFrame],
    ),
    [[...WORDS], [...WORDS]],
  ],
  [
    'JPEG-LS that is labelled JPEG 2000',
    buildCompressed({}, 'jpeg2000Lossless', [jpegLsFrame]),
    [[...WORDS]],
  ],
  [
    'JPEG 2000 that ends with a comment',
    buildCompressed(RAMP_ATTRIBUTES, 'jpeg2000Lossless', [
      Buffer.concat([
        rampCodestream.subarray(0, -2),
        parseHex('ff64 0005 0001 50 ffd9'),
      ]),
    ]),
    [RAMP],
  ],
  [
    'signed 8-bit JPEG 2000',
    buildCompressed(
      { ...RAMP_ATTRIBUTES, BitsAllocated: 8 },
      'jpeg2000Lossless',
      [
        // Unsigned samples are coded less 128, so only the flag in SIZ tells the two apart.
        encodeJpeg2000(
          Uint8Array.from(RAMP, (value) => value + 128),
          { ...RAMP_FORMAT, bitsStored: 8, isSigned: false },
          true,
        ).with(42, 0x87),
      ],
    ),
    [RAMP],
  ],
  [
    // From 32: +1, +2; then -1 from above, and +0 from the mean of left and above.
    'lossless JPEG with predictor 7 and point transform 2',
    buildLosslessJpeg('ffda 0008 01 0100 07 00 02 748f'),
    [[33 * 4, 35 * 4, 32 * 4, 33 * 4]],
  ],
  [
    // Each row restarts from 128, and predicts from the left.
    'lossless JPEG with predictor 2 and a restart per row',
    buildLosslessJpeg('ffdd 0004 0002 ffda 0008 01 0100 02 00 00 75 ffd0 47'),
    [[129, 131, 127, 127]],
  ],
])('decodes %s', async ([, file, expected], { tenant, api }) => {
  const series = await uploadSeries(tenant, [file]);
  const frames = await fetchBatch(api, series.id, series.frames);
  expect(
    frames.map((frame) => [...(frame.exactValues ?? frame.pixels)]),
  ).toEqual(expected);
});

test('measures float data exactly, and displays its range', async ({
  tenant,
  api,
}) => {
  const FloatPixelData = Float32Array.of(-0.25, 0, 0.75, 1);
  const series = await uploadSeries(tenant, [
    buildNative({ BitsAllocated: 32, FloatPixelData }),
  ]);
  const frame = await fetchFrame(api, series.id, 0);
  expect(getModalityValue(frame, series.frames[0], 0, 1)).toBe(0.75);
  const { samples } = await fetchRenderedFrame(api, series.id, 0);
  expect([...samples]).toEqual([0, 51, 204, 255]);
});

test.for([
  ['MONOCHROME2', 'INVERSE'],
  ['MONOCHROME1', 'INVERSE'],
  ['MONOCHROME1', undefined],
])(
  'inverts %s with PresentationLUTShape %s once',
  async (
    [PhotometricInterpretation, PresentationLUTShape],
    { tenant, api },
  ) => {
    const file = buildNative(
      { BitsAllocated: 8, PhotometricInterpretation, PresentationLUTShape },
      Uint8Array.of(0, 1, 200, 255),
    );
    const { id } = await uploadSeries(tenant, [file]);
    expect([...(await fetchRenderedFrame(api, id, 0)).samples]).toEqual([
      255, 254, 55, 0,
    ]);
  },
);

test('expands discrete, linear and indirect palette segments', () => {
  const words = [
    [0, 2, 10, 20],
    [1, 2, 40],
    [2, 2, 0, 0],
  ].flat();
  expect(expandSegments(words)).toEqual([10, 20, 30, 40, 10, 20, 30, 40]);
});
