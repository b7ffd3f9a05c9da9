import type { FrameDecoder } from './createSlicedDecoder.ts';
import { countPixelBytes, type Frame } from './frame.ts';
import {
  decodeFrame,
  readFormatVersion,
  readFrameHeader,
  RowDecoder,
} from './frameFormat.ts';

/** About 1 ms of decoding with a JIT, which a slice change can afford. */
const MAX_LAZY_PIXELS = 512 * 512;
/** One for each viewport. */
const MAX_DECODED_FRAMES = 4;

interface PixelSlot {
  pixels: Frame['pixels'] | null;
}

/**
 * Keeps a small frame of version 2 encoded, which takes half the memory, and
 * decodes it when its `pixels` are read. Don't keep that array: it is detached
 * once other frames have taken its memory.
 */
export function createLazyDecoder(): FrameDecoder {
  // Weak, so that no pixels outlive their frame.
  const filledSlots: WeakRef<PixelSlot>[] = [];

  /** A new buffer for each slice would keep the garbage collector running during a scroll. */
  function reclaimBuffer(byteCount: number): ArrayBuffer | undefined {
    if (filledSlots.length < MAX_DECODED_FRAMES) return undefined;
    const oldestSlot = filledSlots.shift()?.deref();
    if (!oldestSlot?.pixels) return undefined;
    const buffer = oldestSlot.pixels.buffer as ArrayBuffer;
    oldestSlot.pixels = null;
    // Safari has it from version 17.4.
    return buffer.transfer?.(byteCount);
  }

  function fillSlot(slot: PixelSlot, bytes: Uint8Array): Frame['pixels'] {
    const header = readFrameHeader(bytes);
    const decoder = new RowDecoder(
      bytes,
      reclaimBuffer(countPixelBytes(header)),
    );
    decoder.decodeRows(header.rows);
    filledSlots.push(new WeakRef(slot));
    return (slot.pixels = decoder.frame.pixels);
  }

  return (bytes) => {
    const header = readFrameHeader(bytes);
    if (
      readFormatVersion(bytes) === 1 ||
      header.rows * header.columns > MAX_LAZY_PIXELS
    ) {
      return decodeFrame(bytes);
    }
    const slot: PixelSlot = { pixels: null };
    return Object.defineProperty({ ...header, exactValues: null }, 'pixels', {
      enumerable: true,
      get: () => slot.pixels ?? fillSlot(slot, bytes),
    }) as Frame;
  };
}
