import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import type { FileMeta } from '@sagitta/core/dicom/fileMeta.ts';
import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import { ByteReader } from '../imaging/dicom/ByteReader.ts';
import {
  scanDicomFile,
  type ScannedFile,
} from '../imaging/dicom/scanDicomFile.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type {
  EncryptedStore,
  StoredObject,
} from '../infrastructure/storage/EncryptedStore.ts';
import { shortenFileName } from './omittedFiles.ts';

export interface IncomingFile {
  fileName: string;
  /** The original bytes. */
  chunks: AsyncIterable<Uint8Array>;
  /** What the sender states, if anything. */
  sha256?: string;
  byteCount?: number;
}

/** A file that is durable in the store, but not yet part of a case. */
export interface ReceivedFile extends ScannedFile, StoredObject {
  instanceId: string;
  fileName: string;
  sha256: string;
}

/** Either function throws to refuse the file before the rest of it is stored. */
export interface StreamChecks {
  checkHeader: (header: DicomHeader) => void;
  checkByteCount: (byteCount: number) => void;
}

/** Validates, hashes, encrypts and stores a file in one pass. Leaves no object behind if it throws. */
export async function receiveFile(
  store: EncryptedStore,
  tenantId: string,
  file: IncomingFile,
  meta: FileMeta,
  { checkHeader, checkByteCount }: StreamChecks,
): Promise<ReceivedFile> {
  const sink = new PassThrough({ objectMode: true, highWaterMark: 8 });
  // The store receives the error when it reads, which may be later than it is raised.
  sink.on('error', () => undefined);
  const pendingObject = store.writeObject(tenantId, sink);
  const writeEnded = pendingObject.catch((error: Error) => sink.destroy(error));

  const hash = createHash('sha256');
  async function* copyToSink(): AsyncGenerator<Uint8Array> {
    let byteCount = 0;
    for await (const chunk of file.chunks) {
      checkByteCount((byteCount += chunk.length));
      hash.update(chunk);
      if (sink.errored) throw sink.errored;
      if (!sink.write(chunk)) await once(sink, 'drain');
      yield chunk;
    }
    // Raised at the end of the stream, so a body cut short isn't taken for a truncated file.
    if (file.sha256 && file.sha256 !== hash.copy().digest('hex')) {
      throw new ApiError(
        'upload_corrupted',
        'SHA-256 differs from the stated one',
      );
    }
  }

  try {
    const instanceId = randomUUID();
    await using reader = new ByteReader(copyToSink());
    const scannedFile = await scanDicomFile(
      reader,
      meta,
      instanceId,
      checkHeader,
    );
    sink.end();
    return {
      ...scannedFile,
      ...(await pendingObject),
      instanceId,
      fileName: shortenFileName(file.fileName),
      sha256: hash.digest('hex'),
    };
  } catch (error) {
    sink.destroy(error as Error);
    // A store that fails while reading aborts the sink, and its own error names the cause.
    await ((error as Error).name === 'AbortError' ? pendingObject : writeEnded);
    throw error;
  }
}
