import type { FrameDecoder } from './createSlicedDecoder.ts';
import type { Frame } from './frame.ts';
import {
  decodeFrame,
  readFormatVersion,
  readFrameHeader,
} from './frameFormat.ts';

/** About 1 ms of decoding with a JIT, which a slice change can afford. */
const MAX_LAZY_PIXELS = 512 * 512;
/** Two for each viewport. */
const MAX_DECODED_FRAMES = 8;

interface PixelSlot {
  pixels: Frame['pixels'] | null;
}

/**
 * Keeps a small frame of version 2 encoded, which takes half the memory, and
 * decodes it when its `pixels` are read.
 */
export function createLazyDecoder(): FrameDecoder {
  // Weak, so that no pixels outlive their frame.
  const filledSlots: WeakRef<PixelSlot>[] = [];

  function fillSlot(slot: PixelSlot, bytes: Uint8Array): Frame['pixels'] {
    if (filledSlots.push(new WeakRef(slot)) > MAX_DECODED_FRAMES) {
      const oldestSlot = filledSlots.shift()?.deref();
      if (oldestSlot) oldestSlot.pixels = null;
    }
    return (slot.pixels = decodeFrame(bytes).pixels);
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
