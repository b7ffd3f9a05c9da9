import { clampValue } from '../geometry/points.ts';

const IN_FLIGHT_MS = 600;
const DECAY_MS = 1000;
const MIN_BUDGET_BYTES = 128 * 1024;
const MAX_BUDGET_BYTES = 24 * 1024 * 1024;

/** Estimates the link's rate in decoded bytes, over the time in which requests are open. */
export class ThroughputMeter {
  // The first estimate is about 10 Mbit/s of compressed CT.
  #byteCount = 90_000;
  #durationMs = 25;
  #lastTime = 0;

  /** How many bytes may be in flight, so that a newly visible frame never waits long behind them. */
  get budgetBytes(): number {
    return clampValue(
      (this.#byteCount / this.#durationMs) * IN_FLIGHT_MS,
      MIN_BUDGET_BYTES,
      MAX_BUDGET_BYTES,
    );
  }

  endIdlePeriod(): void {
    this.#lastTime = performance.now();
  }

  recordBytes(byteCount: number): void {
    const elapsedMs = performance.now() - this.#lastTime;
    const weight = Math.exp(-elapsedMs / DECAY_MS);
    this.#byteCount = this.#byteCount * weight + byteCount;
    this.#durationMs = this.#durationMs * weight + elapsedMs;
    this.#lastTime += elapsedMs;
  }
}
