// docs/imaging.md has the byte layout.
import { ByteQueue, createDataView } from './ByteQueue.ts';
import { createPlaneRowDecoder, encodeDeltaPlanes } from './deltaPlanes.ts';
import {
  allocateFrame,
  countPixelBytes,
  type Frame,
  type FrameHeader,
  type Words,
} from './frame.ts';
import {
  createMedianRowDecoder,
  encodeMedianResiduals,
  getResidualsOffset,
  LENGTH_FIELD_BYTES,
} from './medianResiduals.ts';

/** The body has delta planes in version 1, and median residuals in version 2. */
type FormatVersion = 1 | 2;

export const FRAME_CONTENT_TYPE = 'application/vnd.sagitta.frames';
/** The `Accept` header of a client that decodes both versions. */
export const VERSION_2_CONTENT_TYPE = `${FRAME_CONTENT_TYPE};version=2`;

export const HEADER_BYTES = 48;
const PREVIEW_FLAG = 1;
/** By their code in the header. */
const PIXEL_TYPES = ['uint8', 'uint16', 'int16', 'rgb8', 'quantized'] as const;

function isSixteenBit(pixelType: FrameHeader['pixelType']): boolean {
  return pixelType === 'uint16' || pixelType === 'int16';
}

function encodeHeader(header: FrameHeader, version: FormatVersion): DataView {
  const view = new DataView(new ArrayBuffer(HEADER_BYTES));
  view.setUint8(0, version);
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
  return view;
}

export function readFormatVersion(bytes: Uint8Array): number {
  return bytes[0]!;
}

export function readFrameHeader(bytes: Uint8Array): FrameHeader {
  const view = createDataView(bytes);
  const version = readFormatVersion(bytes);
  const pixelType = PIXEL_TYPES[view.getUint8(1)];
  if (
    !pixelType ||
    !(version === 1 || (version === 2 && isSixteenBit(pixelType)))
  ) {
    throw new Error(
      `frame format version ${version} with pixel type ${bytes[1]} is not supported`,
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

/** The length of the frame that starts with `bytes`, or a lower bound while its length fields are missing. */
export function readEncodedLength(bytes: Uint8Array): number {
  const header = readFrameHeader(bytes);
  if (readFormatVersion(bytes) === 1)
    return HEADER_BYTES + countPixelBytes(header);
  const body = bytes.subarray(HEADER_BYTES);
  if (body.length < LENGTH_FIELD_BYTES)
    return HEADER_BYTES + LENGTH_FIELD_BYTES;
  return HEADER_BYTES + getResidualsOffset(body) + header.rows * header.columns;
}

/** Uses version 1 for the frames that version 2 can't make smaller. */
export function encodeFrame(
  frame: Frame,
  maxVersion: FormatVersion,
): Uint8Array {
  const residuals =
    maxVersion === 2 && isSixteenBit(frame.pixelType)
      ? encodeMedianResiduals(frame.pixels as Words, frame.columns)
      : null;
  const parts = residuals
    ? [encodeHeader(frame, 2), ...residuals]
    : [encodeHeader(frame, 1), encodeDeltaPlanes(frame)];
  const queue = new ByteQueue();
  for (const { buffer } of parts) queue.pushBytes(new Uint8Array(buffer));
  return queue.takeBytes(queue.length);
}

/** Decodes a frame from the top in several calls, so that a large one blocks neither a gesture nor the event loop. */
export class RowDecoder {
  readonly frame: Frame;
  readonly #decodeRow: (start: number) => void;
  #nextRow = 0;

  constructor(bytes: Uint8Array, pixelBuffer?: ArrayBuffer) {
    const expectedLength = readEncodedLength(bytes);
    if (bytes.length !== expectedLength) {
      throw new Error(
        `frame has ${bytes.length} bytes, expected ${expectedLength}`,
      );
    }
    const frame = allocateFrame(readFrameHeader(bytes), pixelBuffer);
    const body = bytes.subarray(HEADER_BYTES);
    this.frame = frame;
    this.#decodeRow =
      readFormatVersion(bytes) === 1
        ? createPlaneRowDecoder(body, frame)
        : createMedianRowDecoder(body, frame.pixels as Words, frame.columns);
  }

  get isComplete(): boolean {
    return this.#nextRow === this.frame.rows;
  }

  decodeRows(rowCount: number): void {
    const { rows, columns } = this.frame;
    const endRow = Math.min(this.#nextRow + rowCount, rows);
    while (this.#nextRow < endRow) this.#decodeRow(this.#nextRow++ * columns);
  }
}

export function decodeFrame(bytes: Uint8Array): Frame {
  const decoder = new RowDecoder(bytes);
  decoder.decodeRows(decoder.frame.rows);
  return decoder.frame;
}
