/** Socket events within this time share one refetch. */
export const REFETCH_DELAY_MS = 200;

const BURST_REFETCH_COUNT = 10;
const SUSTAINED_INTERVAL_MS = 5000;

/**
 * A token bucket for a query that follows every case's events. Without it, the
 * server's load grows with the number of users times the rate of studies.
 */
export class RefetchLimiter {
  #tokenCount = BURST_REFETCH_COUNT;
  #updateTimeMs = 0;

  /** Returns false if the refetch has to wait. `nowMs` is from a monotonic clock. */
  takeToken(nowMs: number): boolean {
    this.#tokenCount = Math.min(
      BURST_REFETCH_COUNT,
      this.#tokenCount + (nowMs - this.#updateTimeMs) / SUSTAINED_INTERVAL_MS,
    );
    this.#updateTimeMs = nowMs;
    if (this.#tokenCount < 1) return false;
    this.#tokenCount--;
    return true;
  }
}
