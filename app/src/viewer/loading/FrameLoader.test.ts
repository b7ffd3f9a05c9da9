import { createSlicedDecoder } from '@sagitta/core/imaging/createSlicedDecoder.ts';
import { allocateFrame } from '@sagitta/core/imaging/frame.ts';
import { decodeFrame, encodeFrame } from '@sagitta/core/imaging/frameFormat.ts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  buildTestStack,
  listPositions,
} from '../../../../tests/support/viewerStacks.ts';
import { FrameCache } from './FrameCache.ts';
import { FrameLoader } from './FrameLoader.ts';

const FRAME_BYTES = 128 * 128 * 2;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function buildFrame(reference, size, isPreview = false) {
  return allocateFrame({
    ...reference,
    pixelType: 'int16',
    isPreview,
    rows: size,
    columns: size,
    minValue: 0,
    maxValue: 0,
  });
}

/** The transport shares `bytesPerMs` evenly between its open requests. */
function createLoader({
  maxBytes = 1e9,
  bytesPerMs = 300,
  frameSize = 128,
} = {}) {
  const server = { sent: [], isOffline: false, missingId: null, openCount: 0 };
  const waitForDuration = (durationMs) =>
    new Promise((resolve) => setTimeout(resolve, durationMs));
  async function streamFrames({ quality, frames }, onChunk, signal) {
    await waitForDuration(40);
    if (server.isOffline) throw new Error('offline');
    server.openCount++;
    for (const reference of frames.filter(
      ({ instanceId }) => instanceId !== server.missingId,
    )) {
      const isPreview = quality === 'preview';
      const bytes = encodeFrame(
        buildFrame(reference, isPreview ? frameSize / 4 : frameSize, isPreview),
        1,
      );
      for (
        let offset = 0;
        offset < bytes.length && !signal.aborted;
        offset += 40_000
      ) {
        const chunk = bytes.subarray(offset, offset + 40_000);
        await waitForDuration((chunk.length * server.openCount) / bytesPerMs);
        onChunk(chunk);
      }
      if (!signal.aborted)
        server.sent.push({ quality, key: `${reference.instanceId}:1` });
    }
    server.openCount--;
  }
  const loader = new FrameLoader(
    new FrameCache(maxBytes),
    {
      streamFrames,
      streamFirstFrame: (_request, ...rest) =>
        streamFrames({ quality: 'full', frames: [server.firstFrame] }, ...rest),
      isTransientError: () => true,
    },
    decodeFrame,
  );
  const onChange = () => {};
  return {
    loader,
    server,
    showFrame: (stack, frameIndex) =>
      loader.setTarget(onChange, { stack, frameIndex }),
  };
}

test('loads the visible frame, its neighbours, previews, the rest, then other series, each once', async () => {
  const { loader, server, showFrame } = createLoader();
  const [stack, otherStack] = [100, 5].map((count) =>
    buildTestStack(listPositions(count)),
  );
  loader.setBackgroundStacks([stack, otherStack]);
  showFrame(stack, 50);
  await vi.runAllTimersAsync();
  const indexes = server.sent
    .filter(({ quality }) => quality === 'full')
    .map(({ key }) => stack.indexesByKey.get(key));
  expect(indexes).toHaveLength(105);
  expect(indexes[0]).toBe(50);
  expect(indexes.slice(1, 5).sort()).toEqual([48, 49, 51, 52]);
  expect(indexes.indexOf(undefined)).toBeGreaterThan(95);
  expect(
    server.sent.findLastIndex(({ quality }) => quality === 'preview'),
  ).toBeLessThan(105);
});

test('delivers a newly visible frame within half a second while prefetching', async () => {
  const { loader, showFrame } = createLoader();
  const stack = buildTestStack(listPositions(300));
  showFrame(stack, 0);
  await vi.advanceTimersByTimeAsync(5000);
  showFrame(stack, 250);
  await vi.advanceTimersByTimeAsync(500);
  expect(loader.cache.getFrame(stack.frames[250].key, 'full')).toBeDefined();
});

test('scrolls 3,000 slices within the byte limit, and stops loading at rest', async () => {
  const maxBytes = 200 * FRAME_BYTES;
  const { loader, server, showFrame } = createLoader({
    maxBytes,
    bytesPerMs: 30_000,
  });
  const stack = buildTestStack(listPositions(3000));
  loader.setBackgroundStacks([buildTestStack(listPositions(100))]);
  for (const frameIndex of [...listPositions(30, 100), 2999]) {
    showFrame(stack, frameIndex);
    await vi.runAllTimersAsync();
    expect(
      loader.cache.getFrame(stack.frames[frameIndex].key, 'full'),
    ).toBeDefined();
    expect(loader.cache.byteCount).toBeLessThanOrEqual(maxBytes);
  }
  expect(
    server.sent.filter(({ quality }) => quality === 'full').length,
  ).toBeLessThan(3300);
});

test('shows a radiograph as a preview first, and drops its download for a newly visible one', async () => {
  const { server, showFrame } = createLoader({ frameSize: 1024 });
  const [first, second] = [0, 1].map(() =>
    buildTestStack([0], { rows: 1024, columns: 1024 }),
  );
  showFrame(first, 0);
  await vi.advanceTimersByTimeAsync(2000);
  showFrame(second, 0);
  await vi.runAllTimersAsync();
  expect(server.sent).toEqual([
    { quality: 'preview', key: first.frames[0].key },
    { quality: 'preview', key: second.frames[0].key },
    { quality: 'full', key: second.frames[0].key },
  ]);
});

