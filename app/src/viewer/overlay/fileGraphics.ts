// The display shutters and overlay planes that a DICOM file holds beside its pixels.
import {
  listPlanePaths,
  listShutterPaths,
} from '@sagitta/core/imaging/graphicsPaths.ts';
import { getMagnification } from '../geometry/viewTransform.ts';
import type { Scene } from '../scene.ts';
import type { ViewerState } from '../state/viewerState.ts';
import { addShadow, OVERLAY_COLORS, type OverlayPath } from './primitives.ts';

export function describeFileGraphics(
  { overlaysByInstanceId }: ViewerState,
  scene: Scene,
): OverlayPath[] {
  const { image, matrix, size } = scene;
  const magnification = getMagnification(scene);
  const { shadow, text } = OVERLAY_COLORS;
  const transform = `matrix(${matrix.join(' ')})`;
  const planes = overlaysByInstanceId[image.instanceId]?.planes ?? [];
  return [
    ...listShutterPaths(image).map((data, index) => ({
      key: `shutter-${index}`,
      data,
      color: shadow,
      fill: shadow,
      strokeWidth: 0,
      transform,
    })),
    ...listPlanePaths(image, planes).flatMap((data, index) =>
      addShadow(
        {
          key: `overlayPlane-${index}`,
          data,
          color: text,
          fill: text,
          // Keeps a line one device pixel wide in a reduced image.
          strokeWidth: Math.max(0, 1 / magnification - 1),
          transform,
        },
        magnification / size.pixelRatio,
      ),
    ),
  ];
}
