import sharp from 'sharp';
import type { PixelArray } from '../buildDicomFile.ts';
import type { ImageFormat } from '../sourceImages.ts';

// Markers and section numbers are those of ITU-T T.81.
const MARKERS = {
  SOF1: 0xc1,
  SOF3: 0xc3,
  DHT: 0xc4,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  DQT: 0xdb,
};
const BLOCK_SIZE = 8;
const CODE_LENGTH = 5;

function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function encodeSegment(marker: number, payload: number[]): number[] {
  return [0xff, marker, ...encodeUint16(payload.length + 2), ...payload];
}

/** A Huffman table in which each symbol's code is its own value in CODE_LENGTH bits. */
function encodeHuffmanTable(tableClass: 0 | 1, symbolCount: number): number[] {
  const codeCounts = new Array<number>(16)
    .fill(0)
    .with(CODE_LENGTH - 1, symbolCount);
  return encodeSegment(MARKERS.DHT, [
    tableClass << 4,
    ...codeCounts,
    ...new Array(symbolCount).keys(),
  ]);
}

function formatBits(value: number, bitCount: number): string {
  return value.toString(2).padStart(bitCount, '0');
}

/** A magnitude category and its additional bits (F.1.2.1, H.1.2.2). */
function encodeDifference(difference: number): string {
  const category = 32 - Math.clz32(Math.abs(difference));
  const code = formatBits(category, CODE_LENGTH);
  if (category === 0 || category === 16) return code;
  return (
    code +
    formatBits(
      difference < 0 ? difference + 2 ** category - 1 : difference,
      category,
    )
  );
}

function encodeStream(
  format: ImageFormat,
  stream: {
    frameMarker: number;
    tables: number[];
    scanParameters: number[];
    bits: string;
  },
): Uint8Array {
  const componentIds = [1, 2, 3].slice(0, format.samplesPerPixel);
  const scanBytes = [...stream.bits.matchAll(/.{1,8}/g)]
    .map(([bits]) => parseInt(bits.padEnd(8, '1'), 2))
    .flatMap((byte) => (byte === 0xff ? [byte, 0] : [byte]));
  return Uint8Array.from(
    [
      [0xff, MARKERS.SOI],
      encodeSegment(stream.frameMarker, [
        format.bitsStored,
        ...encodeUint16(format.rows),
        ...encodeUint16(format.columns),
        componentIds.length,
        ...componentIds.flatMap((id) => [id, 0x11, 0]),
      ]),
      stream.tables,
      encodeSegment(MARKERS.SOS, [
        componentIds.length,
        ...componentIds.flatMap((id) => [id, 0]),
        ...stream.scanParameters,
      ]),
      scanBytes,
      [0xff, MARKERS.EOI],
    ].flat(),
  );
}

/** Process 14. `predictor` 1 is the sample to the left, and 2 the sample above (Table H.1). */
export function encodeJpegLossless(
  frame: PixelArray,
  format: ImageFormat,
  predictor: 1 | 2,
): Uint8Array {
  const { bitsStored, columns, samplesPerPixel } = format;
  const rowLength = columns * samplesPerPixel;
  const samples = [...frame].map((sample) => sample & (2 ** bitsStored - 1));
  const codes = samples.map((sample, index) => {
    const isVertical =
      index >= rowLength &&
      (predictor === 2 || index % rowLength < samplesPerPixel);
    const prediction =
      samples[index - (isVertical ? rowLength : samplesPerPixel)] ??
      2 ** (bitsStored - 1);
    return encodeDifference(((sample - prediction) << 16) >> 16);
  });
  return encodeStream(format, {
    frameMarker: MARKERS.SOF3,
    tables: encodeHuffmanTable(0, 17),
    scanParameters: [predictor, 0, 0],
    bits: codes.join(''),
  });
}

/** Process 4 with DC coefficients only, so `frame` must be grayscale and constant in each 8x8 block. */
export function encodeJpegExtended(
  frame: PixelArray,
  format: ImageFormat,
): Uint8Array {
  const endOfBlock = formatBits(0, CODE_LENGTH);
  let previousSample = 2 ** (format.bitsStored - 1);
  let bits = '';
  for (let y = 0; y < format.rows; y += BLOCK_SIZE) {
    for (let x = 0; x < format.columns; x += BLOCK_SIZE) {
      const sample = frame[y * format.columns + x]!;
      bits += encodeDifference(sample - previousSample) + endOfBlock;
      previousSample = sample;
    }
  }
  // The DC coefficient is 8 times the block's mean, so a quantizer of 8 leaves the sample.
  const quantizers = new Array<number>(BLOCK_SIZE ** 2).fill(8);
  return encodeStream(format, {
    frameMarker: MARKERS.SOF1,
    tables: [
      ...encodeSegment(MARKERS.DQT, [0, ...quantizers]),
      ...encodeHuffmanTable(0, 16),
      ...encodeHuffmanTable(1, 1),
    ],
    scanParameters: [0, 63, 0],
    bits,
  });
}

/** Process 1. An RGB `frame` is stored as YCbCr with subsampled chrominance. */
export function encodeJpegBaseline(
  frame: PixelArray,
  { rows, columns, samplesPerPixel }: ImageFormat,
): Promise<Uint8Array> {
  return sharp(frame, {
    raw: { width: columns, height: rows, channels: samplesPerPixel },
  })
    .toColourspace(samplesPerPixel === 1 ? 'b-w' : 'srgb')
    .jpeg({ quality: 98 })
    .toBuffer();
}
