import { pipeline, type Transform } from 'node:stream';
import { ByteQueue } from '@sagitta/core/imaging/ByteQueue.ts';

/** Reads a stream by byte counts, holding only what the caller has asked to see. */
export class ByteReader {
  readonly #iterator: AsyncIterator<Uint8Array> | Iterator<Uint8Array>;
  readonly #queue = new ByteQueue();
  #position = 0;

  constructor(source: AsyncIterable<Uint8Array> | Uint8Array[]) {
    this.#iterator = Array.isArray(source)
      ? source.values()
      : source[Symbol.asyncIterator]();
  }

  /** The number of bytes consumed. */
  get position(): number {
    return this.#position;
  }

  /** Returns fewer than `byteCount` bytes only at the end of the stream. */
  async peekBytes(byteCount: number): Promise<Uint8Array> {
    await this.#fillQueue(byteCount);
    return this.#queue.peekBytes(byteCount);
  }

  async readBytes(byteCount: number): Promise<Uint8Array> {
    const bytes = await this.peekBytes(byteCount);
    this.#takeChunks(byteCount);
    return bytes;
  }

  /** Returns false if the stream ends first. */
  async skipBytes(
    byteCount: number,
    visitChunk?: (chunk: Uint8Array) => void,
  ): Promise<boolean> {
    const end = this.#position + byteCount;
    while (this.#position < end && (await this.#fillQueue(1))) {
      for (const chunk of this.#takeChunks(end - this.#position)) {
        visitChunk?.(chunk);
      }
    }
    return this.#position === end;
  }

  async *streamRemainder(): AsyncGenerator<Uint8Array> {
    while (await this.#fillQueue(1)) yield* this.#takeChunks(Infinity);
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.#iterator.return?.();
  }

  async #fillQueue(byteCount: number): Promise<boolean> {
    while (this.#queue.length < byteCount) {
      const result = await this.#iterator.next();
      if (result.done) return false;
      this.#queue.pushBytes(result.value);
    }
    return true;
  }

  #takeChunks(byteCount: number): Uint8Array[] {
    this.#position += Math.min(byteCount, this.#queue.length);
    return this.#queue.takeChunks(byteCount);
  }
}

/** `createError` replaces zlib's errors; those of `source` pass through. */
export async function* inflateStream(
  source: AsyncIterable<Uint8Array>,
  inflater: Transform,
  createError: (isTruncated: boolean) => Error,
): AsyncGenerator<Uint8Array> {
  try {
    // pipeline destroys the inflater with any error, and iterating it rethrows that.
    yield* pipeline(source, inflater, () => undefined);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code?.startsWith('Z_') ? createError(code === 'Z_BUF_ERROR') : error;
  }
}
