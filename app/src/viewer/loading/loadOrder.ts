import { PREVIEW_FACTOR } from '@sagitta/core/imaging/frame.ts';
import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import { getMiddleFrame, type Stack, type StackFrame } from '../state/study.ts';
import { getCurrentFrame } from '../state/viewerState.ts';
import { needsSeriesVoi } from '../state/windows.ts';
import type { FrameCache } from './FrameCache.ts';

const NEIGHBOUR_DISTANCE = 2;
/** A frame or a series below this size loads about as fast without a preview. */
const MIN_PREVIEWED_BYTES = 1_500_000;
/** Leaves room for frames in flight, so that prefetching never evicts what it has planned. */
const PLANNED_CACHE_FRACTION = 0.85;

export type LoadableStack = Pick<Stack, 'id' | 'caseId' | 'frames'>;

export interface LoadTarget {
  stack: Stack;
  frameIndex: number;
}

export interface LoadItem {
  seriesId: string;
  frame: StackFrame;
  quality: FrameQuality;
  pixelCount: number;
  /** Decoded size. The manifest doesn't give the depth, so grayscale counts as 16-bit. */
  byteCount: number;
}

function createItem(
  stack: LoadableStack,
  frame: StackFrame,
  quality: FrameQuality,
): LoadItem {
  const pixelCount =
    (frame.rows * frame.columns) /
    (quality === 'full' ? 1 : PREVIEW_FACTOR ** 2);
  return {
    seriesId: stack.id,
    frame,
    quality,
    pixelCount,
    byteCount: pixelCount * (frame.isColor ? 3 : 2),
  };
}

/** What a viewport needs for its current frame, in order. */
export function listVisibleItems(target: LoadTarget): LoadItem[] {
  const { stack } = target;
  const frame = getCurrentFrame(target);
  const middleFrame = getMiddleFrame(stack);
  const fullItem = createItem(stack, frame, 'full');
  return [
    ...(needsSeriesVoi(frame) && frame !== middleFrame
      ? [createItem(stack, middleFrame, 'preview')]
      : []),
    ...(fullItem.byteCount > MIN_PREVIEWED_BYTES
      ? [createItem(stack, frame, 'preview')]
      : []),
    fullItem,
  ];
}

function* iterateOutward(
  targets: { stack: LoadableStack; frameIndex: number }[],
  quality: FrameQuality,
  maxDistance = Math.max(0, ...targets.map(({ stack }) => stack.frames.length)),
): Generator<LoadItem> {
  for (let distance = 0; distance <= maxDistance; distance++) {
    for (const { stack, frameIndex } of targets) {
      const next = stack.frames[frameIndex + distance];
      const previous =
        distance > 0 &&
        distance <= frameIndex &&
        stack.frames[frameIndex - distance];
      if (next) yield createItem(stack, next, quality);
      if (previous) yield createItem(stack, previous, quality);
    }
  }
}

/**
 * Neighbours, previews, lossless frames outward, then the other series, as far
 * as the cache can hold them. It yields only what isn't cached, and marks the
 * rest as recently used, so that eviction takes frames outside this order first.
 */
export function* iteratePrefetchItems(
  cache: FrameCache,
  targets: LoadTarget[],
  backgroundStacks: LoadableStack[],
): Generator<LoadItem> {
  const plannedBytes = { preview: 0, full: 0 };
  function* takeMissing(items: Iterable<LoadItem>): Generator<LoadItem> {
    for (const item of items) {
      const { frame, quality } = item;
      const cached = cache.getFrame(frame.key, quality);
      plannedBytes[quality] +=
        item.byteCount + (cached?.exactValues?.byteLength ?? 0);
      if (
        plannedBytes[quality] >
        cache.getCapacity(quality) * PLANNED_CACHE_FRACTION
      )
        return;
      if (!cached) yield item;
    }
  }

  yield* takeMissing(iterateOutward(targets, 'full', NEIGHBOUR_DISTANCE));
  const largeTargets = targets.filter(
    ({ stack }) =>
      createItem(stack, getMiddleFrame(stack), 'full').byteCount *
        stack.frames.length >
      MIN_PREVIEWED_BYTES,
  );
  yield* takeMissing(iterateOutward(largeTargets, 'preview'));
  plannedBytes.full = 0;
  yield* takeMissing(iterateOutward(targets, 'full'));
  for (const stack of backgroundStacks) {
    if (targets.some((target) => target.stack.id === stack.id)) continue;
    yield* takeMissing(iterateOutward([{ stack, frameIndex: 0 }], 'full'));
  }
}
