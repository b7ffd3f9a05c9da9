import {
  clampValue,
  interpolateLinearly,
  mirrorToSide,
  type Point,
  type Polygon,
  SIDES,
} from './polygon.ts';

/** Returns the axial cross-section at `z` (mm, towards the head), which is empty outside the solid. */
export type Solid = (z: number) => Polygon;

export type Vector = [x: number, y: number, z: number];
export type TubeNode = [x: number, y: number, z: number, radius: number];

/** z, then x and y of each control point in clockwise order. */
type Contour = [z: number, ...coordinates: number[]];

const SPLINE_FRACTIONS = [0, 1, 2, 3, 4, 5].map((step) => step / 6);

export function createUnitCircle(vertexCount: number): Polygon {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return { x: Math.cos(angle), y: Math.sin(angle) };
  });
}

const COARSE_CIRCLE = createUnitCircle(14);
const FINE_CIRCLE = createUnitCircle(40);

function interpolateCatmullRom(
  a: number,
  b: number,
  c: number,
  d: number,
  t: number,
): number {
  return (
    b +
    0.5 *
      t *
      (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))
  );
}

function createClosedSpline(points: Point[]): Polygon {
  const polygon: Polygon = [];
  for (let index = 0; index < points.length; index++) {
    const a = points.at(index - 1)!;
    const b = points[index]!;
    const c = points[(index + 1) % points.length]!;
    const d = points[(index + 2) % points.length]!;
    for (const t of SPLINE_FRACTIONS) {
      polygon.push({
        x: interpolateCatmullRom(a.x, b.x, c.x, d.x, t),
        y: interpolateCatmullRom(a.y, b.y, c.y, d.y, t),
      });
    }
  }
  return polygon;
}

/** The control points at `z`, by cubic interpolation of `contours`, which are in descending z. */
export function interpolateContours(contours: Contour[], z: number): Point[] {
  const lowerIndex = contours.findIndex((contour) => contour[0] <= z);
  if (lowerIndex < 1) return [];
  const b = contours[lowerIndex - 1]!;
  const c = contours[lowerIndex]!;
  const a = contours[Math.max(lowerIndex - 2, 0)]!;
  const d = contours[lowerIndex + 1] ?? c;
  const span = c[0] - b[0];
  // Scales the tangents for uneven spacing of the contours.
  const getCoordinate = (index: number): number =>
    interpolateCatmullRom(
      interpolateLinearly(c[index]!, a[index]!, (2 * span) / (c[0] - a[0])),
      b[index]!,
      c[index]!,
      interpolateLinearly(b[index]!, d[index]!, (2 * span) / (d[0] - b[0])),
      (z - b[0]) / span,
    );
  const points: Point[] = [];
  for (let index = 1; index < b.length; index += 2) {
    points.push({ x: getCoordinate(index), y: getCoordinate(index + 1) });
  }
  return points;
}

export function createLoft(contours: Contour[]): Solid {
  return (z) => createClosedSpline(interpolateContours(contours, z));
}

/** Each of `halfContours` runs from the anterior midline over the left side to the posterior midline. */
export function createSymmetricLoft(halfContours: Contour[]): Solid {
  return (z) => {
    const points = interpolateContours(halfContours, z);
    return createClosedSpline([
      ...points,
      ...mirrorToSide(points.slice(1, -1), -1),
    ]);
  };
}

/** `degrees` is a clockwise rotation in the axial plane. */
export function createEllipsoid(
  center: Vector,
  radii: Vector,
  degrees = 0,
): Solid {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return (z) => {
    const height = (z - center[2]) / radii[2];
    if (Math.abs(height) >= 1) return [];
    const scale = Math.sqrt(1 - height * height);
    return FINE_CIRCLE.map(({ x, y }) => ({
      x: center[0] + scale * (x * radii[0] * cos - y * radii[1] * sin),
      y: center[1] + scale * (x * radii[0] * sin + y * radii[1] * cos),
    }));
  };
}

/** The convex hull of the circles in which the plane cuts spheres swept from `start` to `end`. */
function createCapsule(start: TubeNode, end: TubeNode, zScale: number): Solid {
  const maxRadius = Math.max(start[3], end[3]);
  const reach = maxRadius * zScale;
  const minZ = Math.min(start[2], end[2]) - reach;
  const maxZ = Math.max(start[2], end[2]) + reach;
  const rise = end[2] - start[2] || Number.EPSILON;
  const directions = maxRadius > 6 ? FINE_CIRCLE : COARSE_CIRCLE;
  const stepCount = 8;
  return (z) => {
    if (z <= minZ || z >= maxZ) return [];
    const first = clampValue((z - reach - start[2]) / rise, 0, 1);
    const last = clampValue((z + reach - start[2]) / rise, 0, 1);
    const circles: (Point & { radius: number })[] = [];
    for (let step = 0; step <= stepCount; step++) {
      const t = interpolateLinearly(first, last, step / stepCount);
      const square =
        interpolateLinearly(start[3], end[3], t) ** 2 -
        ((interpolateLinearly(start[2], end[2], t) - z) / zScale) ** 2;
      if (square > 0)
        circles.push({
          x: interpolateLinearly(start[0], end[0], t),
          y: interpolateLinearly(start[1], end[1], t),
          radius: Math.sqrt(square),
        });
    }
    if (circles.length === 0) return [];
    return directions.map(({ x, y }) => {
      let outermost = circles[0]!;
      for (const circle of circles) {
        if (
          (circle.x - outermost.x) * x + (circle.y - outermost.y) * y >
          outermost.radius - circle.radius
        )
          outermost = circle;
      }
      return {
        x: outermost.x + x * outermost.radius,
        y: outermost.y + y * outermost.radius,
      };
    });
  };
}

/** Capsules along a spline through `nodes`. `zScale` stretches the cross-section along z. */
export function createTube(nodes: TubeNode[], zScale = 1): Solid[] {
  const fractions = nodes.length > 2 ? [1 / 3, 2 / 3, 1] : [1];
  const ends = nodes.slice(1).flatMap((c, index) => {
    const b = nodes[index]!;
    const a = nodes[index - 1] ?? b;
    const d = nodes[index + 2] ?? c;
    return fractions.map(
      (t) =>
        b.map((value, axis) =>
          interpolateCatmullRom(a[axis]!, value, c[axis]!, d[axis]!, t),
        ) as TubeNode,
    );
  });
  return ends.map((end, index) =>
    createCapsule(ends[index - 1] ?? nodes[0]!, end, zScale),
  );
}

/** Adds the right-sided copy of each of `leftSolids`. */
export function addMirrorImages(...leftSolids: Solid[]): Solid[] {
  return SIDES.flatMap((side) =>
    leftSolids.map(
      (solid): Solid =>
        (z) =>
          mirrorToSide(solid(z), side),
    ),
  );
}
