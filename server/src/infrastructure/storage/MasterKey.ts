import { createCipheriv, createDecipheriv, createHmac } from 'node:crypto';
import type { Config } from '../../config.ts';

// AES Key Wrap with its default initial value (RFC 3394, 2.2.3.1).
const WRAP_ALGORITHM = 'id-aes256-wrap';
const WRAP_INITIAL_VALUE = Buffer.alloc(8, 0xa6);

/** A value of `STORAGE_ENCRYPTION_KEY`. It wraps the tenants' keys, and nothing else depends on it. */
export class MasterKey {
  readonly fingerprint: string;
  readonly #key: Buffer;

  constructor(key: Buffer) {
    this.#key = key;
    this.fingerprint = createHmac('sha256', key)
      .update('sagitta master key fingerprint')
      .digest('hex');
  }

  wrapKey(tenantKey: Buffer): Buffer {
    const cipher = createCipheriv(
      WRAP_ALGORITHM,
      this.#key,
      WRAP_INITIAL_VALUE,
    );
    return Buffer.concat([cipher.update(tenantKey), cipher.final()]);
  }

  /** Returns undefined if another key has wrapped `wrappedKey`. */
  unwrapKey(wrappedKey: Buffer): Buffer | undefined {
    const decipher = createDecipheriv(
      WRAP_ALGORITHM,
      this.#key,
      WRAP_INITIAL_VALUE,
    );
    try {
      return Buffer.concat([decipher.update(wrappedKey), decipher.final()]);
    } catch {
      return undefined;
    }
  }
}

/** `STORAGE_ENCRYPTION_KEY`, followed during a rotation by the previous key. */
export type MasterKeys = [MasterKey, ...MasterKey[]];

export function listMasterKeys({
  STORAGE_ENCRYPTION_KEY: key,
  STORAGE_PREVIOUS_ENCRYPTION_KEY: previousKey,
}: Config): MasterKeys {
  return [
    new MasterKey(key),
    ...(previousKey ? [new MasterKey(previousKey)] : []),
  ];
}
