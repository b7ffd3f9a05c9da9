import { useState, type DOMAttributes } from 'react';

const MIN_DRAG_DISTANCE = 8;

interface Drag {
  /** Null unless a drag is in progress. */
  distance: number | null;
  handlers: DOMAttributes<Element>;
}

/** Tracks a pointer along one axis. It captures the pointer, so a drag ends without a click on a child. */
export function useDrag(
  axis: 'clientX' | 'clientY',
  onRelease: (distance: number) => void,
): Drag {
  const [origin, setOrigin] = useState<number | null>(null);
  const [distance, setDistance] = useState<number | null>(null);
  function endDrag(): void {
    setOrigin(null);
    setDistance(null);
  }
  return {
    distance,
    handlers: {
      onPointerDown: (event) => setOrigin(event[axis]),
      onPointerMove: (event) => {
        if (origin === null || event.buttons === 0) return;
        const offset = event[axis] - origin;
        if (distance === null && Math.abs(offset) < MIN_DRAG_DISTANCE) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        setDistance(offset);
      },
      onPointerUp: (event) => {
        if (origin !== null && distance !== null)
          onRelease(event[axis] - origin);
        endDrag();
      },
      onPointerCancel: endDrag,
    },
  };
}
