import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import type { CodestreamInfo } from './codestreamInfo.ts';
import { JPEG_MARKERS, readJpegSegments } from './jpegSegments.ts';

// ITU-T T.81 annex H. jpeg-lossless-decoder-js ignores the point transform,
// mispredicts after a restart, reads only one scan, and accepts half a frame.

/** Indexed by the next 16 bits: the code's length in the high byte, its category in the low. */
type HuffmanTable = Uint16Array;

interface Scan {
  components: { sampleIndex: number; table: HuffmanTable }[];
  predictor: number;
  pointTransform: number;
  /** In pixels; 0 without restarts. */
  restartInterval: number;
}

function createInvalidError(detail: string): DicomError {
  return new DicomError('dicom_invalid', `lossless JPEG ${detail}`);
}

function readHuffmanTables(payload: Uint8Array, tables: HuffmanTable[]): void {
  for (let offset = 0; offset + 17 <= payload.length;) {
    const table = new Uint16Array(0x10000);
    let valueOffset = offset + 17;
    let prefix = 0;
    for (let length = 1; length <= 16; length++) {
      for (let count = payload[offset + length]!; count > 0; count--) {
        const end = prefix + (0x10000 >> length);
        table.fill((length << 8) | payload[valueOffset++]!, prefix, end);
        prefix = end;
      }
    }
    tables[payload[offset]!] = table;
    offset = valueOffset;
  }
}

class DifferenceReader {
  offset: number;
  readonly #bytes: Uint8Array;
  #bits = 0;
  #bitCount = 0;
  /** Zeros that were appended to `#bits` after the coded data ended. */
  #paddingBitCount = 0;

  constructor(bytes: Uint8Array, offset: number) {
    this.#bytes = bytes;
    this.offset = offset;
  }

  readDifference(table: HuffmanTable): number {
    const entry = table[this.#peekWord()]!;
    const category = entry & 0xff;
    if (entry === 0 || category > 16)
      throw createInvalidError('code is undefined');
    this.#bitCount -= entry >> 8;
    if (category === 0) return 0;
    if (category === 16) return 0x8000;
    const value = this.#peekWord() >> (16 - category);
    this.#bitCount -= category;
    return value >> (category - 1) ? value : value - (1 << category) + 1;
  }

  verifyComplete(): void {
    if (this.#bitCount >= this.#paddingBitCount) return;
    throw new DicomError('dicom_truncated', 'lossless JPEG scan is truncated');
  }

  skipRestartMarker(): void {
    while (this.#bytes[this.offset] === 0xff) this.offset++;
    if (((this.#bytes[this.offset++] ?? 0) & 0xf8) !== 0xd0) {
      throw createInvalidError('restart marker is missing');
    }
    this.#bitCount = 0;
    this.#paddingBitCount = 0;
  }

  #peekWord(): number {
    const bytes = this.#bytes;
    while (this.#bitCount < 16) {
      let byte = this.offset < bytes.length ? bytes[this.offset]! : 0xff;
      if (byte !== 0xff) {
        this.offset++;
      } else if (bytes[this.offset + 1] === 0) {
        this.offset += 2;
      } else {
        byte = 0;
        this.#paddingBitCount += 8;
      }
      this.#bits = ((this.#bits & 0xffff) << 8) | byte;
      this.#bitCount += 8;
    }
    return (this.#bits >> (this.#bitCount - 16)) & 0xffff;
  }
}

/** Table H.1. */
function predictSample(
  predictor: number,
  left: number,
  above: number,
  aboveLeft: number,
): number {
  switch (predictor) {
    case 1:
      return left;
    case 2:
      return above;
    case 3:
      return aboveLeft;
    case 4:
      return left + above - aboveLeft;
    case 5:
      return left + ((above - aboveLeft) >> 1);
    case 6:
      return above + ((left - aboveLeft) >> 1);
    case 7:
      return (left + above) >> 1;
    default:
      throw createInvalidError(`predictor ${predictor} is undefined`);
  }
}

function decodeScan(
  reader: DifferenceReader,
  { rows, columns, samplesPerPixel, precision }: CodestreamInfo,
  { components, predictor, pointTransform, restartInterval }: Scan,
  samples: Uint16Array,
): void {
  if (restartInterval % columns !== 0) {
    throw createInvalidError(
      `restart interval ${restartInterval} splits a row`,
    );
  }
  const rowsPerInterval = restartInterval / columns || rows;
  const rowLength = columns * samplesPerPixel;
  for (let y = 0; y < rows; y++) {
    const isFirstRow = y % rowsPerInterval === 0;
    if (isFirstRow && y > 0) reader.skipRestartMarker();
    for (let x = 0; x < columns; x++) {
      for (let component = 0; component < components.length; component++) {
        const { sampleIndex, table } = components[component]!;
        const index = y * rowLength + x * samplesPerPixel + sampleIndex;
        let prediction;
        if (x === 0) {
          prediction = isFirstRow
            ? 1 << (precision - pointTransform - 1)
            : samples[index - rowLength]!;
        } else if (isFirstRow) {
          prediction = samples[index - samplesPerPixel]!;
        } else {
          prediction = predictSample(
            predictor,
            samples[index - samplesPerPixel]!,
            samples[index - rowLength]!,
            samples[index - rowLength - samplesPerPixel]!,
          );
        }
        samples[index] = prediction + reader.readDifference(table);
      }
    }
    reader.verifyComplete();
  }
  const mask = 2 ** precision - 1;
  for (const { sampleIndex } of components) {
    for (
      let index = sampleIndex;
      index < samples.length;
      index += samplesPerPixel
    ) {
      samples[index] = (samples[index]! << pointTransform) & mask;
    }
  }
}

/** Returns interleaved samples. */
export function decodeLosslessJpeg(
  bytes: Uint8Array,
  info: CodestreamInfo,
): Uint8Array | Uint16Array {
  const samples = new Uint16Array(
    info.rows * info.columns * info.samplesPerPixel,
  );
  const tables: HuffmanTable[] = [];
  let restartInterval = 0;
  let decodedComponentCount = 0;
  let offset = 2;
  while (decodedComponentCount < info.samplesPerPixel) {
    const segments = readJpegSegments(bytes, offset);
    for (const { marker, payload } of segments) {
      if (marker === JPEG_MARKERS.huffmanTables) {
        readHuffmanTables(payload, tables);
      } else if (marker === JPEG_MARKERS.restartInterval) {
        restartInterval = (payload[0]! << 8) | payload[1]!;
      } else if (marker === JPEG_MARKERS.losslessFrame) {
        if (info.samplesPerPixel > 1 && payload[7] !== 0x11) {
          throw createInvalidError('components are subsampled');
        }
      }
    }
    const header = segments.at(-1);
    if (header?.marker !== JPEG_MARKERS.startOfScan || !header.payload[0]) {
      throw createInvalidError('scan is missing');
    }
    const { payload } = header;
    // Scans list their components in the frame header's order (B.2.3).
    const components = Array.from({ length: payload[0]! }, (_, index) => {
      const table = tables[payload[2 + 2 * index]! >> 4];
      if (!table) throw createInvalidError('Huffman table is missing');
      return { sampleIndex: decodedComponentCount++, table };
    });
    const reader = new DifferenceReader(bytes, header.end);
    const scan = {
      components,
      predictor: payload.at(-3)!,
      pointTransform: payload.at(-1)! & 0x0f,
      restartInterval,
    };
    decodeScan(reader, info, scan, samples);
    offset = reader.offset;
  }
  return info.precision <= 8 ? new Uint8Array(samples) : samples;
}
