import { setImmediate } from 'node:timers/promises';

type PendingCall = PromiseWithResolvers<unknown> & { item: unknown };
type RunBatch<Item, Result> = (items: Item[]) => Promise<(Result | Error)[]>;

/**
 * Runs the calls that have one key in batches, one batch at a time. A batch
 * starts after all of its calls were made, so no call gets a stale result.
 */
export class Batcher {
  readonly #queuesByKey = new Map<string, PendingCall[]>();

  /** `key` must determine what `runBatch` does. It returns a result or an error for each item. */
  addToBatch<Item, Result>(
    key: string,
    item: Item,
    runBatch: RunBatch<Item, Result>,
  ): Promise<Result> {
    const call = { ...Promise.withResolvers(), item };
    const queue = this.#queuesByKey.get(key);
    if (queue) queue.push(call);
    else void this.#drainQueue(key, [call], runBatch);
    return call.promise as Promise<Result>;
  }

  /** Concurrent callers with one `key` share one call of `runCall`, and its result. */
  shareCall<Result>(
    key: string,
    runCall: () => Promise<Result>,
  ): Promise<Result> {
    return this.addToBatch(key, null, async ({ length }) =>
      Array<Result>(length).fill(await runCall()),
    );
  }

  async #drainQueue<Item>(
    key: string,
    queue: PendingCall[],
    runBatch: RunBatch<Item, unknown>,
  ): Promise<void> {
    this.#queuesByKey.set(key, queue);
    while (queue.length > 0) {
      // Lets the other requests of this event loop turn join.
      await setImmediate();
      const calls = queue.splice(0);
      try {
        const results = await runBatch(calls.map(({ item }) => item as Item));
        for (const [index, { resolve, reject }] of calls.entries()) {
          const result = results[index];
          (result instanceof Error ? reject : resolve)(result);
        }
      } catch (error) {
        for (const { reject } of calls) reject(error);
      }
    }
    this.#queuesByKey.delete(key);
  }
}
