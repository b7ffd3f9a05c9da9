import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import type { FileMeta } from '@sagitta/core/dicom/fileMeta.ts';
import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import { ByteReader } from '../imaging/dicom/ByteReader.ts';
import {
  scanDicomFile,
  type ScannedFile,
} from '../imaging/dicom/scanDicomFile.ts';
import type {
  EncryptedStore,
  StoredObject,
} from '../infrastructure/storage/EncryptedStore.ts';

/** Either check throws to refuse the file. */
export interface FileIntake {
  tenantId: string;
  instanceId: string;
  meta: FileMeta;
  checkHeader: (header: DicomHeader) => void;
  checkSha256: (sha256: string) => void;
}

export interface StoredFile extends ScannedFile, StoredObject {
  sha256: string;
}

/** Validates, hashes, encrypts and stores a file of any size in one pass. Leaves no object behind if it throws. */
export async function streamFile(
  store: EncryptedStore,
  chunks: AsyncIterable<Uint8Array>,
  { tenantId, instanceId, meta, checkHeader, checkSha256 }: FileIntake,
): Promise<StoredFile> {
  const sink = new PassThrough({ objectMode: true, highWaterMark: 8 });
  // The store receives the error when it reads, which may be later than it is raised.
  sink.on('error', () => undefined);
  const pendingObject = store.writeObject(tenantId, sink);
  const writeEnded = pendingObject.catch((error: Error) => sink.destroy(error));

  const hash = createHash('sha256');
  async function* copyToSink(): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      hash.update(chunk);
      if (sink.errored) throw sink.errored;
      if (!sink.write(chunk)) await once(sink, 'drain');
      yield chunk;
    }
    // Raised at the end of the stream, so a body cut short isn't taken for a truncated file.
    checkSha256(hash.copy().digest('hex'));
  }

  try {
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
      sha256: hash.digest('hex'),
    };
  } catch (error) {
    sink.destroy(error as Error);
    // A store that fails while reading aborts the sink, and its own error names the cause.
    await ((error as Error).name === 'AbortError' ? pendingObject : writeEnded);
    throw error;
  }
}
