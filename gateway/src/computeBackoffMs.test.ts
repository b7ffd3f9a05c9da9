import { expect, test } from 'vitest';
import { computeBackoffMs } from './computeBackoffMs.ts';

test.for([
  [1, 1000],
  [2, 2000],
  [5, 16_000],
  [6, 30_000],
  [10_000, 30_000],
])('waits after %i failures for up to %i ms', ([failureCount, maxMs]) => {
  const delayMs = computeBackoffMs(failureCount);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
  expect(delayMs).toBeGreaterThanOrEqual(maxMs * 0.75);
});
