import createLimit from 'p-limit';
import type { BodyRequest } from './PreparedBody.ts';

type ProgressListener = BodyRequest['onProgress'];

/** The interval at which Chromium reports upload progress. */
const PROGRESS_INTERVAL_MS = 100;

/**
 * Limits concurrent transfers, and staggers them on a slow link. Files of equal size
 * that start together end together, and the link then idles for a round trip.
 * Progress events set the spacing, because a hidden tab's timers are throttled.
 */
export class ConnectionScheduler {
  readonly #connectionCount: number;
  readonly #runWithConnection: ReturnType<typeof createLimit>;
  /** Staggering shorter transfers would leave connections unused. */
  readonly #minSlowTransferMs: number;
  /** Resolves once the latest transfer has reported progress or settled. */
  #latestStart = Promise.resolve();
  /** Null until a transfer has ended. */
  #isLinkSlow: boolean | null = null;

  constructor(connectionCount: number) {
    this.#connectionCount = connectionCount;
    this.#runWithConnection = createLimit(connectionCount);
    this.#minSlowTransferMs = connectionCount * PROGRESS_INTERVAL_MS;
  }

  /** True while a fast link has too few transfers to cover their round trips. */
  get isLinkUnderused(): boolean {
    const { activeCount } = this.#runWithConnection;
    return (
      this.#isLinkSlow === false && activeCount < this.#connectionCount / 2
    );
  }

  runTransfer<Result>(
    runTransfer: (onProgress: ProgressListener) => Promise<Result>,
    onProgress: ProgressListener,
  ): Promise<Result> {
    return this.#runWithConnection(async () => {
      const previousStart = this.#latestStart;
      let markStarted = (): void => undefined;
      this.#latestStart = new Promise((resolve) => (markStarted = resolve));
      if (this.#isLinkSlow) await previousStart;
      const startTime = performance.now();
      try {
        return await runTransfer((fraction) => {
          markStarted();
          onProgress(fraction);
        });
      } finally {
        markStarted();
        this.#isLinkSlow =
          performance.now() - startTime >= this.#minSlowTransferMs;
      }
    });
  }
}
