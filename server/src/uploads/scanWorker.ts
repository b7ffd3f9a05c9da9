import { createHash } from 'node:crypto';
import { DicomError } from '@sagitta/core/dicom/DicomError.ts';
import type { FileMeta } from '@sagitta/core/dicom/fileMeta.ts';
import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import { ByteReader } from '../imaging/dicom/ByteReader.ts';
import {
  scanDicomFile,
  type ScannedFile,
} from '../imaging/dicom/scanDicomFile.ts';
import { encryptStream } from '../infrastructure/storage/streamCipher.ts';

export interface ScanTask {
  chunks: Uint8Array[];
  /** The key of this one object. */
  key: Uint8Array;
  meta: FileMeta;
  instanceId: string;
}

export type ScanResult = { sha256: string } & (
  | (ScannedFile & { ciphertext: Uint8Array[] })
  | { header?: DicomHeader; defect: Pick<DicomError, 'code' | 'message'> }
);

/** Runs on a worker thread. Validates, hashes and encrypts a whole file. */
export default async function scanFile({
  chunks,
  key,
  meta,
  instanceId,
}: ScanTask): Promise<unknown> {
  const hash = createHash('sha256');
  for (const chunk of chunks) hash.update(chunk);
  const sha256 = hash.digest('hex');
  let header: DicomHeader | undefined;
  try {
    const scannedFile = await scanDicomFile(
      new ByteReader(chunks),
      meta,
      instanceId,
      (scannedHeader) => (header = scannedHeader),
    );
    const ciphertext = await Array.fromAsync(encryptStream(key, chunks));
    const result: ScanResult = { ...scannedFile, sha256, ciphertext };
    return move({
      [valueSymbol]: result,
      [transferableSymbol]: ciphertext.map(({ buffer }) => buffer),
    });
  } catch (error) {
    if (!(error instanceof DicomError)) throw error;
    // An error loses its class on the way to another thread.
    const defect = { code: error.code, message: error.message };
    return { sha256, header, defect } satisfies ScanResult;
  }
}
