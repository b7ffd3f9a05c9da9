import type { EncryptedStorage } from '../session/encryptedStorage.ts';

/** Of the stored ciphertext. Web storage holds about 5 MB, most of which is left to drafts. */
const MAX_STORED_BYTES = 1_000_000;
/** An item's path, nonce and authentication tag. */
const ITEM_OVERHEAD_BYTES = 320;

interface Entry {
  name: string;
  key: string;
  sequence: number;
  storedBytes: number;
}

/**
 * Texts by key, of which the least recently written are evicted. An item is named
 * `key|sequence|storedBytes`, so the windows of a browser need no shared index.
 * Calls must not overlap.
 */
export class RecordCache {
  readonly #storage: EncryptedStorage;
  readonly #pinnedKey: string;

  /** The record of `pinnedKey` is evicted last. */
  constructor(storage: EncryptedStorage, pinnedKey: string) {
    this.#storage = storage;
    this.#pinnedKey = pinnedKey;
  }

  /** Newest first. */
  async #listEntries(keyPrefix?: string): Promise<Entry[]> {
    const names = await this.#storage.listNames(keyPrefix);
    return names
      .map((name) => {
        const [key = '', sequence = 0, storedBytes = 0] = name.split('|');
        return {
          name,
          key,
          sequence: Number(sequence),
          storedBytes: Number(storedBytes),
        };
      })
      .sort((a, b) => b.sequence - a.sequence);
  }

  async readRecord(key: string): Promise<string | null> {
    const [entry] = await this.#listEntries(`${key}|`);
    return entry ? this.#storage.readItem(entry.name) : null;
  }

  /** `canWrite` is checked at the moment of the write. */
  async writeRecord(
    key: string,
    text: string,
    canWrite: () => boolean,
  ): Promise<void> {
    const entries = await this.#listEntries();
    if (!canWrite()) return;
    // The ciphertext is stored in base64.
    const storedBytes =
      Math.ceil((new TextEncoder().encode(text).length * 4) / 3) +
      ITEM_OVERHEAD_BYTES;
    const pinnedEntry = entries.find(
      (entry) => entry.key === this.#pinnedKey && entry.key !== key,
    );
    let freeBytes = MAX_STORED_BYTES - (pinnedEntry?.storedBytes ?? 0);
    const fits = storedBytes <= freeBytes;
    if (fits) freeBytes -= storedBytes;

    const operations: Promise<void>[] = [];
    for (const entry of entries.filter((other) => other !== pinnedEntry)) {
      if (entry.key !== key) freeBytes -= entry.storedBytes;
      if (entry.key === key || freeBytes < 0)
        operations.push(this.#storage.removeItem(entry.name));
    }
    const sequence = (entries[0]?.sequence ?? 0) + 1;
    if (fits)
      operations.push(
        this.#storage.writeItem(`${key}|${sequence}|${storedBytes}`, text),
      );
    await Promise.all(operations);
  }

  async removeRecords(keyPrefix: string): Promise<void> {
    const names = await this.#storage.listNames(keyPrefix);
    await Promise.all(names.map((name) => this.#storage.removeItem(name)));
  }
}
