import {
  FrameSplitter,
  type Frame,
} from '@sagitta/core/imaging/frameFormat.ts';
import type { FrameReference } from '@sagitta/core/imaging/frameInfo.ts';
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import type { FrameQuality } from '@sagitta/core/imaging/routes.ts';
import type { Series } from '@sagitta/core/imaging/series.ts';
import type { Stack } from '../state/study.ts';
import { getCurrentFrame } from '../state/viewerState.ts';
import type { FrameDecoder } from './createSlicedDecoder.ts';
import type { FrameCache } from './FrameCache.ts';
import {
  iteratePrefetchItems,
  listVisibleItems,
  type LoadItem,
  type LoadTarget,
} from './loadOrder.ts';
import { ThroughputMeter } from './ThroughputMeter.ts';

/** Of HTTP/1.1's six connections, one stays free for saving a report. */
const MAX_REQUESTS = 5;
const MAX_PREFETCH_REQUESTS = 2;
const MAX_FRAMES_PER_REQUEST = 128;
const PREFETCH_DELAY_MS = 100;
const RETRY_DELAY_MS = 5000;
const RADIOGRAPH_MODALITIES = ['CR', 'DX', 'MG'];

export interface FrameRequest {
  seriesId: string;
  quality: FrameQuality;
  /** Null asks for the series' first frame, whose identity isn't known before the manifest. */
  frames: FrameReference[] | null;
}

export interface FrameTransport {
  streamFrames(
    request: FrameRequest,
    onChunk: (chunk: Uint8Array) => void,
    signal: AbortSignal,
  ): Promise<void>;
  isTransientError(error: unknown): boolean;
}

/** An `offline` frame is retried on a timer; an `unavailable` one only on request. */
export type FrameFailure = 'offline' | 'unavailable';

interface OpenRequest {
  seriesId: string;
  quality: FrameQuality;
  purpose: 'first' | 'visible' | 'prefetch';
  remainingItems: Map<string, LoadItem>;
  controller: AbortController;
}

