import type { Frame, FrameHeader } from './frame.ts';
import { RowDecoder } from './frameFormat.ts';

/** With one more step and a lookup table, it stays within half a 60 Hz frame. */
const SLICE_MS = 2.5;
/** Below 0.5 ms of decoding without a JIT. */
const PIXELS_PER_STEP = 2000;

export type FrameDecoder = (
  bytes: Uint8Array,
  isVisible: (frame: FrameHeader) => boolean,
) => Frame | Promise<Frame>;

interface DecodeJob {
  decoder: RowDecoder;
  isVisible: (frame: FrameHeader) => boolean;
  resolve: (frame: Frame) => void;
}

/** Decodes in row ranges, visible frames first, and yields to gestures every few milliseconds. */
export function createSlicedDecoder(
  scheduleTask: (task: () => void) => unknown,
): FrameDecoder {
  const jobs: DecodeJob[] = [];

  function decodeSlice(): void {
    const deadline = performance.now() + SLICE_MS;
    const visibleIndex = jobs.findIndex(({ decoder, isVisible }) =>
      isVisible(decoder.frame),
    );
    if (visibleIndex > 0) jobs.unshift(...jobs.splice(visibleIndex, 1));
    do {
      const { decoder, resolve } = jobs[0]!;
      decoder.decodeRows(Math.ceil(PIXELS_PER_STEP / decoder.frame.columns));
      if (decoder.isComplete) {
        jobs.shift();
        resolve(decoder.frame);
      }
    } while (jobs.length > 0 && performance.now() < deadline);
    if (jobs.length > 0) scheduleTask(decodeSlice);
  }

  return (bytes, isVisible) =>
    new Promise((resolve) => {
      jobs.push({ decoder: new RowDecoder(bytes), isVisible, resolve });
      if (jobs.length === 1) scheduleTask(decodeSlice);
    });
}
