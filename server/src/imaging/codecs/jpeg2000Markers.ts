import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { createDataView } from '@sagitta/core/imaging/ByteQueue.ts';

// ITU-T T.800 annex A.
const CODING_STYLE_DEFAULT = 0xff52;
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

/** JPEG 2000 decoders fill in what is missing, so the tile-part lengths are checked here (A.4.2). */
export function verifyTileParts(codestream: Uint8Array): void {
  const view = createDataView(codestream);
  const countTiles = (axisOffset: number): number =>
    Math.ceil(
      (view.getUint32(8 + axisOffset) - view.getUint32(32 + axisOffset)) /
        view.getUint32(24 + axisOffset),
    );
  let offset = findHeaderMarker(view, START_OF_TILE_PART);
  const tileIndexes = new Set<number>();
  while (
    offset + 12 <= codestream.length &&
    view.getUint16(offset) === START_OF_TILE_PART
  ) {
    tileIndexes.add(view.getUint16(offset + 4));
    // A length of 0 means "to the end of the codestream".
    offset += view.getUint32(offset + 6) || codestream.length - offset;
  }
  if (
    offset > codestream.length ||
    tileIndexes.size < countTiles(0) * countTiles(4)
  ) {
    throw new DicomError('dicom_truncated', 'a JPEG 2000 tile is incomplete');
  }
}
