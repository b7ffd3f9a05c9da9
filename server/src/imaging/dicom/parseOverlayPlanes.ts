// The Overlay Plane and Multi-frame Overlay modules (PS3.3 C.9.2 and C.9.3).
import {
  walkElements,
  type DataElement,
  type ElementMap,
  type Encoding,
} from '@sagitta/core/dicom/elements.ts';
import { OVERLAY_ROWS_TAGS } from '@sagitta/core/dicom/tags.ts';
import { createDataView } from '@sagitta/core/imaging/ByteQueue.ts';
import type {
  InstanceOverlays,
  OverlayPlane,
} from '@sagitta/core/imaging/overlayPlanes.ts';

/** Within each repeating group. */
const ELEMENT_NUMBERS = {
  OverlayRows: 0x0010,
  OverlayColumns: 0x0011,
  NumberOfFramesInOverlay: 0x0015,
  OverlayOrigin: 0x0050,
  ImageFrameOrigin: 0x0051,
  OverlayData: 0x3000,
};
const OVERLAY_GROUPS = OVERLAY_ROWS_TAGS.map((tag) => tag >> 16);
const SHUTTER_OVERLAY_GROUP_TAG = 0x00181623;
/** Per instance. */
const MAX_RUN_COUNT = 30_000;

type GetElement = (
  keyword: keyof typeof ELEMENT_NUMBERS,
) => DataElement | undefined;

/** Yields each range of set bits. The first pixel is the lowest bit (PS3.5 8.1.2). */
function* iterateSetBits(
  bytes: Uint8Array,
): Generator<[start: number, end: number]> {
  let start = -1;
  for (let index = 0; index <= bytes.length; index++) {
    const byte = index < bytes.length ? bytes[index]! : 0;
    if (byte === (start < 0 ? 0 : 0xff)) continue;
    for (let bit = 0; bit < 8; bit++) {
      const isSet = ((byte >> bit) & 1) === 1;
      if (isSet && start < 0) {
        start = index * 8 + bit;
      } else if (!isSet && start >= 0) {
        yield [start, index * 8 + bit];
        start = -1;
      }
    }
  }
}

function readWords(
  element: DataElement | undefined,
  { isLittleEndian }: Encoding,
  method: 'getUint16' | 'getInt16' = 'getUint16',
): number[] {
  if (!element) return [];
  const view = createDataView(element.value);
  return [0, 2]
    .filter((offset) => offset + 2 <= view.byteLength)
    .map((offset) => view[method](offset, isLittleEndian));
}

/** A plane for each of the group's frames that isn't blank, or null if the group can't be drawn. */
function parseGroup(
  getElement: GetElement,
  encoding: Encoding,
  maxRunCount: number,
): OverlayPlane[] | null {
  const [rows = 0] = readWords(getElement('OverlayRows'), encoding);
  const [columns = 0] = readWords(getElement('OverlayColumns'), encoding);
  const [firstFrame] = readWords(getElement('ImageFrameOrigin'), encoding);
  const origin = readWords(getElement('OverlayOrigin'), encoding, 'getInt16');
  const [top = 0, left = 0] = origin.map((value) => value - 1);
  const frameCount = parseInt(
    new TextDecoder().decode(getElement('NumberOfFramesInOverlay')?.value),
  );
  const data = getElement('OverlayData');
  const bitCount = rows * columns * (frameCount || 1);
  if (!data || bitCount <= 0 || bitCount > data.value.length * 8) return null;
  const isSwapped = data.vr === 'OW' && !encoding.isLittleEndian;
  if (isSwapped && data.value.length % 2 === 1) return null;
  const bytes = isSwapped ? Buffer.from(data.value).swap16() : data.value;

  const planes: OverlayPlane[] = [];
  let runCount = 0;
  for (const [start, end] of iterateSetBits(bytes)) {
    if (start >= bitCount) break;
    for (let index = start; index < Math.min(end, bitCount);) {
      if (++runCount > maxRunCount) return null;
      const x = index % columns;
      const row = (index - x) / columns;
      const length = Math.min(end - index, columns - x);
      const frameNumber =
        frameCount || firstFrame
          ? (firstFrame || 1) + Math.floor(row / rows)
          : null;
      if (planes.at(-1)?.frameNumber !== frameNumber)
        planes.push({ frameNumber, runs: [] });
      planes.at(-1)!.runs.push([left + x, top + (row % rows), length]);
      index += length;
    }
  }
  return planes;
}

/** `bytes` is a data set up to its pixel data. */
export function parseOverlayPlanes(
  bytes: Uint8Array,
  encoding: Encoding,
): InstanceOverlays {
  const elements: ElementMap = new Map();
  walkElements(bytes, encoding, {
    visitElement: (tag, element) =>
      (OVERLAY_GROUPS.includes(tag >> 16) ||
        tag === SHUTTER_OVERLAY_GROUP_TAG) &&
      elements.set(tag, element),
  });
  const [shutterGroup] = readWords(
    elements.get(SHUTTER_OVERLAY_GROUP_TAG),
    encoding,
  );
  let remainingRunCount = MAX_RUN_COUNT;
  const results = OVERLAY_GROUPS.map((group) => {
    const getElement: GetElement = (keyword) =>
      elements.get((group << 16) | ELEMENT_NUMBERS[keyword]);
    if (!getElement('OverlayRows') || group === shutterGroup) return [];
    const planes = parseGroup(getElement, encoding, remainingRunCount);
    for (const { runs } of planes ?? []) remainingRunCount -= runs.length;
    return planes;
  });
  return {
    planes: results.flatMap((planes) => planes ?? []),
    isComplete: !results.includes(null),
  };
}
