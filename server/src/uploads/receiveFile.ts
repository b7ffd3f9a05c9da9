import { randomUUID } from 'node:crypto';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import type { FileMeta } from '@sagitta/core/dicom/fileMeta.ts';
import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import type { ByteReader } from '../imaging/dicom/ByteReader.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { Services } from '../services.ts';
import { shortenFileName } from './omittedFiles.ts';
import { streamFile, type FileIntake, type StoredFile } from './streamFile.ts';

/** Below this size, a thread costs more than it saves. */
const MIN_THREAD_FILE_BYTES = 128 * 1024;
/** Above this size, a file isn't held in memory. */
const MAX_BUFFERED_FILE_BYTES = 1024 * 1024;

export interface IncomingFile {
  fileName: string;
  /** The original bytes. A chunk that fills its buffer may be detached. */
  chunks: AsyncIterable<Uint8Array>;
  /** What the sender states, if anything. */
  sha256?: string;
  byteCount?: number;
}

/** A file that is durable in the store, but not yet part of a case. */
export interface ReceivedFile extends StoredFile {
  instanceId: string;
  fileName: string;
}

/** Either function throws to refuse the file before the rest of it is stored. */
export interface StreamChecks {
  checkHeader: (header: DicomHeader) => void;
  checkByteCount: (byteCount: number) => void | Promise<void>;
}

type FileServices = Pick<Services, 'encryptedStore' | 'scanPool'>;

export function checkStatedSha256(file: IncomingFile, sha256: string): void {
  if (!file.sha256 || file.sha256 === sha256) return;
  throw new ApiError('upload_corrupted', 'SHA-256 differs from the stated one');
}

/** Returns whether all of the file is in `reader`'s buffer. It waits for no file that states a larger size. */
export async function bufferSmallFile(
  { byteCount = 0 }: IncomingFile,
  reader: ByteReader,
): Promise<boolean> {
  return (
    byteCount <= MAX_BUFFERED_FILE_BYTES &&
    reader.bufferRemainder(MAX_BUFFERED_FILE_BYTES)
  );
}

/**
 * Does what `streamFile` does, with the work on each byte on a worker thread.
 * It leaves no buffer to the main thread's garbage collector, which would
 * otherwise mark the whole heap after every 30 or so CT slices.
 */
async function storeWholeFile(
  { encryptedStore, scanPool }: FileServices,
  source: Uint8Array[],
  { tenantId, instanceId, meta, checkHeader, checkSha256 }: FileIntake,
): Promise<Omit<StoredFile, 'byteCount'>> {
  const chunks = source.map((chunk) =>
    chunk.length === chunk.buffer.byteLength ? chunk : new Uint8Array(chunk),
  );
  const { objectKey, key } = await encryptedStore.allocateObject(tenantId);
  const result = await scanPool.run(
    { chunks, key, meta, instanceId },
    { transferList: chunks.map(({ buffer }) => buffer as ArrayBuffer) },
  );
  checkSha256(result.sha256);
  if (result.header) checkHeader(result.header);
  if ('defect' in result) {
    throw new DicomError(result.defect.code, result.defect.message);
  }
  const { ciphertext, ...scannedFile } = result;
  await encryptedStore.writeCiphertext(objectKey, ciphertext);
  for (const { buffer } of ciphertext) (buffer as ArrayBuffer).transfer(0);
  return { ...scannedFile, objectKey };
}

/** Validates, hashes, encrypts and stores a file. Leaves no object behind if it throws. */
export async function receiveFile(
  services: FileServices,
  tenantId: string,
  file: IncomingFile & { reader: ByteReader; meta: FileMeta },
  { checkHeader, checkByteCount }: StreamChecks,
): Promise<ReceivedFile> {
  const { reader, meta } = file;
  async function* countBytes(): AsyncGenerator<Uint8Array> {
    let byteCount = 0;
    for await (const chunk of reader.streamRemainder()) {
      await checkByteCount((byteCount += chunk.length));
      yield chunk;
    }
  }
  const checkSha256 = (sha256: string): void => checkStatedSha256(file, sha256);
  const instanceId = randomUUID();
  const intake = { tenantId, instanceId, meta, checkHeader, checkSha256 };
  const identity = { instanceId, fileName: shortenFileName(file.fileName) };

  const isBuffered = await bufferSmallFile(file, reader);
  const byteCount = reader.bufferedByteCount;
  if (isBuffered && byteCount >= MIN_THREAD_FILE_BYTES) {
    const chunks = reader.takeBufferedChunks();
    return {
      ...(await storeWholeFile(services, chunks, intake)),
      ...identity,
      byteCount,
    };
  }
  await using chunks = countBytes();
  return {
    ...(await streamFile(services.encryptedStore, chunks, intake)),
    ...identity,
  };
}
