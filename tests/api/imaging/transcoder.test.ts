import { Transcoder } from '@sagitta/server/imaging/transcoding/Transcoder.ts';
import { expect, test } from 'vitest';

const workerUrl = new URL('faultyWorker.ts', import.meta.url);

test('loses only the frame on which a thread crashes or hangs', async () => {
  await using transcoder = new Transcoder({ workerUrl, timeoutMs: 2500 });
  const runTasks = (tasks) =>
    Promise.all(
      tasks.map((task) => transcoder.transcodeFrame(task, 'interactive')),
    );
  expect(await runTasks(['first', 'crash', 'hang'])).toEqual([
    'first',
    null,
    null,
  ]);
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
