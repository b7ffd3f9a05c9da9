import { setImmediate } from 'node:timers/promises';
import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import {
  checkNestingDepth,
  getItemEncoding,
  isDelimiter,
  readElementHeader,
  UNDEFINED_LENGTH,
  type ElementHeader,
  type Encoding,
} from '@sagitta/core/dicom/elements.ts';
import { readFileMeta, type FileMeta } from '@sagitta/core/dicom/fileMeta.ts';
import {
  INITIAL_HEADER_BYTES,
  MAX_HEADER_BYTES,
} from '@sagitta/core/dicom/readDicomHeader.ts';
import { KNOWN_TAGS, TAGS } from '@sagitta/core/dicom/tags.ts';
import { ByteQueue, createDataView } from '@sagitta/core/imaging/ByteQueue.ts';
import type { ByteReader } from './ByteReader.ts';
import { skipValue } from './scanPixelData.ts';

export const PIXEL_DATA_TAGS: number[] = [
  TAGS.PixelData,
  TAGS.FloatPixelData,
  TAGS.DoubleFloatPixelData,
];
const MAX_BUFFERED_VALUE_BYTES = 64 * 1024;
const BYTES_PER_EVENT_LOOP_TURN = 128 * 1024;
/** A sequence's header, its first item's, and the VR of that item's first element. */
const LOOKAHEAD_BYTES = 32;
const DELIMITER_BYTES = 8;

export function createTruncationError(reader: ByteReader): DicomError {
  return new DicomError(
    'dicom_truncated',
    `file is truncated in its header, after offset ${reader.position}`,
  );
}

function enlargeWindow(byteCount: number): number {
  if (byteCount < MAX_HEADER_BYTES) return byteCount * 4;
  throw createSizeError();
}

function createSizeError(): DicomError {
  return new DicomError(
    'dicom_invalid',
    `header exceeds ${MAX_HEADER_BYTES} bytes`,
  );
}

/** Reads the file meta information without consuming it. */
export async function peekFileMeta(reader: ByteReader): Promise<FileMeta> {
  for (let byteCount = 1024; ; byteCount = enlargeWindow(byteCount)) {
    const bytes = await reader.peekBytes(byteCount);
    const meta = readFileMeta(bytes);
    if (meta) return meta;
    if (bytes.length < byteCount) throw createTruncationError(reader);
  }
}

function isContent({ tag }: ElementHeader): boolean {
  return PIXEL_DATA_TAGS.includes(tag) || tag === TAGS.EncapsulatedDocument;
}

function isStreamed(element: ElementHeader): boolean {
  const { tag, valueLength } = element;
  return (
    isContent(element) ||
    (valueLength > MAX_BUFFERED_VALUE_BYTES &&
      valueLength !== UNDEFINED_LENGTH &&
      !KNOWN_TAGS.has(tag))
  );
}

/** Consumes one element, which may be larger than is safe to walk in one turn of the event loop. */
async function skipElement(
  reader: ByteReader,
  encoding: Encoding,
  visitChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  // One more for each sequence or item of undefined length that is open.
  const encodings = [encoding];
  do {
    await setImmediate();
    const bytes = await reader.peekBytes(
      BYTES_PER_EVENT_LOOP_TURN + LOOKAHEAD_BYTES,
    );
    const view = createDataView(bytes);
    let offset = 0;
    do {
      const innerEncoding = encodings.at(-1)!;
      const header = readElementHeader(bytes, innerEncoding, offset, view);
      if (!header) throw createTruncationError(reader);
      offset += header.headerLength;
      if (isDelimiter(header)) {
        encodings.pop();
      } else if (header.valueLength === UNDEFINED_LENGTH) {
        checkNestingDepth(encodings.length);
        const element = { vr: header.vr, value: bytes };
        encodings.push(getItemEncoding(element, innerEncoding, offset));
      } else {
        offset += header.valueLength;
      }
    } while (encodings.length > 1 && offset < BYTES_PER_EVENT_LOOP_TURN);
    if (!(await reader.skipBytes(offset, visitChunk)))
      throw createTruncationError(reader);
  } while (encodings.length > 1);
}

/** Adds the next element, which `header` describes, to `dataSet`. Returns its size. */
async function readLargeElement(
  reader: ByteReader,
  dataSet: DataSet,
  { tag, vr, headerLength, valueLength }: ElementHeader,
): Promise<number> {
  const queue = new ByteQueue();
  await skipElement(reader, dataSet.encoding, (chunk) => {
    queue.pushBytes(chunk);
    if (queue.length > MAX_HEADER_BYTES) throw createSizeError();
  });
  const bytes = queue.takeBytes(queue.length);
  const valueEnd =
    valueLength === UNDEFINED_LENGTH ? -DELIMITER_BYTES : undefined;
  dataSet.addElement(tag, {
    vr,
    value: bytes.subarray(headerLength, valueEnd),
  });
  return bytes.length;
}

/** Fills `dataSet` up to the value of the content element. Returns null if there is none. */
export async function readUntilContent(
  reader: ByteReader,
  dataSet: DataSet,
): Promise<ElementHeader | null> {
  for (let headerBytes = 0; headerBytes <= MAX_HEADER_BYTES;) {
    const bytes = await reader.peekBytes(INITIAL_HEADER_BYTES);
    const { offset, stopHeader } = dataSet.readElements(bytes, isStreamed);
    const consumedBytes = offset + (stopHeader?.headerLength ?? 0);
    await reader.skipBytes(consumedBytes);
    headerBytes += consumedBytes;
    if (stopHeader) {
      if (isContent(stopHeader)) return stopHeader;
      await skipValue(reader, stopHeader.valueLength);
    } else if (bytes.length < INITIAL_HEADER_BYTES) {
      // Some media pad a file with zeros.
      if (bytes.subarray(offset).every((byte) => byte === 0)) return null;
      throw createTruncationError(reader);
    } else if (offset === 0) {
      const header = readElementHeader(bytes, dataSet.encoding)!;
      headerBytes += await readLargeElement(reader, dataSet, header);
    }
  }
  throw createSizeError();
}
