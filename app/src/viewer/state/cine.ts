import type { ViewportState } from './viewerState.ts';

const DEFAULT_FRAME_TIME_MS = 100;
/** After a longer pause, such as a hidden tab, playback resumes without catching up. */
const MAX_CATCH_UP_MS = 250;

/**
 * Returns the frame to show after `elapsedMs` on the current one, and the time
 * already spent on it. It loops, and waits at a frame that isn't ready.
 */
export function advanceCine(
  {
    stack: { frames },
    frameIndex,
  }: Pick<ViewportState, 'stack' | 'frameIndex'>,
  elapsedMs: number,
  isReady: (frameKey: string) => boolean,
): { frameIndex: number; elapsedMs: number } {
  for (;;) {
    const frameTimeMs = Math.max(
      1,
      frames[frameIndex]!.frameTimeMs || DEFAULT_FRAME_TIME_MS,
    );
    if (elapsedMs < frameTimeMs) return { frameIndex, elapsedMs };
    const nextIndex = (frameIndex + 1) % frames.length;
    if (!isReady(frames[nextIndex]!.key))
      return { frameIndex, elapsedMs: frameTimeMs };
    frameIndex = nextIndex;
    elapsedMs = Math.min(elapsedMs - frameTimeMs, MAX_CATCH_UP_MS);
  }
}
