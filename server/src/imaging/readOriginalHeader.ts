import type { FileMeta } from '@sagitta/core/dicom/fileMeta.ts';
import type { EncryptedStore } from '../infrastructure/storage/EncryptedStore.ts';
import { ByteReader } from './dicom/ByteReader.ts';
import { peekFileMeta } from './dicom/scanHeader.ts';
import {
  OriginalReader,
  type OriginalFile,
} from './transcoding/OriginalReader.ts';

/** Bounds the memory, and the event loop's delay when the result is parsed. */
const MAX_DATA_SET_BYTES = 8 * 1024 * 1024;

/** `bytes` is the data set up to its pixel data. Returns null if that is too large. */
export async function readOriginalHeader(
  store: EncryptedStore,
  tenantId: string,
  file: OriginalFile,
): Promise<{ meta: FileMeta; bytes: Uint8Array } | null> {
  const { isDeflated, dataSetOffset, start: end } = file.content;
  if (end > MAX_DATA_SET_BYTES) return null;
  await using fileReader = new ByteReader(store.streamObject(tenantId, file));
  const meta = await peekFileMeta(fileReader);
  await using reader = new OriginalReader(store, tenantId);
  const start = isDeflated ? 0 : dataSetOffset;
  return { meta, bytes: await reader.readRange(file, { start, end }) };
}
