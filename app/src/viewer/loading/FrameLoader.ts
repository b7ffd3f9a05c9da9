import type { FrameDecoder } from '@sagitta/core/imaging/createSlicedDecoder.ts';
import { FrameSplitter } from '@sagitta/core/imaging/FrameSplitter.ts';
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import type { Stack } from '../state/study.ts';
import { getCurrentFrame } from '../state/viewerState.ts';
import type { FrameCache } from './FrameCache.ts';
import type { FirstFrameRequest, FrameTransport } from './FrameTransport.ts';
import {
  iteratePrefetchItems,
  listVisibleItems,
  type LoadableStack,
  type LoadItem,
  type LoadTarget,
} from './loadOrder.ts';
import {
  countRemainingPixels,
  isForPreviews,
  isSpeculative,
  type OpenRequest,
} from './openRequests.ts';
import { ThroughputMeter } from './ThroughputMeter.ts';

/** Of HTTP/1.1's six connections, one stays free for saving a report. */
const MAX_REQUESTS = 5;
const MAX_PREFETCH_REQUESTS = 4;
const MAX_FRAMES_PER_REQUEST = 128;
const PREFETCH_DELAY_MS = 100;
const TOP_UP_DELAY_MS = 50;
const RETRY_DELAY_MS = 5000;

/** An `offline` frame is retried on a timer; an `unavailable` one only on request. */
export type FrameFailure = 'offline' | 'unavailable';

