import type { Point } from '../geometry/points.ts';
import type { Scene } from '../scene.ts';
import type { Viewer } from '../Viewer.ts';
import { describeAnnotations } from './annotations.ts';
import { describeCaptions } from './captions.ts';
import { describeCrosshair } from './crosshair.ts';
import { describeFileGraphics } from './fileGraphics.ts';
import type { OverlayItem } from './primitives.ts';
import { describeReferenceLines } from './referenceLines.ts';
import { describeScaleBar } from './scaleBar.ts';
import { describeScrubber } from './scrubber.ts';

export function describeOverlay(
  viewer: Viewer,
  scene: Scene,
  mousePoint: Point | null,
  crosshairPoint: Point | null,
): OverlayItem[] {
  const state = viewer.store.getState();
  const hoverPoint = crosshairPoint ?? mousePoint;
  const hasGuides = scene.content && state.showsDetails;
  return [
    ...(hasGuides ? describeFileGraphics(state, scene) : []),
    ...(hasGuides ? describeReferenceLines(state, scene) : []),
    ...(hasGuides ? describeScaleBar(viewer.translateText, scene) : []),
    ...(scene.content ? describeAnnotations(viewer, scene, hoverPoint) : []),
    ...describeScrubber(state, scene),
    ...describeCaptions(viewer, scene, hoverPoint),
    ...(crosshairPoint
      ? describeCrosshair(viewer.translateText, scene, crosshairPoint)
      : []),
  ];
}
