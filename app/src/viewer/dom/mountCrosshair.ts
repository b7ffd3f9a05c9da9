import {
  addPoints,
  clampValue,
  subtractPoints,
  type Point,
} from '../geometry/points.ts';
import { ARROW_DIRECTIONS } from '../input/shortcuts.ts';
import { SCRUBBER_WIDTH } from '../overlay/scrubber.ts';
import type { Viewer } from '../Viewer.ts';
import type { ViewportController } from '../ViewportController.ts';

const STEP = 10;
const FINE_STEP = 1;
/** Keeps the crosshair off the scrubber, where a tap would scroll. */
const EDGE_DISTANCE = SCRUBBER_WIDTH + 1;

/** By viewport index. */
const elementsByViewer = new WeakMap<Viewer, HTMLElement[]>();

export function focusCrosshair(viewer: Viewer): void {
  elementsByViewer.get(viewer)?.[viewer.store.getState().activeIndex]?.focus();
}

/**
 * Adds the keyboard's pointer to a viewport. While the returned element has the focus,
 * the arrow keys move a crosshair, or the image with the Pan tool or at an edge, and Enter taps.
 */
export function mountCrosshair(
  host: HTMLElement,
  viewer: Viewer,
  controller: ViewportController,
  viewportIndex: number,
): HTMLElement {
  const element = host.appendChild(document.createElement('div'));
  element.role = 'application';
  element.tabIndex = 0;
  element.style.cssText = 'position:absolute;inset:4px;pointer-events:none';
  const elements = elementsByViewer.get(viewer) ?? [];
  elements[viewportIndex] = element;
  elementsByViewer.set(viewer, elements);
  let point: Point = [0, 0];

  function moveCrosshair(offset: Point): void {
    const target = addPoints(point, offset);
    point = [
      clampValue(target[0], EDGE_DISTANCE, host.clientWidth - EDGE_DISTANCE),
      clampValue(target[1], EDGE_DISTANCE, host.clientHeight - EDGE_DISTANCE),
    ];
    const excess = subtractPoints(point, target);
    if (excess.some(Boolean)) controller.panByOffset(excess);
    controller.setCrosshairPoint(point);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const direction = ARROW_DIRECTIONS[event.key];
    const { tool, draft } = viewer.store.getState();
    if (direction) {
      const step = event.shiftKey ? FINE_STEP : STEP;
      const offset: Point = [direction[0] * step, direction[1] * step];
      if (tool === 'pan') controller.panByOffset(offset);
      else moveCrosshair(offset);
    } else if (event.key === 'Enter') {
      controller.handleTap({ point, source: 'leftButton' });
    } else if (event.key === 'Escape' && !draft) {
      host.focus();
    } else {
      return;
    }
    event.preventDefault();
  }

  element.addEventListener('keydown', handleKeyDown);
  element.addEventListener('blur', () => controller.setCrosshairPoint(null));
  element.addEventListener('focus', () => {
    point = [host.clientWidth / 2, host.clientHeight / 2];
    controller.activateViewport();
    controller.setCrosshairPoint(point);
  });
  return element;
}
