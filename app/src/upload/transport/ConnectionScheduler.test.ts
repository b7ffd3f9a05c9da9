import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { ConnectionScheduler } from './ConnectionScheduler.ts';

/** Completes one transfer that takes `durationMs`, then requests three more. */
async function startTransfers(durationMs) {
  using now = vi.spyOn(performance, 'now').mockReturnValue(0);
  const scheduler = new ConnectionScheduler(2);
  await scheduler.runTransfer(
    () => Promise.resolve(now.mockReturnValue(durationMs)),
    vi.fn(),
  );
  const transfers = [];
  for (let index = 0; index < 3; index++) {
    scheduler
      .runTransfer(
        (onProgress) =>
          new Promise((_resolve, reject) =>
            transfers.push({ onProgress, reject }),
          ),
        vi.fn(),
      )
      .catch(vi.fn());
  }
  await setImmediate();
  return transfers;
}

test('uses every connection at once on a fast link', async () => {
  expect(await startTransfers(50)).toHaveLength(2);
});

test('reports an underused link only once it has proved fast, and while few transfers run', async () => {
  using now = vi.spyOn(performance, 'now').mockReturnValue(0);
  const scheduler = new ConnectionScheduler(2);
  const runUntil = (endTime) =>
    scheduler.runTransfer(
      () => Promise.resolve(now.mockReturnValue(endTime)),
      vi.fn(),
    );
  expect(scheduler.isLinkUnderused).toBe(false);
  await runUntil(800);
  expect(scheduler.isLinkUnderused).toBe(false);
  await runUntil(850);
  expect(scheduler.isLinkUnderused).toBe(true);
  void scheduler.runTransfer(() => new Promise(vi.fn()), vi.fn());
  await setImmediate();
  expect(scheduler.isLinkUnderused).toBe(false);
});

test.for(['onProgress', 'reject'])(
  'starts the next transfer on a slow link after %s',
  async (event) => {
    const transfers = await startTransfers(800);
    expect(transfers).toHaveLength(1);
    transfers[0][event](0.1);
    await setImmediate();
    expect(transfers.length).toBeGreaterThan(1);
  },
);
