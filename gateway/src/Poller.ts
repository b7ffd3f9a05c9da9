import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { computeBackoffMs } from './computeBackoffMs.ts';
import { HttpStatusError } from './errors.ts';

interface PollerOptions {
  serviceName: string;
  /** Returns true to be called again at once. */
  pollService: () => Promise<boolean | void>;
  intervalMs: number;
  /** Limits the rate of `requestPoll`. */
  minIntervalMs: number;
  logger: Logger;
}

/** Calls a service periodically, with backoff, and thereby knows whether it is available. */
export class Poller extends EventEmitter<{
  /** A poll succeeded. */
  success: [];
  /** The first success, or the first after a failure. */
  recovery: [];
  /** The first failure of a series. */
  outage: [];
  due: [];
}> {
  readonly #options: PollerOptions;
  #isReachable = false;
  #isSuspended = false;
  #isPollRequested = false;
  #earliestPollTime = 0;

  constructor(options: PollerOptions) {
    super();
    this.#options = options;
  }

  get isAvailable(): boolean {
    return this.#isReachable && !this.#isSuspended;
  }

  requestPoll(): void {
    this.#isPollRequested = true;
    this.emit('due');
  }

  /** Makes the service unavailable until a poll shows that `error` was not the start of an outage. */
  suspendService(error: unknown): void {
    this.#isSuspended = true;
    this.#applyRetryAfter(error);
    this.requestPoll();
  }

  #postponePoll(delayMs: number): void {
    this.#earliestPollTime = Math.max(
      this.#earliestPollTime,
      performance.now() + delayMs,
    );
  }

  #applyRetryAfter(error: unknown): void {
    if (error instanceof HttpStatusError)
      this.#postponePoll(error.retryAfterMs);
  }

  async #waitUntilDue(signal: AbortSignal): Promise<void> {
    if (this.#isPollRequested) return;
    using _timer = globalThis.setTimeout(
      () => this.emit('due'),
      this.#options.intervalMs,
    );
    await once(this, 'due', { signal });
  }

  /** Resolves after `signal` has aborted. */
  async runPolls(signal: AbortSignal): Promise<void> {
    const { serviceName, pollService, minIntervalMs, logger } = this.#options;
    let failureCount = 0;
    while (!signal.aborted) {
      try {
        while (this.#earliestPollTime > performance.now() + 1) {
          const delayMs = this.#earliestPollTime - performance.now();
          await setTimeout(Math.max(delayMs, 1), undefined, { signal });
        }
        this.#isPollRequested = false;
        const wasSuspended = this.#isSuspended;
        const hasMore = await pollService();
        if (wasSuspended) this.#isSuspended = false;
        failureCount = 0;
        if (!this.#isReachable) {
          this.#isReachable = true;
          logger.info(`connected to ${serviceName}`);
          this.emit('recovery');
        }
        this.emit('success');
        if (hasMore) continue;
        this.#postponePoll(minIntervalMs);
        await this.#waitUntilDue(signal);
      } catch (error) {
        if (signal.aborted) return;
        this.#isReachable = false;
        logger.warn({ error }, `${serviceName} is unavailable; retrying`);
        this.#postponePoll(computeBackoffMs(++failureCount));
        this.#applyRetryAfter(error);
        if (failureCount === 1) this.emit('outage');
      }
    }
  }
}
