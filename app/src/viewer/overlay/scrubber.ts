import type { FrameReference } from '@sagitta/core/imaging/frameInfo.ts';
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import type { Point } from '../geometry/points.ts';
import type { Scene } from '../scene.ts';
import type { ViewerState } from '../state/viewerState.ts';
import { createPath, OVERLAY_COLORS, type OverlayItem } from './primitives.ts';

export const SCRUBBER_WIDTH = 20;
const WIDE_TARGET_WIDTH = 44;
const THUMB_HALF_LENGTH = 9;
const TRACK_INSET = 22;

export function hasScrubber({ viewport }: Scene): boolean {
  return viewport.stack.frames.length > 1;
}

export function isOnScrubber(
  scene: Scene,
  [x]: Point,
  hasWideTarget: boolean,
): boolean {
  return (
    hasScrubber(scene) &&
    x >= scene.size.width - (hasWideTarget ? WIDE_TARGET_WIDTH : SCRUBBER_WIDTH)
  );
}

function getLengthPerFrame({ size, viewport }: Scene): number {
  return (size.height - 2 * TRACK_INSET) / (viewport.stack.frames.length - 1);
}

export function getScrubberIndex(scene: Scene, [, y]: Point): number {
  return Math.round((y - TRACK_INSET) / getLengthPerFrame(scene));
}

/** A track along the right edge, with a dot at each frame that has saved work or a finding. */
export function describeScrubber(
  state: ViewerState,
  scene: Scene,
): OverlayItem[] {
  if (!hasScrubber(scene)) return [];
  const { stack, frameIndex } = scene.viewport;
  const getPoint = (index: number, offset = 0): Point => [
    scene.size.width - SCRUBBER_WIDTH / 2,
    TRACK_INSET + index * getLengthPerFrame(scene) + offset,
  ];
  const getDots = (references: FrameReference[] = []): Point[][] =>
    references.flatMap((reference) => {
      const index = stack.indexesByKey.get(getFrameKey(reference));
      return index === undefined ? [] : [[getPoint(index)]];
    });
  return [
    createPath(
      'track',
      [[getPoint(0), getPoint(stack.frames.length - 1)]],
      OVERLAY_COLORS.track,
      2,
    ),
    createPath(
      'thumb',
      [
        [
          getPoint(frameIndex, -THUMB_HALF_LENGTH),
          getPoint(frameIndex, THUMB_HALF_LENGTH),
        ],
      ],
      OVERLAY_COLORS.accent,
      8,
    ),
    createPath(
      'track-measurements',
      getDots(state.measurementsByCaseId[stack.caseId]),
      OVERLAY_COLORS.measurement,
      5,
    ),
    createPath(
      'track-findings',
      getDots(state.showsFindings ? state.findings : []),
      OVERLAY_COLORS.ai,
      5,
    ),
  ].filter(({ data }) => data !== '');
}
