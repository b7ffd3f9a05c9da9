import {
  HEADER_BYTES,
  readEncodedLength,
  readFrameHeader,
} from './frameFormat.ts';

/**
 * Cuts the body of a batch into encoded frames. It copies each chunk as it arrives,
 * because joining a mammogram's chunks at once would hold up a gesture.
 */
export class FrameSplitter {
  /** The frame being received, or its header until that gives its length. */
  #bytes = new Uint8Array(HEADER_BYTES);
  #byteCount = 0;
  /** Of the frame being received. */
  #pixelCount = 0;
  #completedPixelCount = 0;

  /** Returns the frames that `chunk` completes. */
  pushChunk(chunk: Uint8Array): Uint8Array[] {
    const frames: Uint8Array[] = [];
    for (let offset = 0; offset < chunk.length;) {
      const bytes = this.#bytes;
      const part = chunk.subarray(
        offset,
        offset + bytes.length - this.#byteCount,
      );
      bytes.set(part, this.#byteCount);
      offset += part.length;
      this.#byteCount += part.length;
      if (this.#byteCount < bytes.length) break;
      const encodedLength = readEncodedLength(bytes);
      if (bytes.length < encodedLength) {
        const { rows, columns } = readFrameHeader(bytes);
        this.#pixelCount = rows * columns;
        this.#bytes = new Uint8Array(encodedLength);
        this.#bytes.set(bytes);
      } else {
        frames.push(bytes);
        this.#completedPixelCount += this.#pixelCount;
        this.#bytes = new Uint8Array(HEADER_BYTES);
        this.#byteCount = 0;
      }
    }
    return frames;
  }

  /** About how many pixels of the next frame have arrived. A pixel takes at least a byte. */
  get pendingPixelCount(): number {
    return this.#byteCount * Math.min(1, this.#pixelCount / this.#bytes.length);
  }

  get receivedPixelCount(): number {
    return this.#completedPixelCount + this.pendingPixelCount;
  }

  /** True at the end of a body that was cut short. */
  get hasPartialFrame(): boolean {
    return this.#byteCount > 0;
  }
}
