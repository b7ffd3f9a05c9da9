import { mkdir } from 'node:fs/promises';
import type { Config } from '../../config.ts';
import type { BlobStore } from './BlobStore.ts';
import { DiskBlobStore } from './DiskBlobStore.ts';

/** `checkStorageChoice` has ensured that `config` describes exactly one store. */
export async function createBlobStore(config: Config): Promise<BlobStore> {
  if (config.STORAGE_DIRECTORY) {
    await mkdir(config.STORAGE_DIRECTORY, { recursive: true, mode: 0o700 });
    return new DiskBlobStore(config.STORAGE_DIRECTORY);
  }
  // An installation on disk doesn't spend time and memory on the SDK.
  const { S3BlobStore } = await import('./S3BlobStore.ts');
  return new S3BlobStore({
    endpoint: config.S3_ENDPOINT!,
    region: config.S3_REGION,
    bucket: config.S3_BUCKET!,
    accessKeyId: config.S3_ACCESS_KEY_ID!,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY!,
    forcePathStyle: config.S3_ADDRESSING_STYLE === 'path',
    inactivityTimeoutMs: config.S3_TIMEOUT_SECONDS * 1000,
  });
}
