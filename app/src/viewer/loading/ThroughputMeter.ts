import { clampValue } from '../geometry/points.ts';

const IN_FLIGHT_MS = 600;
const DECAY_MS = 1000;
const MIN_BUDGET_PIXELS = 64 * 1024;
const MAX_BUDGET_PIXELS = 12 * 1024 * 1024;

/** Estimates the link's rate in pixels, over the time in which requests are open. */
export class ThroughputMeter {
  // The first estimate is about 10 Mbit/s of compressed CT.
  #pixelCount = 45_000;
  #durationMs = 25;
  #lastTime = 0;

  /** How many pixels may be in flight, so that a newly visible frame never waits long behind them. */
  get budgetPixels(): number {
    return clampValue(
      (this.#pixelCount / this.#durationMs) * IN_FLIGHT_MS,
      MIN_BUDGET_PIXELS,
      MAX_BUDGET_PIXELS,
    );
  }

  endIdlePeriod(): void {
    this.#lastTime = performance.now();
  }

  recordPixels(pixelCount: number): void {
    const elapsedMs = performance.now() - this.#lastTime;
    const weight = Math.exp(-elapsedMs / DECAY_MS);
    this.#pixelCount = this.#pixelCount * weight + pixelCount;
    this.#durationMs = this.#durationMs * weight + elapsedMs;
    this.#lastTime += elapsedMs;
  }
}
