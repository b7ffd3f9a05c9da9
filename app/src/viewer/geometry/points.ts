export type Point = [x: number, y: number];

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function addPoints(a: Point, b: Point): Point {
  return [a[0] + b[0], a[1] + b[1]];
}

export function subtractPoints(a: Point, b: Point): Point {
  return [a[0] - b[0], a[1] - b[1]];
}

export function getMidpoint(a: Point, b: Point): Point {
  return [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function getSegmentDistance(
  point: Point,
  start: Point,
  end: Point,
): number {
  const [dx, dy] = subtractPoints(end, start);
  const [x, y] = subtractPoints(point, start);
  const fraction = clampValue(
    (x * dx + y * dy) / (dx * dx + dy * dy || 1),
    0,
    1,
  );
  return Math.hypot(x - fraction * dx, y - fraction * dy);
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getBounds(points: Point[]): Bounds {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** The corners as a closed polyline, which ends at its first point. */
export function getBoundsOutline({
  left,
  top,
  right,
  bottom,
}: Bounds): Point[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
}