test('retries after a network failure, but not a frame that the server leaves out', async () => {
  const { loader, server, showFrame } = createLoader();
  const stack = buildTestStack([0, 1]);
  const [first, second] = stack.frames;
  Object.assign(server, { isOffline: true, missingId: second.instanceId });
  showFrame(stack, 0);
  await vi.advanceTimersByTimeAsync(1000);
  expect(loader.getFailure(first.key)).toBe('offline');
  server.isOffline = false;
  await vi.runAllTimersAsync();
  expect(loader.cache.getFrame(first.key, 'full')).toBeDefined();
  expect(loader.getFailure(second.key)).toBe('unavailable');
});

function countCachedFrames({ cache }, { frames }) {
  return frames.filter(({ key }) => cache.getFrame(key, 'full')).length;
}

test('keeps the link busy for at least 95% of a series', async () => {
  const { loader, showFrame } = createLoader({ bytesPerMs: 1000 });
  const stack = buildTestStack(listPositions(300));
  showFrame(stack, 0);
  const transferMs = (300 * FRAME_BYTES * (1 + 1 / 16)) / 1000;
  await vi.advanceTimersByTimeAsync(transferMs / 0.95);
  expect(countCachedFrames(loader, stack)).toBe(300);
});

test('loads an upcoming case last, and deletes it on request', async () => {
  const { loader, server, showFrame } = createLoader({ bytesPerMs: 3000 });
  const [stack, upcomingStack] = ['current', 'next'].map((caseId) =>
    buildTestStack(listPositions(200), { caseId }),
  );
  showFrame(stack, 0);
  loader.setUpcomingStack(upcomingStack);
  await vi.runAllTimersAsync();
  const keys = server.sent.flatMap(({ quality, key }) =>
    quality === 'full' ? key : [],
  );
  // The last batch of one case shares the link with the first of the next.
  expect(
    keys.findIndex((key) => upcomingStack.indexesByKey.has(key)),
  ).toBeGreaterThan(170);
  expect(countCachedFrames(loader, upcomingStack)).toBe(200);

  loader.setUpcomingStack(null);
  loader.deleteFrames(upcomingStack);
  await vi.runAllTimersAsync();
  expect(countCachedFrames(loader, upcomingStack)).toBe(0);
  expect(countCachedFrames(loader, stack)).toBe(200);
});

test('evicts no frame of the visible case for an upcoming one', async () => {
  const maxBytes = 200 * FRAME_BYTES;
  const { loader, showFrame } = createLoader({ maxBytes, bytesPerMs: 30_000 });
  const stack = buildTestStack(listPositions(100));
  const upcomingStack = buildTestStack(listPositions(500), { caseId: 'next' });
  showFrame(stack, 0);
  loader.setUpcomingStack(upcomingStack);
  await vi.runAllTimersAsync();
  expect(countCachedFrames(loader, stack)).toBe(100);
  expect(countCachedFrames(loader, upcomingStack)).toBeGreaterThan(0);
  expect(loader.cache.byteCount).toBeLessThanOrEqual(maxBytes);
});

test("gives the link to another case's first frame, and requests that frame once", async () => {
  const { loader, server, showFrame } = createLoader({ bytesPerMs: 3000 });
  loader.setUpcomingStack(
    buildTestStack(listPositions(500), { caseId: 'next' }),
  );
  await vi.advanceTimersByTimeAsync(1000);
  expect(server.sent.splice(0)).not.toEqual([]);

  const stack = buildTestStack(listPositions(3));
  server.firstFrame = stack.frames[0];
  loader.preloadFirstFrame({ caseId: stack.caseId });
  loader.preloadFirstFrame({ caseId: stack.caseId });
  showFrame(stack, 0);
  await vi.runAllTimersAsync();
  expect(
    server.sent.findLastIndex(({ key }) => key === stack.frames[0].key),
  ).toBe(0);
});

test('stops at the first failure of an upcoming case, which leaves no trace when it is opened', async () => {
  const { loader, server, showFrame } = createLoader();
  const stack = buildTestStack(listPositions(3), { caseId: 'next' });
  server.isOffline = true;
  loader.setUpcomingStack(stack);
  await vi.runAllTimersAsync();
  server.isOffline = false;
  showFrame(stack, 0);
  expect(loader.getFailure(stack.frames[0].key)).toBeNull();
  await vi.runAllTimersAsync();
  expect(countCachedFrames(loader, stack)).toBe(3);
});

test('keeps no frame that arrives after it was cleared', async () => {
  const { loader, showFrame } = createLoader();
  showFrame(buildTestStack([0, 1]), 0);
  await vi.advanceTimersByTimeAsync(60);
  loader.clearFrames();
  await vi.runAllTimersAsync();
  expect(loader.cache.byteCount).toBe(0);
});

test('decodes in row ranges to the same pixels, visible frames first', async () => {
  const { instanceId } = buildTestStack([0]).frames[0];
  const frames = [1, 2].map((frameNumber) =>
    buildFrame({ instanceId, frameNumber }, 200),
  );
  const decodeInSlices = createSlicedDecoder(setTimeout);
  const decodedFrames = [];
  for (const frame of frames) {
    frame.pixels.set(
      frame.pixels.map((_, index) => index * 37 * frame.frameNumber),
    );
    decodeInSlices(
      encodeFrame(frame, 2),
      ({ frameNumber }) => frameNumber === 2,
    ).then((result) => decodedFrames.push(result));
  }
  await vi.runAllTimersAsync();
  expect(decodedFrames).toEqual(frames.toReversed());
});
