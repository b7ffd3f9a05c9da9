import type {
  BlobStore,
  ByteRange,
  ByteSource,
} from '@sagitta/server/infrastructure/storage/BlobStore.ts';

export class MemoryBlobStore implements BlobStore {
  readonly blobs = new Map<string, Buffer>();

  async writeBlob(key: string, source: ByteSource): Promise<void> {
    this.blobs.set(key, Buffer.concat(await Array.fromAsync(source)));
  }

  *readBlob(key: string, { start, end }: ByteRange): Iterable<Uint8Array> {
    const blob = this.blobs.get(key);
    if (!blob) throw new Error(`blob ${key} does not exist`);
    yield blob.subarray(start, end);
  }

  deleteBlob(key: string): Promise<void> {
    this.blobs.delete(key);
    return Promise.resolve();
  }

  checkHealth(): Promise<void> {
    return Promise.resolve();
  }
}
