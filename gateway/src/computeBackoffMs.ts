const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each consecutive failure. The jitter spreads the gateways that return after an outage. */
export function computeBackoffMs(failureCount: number): number {
  const delayMs = FIRST_DELAY_MS * 2 ** (failureCount - 1);
  return Math.min(delayMs, MAX_DELAY_MS) * (1 - Math.random() / 4);
}
