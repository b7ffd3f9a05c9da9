import { clampValue, type Point } from '../geometry/points.ts';
import type { ViewportController } from '../ViewportController.ts';

const BUTTON_SOURCES = ['leftButton', 'middleButton', 'rightButton'] as const;
/** A trackpad's small deltas add up to this per frame. A wheel's notch is one frame. */
const WHEEL_DELTA_PER_FRAME = 40;
const WHEEL_DELTA_PER_NOTCH = 120;
const WHEEL_PAUSE_MS = 150;
const WHEEL_DELTA_PER_DOUBLING = 100;
const MAX_ZOOM_DELTA = 30;

export function bindPointerEvents(
  host: HTMLElement,
  controller: ViewportController,
  signal: AbortSignal,
): void {
  const options = { signal, passive: false };
  let wheelDelta = 0;
  let lastWheelTime = -Infinity;

  function getPoint({ clientX, clientY }: MouseEvent): Point {
    const { left, top } = host.getBoundingClientRect();
    return [clientX - left, clientY - top];
  }

  function handlePointerDown(event: PointerEvent): void {
    const source =
      event.pointerType === 'touch' ? 'touch' : BUTTON_SOURCES[event.button];
    if (!source) return;
    host.setPointerCapture(event.pointerId);
    controller.pressPointer(event.pointerId, {
      point: getPoint(event),
      source,
      ...(event.shiftKey && { modifier: 'shift' }),
      ...((event.ctrlKey || event.metaKey) && { modifier: 'control' }),
    });
  }

  function handlePointerMove(event: PointerEvent): void {
    const point = getPoint(event);
    controller.setHoverPoint(event.buttons === 0 ? point : null);
    controller.movePointer(event.pointerId, point);
  }

  function handleWheel(event: WheelEvent): void {
    event.preventDefault();
    const delta =
      event.deltaY *
      (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL
        ? 1
        : WHEEL_DELTA_PER_FRAME);
    // A trackpad's pinch also arrives as a wheel event with ctrlKey.
    if (event.ctrlKey || event.metaKey) {
      const exponent =
        -clampValue(delta, -MAX_ZOOM_DELTA, MAX_ZOOM_DELTA) /
        WHEEL_DELTA_PER_DOUBLING;
      controller.zoomAtPoint(2 ** exponent, getPoint(event));
      return;
    }
    wheelDelta =
      Math.sign(delta) === Math.sign(wheelDelta) ? wheelDelta + delta : delta;
    // macOS reports a slow notch as a delta of 4, so the first event after a pause always counts.
    const isAfterPause = event.timeStamp - lastWheelTime > WHEEL_PAUSE_MS;
    lastWheelTime = event.timeStamp;
    if (!isAfterPause && Math.abs(wheelDelta) < WHEEL_DELTA_PER_FRAME) return;
    // The browser merges the notches of one animation frame.
    const notchCount = Math.max(
      1,
      Math.round(Math.abs(delta) / WHEEL_DELTA_PER_NOTCH),
    );
    controller.scrollByFrames(Math.sign(wheelDelta) * notchCount);
    wheelDelta = 0;
  }

  host.addEventListener('pointerdown', handlePointerDown, options);
  host.addEventListener('pointermove', handlePointerMove, options);
  host.addEventListener(
    'pointerup',
    (event) => controller.gestures.releasePointer(event.pointerId),
    options,
  );
  host.addEventListener(
    'pointercancel',
    () => controller.gestures.cancelGesture(),
    options,
  );
  host.addEventListener(
    'pointerleave',
    () => controller.setHoverPoint(null),
    options,
  );
  host.addEventListener('wheel', handleWheel, options);
  host.addEventListener(
    'contextmenu',
    (event) => event.preventDefault(),
    options,
  );
  // The middle button would start autoscroll.
  host.addEventListener(
    'mousedown',
    (event) => event.button === 1 && event.preventDefault(),
    options,
  );
}
