import { createDataView } from './ByteQueue.ts';
import {
  decodeBytePlane,
  decodeRgbPlanes,
  decodeWordPlanes,
  encodeBytePlane,
  encodeRgbPlanes,
  encodeWordPlanes,
} from './deltaPlanes.ts';
import type { FrameReference } from './frameInfo.ts';

// docs/imaging.md has the byte layout.
const FRAME_FORMAT_VERSION = 1;
export const FRAME_CONTENT_TYPE = 'application/vnd.sagitta.frames';
const HEADER_BYTES = 48;
const PREVIEW_FLAG = 1;

/** `quantized` is 32-bit or floating-point data; see `Frame.exactValues`. */
const PIXEL_TYPES = ['uint8', 'uint16', 'int16', 'rgb8', 'quantized'] as const;
type PixelType = (typeof PIXEL_TYPES)[number];

export const MAX_QUANTIZED_LEVEL = 0xffff;

const ENCODED_BYTES_PER_PIXEL: Record<PixelType, number> = {
  uint8: 1,
  uint16: 2,
  int16: 2,
  rgb8: 3,
  quantized: 2 + 8,
};

export interface FrameHeader extends FrameReference {
  pixelType: PixelType;
  /** A preview covers the whole image at about a quarter of its rows and columns. */
  isPreview: boolean;
  rows: number;
  columns: number;
  /** The range of the full frame's stored values, in a preview too. */
  minValue: number;
  maxValue: number;
}

type FramePixels = Uint8Array | Uint16Array | Int16Array;

export interface Frame extends FrameHeader {
  /** Stored values row by row; R, G and B per pixel for `rgb8`. */
  pixels: FramePixels;
  /**
   * The stored values of a `quantized` frame. Its `pixels` are for display
   * only: 65,536 levels from `minValue` to `maxValue`.
   */
  exactValues: Float64Array | null;
}

export function allocateFrame(header: FrameHeader): Frame {
  const { pixelType } = header;
  const pixelCount = header.rows * header.columns;
  const ArrayType = {
    uint8: Uint8Array,
    rgb8: Uint8Array,
    uint16: Uint16Array,
    quantized: Uint16Array,
    int16: Int16Array,
  }[pixelType];
  return {
    ...header,
    pixels: new ArrayType(pixelCount * (pixelType === 'rgb8' ? 3 : 1)),
    exactValues:
      pixelType === 'quantized' ? new Float64Array(pixelCount) : null,
  };
}

function getEncodedLength({ rows, columns, pixelType }: FrameHeader): number {
  return HEADER_BYTES + rows * columns * ENCODED_BYTES_PER_PIXEL[pixelType];
}

function writeFrameHeader(header: FrameHeader, view: DataView): void {
  view.setUint8(0, FRAME_FORMAT_VERSION);
  view.setUint8(1, PIXEL_TYPES.indexOf(header.pixelType));
  view.setUint8(2, header.isPreview ? PREVIEW_FLAG : 0);
  view.setUint32(4, header.rows, true);
  view.setUint32(8, header.columns, true);
  view.setUint32(12, header.frameNumber, true);
  const hex = header.instanceId.replace(/-/g, '');
  for (let offset = 0; offset < 16; offset += 4) {
    const word = hex.slice(offset * 2, offset * 2 + 8);
    view.setUint32(16 + offset, parseInt(word, 16));
  }
  view.setFloat64(32, header.minValue, true);
  view.setFloat64(40, header.maxValue, true);
}

export function readFrameHeader(bytes: Uint8Array): FrameHeader {
  const view = createDataView(bytes);
  const pixelType = PIXEL_TYPES[view.getUint8(1)];
  if (bytes[0] !== FRAME_FORMAT_VERSION || !pixelType) {
    throw new Error(
      `frame format version ${bytes[0]} with pixel type ${bytes[1]} is not supported`,
    );
  }
  return {
    pixelType,
    isPreview: (view.getUint8(2) & PREVIEW_FLAG) !== 0,
    rows: view.getUint32(4, true),
    columns: view.getUint32(8, true),
    frameNumber: view.getUint32(12, true),
    instanceId: [16, 20, 24, 28]
      .map((offset) => view.getUint32(offset).toString(16).padStart(8, '0'))
      .join('')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    minValue: view.getFloat64(32, true),
    maxValue: view.getFloat64(40, true),
  };
}

