import { waitForNextTask } from './waitForNextTask';

const TIME_SLICE_MS = 8;

let sliceEndTime = 0;
let nextSlice: Promise<void> | undefined;

/** Awaited in a long computation, it lets input and rendering run after each time slice. */
export async function yieldToInput(): Promise<void> {
  while (performance.now() >= sliceEndTime) {
    await (nextSlice ??= waitForNextTask().then(() => {
      nextSlice = undefined;
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }));
  }
}
