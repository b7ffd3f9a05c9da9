import { createInflateRaw } from 'node:zlib';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import { MAX_CASE_BYTES } from '@sagitta/core/uploads/limits.ts';
import { inflateStream } from './ByteReader.ts';

/** `source` is what follows the file meta information in the Deflated transfer syntax. */
export async function* inflateDataSet(
  source: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const chunks = inflateStream(
    source,
    createInflateRaw({ chunkSize: 256 * 1024 }),
    (isTruncated) =>
      isTruncated
        ? new DicomError('dicom_truncated', 'deflated data set is truncated')
        : new DicomError('dicom_invalid', 'data set cannot be inflated'),
  );
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > MAX_CASE_BYTES) {
      throw new DicomError(
        'dicom_invalid',
        `data set inflates to more than ${MAX_CASE_BYTES} bytes`,
      );
    }
    yield chunk;
  }
}