export function encodeFrame(frame: Frame): Uint8Array {
  const { rows, columns, pixels, exactValues } = frame;
  const bytes = new Uint8Array(getEncodedLength(frame));
  writeFrameHeader(frame, createDataView(bytes));
  const planes = bytes.subarray(HEADER_BYTES);
  for (let start = 0; start < rows * columns; start += columns) {
    if (!(pixels instanceof Uint8Array)) {
      encodeWordPlanes(pixels, planes, start, start + columns);
    } else if (frame.pixelType === 'rgb8') {
      encodeRgbPlanes(pixels, planes, start, start + columns);
    } else {
      encodeBytePlane(pixels, planes, start, start + columns);
    }
  }
  if (exactValues) {
    const view = createDataView(planes.subarray(pixels.byteLength));
    exactValues.forEach((value, index) =>
      view.setFloat64(index * 8, value, true),
    );
  }
  return bytes;
}

/**
 * Decodes the rows from `startRow` up to `endRow` into `frame`, which comes from
 * `allocateFrame(readFrameHeader(bytes))`. A phone spreads a large frame over
 * several calls, so that gestures are never blocked.
 */
export function decodeFrameRows(
  bytes: Uint8Array,
  frame: Frame,
  startRow: number,
  endRow: number,
): void {
  if (bytes.length !== getEncodedLength(frame)) {
    throw new Error(
      `frame has ${bytes.length} bytes, expected ${getEncodedLength(frame)}`,
    );
  }
  const { columns, pixels, exactValues } = frame;
  const planes = bytes.subarray(HEADER_BYTES);
  const end = Math.min(endRow, frame.rows) * columns;
  for (let start = startRow * columns; start < end; start += columns) {
    if (!(pixels instanceof Uint8Array)) {
      decodeWordPlanes(planes, pixels, start, start + columns);
    } else if (frame.pixelType === 'rgb8') {
      decodeRgbPlanes(planes, pixels, start, start + columns);
    } else {
      decodeBytePlane(planes, pixels, start, start + columns);
    }
  }
  if (exactValues) {
    const view = createDataView(planes.subarray(pixels.byteLength));
    for (let index = startRow * columns; index < end; index++) {
      exactValues[index] = view.getFloat64(index * 8, true);
    }
  }
}

export function decodeFrame(bytes: Uint8Array): Frame {
  const frame = allocateFrame(readFrameHeader(bytes));
  decodeFrameRows(bytes, frame, 0, frame.rows);
  return frame;
}

/**
 * Cuts the body of a batch into encoded frames. It copies each chunk as it arrives,
 * because joining a mammogram's chunks at once would hold up a gesture.
 */
export class FrameSplitter {
  /** The frame being received, or its header until that gives its length. */
  #bytes = new Uint8Array(HEADER_BYTES);
  #byteCount = 0;

  /** Returns the frames that `chunk` completes. */
  pushChunk(chunk: Uint8Array): Uint8Array[] {
    const frames: Uint8Array[] = [];
    for (let offset = 0; offset < chunk.length;) {
      const bytes = this.#bytes;
      const part = chunk.subarray(
        offset,
        offset + bytes.length - this.#byteCount,
      );
      bytes.set(part, this.#byteCount);
      offset += part.length;
      this.#byteCount += part.length;
      if (this.#byteCount < bytes.length) break;
      const encodedLength = getEncodedLength(readFrameHeader(bytes));
      if (bytes.length < encodedLength) {
        this.#bytes = new Uint8Array(encodedLength);
        this.#bytes.set(bytes);
      } else {
        frames.push(bytes);
        this.#bytes = new Uint8Array(HEADER_BYTES);
        this.#byteCount = 0;
      }
    }
    return frames;
  }

  /** How much of the next frame has arrived. */
  get pendingByteCount(): number {
    return this.#byteCount;
  }

  /** True at the end of a body that was cut short. */
  get hasPartialFrame(): boolean {
    return this.#byteCount > 0;
  }
}
