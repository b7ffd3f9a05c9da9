import type { Frame } from '@sagitta/core/imaging/frame.ts';
import type { FrameInfo, VoiWindow } from '@sagitta/core/imaging/frameInfo.ts';
import { getDefaultVoi, type Voi } from '@sagitta/core/imaging/lookupTable.ts';
import type { Point } from '../geometry/points.ts';
import type { FrameCache } from '../loading/FrameCache.ts';
import { getMiddleFrame, type Stack } from './study.ts';

/** In Hounsfield units, in the order of the keys 1 to 6. */
export const CT_PRESETS = {
  brain: { center: 40, width: 80, function: 'LINEAR' },
  subdural: { center: 75, width: 215, function: 'LINEAR' },
  lung: { center: -600, width: 1500, function: 'LINEAR' },
  softTissue: { center: 40, width: 400, function: 'LINEAR' },
  liver: { center: 90, width: 150, function: 'LINEAR' },
  bone: { center: 480, width: 2500, function: 'LINEAR' },
} satisfies Record<string, VoiWindow>;

export const CT_PRESET_NAMES = Object.keys(
  CT_PRESETS,
) as (keyof typeof CT_PRESETS)[];

/** A drag of this length doubles the width, or moves the centre by half of it. */
const WINDOW_DRAG_LENGTH = 150;

const seriesVois = new WeakMap<Stack, Voi>();

export function hasHounsfieldUnits(info: FrameInfo): boolean {
  return info.valueUnit === 'HU' && !info.isColor;
}

/** Whether the default window depends on pixel values, as in most PET. */
export function needsSeriesVoi(info: FrameInfo): boolean {
  return (
    !info.isColor &&
    !hasHounsfieldUnits(info) &&
    info.windows.length + info.voiLuts.length === 0
  );
}

/** A window from pixel values is the middle frame's, so that brightness is comparable between slices. */
export function resolveDefaultVoi(
  cache: FrameCache,
  stack: Stack,
  info: FrameInfo,
  frame: Frame,
): Voi {
  if (!needsSeriesVoi(info)) return getDefaultVoi(frame, info);
  if (!seriesVois.has(stack)) {
    const middleInfo = getMiddleFrame(stack);
    const middleFrame = cache.getBestFrame(middleInfo.key);
    if (
      middleFrame &&
      middleFrame.maxValue > middleFrame.minValue &&
      needsSeriesVoi(middleInfo)
    ) {
      seriesVois.set(stack, getDefaultVoi(middleFrame, middleInfo));
    }
  }
  return seriesVois.get(stack) ?? getDefaultVoi(frame, info);
}

/** Right widens and down darkens, in proportion to the width, so it suits any value scale. */
export function dragWindow(start: VoiWindow, [dx, dy]: Point): VoiWindow {
  const minWidth = start.function === 'LINEAR' && start.width >= 1 ? 1 : 1e-9;
  return {
    function: start.function,
    center:
      start.center +
      (Math.max(start.width, minWidth) * dy) / (2 * WINDOW_DRAG_LENGTH),
    width: Math.max(minWidth, start.width * 2 ** (dx / WINDOW_DRAG_LENGTH)),
  };
}
