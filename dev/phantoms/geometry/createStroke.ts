import type { Point, Polygon } from './polygon.ts';
import { createUnitCircle } from './solids.ts';

const HALF_CIRCLE = createUnitCircle(8).slice(0, 5);

/** The outline of a line segment with round caps. */
export function createStroke(
  start: Point,
  end: Point,
  radius: number,
): Polygon {
  const dx = end.x - start.x || Number.EPSILON;
  const dy = end.y - start.y;
  const scale = radius / Math.sqrt(dx * dx + dy * dy);
  const polygon: Polygon = [];
  for (const { x, y } of HALF_CIRCLE) {
    polygon.push({
      x: end.x + scale * (x * dy + y * dx),
      y: end.y + scale * (y * dy - x * dx),
    });
  }
  for (const { x, y } of HALF_CIRCLE) {
    polygon.push({
      x: start.x - scale * (x * dy + y * dx),
      y: start.y - scale * (y * dy - x * dx),
    });
  }
  return polygon;
}
