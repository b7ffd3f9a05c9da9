// What each gesture does to a viewport.
import { convertToWindow } from '@sagitta/core/imaging/lookupTable.ts';
import { clampValue, subtractPoints, type Point } from '../geometry/points.ts';
import { fitView, panView, zoomView } from '../geometry/viewTransform.ts';
import { getScrubberIndex, isOnScrubber } from '../overlay/scrubber.ts';
import { findImagePoint, getLosslessFrame, type Scene } from '../scene.ts';
import { scrollByFrames, scrollToFrame } from '../state/scrolling.ts';
import {
  isMeasurementTool,
  updateViewport,
  type MeasurementTool,
  type Tool,
  type ViewportState,
} from '../state/viewerState.ts';
import { dragWindow } from '../state/windows.ts';
import type { Viewer } from '../Viewer.ts';
import type { Drag, GestureStart } from './GestureRecognizer.ts';
import {
  addPoint,
  findMeasurementAt,
  startDrawing,
  startEditing,
} from './measurementTools.ts';

const MIN_DRAG_PER_FRAME = 6;
const MAX_DRAG_PER_FRAME = 40;
const ZOOM_DOUBLING_LENGTH = 150;
const DOUBLE_TAP_ZOOM = 2.5;

type Navigation = Exclude<Tool, MeasurementTool> | 'pinch';

/** The gestures that don't depend on the selected tool. */
const FIXED_NAVIGATIONS: Partial<
  Record<GestureStart['source'] | 'shift' | 'control', Navigation>
> = {
  pinch: 'pinch',
  twoFingers: 'window',
  rightButton: 'window',
  middleButton: 'pan',
  shift: 'pan',
  control: 'zoom',
};

function startNavigation(
  { store }: Viewer,
  scene: Scene,
  navigation: Navigation,
  start: Point,
): Drag {
  const { viewportIndex, viewport, content, size } = scene;
  const applyChanges = (changes: Partial<ViewportState>): void =>
    updateViewport(store, viewportIndex, changes);
  const dragPerFrame = clampValue(
    size.height / viewport.stack.frames.length,
    MIN_DRAG_PER_FRAME,
    MAX_DRAG_PER_FRAME,
  );
  let scrolledCount = 0;
  const moveHandlers: Record<Navigation, Drag['onMove']> = {
    scroll([, y]) {
      const frameCount = Math.round((y - start[1]) / dragPerFrame);
      scrollByFrames(store, viewportIndex, frameCount - scrolledCount);
      scrolledCount = frameCount;
    },
    window(point) {
      if (!content) return;
      applyChanges({
        voi: dragWindow(
          convertToWindow(content.voi),
          subtractPoints(point, start),
        ),
      });
    },
    pan: (point) =>
      applyChanges({ view: panView(scene, subtractPoints(point, start)) }),
    zoom: ([, y]) =>
      applyChanges({
        view: zoomView(
          scene,
          2 ** ((start[1] - y) / ZOOM_DOUBLING_LENGTH),
          start,
        ),
      }),
    pinch: (point, scale) =>
      applyChanges({ view: zoomView(scene, scale, start, point) }),
  };
  return { onMove: moveHandlers[navigation] };
}

function scrubToPoint({ store }: Viewer, scene: Scene, point: Point): void {
  scrollToFrame(store, scene.viewportIndex, getScrubberIndex(scene, point));
}

function pauseCine(
  { store }: Viewer,
  { viewport, viewportIndex }: Scene,
): void {
  if (viewport.isPlaying)
    updateViewport(store, viewportIndex, { isPlaying: false });
}

export function startDrag(
  viewer: Viewer,
  scene: Scene,
  start: GestureStart,
): Drag | null {
  const fixedNavigation = FIXED_NAVIGATIONS[start.modifier ?? start.source];
  if (fixedNavigation)
    return startNavigation(viewer, scene, fixedNavigation, start.point);

  const { tool, draft, selectedMeasurementId } = viewer.store.getState();
  const isMeasuring = isMeasurementTool(tool);
  const isScrubbing = isOnScrubber(
    scene,
    start.point,
    start.source === 'touch' && !isMeasuring,
  );
  if (isScrubbing || isMeasuring || tool === 'scroll') pauseCine(viewer, scene);
  if (isScrubbing)
    return { onMove: (point) => scrubToPoint(viewer, scene, point) };

  const isLossless = getLosslessFrame(scene) !== null;
  const hit =
    isLossless && !draft ? findMeasurementAt(viewer, scene, start) : null;
  if (hit?.measurement.isEditable) {
    const isSelected = hit.measurement.id === selectedMeasurementId;
    // A finger covers a small lesion, so it edits only the selection; a second axis can then be drawn.
    const isEditing =
      hit.pointIndex === null
        ? isSelected && !isMeasuring
        : isSelected || (isMeasuring && start.source !== 'touch');
    if (isEditing) return startEditing(viewer, scene, hit, start.point);
  }
  if (!isMeasuring) return startNavigation(viewer, scene, tool, start.point);
  return isLossless ? startDrawing(viewer, scene, tool, start.point) : null;
}

export function handleTap(
  viewer: Viewer,
  scene: Scene,
  start: GestureStart,
  isDoubleTap: boolean,
): void {
  const { store } = viewer;
  const { tool, draft, selectedMeasurementId } = store.getState();
  const isMeasuring = isMeasurementTool(tool);
  const hitId = draft
    ? undefined
    : findMeasurementAt(viewer, scene, start)?.measurement.id;
  if (
    isOnScrubber(scene, start.point, start.source === 'touch' && !isMeasuring)
  ) {
    scrubToPoint(viewer, scene, start.point);
  } else if (hitId) {
    store.setState({
      selectedMeasurementId: hitId === selectedMeasurementId ? null : hitId,
    });
  } else if (isMeasuring && findImagePoint(scene, start.point)) {
    pauseCine(viewer, scene);
    if (getLosslessFrame(scene)) addPoint(viewer, scene, tool, start.point);
  } else if (isDoubleTap) {
    updateViewport(store, scene.viewportIndex, {
      view:
        scene.view.zoom === 1
          ? zoomView(scene, DOUBLE_TAP_ZOOM, start.point)
          : fitView(scene.view),
    });
  } else {
    store.setState({ selectedMeasurementId: null });
  }
}
