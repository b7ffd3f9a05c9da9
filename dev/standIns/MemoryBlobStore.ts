import {
  BlobNotFoundError,
  type BlobEntry,
  type BlobStore,
  type ByteRange,
  type ByteSource,
} from '@sagitta/server/infrastructure/storage/BlobStore.ts';

export class MemoryBlobStore implements BlobStore {
  readonly blobs = new Map<string, Buffer>();
  readonly #modificationTimes = new Map<string, Date>();

  async writeBlob(key: string, source: ByteSource): Promise<void> {
    this.blobs.set(key, Buffer.concat(await Array.fromAsync(source)));
    this.#modificationTimes.set(key, new Date());
  }

  *readBlob(key: string, { start, end }: ByteRange): Iterable<Uint8Array> {
    const blob = this.blobs.get(key);
    if (!blob) throw new BlobNotFoundError(key);
    yield blob.subarray(start, end);
  }

  deleteBlob(key: string): Promise<void> {
    this.blobs.delete(key);
    return Promise.resolve();
  }

  *listBlobs(directory: string): Iterable<BlobEntry> {
    for (const key of this.blobs.keys()) {
      if (!key.startsWith(`${directory}/`)) continue;
      yield { key, modifiedAt: this.#modificationTimes.get(key)! };
    }
  }

  pruneDirectory(): Promise<void> {
    return Promise.resolve();
  }

  checkHealth(): Promise<void> {
    return Promise.resolve();
  }
}
