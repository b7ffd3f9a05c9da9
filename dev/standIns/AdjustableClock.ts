import type { Clock } from '@sagitta/server/infrastructure/clock.ts';

/** Runs at the speed of the system clock, with an offset that tests control. */
export class AdjustableClock implements Clock {
  #offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  advanceClock(durationMs: number): void {
    this.#offsetMs += durationMs;
  }

  setTime(time: Date | string): void {
    this.#offsetMs = new Date(time).getTime() - Date.now();
  }
}
