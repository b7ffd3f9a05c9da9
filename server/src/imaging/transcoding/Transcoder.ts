import { availableParallelism } from 'node:os';
import PQueue from 'p-queue';
import type { Piscina } from 'piscina';
import { createWorkerPool } from '../../infrastructure/createWorkerPool.ts';
import type { DeflatedFrame } from './deflatedFrames.ts';
import type { TranscodedFrame, TranscodeTask } from './transcodeWorker.ts';

export const TRANSCODER_THREAD_COUNT = Math.min(4, availableParallelism());

const PRIORITIES = { background: 0, interactive: 1 };
export type TranscodePriority = keyof typeof PRIORITIES;

/** Runs the codecs on worker threads, so that a crash or a hang ends only a thread. */
export class Transcoder {
  readonly #pool: Piscina<unknown, unknown>;
  // Tasks wait here and not in the pool, so that waiting doesn't count towards the timeout.
  readonly #queue = new PQueue({ concurrency: TRANSCODER_THREAD_COUNT });
  readonly #timeoutMs: number;
  #isClosed = false;

  constructor({
    workerUrl = new URL('transcodeWorker.ts', import.meta.url),
    timeoutMs = 60_000,
    servesRequests = true,
  } = {}) {
    this.#timeoutMs = timeoutMs;
    this.#pool = createWorkerPool(workerUrl, {
      maxThreads: TRANSCODER_THREAD_COUNT,
      // Jobs yield to the API processes of their host. Only Linux has a niceness per thread.
      niceIncrement: !servesRequests && process.platform === 'linux' ? 15 : 0,
      // Frames are outside the heap, and a small young generation frees them sooner.
      resourceLimits: { maxYoungGenerationSizeMb: 4 },
    });
  }

  /** Returns null if the frame is at fault, and rejects if the pool is. */
  transcodeFrame(
    task: TranscodeTask,
    priority: TranscodePriority,
  ): Promise<TranscodedFrame | null> {
    return this.#queue.add(
      () =>
        this.#runTask(task)
          .catch(() => this.#runTask(task))
          // Two failures are the frame's fault, provided that the pool still runs a null task.
          .catch(() => this.#runTask(null)),
      { priority: PRIORITIES[priority] },
    );
  }

  convertToVersion1(frame: DeflatedFrame): Promise<DeflatedFrame> {
    // Posting a view would copy its whole buffer, which is a block of a pack.
    const task = { ...frame, bytes: new Uint8Array(frame.bytes) };
    return this.#queue.add(
      () => this.#runTask<DeflatedFrame>(task, 'convertToVersion1'),
      { priority: PRIORITIES.interactive },
    );
  }

  async [Symbol.asyncDispose](): Promise<void> {
    this.#isClosed = true;
    await this.#pool.destroy();
  }

  /** `name` is an export of the worker. */
  async #runTask<Result = TranscodedFrame | null>(
    task: TranscodeTask | DeflatedFrame | null,
    name = 'default',
  ): Promise<Result> {
    if (this.#isClosed) throw new Error('transcoder is closed');
    const controller = new AbortController();
    using _timer = setTimeout(() => controller.abort(), this.#timeoutMs);
    const { signal } = controller;
    return (await this.#pool.run(task, { name, signal })) as Result;
  }
}
