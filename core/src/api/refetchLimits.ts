/** Socket events within this time share one refetch. */
export const REFETCH_DELAY_MS = 200;

const BURST_REFETCH_COUNT = 10;
const MIN_SUSTAINED_INTERVAL_MS = 5000;
/** Clients receive the same events, so with one interval they would refetch in step. */
const INTERVAL_JITTER_MS = 1500;

/**
 * A token bucket for a query that follows every case's events. Without it, the
 * server's load grows with the number of users times the rate of studies.
 */
export class RefetchLimiter {
  #tokenCount = BURST_REFETCH_COUNT;
  #updateTimeMs = 0;
  readonly #intervalMs =
    MIN_SUSTAINED_INTERVAL_MS + Math.random() * INTERVAL_JITTER_MS;

  /** Returns false if the refetch has to wait. `nowMs` is from a monotonic clock. */
  takeToken(nowMs: number): boolean {
    this.#tokenCount = Math.min(
      BURST_REFETCH_COUNT,
      this.#tokenCount + (nowMs - this.#updateTimeMs) / this.#intervalMs,
    );
    this.#updateTimeMs = nowMs;
    if (this.#tokenCount < 1) return false;
    this.#tokenCount--;
    return true;
  }
}
