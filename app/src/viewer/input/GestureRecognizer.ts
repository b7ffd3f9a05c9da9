import { getDistance, getMidpoint, type Point } from '../geometry/points.ts';

const MOUSE_SLOP = 3;
const TOUCH_SLOP = 8;
const TWO_FINGER_SLOP = 14;

export interface PointerStart {
  point: Point;
  source: 'touch' | 'leftButton' | 'middleButton' | 'rightButton';
  modifier?: 'shift' | 'control';
}

export interface GestureStart extends Omit<PointerStart, 'source'> {
  source: PointerStart['source'] | 'pinch' | 'twoFingers';
}

export interface Drag {
  /** For two fingers, `point` is their midpoint and `scale` their span over its initial value. */
  onMove: (point: Point, scale: number) => void;
  onFinish?: () => void;
  onCancel?: () => void;
}

interface GestureHandlers {
  startDrag: (start: GestureStart) => Drag | null;
  handleTap: (start: PointerStart) => void;
}

/**
 * Turns pointers into taps and drags. A gesture is classified once, when it
 * leaves the slop, and keeps that meaning until every pointer is up.
 */
export class GestureRecognizer {
  readonly #handlers: GestureHandlers;
  readonly #pointers = new Map<number, { start: PointerStart; point: Point }>();
  #isClassified = false;
  #hasMoved = false;
  #drag: Drag | null = null;

  constructor(handlers: GestureHandlers) {
    this.#handlers = handlers;
  }

  pressPointer(id: number, start: PointerStart): void {
    if (this.#pointers.has(id)) this.cancelGesture();
    if (this.#pointers.size === 0) this.#isClassified = false;
    if (this.#isClassified || this.#pointers.size === 2) return;
    this.#pointers.set(id, { start, point: start.point });
  }

  movePointer(id: number, point: Point): void {
    const pointer = this.#pointers.get(id);
    if (!pointer) return;
    pointer.point = point;
    this.#hasMoved = true;
  }

  /**
   * Applies the moves once per animation frame. Fingers report one after the
   * other, and a two-finger drag would look like a pinch in between.
   */
  flushMoves(): void {
    const [first, second] = this.#pointers.values();
    if (!this.#hasMoved || !first) return;
    this.#hasMoved = false;
    const other = second ?? first;
    const startPoint = getMidpoint(first.start.point, other.start.point);
    const point = getMidpoint(first.point, other.point);
    const startSpan = Math.max(
      1,
      getDistance(first.start.point, other.start.point),
    );
    const span = Math.max(1, getDistance(first.point, other.point));
    if (!this.#isClassified) {
      const onePointerSlop =
        first.start.source === 'touch' ? TOUCH_SLOP : MOUSE_SLOP;
      const travel = Math.max(
        getDistance(first.start.point, first.point),
        getDistance(other.start.point, other.point),
      );
      if (travel < (second ? TWO_FINGER_SLOP : onePointerSlop)) return;
      const isPinch =
        Math.abs(span - startSpan) > getDistance(startPoint, point);
      this.#isClassified = true;
      this.#drag = this.#handlers.startDrag(
        second
          ? { point: startPoint, source: isPinch ? 'pinch' : 'twoFingers' }
          : first.start,
      );
    }
    this.#drag?.onMove(point, span / startSpan);
  }

  releasePointer(id: number): void {
    const pointer = this.#pointers.get(id);
    if (!pointer) return;
    this.flushMoves();
    if (!this.#isClassified && this.#pointers.size === 1)
      this.#handlers.handleTap(pointer.start);
    this.#drag?.onFinish?.();
    this.#drag = null;
    this.#isClassified = true;
    this.#pointers.delete(id);
  }

  cancelGesture(): void {
    this.#drag?.onCancel?.();
    this.#drag = null;
    this.#pointers.clear();
  }
}
