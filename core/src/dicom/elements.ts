import { createDataView } from '../imaging/ByteQueue.ts';
import { DicomError } from './DicomError.ts';
import { TAGS } from './tags.ts';

// The data element structure of PS3.5 chapter 7. Running out of bytes is a
// result and not an error here, because callers hold only a part of a file.

export const UNDEFINED_LENGTH = 0xffffffff;
const MAX_NESTING_DEPTH = 128;
const DELIMITER_GROUP = 0xfffe;

const SHORT_LENGTH_VRS = new Set(
  'AE AS AT CS DA DS DT FL FD IS LO LT PN SH SL SS ST TM UI UL US'.split(' '),
);

export interface Encoding {
  isExplicitVr: boolean;
  isLittleEndian: boolean;
}

export interface ElementHeader {
  tag: number;
  /** Null in Implicit VR. */
  vr: string | null;
  headerLength: number;
  valueLength: number;
}

export interface DataElement {
  vr: string | null;
  value: Uint8Array;
}

export type ElementMap = Map<number, DataElement>;

/** The VR of the element at `offset`, or null if those bytes aren't two capitals. */
export function readVr(bytes: Uint8Array, offset: number): string | null {
  const first = bytes[offset + 4] ?? 0;
  const second = bytes[offset + 5] ?? 0;
  return first >= 65 && first <= 90 && second >= 65 && second <= 90
    ? String.fromCharCode(first, second)
    : null;
}

/**
 * The items of a UN element are Implicit VR Little Endian (PS3.5 6.2.2), though
 * some writers change only the VR and leave the items explicit.
 */
export function getItemEncoding(
  { vr, value }: DataElement,
  encoding: Encoding,
  valueStart = 0,
): Encoding {
  return vr === 'UN'
    ? {
        isExplicitVr: readVr(value, valueStart + 8) !== null,
        isLittleEndian: true,
      }
    : encoding;
}

export function readElementHeader(
  bytes: Uint8Array,
  { isExplicitVr, isLittleEndian }: Encoding,
  offset = 0,
  view = createDataView(bytes),
): ElementHeader | null {
  if (offset + 8 > bytes.length) return null;
  const group = view.getUint16(offset, isLittleEndian);
  const tag = group * 0x10000 + view.getUint16(offset + 2, isLittleEndian);
  // Some writers put implicit elements into an explicit data set.
  const vr =
    isExplicitVr && group !== DELIMITER_GROUP ? readVr(bytes, offset) : null;
  if (vr !== null && SHORT_LENGTH_VRS.has(vr)) {
    const valueLength = view.getUint16(offset + 6, isLittleEndian);
    return { tag, vr, headerLength: 8, valueLength };
  }
  const headerLength = vr === null ? 8 : 12;
  if (offset + headerLength > bytes.length) return null;
  const valueLength = view.getUint32(offset + headerLength - 4, isLittleEndian);
  return { tag, vr, headerLength, valueLength };
}

export function checkNestingDepth(depth: number): void {
  if (depth <= MAX_NESTING_DEPTH) return;
  throw new DicomError(
    'dicom_invalid',
    `sequences and items are nested more than ${MAX_NESTING_DEPTH} deep`,
  );
}

export function isDelimiter({ tag }: ElementHeader): boolean {
  return (
    tag === TAGS.ItemDelimitationItem || tag === TAGS.SequenceDelimitationItem
  );
}

export interface ElementVisitor {
  shouldStop?: (header: ElementHeader) => boolean;
  visitElement?: (tag: number, element: DataElement) => unknown;
}

export interface WalkResult {
  /** Where the first element that wasn't visited starts. */
  offset: number;
  /** That element, if `shouldStop` ended the walk. */
  stopHeader: ElementHeader | null;
}

const DELIMITER_SEARCH: ElementVisitor = { shouldStop: isDelimiter };

/** Visits the complete elements of a data set, or the items of a sequence. */
export function walkElements(
  bytes: Uint8Array,
  encoding: Encoding,
  visitor: ElementVisitor,
  startOffset = 0,
): WalkResult {
  return walkLevel(
    bytes,
    createDataView(bytes),
    encoding,
    visitor,
    startOffset,
    0,
  );
}

function walkLevel(
  bytes: Uint8Array,
  view: DataView,
  encoding: Encoding,
  { shouldStop, visitElement }: ElementVisitor,
  startOffset: number,
  depth: number,
): WalkResult {
  checkNestingDepth(depth);
  let offset = startOffset;
  for (;;) {
    const header = readElementHeader(bytes, encoding, offset, view);
    if (!header || shouldStop?.(header)) return { offset, stopHeader: header };
    const { tag, vr } = header;
    const valueStart = offset + header.headerLength;
    let valueEnd = valueStart + header.valueLength;
    let nextOffset = valueEnd;
    if (header.valueLength === UNDEFINED_LENGTH) {
      const content = walkLevel(
        bytes,
        view,
        getItemEncoding({ vr, value: bytes }, encoding, valueStart),
        DELIMITER_SEARCH,
        valueStart,
        depth + 1,
      );
      valueEnd = content.offset;
      nextOffset = content.stopHeader ? valueEnd + 8 : Infinity;
    }
    if (nextOffset > bytes.length) return { offset, stopHeader: null };
    visitElement?.(tag, { vr, value: bytes.subarray(valueStart, valueEnd) });
    offset = nextOffset;
  }
}
