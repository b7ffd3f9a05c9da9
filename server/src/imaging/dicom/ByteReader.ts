import { pipeline, type Transform } from 'node:stream';
import { ByteQueue } from '@sagitta/core/imaging/ByteQueue.ts';

/** Reads a stream by byte counts, holding only what the caller has asked to see. */
export class ByteReader {
  readonly #iterator: AsyncIterator<Uint8Array> | Iterator<Uint8Array>;
  readonly #queue = new ByteQueue();
  #position = 0;
  #sourceError: Error | undefined;

  constructor(source: AsyncIterable<Uint8Array> | Uint8Array[]) {
    this.#iterator = Array.isArray(source)
      ? source.values()
      : source[Symbol.asyncIterator]();
  }

  /** The number of bytes consumed. */
  get position(): number {
    return this.#position;
  }

  get bufferedByteCount(): number {
    return this.#queue.length;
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

  /**
   * Buffers the rest of the stream, and returns false if that exceeds `maxBytes` or
   * fails. Only a read past the buffered bytes raises that failure.
   */
  async bufferRemainder(maxBytes: number): Promise<boolean> {
    try {
      return !(await this.#fillQueue(maxBytes + 1));
    } catch (error) {
      this.#sourceError = error as Error;
      return false;
    }
  }

  takeBufferedChunks(): Uint8Array[] {
    return this.#takeChunks(Infinity);
  }

  async *streamRemainder(): AsyncGenerator<Uint8Array> {
    while (await this.#fillQueue(1)) yield* this.takeBufferedChunks();
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.#iterator.return?.();
  }

  async #fillQueue(byteCount: number): Promise<boolean> {
    while (this.#queue.length < byteCount) {
      if (this.#sourceError) throw this.#sourceError;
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
