import { Inflate } from 'fflate';
import { ByteQueue } from '../imaging/ByteQueue.ts';
import { DicomError, type DicomErrorCode } from './DicomError.ts';
import {
  createRootDataSet,
  hasDicomPreamble,
  readFileMeta,
} from './fileMeta.ts';
import { buildDicomHeader, type DicomHeader } from './header.ts';
import { TAGS } from './tags.ts';
import { DEFLATED_LITTLE_ENDIAN } from './transferSyntaxes.ts';

/** How much of a file to read first. Enough for most; a Siemens MR needs about 128 KiB. */
export const INITIAL_HEADER_BYTES = 16 * 1024;
export const MAX_HEADER_BYTES = 64 * 1024 * 1024;
const INFLATE_STEP_BYTES = 4096;

export type HeaderResult =
  | { status: 'parsed'; header: DicomHeader }
  /** Call again with more of the file. */
  | { status: 'incomplete' }
  | { status: 'skipped'; reason: 'not_dicom' | 'media_directory' }
  | { status: 'refused'; reason: DicomErrorCode };

function inflatePrefix(bytes: Uint8Array): Uint8Array {
  const output = new ByteQueue();
  const inflater = new Inflate((chunk) => output.pushBytes(chunk));
  try {
    for (
      let offset = 0;
      offset < bytes.length && output.length < MAX_HEADER_BYTES;
      offset += INFLATE_STEP_BYTES
    ) {
      inflater.push(bytes.subarray(offset, offset + INFLATE_STEP_BYTES));
    }
  } catch {
    throw new DicomError('dicom_invalid', 'data set cannot be inflated');
  }
  return output.takeBytes(output.length);
}

function parseHeader(bytes: Uint8Array, isWholeFile: boolean): HeaderResult {
  if (!hasDicomPreamble(bytes))
    return { status: 'skipped', reason: 'not_dicom' };
  const endOfBytes: HeaderResult = isWholeFile
    ? { status: 'refused', reason: 'dicom_truncated' }
    : { status: 'incomplete' };
  const meta = readFileMeta(bytes);
  if (!meta) return endOfBytes;
  if (meta.isMediaDirectory) {
    return { status: 'skipped', reason: 'media_directory' };
  }
  let body = bytes.subarray(meta.dataSetOffset);
  if (meta.transferSyntaxUid === DEFLATED_LITTLE_ENDIAN) {
    body = inflatePrefix(body);
  }
  const dataSet = createRootDataSet(meta, body);
  const { offset, stopHeader } = dataSet.readElements(
    body,
    ({ tag }) => tag > TAGS.RequestedProcedurePriority,
  );
  return stopHeader || (isWholeFile && offset === body.length)
    ? { status: 'parsed', header: buildDicomHeader(meta, dataSet) }
    : endOfBytes;
}

/**
 * Reads what groups and prefills an upload from the start of a file: at least
 * `INITIAL_HEADER_BYTES`, or all of it. The server checks the rest.
 */
export function readDicomHeader(
  firstBytes: Uint8Array,
  fileSize: number,
): HeaderResult {
  try {
    const result = parseHeader(firstBytes, firstBytes.length >= fileSize);
    return result.status === 'incomplete' &&
      firstBytes.length >= MAX_HEADER_BYTES
      ? { status: 'refused', reason: 'dicom_invalid' }
      : result;
  } catch (error) {
    if (!(error instanceof DicomError)) throw error;
    return { status: 'refused', reason: error.code };
  }
}
