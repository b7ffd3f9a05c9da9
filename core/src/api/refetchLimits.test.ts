import { expect, test } from 'vitest';
import { RefetchLimiter } from './refetchLimits.ts';

test('permits 10 refetches at once, then one every 5 s', () => {
  const limiter = new RefetchLimiter();
  const countPermitted = (nowMs) =>
    Array.from({ length: 50 }).filter(() => limiter.takeToken(nowMs)).length;
  expect([0, 2500, 5000, 15_000, 3_600_000].map(countPermitted)).toEqual([
    10, 0, 1, 2, 10,
  ]);
});