function sumBytes(items: Iterable<LoadItem>): number {
  return [...items].reduce((sum, item) => sum + item.byteCount, 0);
}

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

  /** No viewport is on screen, and no frame is on its way. */
  get isIdle(): boolean {
    return this.#targets.size + this.#requests.size === 0;
  }

  /** `onChange` identifies a viewport, and is called when its frame arrives or fails. */
  setTarget(onChange: () => void, { stack, frameIndex }: LoadTarget): void {
    const previous = this.#targets.get(onChange);
    this.#targets.set(onChange, { stack, frameIndex });
    if (previous?.stack === stack && previous.frameIndex === frameIndex) return;
    this.#requestVisibleFrames();
    // Walking a long series on each slice change would slow scrolling.
    this.#prefetchTimer ??= setTimeout(() => {
      this.#prefetchTimer = undefined;
      this.#prefetchFrames();
    }, PREFETCH_DELAY_MS);
  }

  removeTarget(onChange: () => void): void {
    this.#targets.delete(onChange);
  }

  /** Sets the series to load after the visible ones, in order. */
  setBackgroundStacks(stacks: Stack[]): void {
    this.#backgroundStacks = stacks;
    this.#prefetchFrames();
  }

  /** Requests a series' first frame while its manifest is still loading. */
  preloadFirstFrame({ id, modality }: Series): void {
    if (
      this.#startedSeriesIds.has(id) ||
      this.#findRequests((request) => request.seriesId === id).length > 0
    )
      return;
    const quality = RADIOGRAPH_MODALITIES.includes(modality)
      ? 'preview'
      : 'full';
    void this.#sendRequest('first', { seriesId: id, quality }, []);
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
  clear(): void {
    clearTimeout(this.#prefetchTimer);
    this.#prefetchTimer = undefined;
    this.#targets.clear();
    this.#requests.forEach((request) => this.#abortRequest(request));
    this.#startedSeriesIds.clear();
    this.#backgroundStacks = [];
    this.cache.clear();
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

  #isVisible(frameKey: string): boolean {
    return [...this.#targets.values()].some(
      (target) => getCurrentFrame(target).key === frameKey,
    );
  }

  #isRequested(frameKey: string, quality: FrameQuality): boolean {
    for (const request of this.#requests) {
      if (request.quality === quality && request.remainingItems.has(frameKey))
        return true;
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
          ({ purpose, seriesId, remainingItems }) =>
            (purpose === 'first' && seriesId === item.seriesId) ||
            (purpose === 'visible' && remainingItems.has(item.frame.key)),
        ).length > 0;
      if (isWaiting) continue;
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
      void this.#sendRequest('visible', item, [item]);
    }
  }

  /** One mammogram can exceed the budget many times; it gives way once it is off screen. */
  #abortOversizedRequests(): void {
    this.#findRequests(
      ({ remainingItems }) =>
        sumBytes(remainingItems.values()) > 2 * this.#meter.budgetBytes &&
        ![...remainingItems.keys()].some((key) => this.#isVisible(key)),
    ).forEach((request) => this.#abortRequest(request));
  }

  #prefetchFrames(): void {
    if (this.#targets.size === 0 || this.#retryTimer !== undefined) return;
    const { budgetBytes } = this.#meter;
    const requests = [...this.#requests];
    const isFirstImagePending = requests.some(
      ({ purpose, seriesId }) =>
        purpose !== 'prefetch' && !this.#startedSeriesIds.has(seriesId),
    );
    if (
      isFirstImagePending ||
      requests.length >= MAX_REQUESTS ||
      requests.filter(({ purpose }) => purpose === 'prefetch').length >=
        MAX_PREFETCH_REQUESTS ||
      sumBytes(
        requests.flatMap(({ remainingItems }) => [...remainingItems.values()]),
      ) >= budgetBytes
    ) {
      return;
    }
    const batch = this.#collectBatch(budgetBytes / MAX_PREFETCH_REQUESTS);
    if (!batch[0]) return;
    void this.#sendRequest('prefetch', batch[0], batch);
    this.#prefetchFrames();
  }

  /** The most urgent missing frame, and the next ones of the same series and quality. */
  #collectBatch(maxBytes: number): LoadItem[] {
    const batch: LoadItem[] = [];
    let byteCount = 0;
    for (const item of iteratePrefetchItems(
      this.cache,
      [...this.#targets.values()],
      this.#backgroundStacks,
    )) {
      if (!this.#isNeeded(item)) continue;
      const [firstItem = item] = batch;
      if (item.quality !== firstItem.quality) break;
      if (item.seriesId !== firstItem.seriesId) continue;
      batch.push(item);
      byteCount += item.byteCount;
      if (
        byteCount + item.byteCount > maxBytes ||
        batch.length === MAX_FRAMES_PER_REQUEST
      )
        break;
    }
    return batch;
  }

  async #sendRequest(
    purpose: OpenRequest['purpose'],
    { seriesId, quality }: Pick<LoadItem, 'seriesId' | 'quality'>,
    items: LoadItem[],
  ): Promise<void> {
    const remainingItems = new Map(items.map((item) => [item.frame.key, item]));
    const request = {
      seriesId,
      quality,
      purpose,
      remainingItems,
      controller: new AbortController(),
    };
    if (this.#requests.size === 0) this.#meter.endIdlePeriod();
    this.#requests.add(request);
    const failure = await this.#receiveFrames(request);
    if (!this.#requests.delete(request)) return;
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
    const { seriesId, quality, purpose, remainingItems, controller } = request;
    const frames = [...remainingItems.values()].map(
      ({ frame: { instanceId, frameNumber } }) => ({ instanceId, frameNumber }),
    );
    const splitter = new FrameSplitter();
    const decodings: Promise<void>[] = [];
    try {
      await this.#transport.streamFrames(
        { seriesId, quality, frames: purpose === 'first' ? null : frames },
        (chunk) => {
          this.#meter.recordBytes(chunk.length);
          for (const bytes of splitter.pushChunk(chunk))
            decodings.push(this.#storeFrame(request, bytes));
        },
        controller.signal,
      );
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
    const frame = await this.#decodeFrame(bytes, (header: Frame) =>
      this.#isVisible(getFrameKey(header)),
    );
    if (request.controller.signal.aborted) return;
    const key = getFrameKey(frame);
    this.cache.addFrame(frame);
    this.#startedSeriesIds.add(request.seriesId);
    request.remainingItems.delete(key);
    for (const [onChange, target] of this.#targets) {
      if (getCurrentFrame(target).key === key) onChange();
    }
  }
}
