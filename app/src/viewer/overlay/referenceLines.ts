import { getReferenceLine } from '../geometry/patientSpace.ts';
import { transformPoint } from '../geometry/viewTransform.ts';
import type { Scene } from '../scene.ts';
import { getSpaceKey } from '../state/scrolling.ts';
import { getCurrentFrame, type ViewerState } from '../state/viewerState.ts';
import {
  addShadow,
  createPath,
  OVERLAY_COLORS,
  type OverlayItem,
} from './primitives.ts';

/** Where the active viewport's slice cuts this one. A localizer shows every viewport's. */
export function describeReferenceLines(
  state: ViewerState,
  scene: Scene,
): OverlayItem[] {
  const { plane } = scene.image;
  return state.viewports
    .slice(0, state.viewportCount)
    .flatMap((other, index) => {
      if (
        !plane ||
        !other ||
        getSpaceKey(other) !== getSpaceKey(scene.viewport)
      )
        return [];
      if (
        index !== state.activeIndex &&
        scene.viewport.stack.kind !== 'localizer'
      )
        return [];
      // A localizer is a projection, so it has no slice position to show.
      const otherPlane =
        other.stack.kind === 'diagnostic' && getCurrentFrame(other).plane;
      const line = otherPlane && getReferenceLine(otherPlane, plane);
      if (!line) return [];
      const color =
        OVERLAY_COLORS[index === state.activeIndex ? 'accent' : 'reference'];
      return addShadow(
        createPath(
          `reference-${index}`,
          [line.map((point) => transformPoint(scene.matrix, point))],
          color,
          1,
        ),
      );
    });
}
