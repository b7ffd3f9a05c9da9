import type { FrameInfo, FrameReference } from './frameInfo.ts';

/** The first entry is complete. Each other holds what differs from the one before it. */
export type CompactFrames = Partial<FrameInfo>[];

export function getFrameKey(frame: FrameReference): string {
  return `${frame.instanceId}:${frame.frameNumber}`;
}

/** With `precedingFrame`, the result continues a list that ends in that frame. */
export function compactFrames(
  frames: FrameInfo[],
  precedingFrame?: FrameInfo,
): CompactFrames {
  return frames.map((frame, index) => {
    const previousFrame = frames[index - 1] ?? precedingFrame;
    if (!previousFrame) return frame;
    return Object.fromEntries(
      Object.entries(frame).filter(([name, value]) => {
        const previousValue = previousFrame[name as keyof FrameInfo];
        return (
          value !== previousValue &&
          JSON.stringify(value) !== JSON.stringify(previousValue)
        );
      }),
    );
  });
}

/** Consecutive frames share the objects of their unchanged fields. */
export function expandFrames(
  frames: CompactFrames,
  precedingFrame: Partial<FrameInfo> = {},
): FrameInfo[] {
  let frame = precedingFrame as FrameInfo;
  return frames.map((changes) => (frame = { ...frame, ...changes }));
}
