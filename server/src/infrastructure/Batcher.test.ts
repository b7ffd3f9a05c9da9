import { expect, test, vi } from 'vitest';
import { Batcher } from './Batcher.ts';

test('gives each call of a batch its own result or error', async () => {
  const batcher = new Batcher();
  const runBatch = vi.fn(async (items) =>
    items.map((item) => (item < 0 ? new RangeError('negative') : item * 2)),
  );
  const outcomes = await Promise.allSettled(
    [1, -1, 3].map((item) => batcher.addToBatch('key', item, runBatch)),
  );
  expect(runBatch.mock.calls).toEqual([[[1, -1, 3]]]);
  expect(outcomes).toMatchObject([
    { value: 2 },
    { reason: { message: 'negative' } },
    { value: 6 },
  ]);
});

test('never shares a read that started before the call', async () => {
  const batcher = new Batcher();
  const started = Promise.withResolvers();
  const released = Promise.withResolvers();
  let isRevoked = false;
  const readState = async () => {
    const state = isRevoked;
    started.resolve();
    await released.promise;
    return state;
  };
  const earlierRead = batcher.shareCall('key', readState);
  await started.promise;
  isRevoked = true;
  const laterRead = batcher.shareCall('key', readState);
  released.resolve();
  expect(await Promise.all([earlierRead, laterRead])).toEqual([false, true]);
});

test('keeps keys apart, and continues after a failed batch', async () => {
  const batcher = new Batcher();
  const failedRead = batcher.shareCall('a', () =>
    Promise.reject(new Error('connection lost')),
  );
  const otherRead = batcher.shareCall('b', async () => 'b');
  await expect(failedRead).rejects.toThrow('connection lost');
  expect(await otherRead).toBe('b');
  expect(await batcher.shareCall('a', async () => 'a')).toBe('a');
});
