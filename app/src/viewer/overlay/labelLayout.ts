import { clampValue, type Bounds, type Point } from '../geometry/points.ts';
import type { Scene } from '../scene.ts';
import { EDGE_MARGIN, FONT_SIZE, LINE_HEIGHT } from './primitives.ts';
import { SCRUBBER_WIDTH } from './scrubber.ts';

/** An upper estimate, because a phone can't measure text synchronously. */
const CHARACTER_WIDTH = FONT_SIZE * 0.62;
const LABEL_GAP = 12;

export function areOverlapping(a: Bounds, b: Bounds): boolean {
  return (
    a.left <= b.right &&
    b.left <= a.right &&
    a.top < b.bottom &&
    b.top < a.bottom
  );
}

/** Beside the shape and inside the viewport, on the first side where it covers nothing. */
export function positionLabel(
  { size }: Scene,
  shape: Bounds,
  lines: string[],
  occupied: Bounds[],
): Bounds {
  const maxRight = size.width - SCRUBBER_WIDTH;
  const characterCount = Math.max(...lines.map((line) => line.length));
  const width = Math.min(
    maxRight - EDGE_MARGIN,
    (characterCount + 2) * CHARACTER_WIDTH,
  );
  const height = lines.length * LINE_HEIGHT;
  const middleTop = (shape.top + shape.bottom - height) / 2;
  const origins: Point[] = [
    [shape.right + LABEL_GAP, middleTop],
    [shape.left, shape.bottom + LABEL_GAP],
    [shape.left, shape.top - LABEL_GAP - height],
    [shape.left - LABEL_GAP - width, middleTop],
  ];
  const candidates = origins.map(([x, y]) => {
    const left = clampValue(x, EDGE_MARGIN, maxRight - width);
    const top = clampValue(y, EDGE_MARGIN, size.height - EDGE_MARGIN - height);
    return { left, top, right: left + width, bottom: top + height };
  });
  const findFreeBox = (obstacles: Bounds[]): Bounds | undefined =>
    candidates.find(
      (box) => !obstacles.some((other) => areOverlapping(box, other)),
    );
  return findFreeBox(occupied) ?? findFreeBox([shape]) ?? candidates[0]!;
}
