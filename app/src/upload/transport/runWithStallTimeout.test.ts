import { expect, test, vi } from 'vitest';
import { runWithStallTimeout } from './runWithStallTimeout.ts';

vi.useFakeTimers();

test('lets a transfer run for as long as it progresses, and aborts it 30 s after it stalls', async () => {
  let transfer;
  const outcome = runWithStallTimeout((options) => {
    transfer = options;
    return new Promise((_resolve, reject) =>
      options.signal.addEventListener('abort', reject),
    );
  }, {}).catch((error) => error.code);

  for (let percent = 1; percent < 100; percent++) {
    vi.advanceTimersByTime(29_000);
    transfer.onProgress(percent / 100);
  }
  expect(transfer.signal.aborted).toBe(false);
  vi.advanceTimersByTime(30_000);
  expect(await outcome).toBe('timeout');
});
