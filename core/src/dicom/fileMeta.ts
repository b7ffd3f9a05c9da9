import { createDataView } from '../imaging/ByteQueue.ts';
import { DataSet } from './DataSet.ts';
import { readVr } from './elements.ts';
import {
  EXPLICIT_BIG_ENDIAN,
  IMPLICIT_LITTLE_ENDIAN,
} from './transferSyntaxes.ts';

/** 128 bytes of any content, then `DICM` (PS3.10 7.1). */
const PREAMBLE_BYTES = 132;
const META_GROUP = 2;
const MEDIA_DIRECTORY_SOP_CLASS = '1.2.840.10008.1.3.10';

export interface FileMeta {
  transferSyntaxUid: string;
  sopClassUid: string;
  sopInstanceUid: string;
  isMediaDirectory: boolean;
  dataSetOffset: number;
}

export function hasDicomPreamble(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(128, PREAMBLE_BYTES)) === 'DICM';
}

/** Returns null if `bytes` end before the data set starts. */
export function readFileMeta(bytes: Uint8Array): FileMeta | null {
  const meta = new DataSet({ isExplicitVr: true, isLittleEndian: true });
  // The group's length element is often wrong or absent, so the tags decide.
  const { offset } = meta.readElements(
    bytes.subarray(PREAMBLE_BYTES),
    ({ tag }) => tag >>> 16 !== META_GROUP,
  );
  const dataSetOffset = PREAMBLE_BYTES + offset;
  if (
    dataSetOffset + 8 > bytes.length ||
    createDataView(bytes).getUint16(dataSetOffset, true) === META_GROUP
  ) {
    return null;
  }
  const sopClassUid = meta.getText('MediaStorageSOPClassUID');
  return {
    transferSyntaxUid:
      meta.getText('TransferSyntaxUID') || IMPLICIT_LITTLE_ENDIAN,
    sopClassUid,
    sopInstanceUid: meta.getText('MediaStorageSOPInstanceUID'),
    isMediaDirectory: sopClassUid === MEDIA_DIRECTORY_SOP_CLASS,
    dataSetOffset,
  };
}

/** The first element shows whether VRs are explicit, which some files declare wrongly. */
export function createRootDataSet(
  { transferSyntaxUid }: FileMeta,
  firstBytes: Uint8Array,
): DataSet {
  return new DataSet({
    isExplicitVr: readVr(firstBytes, 0) !== null,
    isLittleEndian: transferSyntaxUid !== EXPLICIT_BIG_ENDIAN,
  });
}
