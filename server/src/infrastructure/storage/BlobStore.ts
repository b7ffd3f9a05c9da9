/** From `start` up to, but not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface BlobEntry {
  key: string;
  modifiedAt: Date;
}

/** The store answered, and has no such object. An outage is a different error. */
export class BlobNotFoundError extends Error {
  constructor(key: string) {
    super(`blob ${key} does not exist`);
  }
}

/** Immutable objects, each with a key `directory/name`. It only ever receives ciphertext; see EncryptedStore. */
export interface BlobStore {
  /** Resolves once the object is durable. Leaves no object behind if `source` throws. */
  writeBlob(key: string, source: ByteSource): Promise<void>;
  /** Ends early if the object does. Throws BlobNotFoundError if there is none. */
  readBlob(key: string, range: ByteRange): ByteSource;
  /** Succeeds if the object doesn't exist. */
  deleteBlob(key: string): Promise<void>;
  listBlobs(directory: string): AsyncIterable<BlobEntry> | Iterable<BlobEntry>;
  /**
   * Frees what `directory` occupies besides the objects that it lists, such as
   * unfinished multipart uploads. Nothing may be writing to it.
   */
  pruneDirectory(directory: string): Promise<void>;
  /** Rejects unless the store is accessible, with SettingsError if it has refused a setting. */
  checkHealth(): Promise<void>;
}

export type BlobAccess = Pick<
  BlobStore,
  'writeBlob' | 'readBlob' | 'deleteBlob'
>;
