import { expect, test, vi } from 'vitest';
import { RefetchLimiter } from './refetchLimits.ts';

test.for([
  [0, 5000],
  [1, 6500],
])(
  'permits 10 refetches at once, then with jitter %d one every %d ms',
  ([jitter, intervalMs]) => {
    vi.spyOn(Math, 'random').mockReturnValue(jitter);
    const limiter = new RefetchLimiter();
    const countPermitted = (nowMs) =>
      Array.from({ length: 50 }).filter(() => limiter.takeToken(nowMs)).length;
    expect(
      [0, 0.5, 1, 3, 720].map((factor) => countPermitted(factor * intervalMs)),
    ).toEqual([10, 0, 1, 2, 10]);
  },
);
