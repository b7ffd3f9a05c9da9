const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Waits after a failure, twice as long each time, and until the server answers again. */
export class Backoff {
  readonly #isServerReady: () => Promise<boolean>;
  readonly #onEnd: () => void;
  #delayMs = INITIAL_DELAY_MS;
  #timer: ReturnType<typeof setTimeout> | undefined;

  constructor(isServerReady: () => Promise<boolean>, onEnd: () => void) {
    this.#isServerReady = isServerReady;
    this.#onEnd = onEnd;
  }

  get isWaiting(): boolean {
    return this.#timer !== undefined;
  }

  startWaiting(): void {
    if (this.isWaiting) return;
    const timer = setTimeout(() => {
      void this.#isServerReady().then((isReady) => {
        if (this.#timer !== timer) return;
        this.#timer = undefined;
        if (isReady) this.#onEnd();
        else this.startWaiting();
      });
    }, this.#delayMs);
    this.#timer = timer;
    this.#delayMs = Math.min(2 * this.#delayMs, MAX_DELAY_MS);
  }

  stopWaiting(): void {
    clearTimeout(this.#timer);
    this.#timer = undefined;
  }

  resetDelay(): void {
    this.#delayMs = INITIAL_DELAY_MS;
  }
}