/** Fills the cache with what the viewports show, and then with what they may show next. */
export class FrameLoader {
  readonly cache: FrameCache;
  readonly #transport: FrameTransport;
  readonly #decodeFrame: FrameDecoder;
  readonly #meter = new ThroughputMeter();
  readonly #targets = new Map<() => void, LoadTarget>();
  readonly #requests = new Set<OpenRequest>();
  readonly #failures = new Map<string, FrameFailure>();
  /** The series of which a frame has arrived. */
  readonly #startedSeriesIds = new Set<string>();
  #backgroundStacks: Stack[] = [];
  #upcomingStack: LoadableStack | null = null;
  /** A click, the screen and its viewer each ask for the same first frame. */
  #lastPreloadKey: string | undefined;
  #prefetchTimer: ReturnType<typeof setTimeout> | undefined;
  #retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    cache: FrameCache,
    transport: FrameTransport,
    decodeFrame: FrameDecoder,
  ) {
    this.cache = cache;
    this.#transport = transport;
    this.#decodeFrame = decodeFrame;
  }

  get hasViewports(): boolean {
    return this.#targets.size > 0;
  }

  get isLoadingVisibleFrame(): boolean {
    return ![...this.#requests].every(isSpeculative);
  }

  /** `onChange` identifies a viewport, and is called when its frame arrives or fails. */
  setTarget(onChange: () => void, { stack, frameIndex }: LoadTarget): void {
    const previous = this.#targets.get(onChange);
    this.#targets.set(onChange, { stack, frameIndex });
    if (previous?.stack === stack && previous.frameIndex === frameIndex) return;
    this.#requestVisibleFrames();
    // Walking a long series on each slice change would slow scrolling.
    this.#schedulePrefetch(previous?.stack === stack ? PREFETCH_DELAY_MS : 0);
  }

  removeTarget(onChange: () => void): void {
    this.#targets.delete(onChange);
  }

  /** Sets the series to load after the visible ones, in order. */
  setBackgroundStacks(stacks: Stack[]): void {
    this.#backgroundStacks = stacks;
    this.#prefetchFrames();
  }

  /** Sets the series of another case to load last, also while no viewport is on screen. */
  setUpcomingStack(stack: LoadableStack | null): void {
    if (stack !== this.#upcomingStack) this.#abortUpcomingRequests();
    this.#upcomingStack = stack;
    this.#prefetchFrames();
  }

  deleteFrames({ frames }: LoadableStack): void {
    for (const { key } of frames) this.cache.deleteFrame(key);
    this.#continueLoading();
  }

  /** Requests a case's first frame before its manifest, and gives it the link to itself. */
  preloadFirstFrame(input: FirstFrameRequest): void {
    const { caseId, seriesId } = input;
    const preloadKey = `${caseId} ${seriesId}`;
    if (preloadKey === this.#lastPreloadKey) return;
    this.#lastPreloadKey = preloadKey;
    const upcoming = this.#upcomingStack;
    const isCached =
      upcoming?.caseId === caseId &&
      upcoming.id === (seriesId ?? upcoming.id) &&
      this.cache.getBestFrame(upcoming.frames[0]!.key);
    this.#requests.forEach((request) => this.#abortRequest(request));
    if (isCached) this.#schedulePrefetch(PREFETCH_DELAY_MS);
    else void this.#sendRequest('first', input, []);
  }

  getFailure(frameKey: string): FrameFailure | null {
    return this.#failures.get(frameKey) ?? null;
  }

  retryFrames(onlyFailure?: FrameFailure): void {
    clearTimeout(this.#retryTimer);
    this.#retryTimer = undefined;
    for (const [key, failure] of this.#failures) {
      if (failure === (onlyFailure ?? failure)) this.#failures.delete(key);
    }
    this.#continueLoading();
  }

  /** Drops every frame and request, when the user or the tenant changes. */
  clearFrames(): void {
    clearTimeout(this.#prefetchTimer);
    this.#prefetchTimer = undefined;
    this.#targets.clear();
    this.#requests.forEach((request) => this.#abortRequest(request));
    this.#startedSeriesIds.clear();
    this.#backgroundStacks = [];
    this.#upcomingStack = null;
    this.#lastPreloadKey = undefined;
    this.cache.clearFrames();
    this.retryFrames();
  }

  #continueLoading(): void {
    this.#requestVisibleFrames();
    this.#prefetchFrames();
    for (const onChange of this.#targets.keys()) onChange();
  }

  #findRequests(isMatch: (request: OpenRequest) => boolean): OpenRequest[] {
    return [...this.#requests].filter(isMatch);
  }

  #abortRequest(request: OpenRequest): void {
    this.#requests.delete(request);
    request.controller.abort();
  }

  #abortUpcomingRequests(): void {
    this.#findRequests(({ purpose }) => purpose === 'upcoming').forEach(
      (request) => this.#abortRequest(request),
    );
  }

  #isVisible(frameKey: string): boolean {
    return [...this.#targets.values()].some(
      (target) => getCurrentFrame(target).key === frameKey,
    );
  }

  #isRequested(frameKey: string, quality: FrameQuality): boolean {
    for (const { remainingItems } of this.#requests) {
      if (remainingItems.get(frameKey)?.quality === quality) return true;
    }
    return false;
  }

  #isNeeded({ frame: { key }, quality }: LoadItem): boolean {
    return !(
      this.cache.getFrame(key, 'full') ||
      this.cache.getFrame(key, quality) ||
      this.#failures.has(key) ||
      this.#isRequested(key, 'full') ||
      this.#isRequested(key, quality)
    );
  }

  #requestVisibleFrames(): void {
    for (const item of [...this.#targets.values()].flatMap(listVisibleItems)) {
      if (!this.#isNeeded(item)) continue;
      // A preview gets the link to itself, so that a radiograph appears early.
      const isWaiting =
        this.#findRequests(
          ({ purpose, remainingItems }) =>
            purpose === 'first' ||
            (purpose === 'visible' && remainingItems.has(item.frame.key)),
        ).length > 0;
      if (isWaiting) continue;
      this.#abortUpcomingRequests();
      this.#abortOversizedRequests();
      // Fast scrolling on a slow link skips the frames that it passes.
      const visibleCount = this.#findRequests(
        ({ purpose }) => purpose === 'visible',
      ).length;
      if (
        visibleCount > this.#targets.size ||
        this.#requests.size >= MAX_REQUESTS
      )
        return;
      this.#requestItems('visible', [item]);
    }
  }

  /** One mammogram can exceed the budget many times; it gives way once it is off screen. */
  #abortOversizedRequests(): void {
    this.#findRequests(
      (request) =>
        countRemainingPixels([request]) > 2 * this.#meter.budgetPixels &&
        ![...request.remainingItems.keys()].some((key) => this.#isVisible(key)),
    ).forEach((request) => this.#abortRequest(request));
  }

  #schedulePrefetch(delayMs: number): void {
    this.#prefetchTimer ??= setTimeout(() => {
      this.#prefetchTimer = undefined;
      this.#requestVisibleFrames();
      this.#prefetchFrames();
    }, delayMs);
  }

  /** Adds half the budget whenever half remains, so that the link never idles for a round trip. */
  #prefetchFrames(): void {
    if (this.#retryTimer !== undefined) return;
    const batchPixels = this.#meter.budgetPixels / 2;
    const requests = [...this.#requests];
    const isFirstImagePending = requests.some(
      (request) =>
        !isSpeculative(request) &&
        !this.#startedSeriesIds.has(request.input.seriesId ?? ''),
    );
    if (
      isFirstImagePending ||
      requests.length >= MAX_REQUESTS ||
      requests.filter(isSpeculative).length >= MAX_PREFETCH_REQUESTS ||
      countRemainingPixels(requests) > batchPixels
    ) {
      return;
    }
    const batch = this.#collectBatch(batchPixels);
    if (!batch[0]) return;
    const { seriesId, quality } = batch[0];
    // Requests share the link evenly, so an early lossless batch would halve the previews' rate.
    const previewPixels = countRemainingPixels(requests.filter(isForPreviews));
    if (quality === 'full' && previewPixels > batchPixels / 4) return;
    const isUpcoming =
      seriesId === this.#upcomingStack?.id &&
      ![...this.#targets.values()].some(({ stack }) => stack.id === seriesId);
    this.#requestItems(isUpcoming ? 'upcoming' : 'prefetch', batch);
    this.#prefetchFrames();
  }

  /** The most urgent missing frame, and the next ones of the same series and quality. */
  #collectBatch(maxPixels: number): LoadItem[] {
    const batch: LoadItem[] = [];
    let pixelCount = 0;
    const targets = [...this.#targets.values()];
    const otherStacks = [
      ...(targets.length > 0 ? this.#backgroundStacks : []),
      ...(this.#upcomingStack ? [this.#upcomingStack] : []),
    ];
    for (const item of iteratePrefetchItems(this.cache, targets, otherStacks)) {
      if (!this.#isNeeded(item)) continue;
      const [firstItem = item] = batch;
      if (item.quality !== firstItem.quality) break;
      if (item.seriesId !== firstItem.seriesId) continue;
      batch.push(item);
      pixelCount += item.pixelCount;
      if (
        pixelCount + item.pixelCount / 2 > maxPixels ||
        batch.length === MAX_FRAMES_PER_REQUEST
      )
        break;
    }
    return batch;
  }

  #requestItems(purpose: OpenRequest['purpose'], items: LoadItem[]): void {
    const { seriesId, quality } = items[0]!;
    const frames = items.map(({ frame: { instanceId, frameNumber } }) => ({
      instanceId,
      frameNumber,
    }));
    void this.#sendRequest(purpose, { seriesId, quality, frames }, items);
  }

  async #sendRequest(
    purpose: OpenRequest['purpose'],
    input: OpenRequest['input'],
    items: LoadItem[],
  ): Promise<void> {
    const remainingItems = new Map(items.map((item) => [item.frame.key, item]));
    const request = {
      input,
      purpose,
      remainingItems,
      splitter: new FrameSplitter(),
      controller: new AbortController(),
    };
    if (this.#requests.size === 0) this.#meter.endIdlePeriod();
    this.#requests.add(request);
    const failure = await this.#receiveFrames(request);
    if (!this.#requests.delete(request)) return;
    // Nobody waits for these frames, so their case starts afresh when it is opened.
    if (purpose === 'upcoming' && remainingItems.size > 0) {
      this.#upcomingStack = null;
      remainingItems.clear();
    }
    for (const key of remainingItems.keys()) this.#failures.set(key, failure);
    if (failure === 'offline' && remainingItems.size > 0) {
      this.#retryTimer ??= setTimeout(
        () => this.retryFrames('offline'),
        RETRY_DELAY_MS,
      );
    }
    this.#continueLoading();
  }

  /** Resolves with the failure of any frame that the response lacked. */
  async #receiveFrames(request: OpenRequest): Promise<FrameFailure> {
    const { input, splitter, controller } = request;
    const decodings: Promise<void>[] = [];
    const onChunk = (chunk: Uint8Array): void => {
      const previousCount = splitter.receivedPixelCount;
      for (const bytes of splitter.pushChunk(chunk))
        decodings.push(this.#storeFrame(request, bytes));
      this.#meter.recordPixels(splitter.receivedPixelCount - previousCount);
      this.#schedulePrefetch(TOP_UP_DELAY_MS);
    };
    try {
      await ('frames' in input
        ? this.#transport.streamFrames(input, onChunk, controller.signal)
        : this.#transport.streamFirstFrame(input, onChunk, controller.signal));
      return splitter.hasPartialFrame ? 'offline' : 'unavailable';
    } catch (error) {
      return this.#transport.isTransientError(error)
        ? 'offline'
        : 'unavailable';
    } finally {
      // The request stays open meanwhile, so downloads can't outrun a slow decoder.
      await Promise.allSettled(decodings);
    }
  }

  async #storeFrame(request: OpenRequest, bytes: Uint8Array): Promise<void> {
    const frame = await this.#decodeFrame(bytes, (header) =>
      this.#isVisible(getFrameKey(header)),
    );
    if (request.controller.signal.aborted) return;
    const key = getFrameKey(frame);
    this.cache.addFrame(frame);
    if (request.input.seriesId)
      this.#startedSeriesIds.add(request.input.seriesId);
    request.remainingItems.delete(key);
    for (const [onChange, target] of this.#targets) {
      if (getCurrentFrame(target).key === key) onChange();
    }
  }
}
