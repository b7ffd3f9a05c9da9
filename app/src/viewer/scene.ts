import type { Frame } from '@sagitta/core/imaging/frame.ts';
import type { Voi } from '@sagitta/core/imaging/lookupTable.ts';
import { clampValue, type Point } from './geometry/points.ts';
import {
  getImageMatrix,
  invertMatrix,
  transformPoint,
  type Matrix,
  type Placement,
} from './geometry/viewTransform.ts';
import type { FrameFailure } from './loading/FrameLoader.ts';
import type { StackFrame } from './state/study.ts';
import { getCurrentFrame, type ViewportState } from './state/viewerState.ts';
import { resolveDefaultVoi } from './state/windows.ts';
import type { Viewer } from './Viewer.ts';

/** One viewport at one instant. Pixels and overlay are both drawn from it, so they can't disagree. */
export interface Scene extends Placement {
  viewportIndex: number;
  viewport: ViewportState;
  image: StackFrame;
  matrix: Matrix;
  isSmoothed: boolean;
  /** Null while the frame isn't loaded: the viewport is then black. */
  content: { frame: Frame; voi: Voi } | null;
  failure: FrameFailure | null;
}

export function buildScene(
  { store, loader }: Viewer,
  viewportIndex: number,
): Scene | null {
  const { viewports, viewportSizes, isSmoothed } = store.getState();
  const viewport = viewports[viewportIndex];
  const size = viewportSizes[viewportIndex];
  if (!viewport || !size) return null;
  const image = getCurrentFrame(viewport);
  const placement = { view: viewport.view, image, size };
  const frame = loader.cache.getBestFrame(image.key);
  return {
    ...placement,
    viewportIndex,
    viewport,
    isSmoothed,
    matrix: getImageMatrix(placement),
    content: frame
      ? {
          frame,
          voi:
            viewport.voi ??
            resolveDefaultVoi(loader.cache, viewport.stack, image, frame),
        }
      : null,
    failure: frame && !frame.isPreview ? null : loader.getFailure(image.key),
  };
}

/** The only source of pixels for measuring. */
export function getLosslessFrame(scene: Scene): Frame | null {
  return scene.content && !scene.content.frame.isPreview
    ? scene.content.frame
    : null;
}

/** The image coordinates under a screen point, or null beside the image. */
export function findImagePoint(
  { matrix, image }: Scene,
  screenPoint: Point,
): Point | null {
  const [x, y] = transformPoint(invertMatrix(matrix), screenPoint);
  return x >= 0 && y >= 0 && x < image.columns && y < image.rows
    ? [x, y]
    : null;
}

/** The nearest point of the image. */
export function convertToImagePoint(
  { matrix, image }: Scene,
  screenPoint: Point,
): Point {
  const [x, y] = transformPoint(invertMatrix(matrix), screenPoint);
  return [clampValue(x, 0, image.columns), clampValue(y, 0, image.rows)];
}
