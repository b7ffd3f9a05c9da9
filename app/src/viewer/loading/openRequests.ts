import type { FrameSplitter } from '@sagitta/core/imaging/FrameSplitter.ts';
import type { FirstFrameRequest, FrameRequest } from './FrameTransport.ts';
import type { LoadItem } from './loadOrder.ts';

export interface OpenRequest {
  input: FirstFrameRequest | FrameRequest;
  purpose: 'first' | 'visible' | 'prefetch' | 'upcoming';
  remainingItems: Map<string, LoadItem>;
  splitter: FrameSplitter;
  controller: AbortController;
}

export function countRemainingPixels(requests: OpenRequest[]): number {
  let pixelCount = 0;
  for (const { remainingItems, splitter } of requests) {
    for (const item of remainingItems.values()) pixelCount += item.pixelCount;
    pixelCount -= splitter.pendingPixelCount;
  }
  return pixelCount;
}

export function isForPreviews({ input }: OpenRequest): boolean {
  return 'quality' in input && input.quality === 'preview';
}

export function isSpeculative({ purpose }: OpenRequest): boolean {
  return purpose === 'prefetch' || purpose === 'upcoming';
}
