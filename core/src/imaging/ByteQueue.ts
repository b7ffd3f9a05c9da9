/** Collects the chunks of a stream, and copies only where a read spans several. */
export class ByteQueue {
  #chunks: Uint8Array[] = [];
  #length = 0;

  get length(): number {
    return this.#length;
  }

  pushBytes(chunk: Uint8Array): void {
    if (chunk.length === 0) return;
    this.#chunks.push(chunk);
    this.#length += chunk.length;
  }

  /** Returns the next `byteCount` bytes, or all if there are fewer, and keeps them queued. */
  peekBytes(byteCount: number): Uint8Array {
    const length = Math.min(byteCount, this.#length);
    const [firstChunk] = this.#chunks;
    if (firstChunk && firstChunk.length >= length) {
      return firstChunk.subarray(0, length);
    }
    const bytes = new Uint8Array(length);
    let offset = 0;
    for (const chunk of this.#chunks) {
      if (offset >= length) break;
      bytes.set(chunk.subarray(0, length - offset), offset);
      offset += chunk.length;
    }
    return bytes;
  }

  /** Removes up to `byteCount` bytes and returns them without copying. */
  takeChunks(byteCount: number): Uint8Array[] {
    let remaining = Math.min(byteCount, this.#length);
    this.#length -= remaining;
    let chunkCount = 0;
    for (const chunk of this.#chunks) {
      if (chunk.length > remaining) break;
      remaining -= chunk.length;
      chunkCount++;
    }
    const chunks = this.#chunks.splice(0, chunkCount);
    const [partialChunk] = this.#chunks;
    if (partialChunk && remaining > 0) {
      chunks.push(partialChunk.subarray(0, remaining));
      this.#chunks[0] = partialChunk.subarray(remaining);
    }
    return chunks;
  }

  takeBytes(byteCount: number): Uint8Array {
    const bytes = this.peekBytes(byteCount);
    this.takeChunks(byteCount);
    return bytes;
  }
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
