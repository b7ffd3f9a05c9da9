import { Transcoder } from '@sagitta/server/imaging/transcoding/Transcoder.ts';
import { expect, test, vi } from 'vitest';

const workerUrl = new URL('faultyWorker.ts', import.meta.url);

test('loses only the frame on which a thread crashes or hangs', async () => {
  // The test fires the timeout itself. With a short one, a slow thread start would count as a hang.
  const { calls: timers } = vi.spyOn(globalThis, 'setTimeout').mock;
  const timeoutMs = 100_000;
  await using transcoder = new Transcoder({ workerUrl, timeoutMs });
  const runTasks = (tasks) =>
    Promise.all(
      tasks.map((task) => transcoder.transcodeFrame(task, 'interactive')),
    );
  expect(await runTasks(['first', 'crash'])).toEqual(['first', null]);

  const hangCounter = new Int32Array(new SharedArrayBuffer(4));
  const hangResults = runTasks([hangCounter]);
  for (const attemptCount of [1, 2]) {
    await expect.poll(() => Atomics.load(hangCounter, 0)).toBe(attemptCount);
    const [onTimeout] = timers.findLast(([, delayMs]) => delayMs === timeoutMs);
    onTimeout();
  }
  expect(await hangResults).toEqual([null]);
  expect(await runTasks(['second'])).toEqual(['second']);
});

test("doesn't blame the frame when no thread can start", async () => {
  await using transcoder = new Transcoder({
    workerUrl: new URL('absent.ts', workerUrl),
    timeoutMs: 100,
  });
  await expect(
    transcoder.transcodeFrame('first', 'interactive'),
  ).rejects.toThrow();
});
