import { hkdfSync, randomBytes } from 'node:crypto';
import type { BlobAccess, ByteRange, ByteSource } from './BlobStore.ts';
import { decryptRange, encryptStream } from './streamCipher.ts';

/** What a row has to store to read an object back. */
export interface StoredObject {
  objectKey: string;
  /** Size of the plaintext. */
  byteCount: number;
}

/** Part of each object key, so that a later encryption format can coexist. */
const FORMAT_VERSION = 1;

/** A tenant's files, encrypted under a key derived from the tenant's key and the object key. */
export class EncryptedStore {
  readonly #blobStore: BlobAccess;
  readonly #loadTenantKey: (tenantId: string) => Promise<Buffer>;
  readonly #allocateDirectory: () => Promise<string>;

  constructor(
    blobStore: BlobAccess,
    loadTenantKey: (tenantId: string) => Promise<Buffer>,
    allocateDirectory: () => Promise<string>,
  ) {
    this.#blobStore = blobStore;
    this.#loadTenantKey = loadTenantKey;
    this.#allocateDirectory = allocateDirectory;
  }

  /** Resolves once the object is durable. */
  async writeObject(
    tenantId: string,
    source: ByteSource,
  ): Promise<StoredObject> {
    const { objectKey, key } = await this.allocateObject(tenantId);
    let byteCount = 0;
    async function* countBytes(): AsyncGenerator<Uint8Array> {
      for await (const chunk of source) {
        byteCount += chunk.length;
        yield chunk;
      }
    }
    await this.writeCiphertext(objectKey, encryptStream(key, countBytes()));
    return { objectKey, byteCount };
  }

  /** Names a new object. `key` is for one call of `encryptStream`. */
  async allocateObject(
    tenantId: string,
  ): Promise<{ objectKey: string; key: Buffer }> {
    const name = randomBytes(16).toString('hex');
    const objectKey = `${await this.#allocateDirectory()}/${name}.v${FORMAT_VERSION}`;
    return { objectKey, key: await this.#deriveKey(tenantId, objectKey) };
  }

  writeCiphertext(objectKey: string, ciphertext: ByteSource): Promise<void> {
    return this.#blobStore.writeBlob(objectKey, ciphertext);
  }

  async *streamObject(
    tenantId: string,
    { objectKey, byteCount }: StoredObject,
    range: ByteRange = { start: 0, end: byteCount },
  ): AsyncGenerator<Buffer> {
    const key = await this.#deriveKey(tenantId, objectKey);
    yield* decryptRange(key, byteCount, range, (ciphertextRange) =>
      this.#blobStore.readBlob(objectKey, ciphertextRange),
    );
  }

  async readObject(
    tenantId: string,
    object: StoredObject,
    range?: ByteRange,
  ): Promise<Buffer> {
    return Buffer.concat(
      await Array.fromAsync(this.streamObject(tenantId, object, range)),
    );
  }

  /** Rejects as a read would if the object is missing or the store is down. */
  async probeObject({ objectKey }: StoredObject): Promise<void> {
    await Array.fromAsync(
      this.#blobStore.readBlob(objectKey, { start: 0, end: 1 }),
    );
  }

  deleteObject({ objectKey }: Pick<StoredObject, 'objectKey'>): Promise<void> {
    return this.#blobStore.deleteBlob(objectKey);
  }

  async #deriveKey(tenantId: string, objectKey: string): Promise<Buffer> {
    const tenantKey = await this.#loadTenantKey(tenantId);
    return Buffer.from(hkdfSync('sha256', tenantKey, '', objectKey, 32));
  }
}
