/** From `start` up to, but not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Immutable objects by key. It only ever receives ciphertext; see EncryptedStore. */
export interface BlobStore {
  /** Resolves once the object is durable. Leaves no object behind if `source` throws. */
  writeBlob(key: string, source: ByteSource): Promise<void>;
  readBlob(key: string, range: ByteRange): ByteSource;
  /** Succeeds if the object doesn't exist. */
  deleteBlob(key: string): Promise<void>;
  /** Rejects unless the store can be written. */
  checkHealth(): Promise<void>;
}
