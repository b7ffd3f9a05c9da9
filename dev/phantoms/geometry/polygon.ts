/** Millimetres in patient coordinates: x to the left, y to the back. */
export interface Point {
  x: number;
  y: number;
}

/** Vertices in clockwise order, as an axial image shows them. */
export type Polygon = Point[];

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The sign of x: -1 is the patient's right, and 1 the left. */
export type Side = -1 | 1;
export const SIDES: Side[] = [-1, 1];

export function clampValue(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function interpolateLinearly(
  start: number,
  end: number,
  fraction: number,
): number {
  return start + (end - start) * fraction;
}

export function getBounds(polygon: Polygon): Bounds {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of polygon) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, maxX, maxY };
}

/** Puts a polygon that is defined on the patient's left on `side`. */
export function mirrorToSide(polygon: Polygon, side: Side): Polygon {
  return side === 1
    ? polygon
    : polygon.map(({ x, y }) => ({ x: -x, y })).reverse();
}

/** Moves each vertex along its normal, outwards if `distance` is positive. */
export function offsetPolygon(
  polygon: Polygon,
  distance: number | ((point: Point) => number),
): Polygon {
  return polygon.map((point, index) => {
    const previous = polygon.at(index - 1)!;
    const next = polygon[(index + 1) % polygon.length]!;
    const dx = next.x - previous.x;
    const dy = next.y - previous.y;
    const scale =
      (typeof distance === 'number' ? distance : distance(point)) /
      (Math.sqrt(dx * dx + dy * dy) || 1);
    return { x: point.x + dy * scale, y: point.y - dx * scale };
  });
}
