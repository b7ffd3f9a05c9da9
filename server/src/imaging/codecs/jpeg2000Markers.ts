import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { createDataView } from '@sagitta/core/imaging/ByteQueue.ts';

// ITU-T T.800 annex A.
const CODING_STYLE_DEFAULT = 0xff52;
const COMMENT = 0xff64;
const END_OF_CODESTREAM = Buffer.of(0xff, 0xd9);
const START_OF_TILE_PART = 0xff90;

function findHeaderMarker(view: DataView, marker: number): number {
  for (
    let offset = 2;
    offset + 12 <= view.byteLength;
    offset += 2 + view.getUint16(offset + 2)
  ) {
    if (view.getUint16(offset) === marker) return offset;
  }
  throw new DicomError(
    'dicom_invalid',
    `JPEG 2000 header has no marker ${marker.toString(16)}`,
  );
}

/** Whether the components went through the RCT or ICT, which a decoder reverses (A.6.1). */
export function hasColorTransform(codestream: Uint8Array): boolean {
  const offset = findHeaderMarker(
    createDataView(codestream),
    CODING_STYLE_DEFAULT,
  );
  return codestream[offset + 8] === 1;
}

/**
 * Checks the tile-part lengths and counts (A.4.2), because decoders fill in what
 * is missing. Removes a comment that pads the end, which OpenJPEG rejects.
 */
export function extractCompleteTiles(codestream: Uint8Array): Uint8Array {
  const view = createDataView(codestream);
  const countTiles = (axisOffset: number): number =>
    Math.ceil(
      (view.getUint32(8 + axisOffset) - view.getUint32(32 + axisOffset)) /
        view.getUint32(24 + axisOffset),
    );
  let offset = findHeaderMarker(view, START_OF_TILE_PART);
  const hasMarker = (marker: number, byteCount: number): boolean =>
    offset + byteCount <= codestream.length &&
    view.getUint16(offset) === marker;
  const completeTiles = new Set<number>();
  while (hasMarker(START_OF_TILE_PART, 12)) {
    // A part count of 0 means "unstated", and a length of 0 "to the end".
    if (view.getUint8(offset + 10) + 1 >= view.getUint8(offset + 11)) {
      completeTiles.add(view.getUint16(offset + 4));
    }
    offset += view.getUint32(offset + 6) || codestream.length - offset;
  }
  if (
    offset > codestream.length ||
    completeTiles.size < countTiles(0) * countTiles(4)
  ) {
    throw new DicomError('dicom_truncated', 'a JPEG 2000 tile is incomplete');
  }
  return hasMarker(COMMENT, 2)
    ? Buffer.concat([codestream.subarray(0, offset), END_OF_CODESTREAM])
    : codestream;
}

/** Makes a one-component codestream decode with half its range added to each sample (G.1.2). */
export function clearSignFlag(codestream: Uint8Array): Uint8Array {
  return codestream.with(42, codestream[42]! & 0x7f);
}
