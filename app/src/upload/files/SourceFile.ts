export type Bytes = Uint8Array<ArrayBuffer>;

/** A file on the device. */
export interface PickedFile {
  /** The path within the selection, with `/` separators. */
  name: string;
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange: (offset: number, length: number) => Promise<Bytes>;
}

/** A picked file or an archive entry. Either can be read from its start, repeatedly. */
export interface SourceFile {
  name: string;
  byteCount: number;
  /** Returns at least the first `length` bytes, or the whole file. */
  readStart: (length: number) => Promise<Uint8Array>;
  /** Reads on only after `onChunk` has resolved. */
  readChunks: (onChunk: (chunk: Bytes) => Promise<void>) => Promise<void>;
}

const CHUNK_BYTES = 1024 * 1024;

export function createSourceFile({
  name,
  byteCount,
  readRange,
}: PickedFile): SourceFile {
  return {
    name,
    byteCount,
    readStart: (length) => readRange(0, length),
    async readChunks(onChunk) {
      for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
        await onChunk(await readRange(offset, CHUNK_BYTES));
      }
    },
  };
}

export function createMemoryFile(name: string, bytes: Uint8Array): PickedFile {
  return {
    name,
    byteCount: bytes.length,
    readRange: (offset, length) =>
      Promise.resolve(new Uint8Array(bytes.subarray(offset, offset + length))),
  };
}
