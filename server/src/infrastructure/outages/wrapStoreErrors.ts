import {
  BlobNotFoundError,
  type BlobAccess,
  type ByteSource,
} from '../storage/BlobStore.ts';

/** Of a file system, of MinIO and of Ceph. */
const FULL_STORE_CODES = [
  'ENOSPC',
  'EDQUOT',
  'XMinioStorageFull',
  'QuotaExceeded',
];

/** A failure of the store itself, and not of the stream that it was given. */
export class StoreError extends Error {
  readonly code: 'storage_full' | 'storage_unavailable';

  constructor(cause: unknown) {
    super('blob store operation failed', { cause });
    const { name, code = name } = cause as NodeJS.ErrnoException;
    this.code = FULL_STORE_CODES.includes(code)
      ? 'storage_full'
      : 'storage_unavailable';
  }
}

/** Converts the errors of `source`, but not one that a destroyed stream throws into the generator. */
async function* convertErrors(
  source: ByteSource,
  convertError: (error: Error) => Error,
): AsyncGenerator<Uint8Array> {
  let isReading = true;
  try {
    for await (const chunk of source) {
      isReading = false;
      yield chunk;
      isReading = true;
    }
  } catch (error) {
    throw isReading ? convertError(error as Error) : error;
  }
}

export function wrapStoreErrors(store: BlobAccess): BlobAccess {
  return {
    async writeBlob(key, source) {
      let sourceError: Error | undefined;
      const chunks = convertErrors(source, (error) => (sourceError = error));
      await store.writeBlob(key, chunks).catch((error: unknown) => {
        throw sourceError ?? new StoreError(error);
      });
    },
    readBlob: (key, range) =>
      convertErrors(store.readBlob(key, range), (error) =>
        error instanceof BlobNotFoundError ? error : new StoreError(error),
      ),
    deleteBlob: (key) =>
      store.deleteBlob(key).catch((error: unknown) => {
        throw new StoreError(error);
      }),
  };
}
