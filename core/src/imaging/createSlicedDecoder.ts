import {
  allocateFrame,
  decodeFrameRows,
  readFrameHeader,
  type Frame,
} from './frameFormat.ts';

/** With one more step and a lookup table, it stays within half a 60 Hz frame. */
const SLICE_MS = 4;
/** About 1 ms of decoding without a JIT. */
const PIXELS_PER_STEP = 8000;

export type FrameDecoder = (
  bytes: Uint8Array,
  isVisible: (frame: Frame) => boolean,
) => Frame | Promise<Frame>;

interface DecodeJob {
  bytes: Uint8Array;
  frame: Frame;
  nextRow: number;
  isVisible: (frame: Frame) => boolean;
  resolve: (frame: Frame) => void;
}

/** Decodes in row ranges, visible frames first, and yields to gestures every few milliseconds. */
export function createSlicedDecoder(
  scheduleTask: (task: () => void) => unknown = (task) => setTimeout(task),
): FrameDecoder {
  const jobs: DecodeJob[] = [];

  function decodeSlice(): void {
    const deadline = performance.now() + SLICE_MS;
    const visibleIndex = jobs.findIndex((job) => job.isVisible(job.frame));
    if (visibleIndex > 0) jobs.unshift(...jobs.splice(visibleIndex, 1));
    do {
      const job = jobs[0]!;
      const endRow =
        job.nextRow + Math.ceil(PIXELS_PER_STEP / job.frame.columns);
      decodeFrameRows(job.bytes, job.frame, job.nextRow, endRow);
      job.nextRow = endRow;
      if (endRow >= job.frame.rows) {
        jobs.shift();
        job.resolve(job.frame);
      }
    } while (jobs.length > 0 && performance.now() < deadline);
    if (jobs.length > 0) scheduleTask(decodeSlice);
  }

  return (bytes, isVisible) =>
    new Promise((resolve) => {
      const frame = allocateFrame(readFrameHeader(bytes));
      jobs.push({ bytes, frame, nextRow: 0, isVisible, resolve });
      if (jobs.length === 1) scheduleTask(decodeSlice);
    });
}
