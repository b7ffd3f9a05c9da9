import { countPixelBytes, type Frame } from '@sagitta/core/imaging/frame.ts';
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import { LRUCache } from 'lru-cache';

const PREVIEW_FRACTION = 0.25;

function createPartition(maxBytes: number): LRUCache<string, Frame> {
  const maxSize = Math.floor(maxBytes);
  return new LRUCache({
    maxSize,
    // A frame above the limit displaces all others, because it must still be shown.
    sizeCalculation: (frame) => Math.min(maxSize, countPixelBytes(frame)),
  });
}

/** Decoded frames in memory, by `getFrameKey`. Previews and lossless frames don't evict each other. */
export class FrameCache {
  readonly #partitions: Record<FrameQuality, LRUCache<string, Frame>>;

  constructor(maxBytes: number) {
    this.#partitions = {
      preview: createPartition(maxBytes * PREVIEW_FRACTION),
      full: createPartition(maxBytes * (1 - PREVIEW_FRACTION)),
    };
  }

  get byteCount(): number {
    const { preview, full } = this.#partitions;
    return preview.calculatedSize + full.calculatedSize;
  }

  getCapacity(quality: FrameQuality): number {
    return this.#partitions[quality].maxSize;
  }

  /** Also marks the frame as recently used. */
  getFrame(key: string, quality: FrameQuality): Frame | undefined {
    return this.#partitions[quality].get(key);
  }

  getBestFrame(key: string): Frame | undefined {
    return this.getFrame(key, 'full') ?? this.getFrame(key, 'preview');
  }

  /** The key comes from the frame's own header, never from the request that it answers. */
  addFrame(frame: Frame): void {
    this.#partitions[frame.isPreview ? 'preview' : 'full'].set(
      getFrameKey(frame),
      frame,
    );
  }

  deleteFrame(key: string): void {
    this.#partitions.preview.delete(key);
    this.#partitions.full.delete(key);
  }

  clearFrames(): void {
    this.#partitions.preview.clear();
    this.#partitions.full.clear();
  }
}
