import { expect, test } from 'vitest';
import { detectDoubleTap } from './detectDoubleTap.ts';

test('detects a touch near the previous one in time and position', () => {
  const results = [
    [{ pageX: 100, pageY: 700, timestamp: 1000 }],
    [{ pageX: 108, pageY: 705, timestamp: 1250 }],
    [{ pageX: 108, pageY: 705, timestamp: 2000 }],
    [{ pageX: 108, pageY: 650, timestamp: 2200 }],
    [],
  ].map((changedTouches) =>
    detectDoubleTap({ nativeEvent: { changedTouches } }),
  );
  expect(results).toEqual([false, true, false, false, false]);
});
